import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';

/** Opens the system's library or camera, and passes the chosen files to `onPick`. */
export function usePhotoPicker(onPick) {
  const { t } = useTranslation();
  const { crashReporter, imagePicker, permissions } = useServices();

  async function runPicker(pickFiles) {
    try {
      onPick(await pickFiles());
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('photos.picker.failed'), { iconName: 'alert-circle' });
    }
  }

  async function takePhotoIfPermitted() {
    const permission = await permissions.requestPermission('camera');
    if (permission === 'granted') {
      return imagePicker.pickFromCamera();
    }
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => permissions.openSettings(),
    };
    showToast(t(`photos.picker.camera.${permission}`), {
      iconName: 'camera',
      action: permission === 'blocked' ? settingsAction : undefined,
    });
    return [];
  }

  return {
    openLibrary: maxCount => runPicker(() => imagePicker.pickFromLibrary(maxCount)),
    openCamera: () => runPicker(takePhotoIfPermitted),
  };
}
