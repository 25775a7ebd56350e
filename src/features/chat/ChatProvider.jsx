import { createContext, useContext, useEffect, useState } from 'react';
import { openDatabase } from '../../database/openDatabase.js';
import { emitMemberRemoval, useMemberRemovalListener } from '../../services/memberRemoval.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { usePhotoEviction } from '../account/hooks/usePhotoPrivacy.js';
import { createChatClient } from './client/createChatClient.js';

const ChatClientContext = createContext(null);

/** Runs the signed-in account's chat client, and wipes its database at sign-out. */
export function ChatProvider({ children }) {
  const services = useServices();
  const { crashReporter, httpClient, session } = services;
  const { socket, userId } = useAccountScope();
  const evictPhotos = usePhotoEviction();
  const [client] = useState(() =>
    createChatClient({
      userId,
      database: openDatabase(services, userId),
      socket,
      httpClient,
      crashReporter,
      onMatchEnded: memberId => emitMemberRemoval(memberId, { isOwnAction: false }),
      onPhotoAccessChanged: evictPhotos,
    }),
  );

  useEffect(() => {
    client.startClient();
    return client.stopClient;
  }, [client]);
  useEffect(
    () =>
      session.addSignOutListener(() => client.wipeDatabase().then(session.setDroppedMessageCount)),
    [client, session],
  );
  useMemberRemovalListener((memberId, cause) => {
    client.synchronizer.removeChat(memberId, cause).catch(crashReporter.recordError);
  });

  return <ChatClientContext value={client}>{children}</ChatClientContext>;
}

export function useChatClient() {
  return useContext(ChatClientContext);
}
