import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A label and its answer, which wraps below it when long. `badge` holds the props of a Badge. */
export function AnswerRow({ label, answer, badge }) {
  const { styles } = useTheme(createStyles);
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        {badge && <Badge {...badge} style={styles.badge} />}
      </View>
      <MemberText style={styles.answer}>{answer}</MemberText>
    </View>
  );
}

const createStyles = colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.m,
    rowGap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  badge: { paddingVertical: 2 },
  answer: { flexShrink: 1 },
});
