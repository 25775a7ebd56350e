import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { BlockSheet } from '../../safety/components/BlockSheet.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { useGuardianMenuItems } from '../hooks/useGuardianMenuItems.js';
import { useRecord } from '../hooks/useRecord.js';
import { ContactCardSheet } from './ContactCardSheet.jsx';
import { ContactSheet } from './ContactSheet.jsx';
import { GuardianAccessSheet } from './GuardianAccessSheet.jsx';
import { GuardianInfoSheet } from './GuardianInfoSheet.jsx';
import { MessageSheet } from './MessageSheet.jsx';
import { PhotoAccessSheet } from './PhotoAccessSheet.jsx';
import { UnmatchSheet } from './UnmatchSheet.jsx';

function ChatMenuSheet({ chat, onOpenProfile, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const guardianItems = useGuardianMenuItems(chat, { onOpenSheet, onClose });
  const photoAction = chat.hidesOwnPhotos ? 'reveal' : 'hide';
  const availableItems = [
    { iconName: 'person-outline', label: t('chat.viewProfile'), onPress: onOpenProfile },
    {
      iconName: chat.hidesOwnPhotos ? 'eye-outline' : 'eye-off-outline',
      label: t(`chat.photoAccess.${photoAction}.action`),
      onPress: () => onOpenSheet(photoAction),
    },
    ...guardianItems,
  ];
  const items = [
    ...(chat.isUnavailable ? [] : availableItems),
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
  return <MenuSheet title={chat.member.firstName} items={items} onClose={onClose} />;
}

/** Renders `children(message)` with the current `message`, and closes once it is removed or deleted. */
function MessageObserver({ recordId, onClose, children: renderSheet }) {
  const message = useRecord('messages', recordId);
  const isUnavailable = message === null || message?.isRemoved;
  useEffect(() => {
    if (isUnavailable) {
      onClose();
    }
  }, [isUnavailable, onClose]);
  return message && !isUnavailable ? renderSheet(message) : null;
}

/**
 * The sheet that is open over the chat with `member`. `chat` is null once the match has ended.
 * @param {object} props.sheet `{name, message?, contactDetail?}`. `name` is 'menu' or a case below.
 * @param {Function} props.onChange Called with the next sheet, or with null to close.
 */
export function ChatSheet({ matchId, chat, member, sheet, onChange, onOpenProfile }) {
  const { message } = sheet;
  const openSheet = name => onChange({ ...sheet, name });
  const closeSheet = () => onChange(null);

  switch (sheet.name) {
    case 'message':
      return (
        <MessageObserver recordId={message.id} onClose={closeSheet}>
          {currentMessage => (
            <MessageSheet
              message={currentMessage}
              memberName={member.firstName}
              onSelectContact={contactDetail =>
                onChange({ name: 'contact', message, contactDetail })
              }
              onReport={() => openSheet('report')}
              onClose={closeSheet}
            />
          )}
        </MessageObserver>
      );
    case 'contact':
      return (
        <MessageObserver recordId={message.id} onClose={closeSheet}>
          {() => <ContactSheet contactDetail={sheet.contactDetail} onClose={closeSheet} />}
        </MessageObserver>
      );
    case 'reveal':
    case 'hide':
      return (
        chat && (
          <PhotoAccessSheet
            matchId={matchId}
            member={member}
            isGranted={sheet.name === 'reveal'}
            onClose={closeSheet}
          />
        )
      );
    case 'guardianInfo':
      return (
        chat && (
          <GuardianInfoSheet
            chat={chat}
            onRemove={() => openSheet('removeGuardian')}
            onClose={closeSheet}
          />
        )
      );
    case 'addGuardian':
    case 'removeGuardian':
      return (
        chat && (
          <GuardianAccessSheet
            chat={chat}
            isAdded={sheet.name === 'addGuardian'}
            onClose={closeSheet}
          />
        )
      );
    case 'contactCard':
      return chat && <ContactCardSheet chat={chat} onClose={closeSheet} />;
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
        chat && (
          <ChatMenuSheet
            chat={chat}
            onOpenProfile={onOpenProfile}
            onOpenSheet={openSheet}
            onClose={closeSheet}
          />
        )
      );
  }
}
