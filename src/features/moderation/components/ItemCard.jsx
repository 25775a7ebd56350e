import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatElapsedTime } from '../formatElapsedTime.js';
import { DecisionActions } from './DecisionActions.jsx';
import { MemberHistory } from './MemberHistory.jsx';
import { PhotoDetails } from './PhotoDetails.jsx';
import { ReportDetails } from './ReportDetails.jsx';
import { RevisionDetails } from './RevisionDetails.jsx';
import { SelfieDetails } from './SelfieDetails.jsx';

const DETAILS_BY_QUEUE = {
  photos: PhotoDetails,
  profiles: RevisionDetails,
  selfies: SelfieDetails,
  reports: ReportDetails,
};
const INACTIVE_STATUSES = ['suspended', 'deleted'];

function ItemHeader({ item }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { firstName, age, city } = item.member;
  const name = firstName ?? t('moderation.unnamedMember');
  const nameAndAge = age ? t('common.nameAndAge', { name, age }) : name;
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {[nameAndAge, city].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatElapsedTime(Date.now() - Date.parse(item.createdAt))}
      </AppText>
    </View>
  );
}

/** One queue item. Its details scroll, so that the decision buttons are always on screen. */
export function ItemCard({ queue, item, onSkip }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const Details = DETAILS_BY_QUEUE[queue];
  const { status } = item.member;
  return (
    <View style={styles.card}>
      <ItemHeader item={item} />
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.details}
      >
        {INACTIVE_STATUSES.includes(status) && (
          <Notice
            tone="neutral"
            iconName="person-remove-outline"
            message={t(`moderation.memberStatus.${status}`)}
          />
        )}
        <Details item={item} />
        <MemberHistory item={item} />
      </ScrollView>
      <DecisionActions queue={queue} item={item} onSkip={onSkip} />
    </View>
  );
}

const createStyles = colors => ({
  card: {
    flexShrink: 1,
    marginHorizontal: SPACING.m,
    marginVertical: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.m,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.m, paddingBottom: SPACING.sm },
});
