import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useIsLargeText } from '../../../theme/useIsLargeText.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { countAdvancedFilters } from '../../preferences/countActiveFilters.js';
import { explainScore, roundBreakdown } from '../compatibility.js';

const MIN_COMPATIBLE_SCORE = 60;

/** `note` replaces the bar. With large text, the bar is under the name and the points. */
function BreakdownRow({ part, points, maxPoints, note }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const isStacked = useIsLargeText() && !note;
  const partName = t(`discovery.breakdown.parts.${part}`);
  const label = t('discovery.breakdown.row', { partName, points, maxPoints });
  return (
    <View
      accessible
      role="img"
      aria-label={note ? `${label}, ${note}` : label}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <AppText variant="secondary" style={styles.partName}>
        {partName}
      </AppText>
      {note ? (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      ) : (
        <View style={[styles.track, isStacked && styles.stackedTrack]}>
          <View style={[styles.bar, { width: `${(100 * points) / maxPoints}%` }]} />
        </View>
      )}
      <AppText variant="secondary" color="textSecondary" style={styles.points}>
        {[points, maxPoints].join('/')}
      </AppText>
    </View>
  );
}

export function ScoreBreakdown({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const hasFilters = useAccount(countAdvancedFilters) > 0;
  const titleKey = profile.score >= MIN_COMPATIBLE_SCORE ? 'title' : 'lowScoreTitle';
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="bodyBold">
        {t(`discovery.breakdown.${titleKey}`)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {explainScore(t, profile)}
      </AppText>
      {roundBreakdown(profile.scoreBreakdown).map(entry => (
        <BreakdownRow
          key={entry.part}
          {...entry}
          note={entry.part === 'preferences' && !hasFilters && t('discovery.breakdown.noFilters')}
        />
      ))}
    </View>
  );
}

const createStyles = colors => ({
  card: {
    gap: SPACING.s,
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: colors.fillSubtle,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  stackedRow: { justifyContent: 'space-between', paddingBottom: SPACING.sm },
  partName: { minWidth: 88 },
  note: { flex: 1 },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  stackedTrack: { position: 'absolute', start: 0, end: 0, bottom: SPACING.xs },
  bar: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accentBright },
  points: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
