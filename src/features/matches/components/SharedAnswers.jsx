import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { OPTION_ICON_NAMES } from '../../../constants/optionIcons.js';
import { SPACING } from '../../../constants/theme.js';
import { useIsShortWindow } from '../../../theme/useIsShortWindow.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { compareMarriagePlans } from '@wiama/common/marriagePlans.js';

const ANSWERS_PER_ROW = 2;

/** Returns the `{iconName, label}` of what two profiles have in common, by importance. */
function listSharedAnswers(t, ownProfile, profile) {
  const isShared = field => ownProfile[field] === profile[field];
  const { agreedQuestions } = compareMarriagePlans(ownProfile.marriagePlans, profile.marriagePlans);
  const priorities = profile.priorities.filter(value => ownProfile.priorities.includes(value));
  return [
    isShared('practiceLevel') && {
      iconName: 'sparkles-outline',
      label: t('matches.shared.practice'),
    },
    agreedQuestions.length > 0 && {
      iconName: 'checkmark-done',
      label: t('matches.shared.plans', { count: agreedQuestions.length }),
    },
    isShared('marriageTimeline') && {
      iconName: 'calendar-outline',
      label: t('matches.shared.timeline'),
    },
    ...priorities.map(priority => ({
      iconName: OPTION_ICON_NAMES.priorities[priority],
      label: t(`options.priorities.${priority}`),
    })),
    isShared('prayer') && { iconName: 'time-outline', label: t('matches.shared.prayer') },
    isShared('diet') && { iconName: 'restaurant-outline', label: t('matches.shared.diet') },
  ].filter(Boolean);
}

/** What the member has in common with the owner of `profile`, if anything. */
export function SharedAnswers({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const ownProfile = useAccount(account => account.profile);
  // In a short window, a second row of answers would leave the portraits too small.
  const rowCount = useIsShortWindow() ? 1 : 2;
  const answers = listSharedAnswers(t, ownProfile, profile).slice(0, rowCount * ANSWERS_PER_ROW);
  if (answers.length === 0) {
    return null;
  }
  const list = answers.map(answer => answer.label).join(', ');
  return (
    <View accessible aria-label={t('matches.shared.label', { list })} style={styles.answers}>
      {answers.map(answer => (
        <Badge key={answer.label} {...answer} style={styles.answer} />
      ))}
    </View>
  );
}

const createStyles = colors => ({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingTop: SPACING.xs,
  },
  answer: { maxWidth: '100%', backgroundColor: colors.card },
});
