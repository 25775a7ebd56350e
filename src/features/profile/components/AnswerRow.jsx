import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A label and its answer, which wraps below it when long. `children` follow the label. */
export function AnswerRow({ label, answer, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        {children}
      </View>
      <MemberText color={answer ? 'text' : 'textSecondary'} style={styles.answer}>
        {answer || t('profile.edit.noAnswer')}
      </MemberText>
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
  label: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.s },
  answer: { flexShrink: 1 },
});
