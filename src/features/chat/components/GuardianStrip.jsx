import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { describeReaders } from '../guardianDisplay.js';

/** Stays under the header of `chat` while a guardian can read it. */
export function GuardianStrip({ chat, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const text = describeReaders(t, chat);
  useAnnouncement(text);
  return (
    <Touchable label={text} onPress={onPress} style={styles.strip}>
      <Icon name="people" size={20} color="success" />
      <AppText variant="secondaryBold" color="success" style={styles.text}>
        {text}
      </AppText>
      <Icon name="information-circle-outline" size={20} color="success" />
    </Touchable>
  );
}

const createStyles = colors => ({
  strip: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.successTint,
  },
  text: { flex: 1 },
});
