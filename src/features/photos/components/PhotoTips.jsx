import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <View>
      <RowLayout iconName="sunny-outline" label={t('photos.tips.face')} />
      <RowLayout iconName="home-outline" label={t('photos.tips.location')} />
      <RowLayout iconName="shield-checkmark-outline" label={t('photos.tips.review')} />
    </View>
  );
}
