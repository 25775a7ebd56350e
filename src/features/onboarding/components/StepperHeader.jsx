import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useIsGuardianOnly } from '../../account/api.js';
import { STEP_NAMES } from '../stepRules.js';
import { AccountMenu } from './AccountMenu.jsx';

export function StepperHeader({ stepIndex, onBack }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isGuardianOnly = useIsGuardianOnly();
  const position = { current: stepIndex + 1, total: STEP_NAMES.length };
  return (
    <View style={styles.header}>
      {stepIndex > 0 ? <BackButton onPress={onBack} /> : isGuardianOnly && <BackButton />}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', position)}
        style={styles.progress}
      >
        {STEP_NAMES.map((stepName, index) => (
          <View
            key={stepName}
            style={[styles.segment, index <= stepIndex && styles.filledSegment]}
          />
        ))}
        <AppText variant="secondary" color="textSecondary" style={styles.counter}>
          {t('common.countOfTotal', position)}
        </AppText>
      </View>
      <AccountMenu />
    </View>
  );
}

const createStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accentBright },
  counter: { marginStart: SPACING.xs },
});
