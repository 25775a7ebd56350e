import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { DetailSection } from './DetailSection.jsx';
import { EvidenceMessage } from './EvidenceMessage.jsx';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoComparison } from './PhotoComparison.jsx';
import { ProfileFields } from './ProfileFields.jsx';
import { QuotedText } from './QuotedText.jsx';
import { getReportedContentType } from '@wiama/common/reports.js';

function ReportSummary({ item }) {
  const { t } = useTranslation();
  const { earlierOutcome, labels, note, reason, refId, reportedMessageCount, snapshot } = item;
  const reportedMessage = snapshot.messages.find(message => message.id === refId);
  const hasReportedContent = refId && (reportedMessage || snapshot.photos.length > 0);

  return (
    <>
      <LabelBadges labels={labels}>
        {item.source === 'system' ? (
          <Badge tone="neutral" iconName="flash" label={t('moderation.report.automatic')} />
        ) : (
          <Badge tone="destructive" iconName="flag" label={t(`safety.report.reasons.${reason}`)} />
        )}
      </LabelBadges>
      {earlierOutcome && (
        <Notice iconName="refresh" message={t(`moderation.report.reopened.${earlierOutcome}`)} />
      )}
      {item.context !== 'profile' && !hasReportedContent && (
        <Notice
          tone="neutral"
          iconName="trash-outline"
          message={t(`moderation.report.missing.${item.context}`)}
        />
      )}
      {reportedMessage && (
        <QuotedText
          label={
            reportedMessageCount > 1
              ? t('moderation.report.oneOfMessages', { total: reportedMessageCount })
              : t('moderation.report.message')
          }
          text={reportedMessage.body}
          tone="destructive"
        />
      )}
      {note && <QuotedText label={t('moderation.report.note')} text={note} />}
    </>
  );
}

function GuardianNumberDetails({ item: { snapshot } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.report.guardianNumber' });
  return (
    <>
      <Notice tone="neutral" iconName="people" title={t('title')} message={t('message')} />
      {snapshot.messages.map(({ id, body }) => (
        <QuotedText key={id} label={t('card')} text={body} />
      ))}
    </>
  );
}

function ChatExcerpt({ item: { id, messageCount, refId, reportedMessageCount, snapshot } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.report' });
  const navigation = useNavigation();
  const { messages } = snapshot;
  const targetName = snapshot.profile.firstName;

  return (
    <>
      {messageCount > messages.length && (
        <Button
          variant="secondary"
          iconName="chatbubbles-outline"
          label={t('readAll', { total: messageCount })}
          onPress={() =>
            navigation.navigate('ReportChat', { reportId: id, targetName, messageCount })
          }
        />
      )}
      {messages.some(message => message.id !== refId) && (
        <DetailSection
          title={t(reportedMessageCount > 0 ? 'surroundingMessages' : 'latestMessages')}
        >
          {messages.map((message, index) => (
            <EvidenceMessage
              key={message.id}
              message={message}
              previousMessage={messages[index - 1]}
              targetName={targetName}
            />
          ))}
        </DetailSection>
      )}
    </>
  );
}

export function ReportDetails({ item }) {
  const { t } = useTranslation();
  const { photos, profile } = item.snapshot;
  if (item.source === 'guardian_contact') {
    return <GuardianNumberDetails item={item} />;
  }
  return (
    <>
      <ReportSummary item={item} />
      {photos.length > 0 && (
        <PhotoComparison
          photos={photos}
          labels={item.refId ? [t('moderation.report.photo')] : undefined}
          verifiedSelfie={item.verifiedSelfie}
        />
      )}
      {getReportedContentType(item) === 'profile' && <ProfileFields values={profile} />}
      <ChatExcerpt item={item} />
    </>
  );
}
