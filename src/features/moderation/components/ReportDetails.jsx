import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { DetailSection } from './DetailSection.jsx';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoPane, PhotoPaneRow } from './PhotoPane.jsx';
import { ProfileFields } from './ProfileFields.jsx';
import { QuotedText } from './QuotedText.jsx';

function ChatExcerpt({ messages, targetName, reportedMessageId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.report' });
  return (
    <DetailSection title={t(reportedMessageId ? 'surroundingMessages' : 'latestMessages')}>
      {messages.map(({ id, body, isFromTarget }) => (
        <QuotedText
          key={id}
          label={isFromTarget ? targetName : t('otherMember')}
          text={body}
          tone={id === reportedMessageId ? 'destructive' : 'neutral'}
          style={isFromTarget ? styles.targetMessage : styles.otherMessage}
        />
      ))}
    </DetailSection>
  );
}

export function ReportDetails({ item }) {
  const { t } = useTranslation();
  const { profile, photos, messages } = item.snapshot;
  const reportedMessage = messages.find(message => message.id === item.refId);

  return (
    <>
      <LabelBadges labels={item.labels}>
        {item.source === 'system' ? (
          <Badge tone="neutral" iconName="flash" label={t('moderation.report.automatic')} />
        ) : (
          <Badge
            tone="destructive"
            iconName="flag"
            label={t(`safety.report.reasons.${item.reason}`)}
          />
        )}
      </LabelBadges>
      {reportedMessage && (
        <QuotedText
          label={t('moderation.report.message')}
          text={reportedMessage.body}
          tone="destructive"
        />
      )}
      {item.note && <QuotedText label={t('moderation.report.note')} text={item.note} />}
      {photos.length > 0 && (
        <PhotoPaneRow>
          <PhotoPane photos={photos} isWide />
        </PhotoPaneRow>
      )}
      {item.context === 'profile' && <ProfileFields values={profile} />}
      {messages.some(message => message !== reportedMessage) && (
        <ChatExcerpt
          messages={messages}
          targetName={profile.firstName}
          reportedMessageId={item.refId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  targetMessage: { maxWidth: '85%', alignSelf: 'flex-start' },
  otherMessage: { maxWidth: '85%', alignSelf: 'flex-end' },
});
