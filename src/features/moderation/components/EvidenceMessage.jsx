import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { QuotedText } from './QuotedText.jsx';

const TIME_OPTIONS = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };

function getTone({ isReported, isRemoved, labels }) {
  if (isReported) {
    return 'destructive';
  }
  return isRemoved || labels.length > 0 ? 'warning' : 'neutral';
}

/**
 * One message of a reported chat.
 * @param {object} [props.previousMessage] The one shown before it. Any gap between them is marked.
 */
export function EvidenceMessage({ message, previousMessage, targetName }) {
  const { t } = useTranslation();
  const { body, createdAt, isFromTarget, isRemoved, isReported, labels, sequence } = message;
  const omittedCount = previousMessage ? sequence - previousMessage.sequence - 1 : 0;
  const headingParts = [
    isFromTarget ? targetName : t('moderation.report.otherMember'),
    isRemoved && t('moderation.report.removed'),
    isReported && labels.length === 0 && t('moderation.report.message'),
    ...labels.map(label => t(`moderation.labels.${label}`)),
  ];

  return (
    <View style={isFromTarget ? styles.targetMessage : styles.otherMessage}>
      {omittedCount > 0 && (
        <AppText variant="captionBold" color="textSecondary" isCentered style={styles.gap}>
          {t('moderation.report.omitted', { count: omittedCount })}
        </AppText>
      )}
      <QuotedText
        label={headingParts.filter(Boolean).join(' · ')}
        text={body ?? t('moderation.report.withheld')}
        tone={getTone(message)}
        style={styles.quotation}
      />
      {createdAt && (
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {formatDate(createdAt, TIME_OPTIONS)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  targetMessage: { alignItems: 'flex-start' },
  otherMessage: { alignItems: 'flex-end' },
  gap: { alignSelf: 'stretch', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  quotation: { maxWidth: '85%' },
  time: { paddingTop: 2, paddingHorizontal: SPACING.xs },
});
