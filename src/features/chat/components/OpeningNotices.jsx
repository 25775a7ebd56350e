import { useTranslation } from 'react-i18next';
import { describeGuardianMessage } from '../guardianDisplay.js';
import { useReadReceipts } from '../hooks/useReadReceipts.js';
import { GuardianNotice } from './GuardianNotice.jsx';

const WHOLE_CHAT_VIEWPORT = { scrollZone: 'end' };

/** The notices of a chat that holds nothing else. Showing them marks them as read. */
export function OpeningNotices({ chat, messageWindow }) {
  const { t } = useTranslation();
  useReadReceipts(chat, messageWindow, WHOLE_CHAT_VIEWPORT);
  return [...messageWindow.messages]
    .reverse()
    .map(notice => (
      <GuardianNotice
        key={notice.id}
        text={describeGuardianMessage(t, notice, chat.member.firstName)}
      />
    ));
}
