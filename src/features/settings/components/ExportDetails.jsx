import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useIsGuardianOnly } from '../../account/api.js';
import { useDownloadExport, useRequestExport } from '../api.js';
import { SummaryCard } from './SummaryCard.jsx';
import { EXPORT_RETENTION_DAYS } from '@wiama/common/limits.js';

const CARD_PROPS_BY_STATUS = {
  none: { iconName: 'archive-outline' },
  requested: { isBusy: true },
  ready: { iconName: 'checkmark', tone: 'success' },
  expired: { iconName: 'time-outline', tone: 'warning' },
};
const MEMBER_CONTENTS = {
  profile: 'person-outline',
  photos: 'images-outline',
  messages: 'chatbubble-outline',
  activity: 'heart-outline',
};
const GUARDIAN_CONTENTS = { guardianships: 'people-outline' };
const EXPIRY_FORMAT = { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' };

function ExportActions({ status }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: requestExport, isPending: isRequesting } = useRequestExport();
  const { mutate: downloadExport, isPending: isDownloading } = useDownloadExport();
  // A download that finished after a sign-out would offer the archive to the next member.
  useScreenLock(isDownloading);
  return (
    <>
      {status === 'ready' && (
        <Button
          label={t('settings.export.download')}
          iconName="download-outline"
          isLoading={isDownloading}
          isDisabled={!isOnline || isRequesting}
          onPress={() => downloadExport()}
        />
      )}
      <Button
        label={t(status === 'none' ? 'settings.export.request' : 'settings.export.requestAgain')}
        variant={status === 'ready' ? 'text' : 'primary'}
        isLoading={isRequesting}
        isDisabled={!isOnline || isDownloading}
        onPress={() => requestExport()}
      />
    </>
  );
}

/** The status, contents and actions of `dataExport`, which is null before the first request. */
export function ExportDetails({ dataExport }) {
  const { t } = useTranslation();
  const iconNamesByContent = useIsGuardianOnly() ? GUARDIAN_CONTENTS : MEMBER_CONTENTS;
  const { status, expiresAt } = dataExport ?? { status: 'none' };
  const expiryTime = expiresAt && formatDate(expiresAt, EXPIRY_FORMAT);
  const title = t(`settings.export.${status}.title`);
  useAnnouncement(title);

  return (
    <ScrollBody
      gutter={SPACING.m}
      footer={status !== 'requested' && <ExportActions status={status} />}
    >
      <SummaryCard
        {...CARD_PROPS_BY_STATUS[status]}
        title={title}
        message={t(`settings.export.${status}.message`, {
          expiryTime,
          exportDays: EXPORT_RETENTION_DAYS,
        })}
      />
      {status === 'ready' && (
        <Notice iconName="lock-closed" message={t('settings.export.warning')} />
      )}
      <ListGroup
        title={t('settings.export.contents.title')}
        footnote={t('settings.export.contents.footnote')}
      >
        {Object.entries(iconNamesByContent).map(([content, iconName]) => (
          <RowLayout
            key={content}
            iconName={iconName}
            label={t(`settings.export.contents.${content}`)}
          />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}
