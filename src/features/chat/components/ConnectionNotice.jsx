import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useSocketEvent } from '../../../services/socket/useSocketEvent.js';

// Longer than an ordinary reconnection, such as the one that follows a token refresh.
const NOTICE_DELAY_MS = 3000;

/** Shown while the phone has a network but the socket cannot connect. */
export function ConnectionNotice({ style }) {
  const { t } = useTranslation();
  const { socket } = useAccountScope();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isConnected, setIsConnected] = useState(socket.connected);
  const [isShown, setIsShown] = useState(false);
  const isConnecting = isOnline && isForeground && !isConnected;
  useSocketEvent('connect', () => setIsConnected(true));
  useSocketEvent('disconnect', () => setIsConnected(false));

  useEffect(() => {
    if (isConnecting) {
      const timer = setTimeout(() => setIsShown(!socket.connected), NOTICE_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsShown(false);
      };
    }
  }, [isConnecting, socket]);

  return (
    isShown && (
      <Notice iconName="cloud-offline-outline" message={t('chat.unreachable')} style={style} />
    )
  );
}
