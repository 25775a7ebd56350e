import { useTranslation } from 'react-i18next';
import { useScreenLock } from '../../services/screenLock.jsx';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { BottomSheet } from './BottomSheet.jsx';

/** Asks before an action. It cannot be dismissed while `isLoading`. */
export function ConfirmSheet(props) {
  const { title, message, confirmLabel, isDestructive, isLoading, onConfirm, onClose } = props;
  const { t } = useTranslation();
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
            onPress={() => onConfirm()}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
