import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { BlockSheet } from '../../safety/components/BlockSheet.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { useUnmatch } from '../api.js';
import { MessageSheet } from './MessageSheet.jsx';

function UnmatchSheet({ matchId, member, onClose }) {
  const { t } = useTranslation();
  const unmatch = useUnmatch({ matchId, userId: member.userId });
  return (
    <ConfirmSheet
      isDestructive
      title={t('chat.unmatch.title', { name: member.firstName })}
      message={t('chat.unmatch.message')}
      confirmLabel={t('chat.unmatch.action')}
      isLoading={unmatch.isPending}
      onConfirm={unmatch.mutate}
      onClose={onClose}
    />
  );
}

function ChatMenuSheet({ member, onOpenProfile, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const items = [
    { iconName: 'person-outline', label: t('chat.viewProfile'), onPress: onOpenProfile },
    {
      iconName: 'heart-dislike-outline',
      label: t('chat.unmatch.action'),
      onPress: () => onOpenSheet('unmatch'),
    },
    {
      iconName: 'flag-outline',
      label: t('chat.report'),
      isDestructive: true,
      onPress: () => onOpenSheet('report'),
    },
    {
      iconName: 'ban-outline',
      label: t('chat.block'),
      isDestructive: true,
      onPress: () => onOpenSheet('block'),
    },
  ];
  return <MenuSheet title={member.firstName} items={items} onClose={onClose} />;
}

/**
 * The sheet that is open over a chat.
 * @param {object} props.sheet `{name, member, message?}`. `name` is 'menu', 'message', 'unmatch',
 *   'report' or 'block'.
 * @param {Function} props.onChange Called with the next sheet, or with null to close.
 */
export function ChatSheet({ matchId, sheet, onChange, onOpenProfile }) {
  const { member, message } = sheet;
  const openSheet = name => onChange({ ...sheet, name });
  const closeSheet = () => onChange(null);

  switch (sheet.name) {
    case 'message':
      return (
        <MessageSheet message={message} onReport={() => openSheet('report')} onClose={closeSheet} />
      );
    case 'unmatch':
      return <UnmatchSheet matchId={matchId} member={member} onClose={closeSheet} />;
    case 'report':
      return (
        <ReportSheet
          member={member}
          context={message ? 'message' : 'profile'}
          refId={message?.serverId}
          onClose={closeSheet}
        />
      );
    case 'block':
      return <BlockSheet member={member} onClose={closeSheet} />;
    default:
      return (
        <ChatMenuSheet
          member={member}
          onOpenProfile={onOpenProfile}
          onOpenSheet={openSheet}
          onClose={closeSheet}
        />
      );
  }
}
