import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/deviceStatus.js';
import { useScreenLock } from '../../services/screenLock.jsx';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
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
  const needsNetwork = isLoading !== undefined && !isOnline;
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
            isDisabled={needsNetwork}
            onPress={() => onConfirm()}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {props.children}
      {needsNetwork && (
        <Notice tone="neutral" iconName="cloud-offline" message={t('common.offlineAction')} />
      )}
    </BottomSheet>
  );
}
