import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { ContactCardSheet } from './ContactCardSheet.jsx';
import { includesPhoneNumber } from '@wiama/common/phoneNumbers.js';

// Only a hint: the server decides what is flagged. A date has eight digits at most.
const TYPED_NUMBER_PATTERN = /\+?\p{Nd}(?:[ .()\u00A0-]{0,2}\p{Nd}){8,}/u;

/** Offers the contact card while the draft `text` holds a phone number. */
export function ContactCardOffer({ chat, text, onChangeText }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const savedNumber = useAccount(account => account.guardian?.phoneNumber ?? null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [typedNumber] = text.match(TYPED_NUMBER_PATTERN) ?? [];
  if (!typedNumber) {
    return null;
  }

  function acceptOffer() {
    if (savedNumber) {
      setIsSheetOpen(true);
    } else {
      navigation.navigate('GuardianDetails', { phoneNumber: typedNumber });
    }
  }

  function removeSentNumber() {
    if (includesPhoneNumber(typedNumber, savedNumber)) {
      onChangeText(text.replace(typedNumber, '').trim());
    }
  }

  return (
    <View style={styles.offer}>
      <ListRow
        iconName="people-outline"
        label={t('guardian.card.offerTitle')}
        labelVariant="secondaryBold"
        description={t('guardian.card.offerMessage')}
        onPress={acceptOffer}
      />
      {isSheetOpen && (
        <ContactCardSheet
          chat={chat}
          onSent={removeSentNumber}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = colors => ({
  offer: {
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
