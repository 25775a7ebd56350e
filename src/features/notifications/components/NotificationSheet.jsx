import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useRequestPermission } from '../api.js';

/**
 * Explains notifications before the system asks for the permission. Calls `onAnswer` once the
 * member has granted, refused or postponed it, and `onClose` if they dismiss the sheet instead.
 */
export function NotificationSheet({ onAnswer, onClose }) {
  const { t } = useTranslation();
  const { mutate: requestPermission, isPending, isSuccess } = useRequestPermission();
  useOnSuccess(isSuccess, onAnswer);

  const buttons = (
    <>
      <Button
        iconName="notifications"
        label={t('notifications.sheet.enable')}
        isLoading={isPending}
        onPress={() => requestPermission()}
      />
      <Button variant="secondary" label={t('notifications.prompt.dismiss')} onPress={onAnswer} />
    </>
  );

  return (
    <BottomSheet title={t('notifications.prompt.title')} footer={buttons} onClose={onClose}>
      <View>
        <RowLayout iconName="heart-outline" label={t('notifications.sheet.events')} />
        <RowLayout iconName="eye-off-outline" label={t('notifications.sheet.privacy')} />
        <RowLayout iconName="time-outline" label={t('notifications.sheet.delay')} />
      </View>
    </BottomSheet>
  );
}
