import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { createPhoneDetail } from '../contactDetails.js';
import { translateGuardianText } from '../guardianDisplay.js';
import { ContactSheet } from './ContactSheet.jsx';

// A device that cannot call gets the sheet, which can copy the number.
function CallButton({ phoneNumber }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const contactDetail = createPhoneDetail(phoneNumber);
  const label = t('chat.contact.phone_number.open');
  return (
    <>
      <Touchable
        role="link"
        label={label}
        onPress={() => Linking.openURL(contactDetail.url).catch(() => setIsSheetOpen(true))}
        style={styles.callButton}
      >
        <Icon name="call" size={18} />
        <AppText variant="bodyBold" color="accent">
          {label}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <ContactSheet contactDetail={contactDetail} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** A guardian's relationship and number. `senderName` is omitted on the sender's own phone. */
export function ContactCard({ guardian, senderName, canCall = Boolean(senderName), style }) {
  const { relationship, phoneNumber } = guardian;
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={[styles.card, style]}>
      <RowLayout
        iconName="people-outline"
        label={translateGuardianText(t, 'guardian.name', { relationship, memberName: senderName })}
        labelVariant="bodyBold"
        description={phoneNumber}
      />
      {canCall && <CallButton phoneNumber={phoneNumber} />}
      <AppText variant="caption" color="textSecondary">
        {senderName ? t('guardian.card.received', { name: senderName }) : t('guardian.card.own')}
      </AppText>
    </View>
  );
}

const createStyles = colors => ({
  card: {
    width: 280,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + 2,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  callButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    marginBottom: SPACING.s,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
});
