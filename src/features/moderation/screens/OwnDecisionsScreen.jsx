import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { PagedListScreen } from '../../../components/lists/PagedListScreen.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useOwnDecisions } from '../api.js';
import { DetailRow } from '../components/DetailRow.jsx';
import { QuotedText } from '../components/QuotedText.jsx';

const DEFAULT_ICON = { name: 'alert-circle', color: 'warning' };
const ICONS_BY_DECISION = {
  approve: { name: 'checkmark-circle', color: 'success' },
  suspend: { name: 'lock-closed', color: 'destructive' },
  reinstate: { name: 'lock-open', color: 'success' },
};

function DecisionCard({ entry }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { getOptionLabel } = useOptions();
  const { decision, contentType, reason, note, rejectedFields, createdAt } = entry;
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon size={28} {...(ICONS_BY_DECISION[decision] ?? DEFAULT_ICON)} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyBold">
            {t(`moderation.decisions.titles.${contentType}_${decision}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(createdAt)}
          </AppText>
        </View>
      </View>
      {reason && (
        <DetailRow
          label={t('moderation.decisions.reason')}
          value={getOptionLabel('moderationReason', reason)}
        />
      )}
      {rejectedFields.length > 0 && (
        <DetailRow
          label={t('moderation.decisions.fields')}
          value={rejectedFields.map(field => t(`profile.fields.${field}`)).join('\n')}
        />
      )}
      {note && <QuotedText label={t('moderation.decisions.note')} text={note} />}
    </View>
  );
}

/** What moderators have decided about the signed-in member. */
export function OwnDecisionsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.decisions' });
  const decisionsQuery = useOwnDecisions();

  return (
    <PagedListScreen
      title={t('title')}
      introduction={t('intro')}
      emptyState={{
        iconName: 'clipboard-outline',
        title: t('emptyTitle'),
        message: t('emptyMessage'),
      }}
      query={decisionsQuery}
      getRowKey={entry => entry.id}
      renderRow={entry => <DecisionCard entry={entry} />}
    >
      <LegalLinks documents={['guidelines']} />
    </PagedListScreen>
  );
}

const createStyles = colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.m,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
