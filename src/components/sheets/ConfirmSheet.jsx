import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/deviceStatus.js';
import { useScreenLock } from '../../services/screenLock.jsx';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { OfflineNotice } from '../OfflineNotice.jsx';
import { BottomSheet } from './BottomSheet.jsx';

/**
 * Asks before an action.
 * @param {boolean} [props.isLoading] Given if the action is a request. The sheet then cannot be
 *   confirmed offline, nor dismissed while the request runs.
 */
export function ConfirmSheet(props) {
  const { title, message, confirmLabel, isDestructive, isLoading, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isRequest = isLoading !== undefined;
  useScreenLock(isLoading);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            isDisabled={isRequest && !isOnline}
            onPress={() => onConfirm()}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {props.children}
      {isRequest && <OfflineNotice />}
    </BottomSheet>
  );
}
