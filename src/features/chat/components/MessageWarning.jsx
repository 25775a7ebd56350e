import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { CONTACT_ICON_NAMES, listContactDetails } from '../contactDetails.js';
import { getWarningLabel, MAX_BUBBLE_WIDTH } from '../messageDisplay.js';

// The message's menu lists them all.
const MAX_LISTED_DETAIL_COUNT = 3;

/** The warning under a flagged message that was received, followed by its numbers and links. */
export function MessageWarning({ message, onOpenSheet }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const screeningLabel = getWarningLabel(message);
  if (!screeningLabel) {
    return null;
  }
  const contactDetails = listContactDetails(message).slice(0, MAX_LISTED_DETAIL_COUNT);
  return (
    <View style={styles.warning}>
      <View style={[styles.line, styles.explanation]}>
        <Icon name="warning" size={16} color="warning" />
        <AppText variant="caption" color="warning" style={styles.text}>
          {t(`chat.warnings.${screeningLabel}`)}
        </AppText>
      </View>
      {contactDetails.map(contactDetail => (
        <Touchable
          key={contactDetail.url}
          label={contactDetail.text}
          onPress={() => onOpenSheet({ name: 'contact', message, contactDetail })}
          style={[styles.line, styles.contactDetail]}
        >
          <Icon name={CONTACT_ICON_NAMES[contactDetail.type]} size={16} color="text" />
          <AppText variant="secondaryBold" numberOfLines={1} style={styles.text}>
            {contactDetail.text}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = colors => ({
  warning: {
    width: MAX_BUBBLE_WIDTH,
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.warningTint,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.s,
  },
  explanation: { paddingVertical: SPACING.xs },
  contactDetail: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.tile - SPACING.xs,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
});
