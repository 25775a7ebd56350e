import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { describeHistory } from '../describeHistory.js';
import { formatWaitingTime } from '../formatWaitingTime.js';
import { PhotoDetails } from './PhotoDetails.jsx';
import { ReportDetails } from './ReportDetails.jsx';
import { ReviewSteps } from './ReviewSteps.jsx';
import { RevisionDetails } from './RevisionDetails.jsx';
import { SelfieDetails } from './SelfieDetails.jsx';

const DETAILS_BY_QUEUE = {
  photos: PhotoDetails,
  profiles: RevisionDetails,
  selfies: SelfieDetails,
  reports: ReportDetails,
};
const INACTIVE_STATUSES = ['suspended', 'deleted'];
const LONG_WAIT_MS = 24 * 3_600_000;

function ItemHeader({ item, name }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { age, city } = item.member;
  const nameAndAge = age ? t('common.nameAndAge', { name, age }) : name;
  const waitingMs = Date.now() - Date.parse(item.createdAt);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {[nameAndAge, city].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="caption" color={waitingMs < LONG_WAIT_MS ? 'textSecondary' : 'warning'}>
        {formatWaitingTime(waitingMs)}
      </AppText>
    </View>
  );
}

function ItemSummary({ item, name }) {
  const { t } = useTranslation();
  const history = describeHistory(item);
  return (
    <AppText variant="caption" color="textSecondary">
      {item.publishesMember && `${t('moderation.publishesMember', { name })} `}
      <AppText
        variant={history ? 'captionBold' : 'caption'}
        color={history ? 'warning' : 'textSecondary'}
      >
        {history || t('moderation.history.none')}
      </AppText>
    </AppText>
  );
}

/** One queue item. Its details scroll, so that the buttons in `children` stay in one place. */
export function ItemCard({ item, steps, children }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const Details = DETAILS_BY_QUEUE[item.queue];
  const { firstName, status } = item.member;
  const name = firstName ?? t('moderation.unnamedMember');
  return (
    <View style={styles.card}>
      <ItemHeader item={item} name={name} />
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.details}
      >
        {steps.length > 1 && <ReviewSteps steps={steps} />}
        {INACTIVE_STATUSES.includes(status) && (
          <Notice
            tone="neutral"
            iconName="person-remove-outline"
            message={t(`moderation.memberStatus.${status}`)}
          />
        )}
        <Details item={item} />
      </ScrollView>
      <View style={styles.footer}>
        <ItemSummary item={item} name={name} />
        {children}
      </View>
    </View>
  );
}

const createStyles = colors => ({
  card: {
    flex: 1,
    marginHorizontal: SPACING.m,
    marginVertical: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0 },
  details: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingBottom: SPACING.sm,
  },
  footer: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
});
