import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { usePhotoPicker } from '../hooks/usePhotoPicker.js';

/** Offers the library and the camera, and passes at most `maxCount` files to `onPick`. */
export function PhotoSourceSheet({ maxCount, onPick, onClose }) {
  const { t } = useTranslation();
  const { openLibrary, openCamera } = usePhotoPicker(onPick);
  const items = [
    {
      iconName: 'images-outline',
      label: t('photos.source.library'),
      onPress() {
        onClose();
        openLibrary(maxCount);
      },
    },
    {
      iconName: 'camera-outline',
      label: t('photos.source.camera'),
      onPress() {
        onClose();
        openCamera();
      },
    },
  ];

  return (
    <MenuSheet title={t('photos.add')} items={items} onClose={onClose}>
      <AppText color="textSecondary">{t('photos.source.privacy')}</AppText>
    </MenuSheet>
  );
}
