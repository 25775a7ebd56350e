import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** Stays under a chat's header while `member` sees the signed-in member's photos blurred. */
export function HiddenPhotosStrip({ member, onReveal }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.photoAccess' });
  const { styles } = useTheme(createStyles);
  return (
    <View aria-live="polite" style={styles.strip}>
      <Icon name="eye-off-outline" size={20} color="textSecondary" />
      <AppText variant="secondaryBold" style={styles.text}>
        {t('blurred', { name: member.firstName })}
      </AppText>
      <Touchable label={t('reveal.action')} onPress={onReveal} style={styles.button}>
        <View style={styles.pill}>
          <AppText variant="secondaryBold" color="accent">
            {t('reveal.confirm')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.fillSubtle,
  },
  text: { flex: 1 },
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.m - 2,
    paddingVertical: SPACING.s,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
});
