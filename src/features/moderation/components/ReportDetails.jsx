import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { SPACING } from '../../../constants/theme.js';
import { DetailSection } from './DetailSection.jsx';
import { LabelBadges } from './LabelBadges.jsx';
import { PhotoPane, PhotoPaneRow } from './PhotoPane.jsx';
import { QuotedText } from './QuotedText.jsx';
import { getReportedContentType } from '@wiama/common/reports.js';

function ProfileSnapshot({ profile, photos }) {
  const { t } = useTranslation();
  return (
    <>
      <PhotoPaneRow>
        {photos.length > 0 && <PhotoPane photos={photos} />}
        <View style={styles.profileFields}>
          <QuotedText label={t('profile.fields.firstName')} text={profile.firstName} />
          <QuotedText label={t('profile.fields.profession')} text={profile.profession} />
        </View>
      </PhotoPaneRow>
      <QuotedText
        label={t('profile.fields.bio')}
        text={profile.bio || t('moderation.profile.empty')}
      />
    </>
  );
}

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
  const contentType = getReportedContentType(item);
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
      {contentType === 'photo' && (
        <PhotoPaneRow>
          <PhotoPane photos={photos} labels={[t('moderation.report.photo')]} isWide />
        </PhotoPaneRow>
      )}
      {contentType === 'profile' && <ProfileSnapshot profile={profile} photos={photos} />}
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
  profileFields: { flex: 1, gap: SPACING.s },
  targetMessage: { maxWidth: '85%', alignSelf: 'flex-start' },
  otherMessage: { maxWidth: '85%', alignSelf: 'flex-end' },
});
