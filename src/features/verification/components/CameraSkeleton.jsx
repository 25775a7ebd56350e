import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../../constants/theme.js';
import { CameraLayout } from './CameraLayout.jsx';
import { ShutterButton } from './ShutterButton.jsx';

export function CameraSkeleton() {
  const { t } = useTranslation();
  return (
    <CameraLayout control={<ShutterButton isDisabled />}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={COLORS.white} />
    </CameraLayout>
  );
}
