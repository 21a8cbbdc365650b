import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useActionMenu, type MenuAction } from '../components/dialog/useActionMenu';
import { useConfirm } from '../components/dialog/useConfirm';
import { showErrorToast, showToast } from '../components/Toast';
import { useServices, type ImageSource, type PickedImage } from '../services';

/** Returns a function that offers the library and the camera, then passes the image to `onPick`. */
export function usePickImage() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const showActionMenu = useActionMenu();
  const confirm = useConfirm();

  const offerDeviceSettings = async () => {
    const isConfirmed = await confirm({
      title: t('photo.permission.title'),
      message: t('photo.permission.message'),
      confirmLabel: t('photo.permission.openSettings'),
    });
    if (isConfirmed) {
      await Linking.openSettings().catch(showErrorToast);
    }
  };

  return (onPick: (image: PickedImage) => void, extraActions: MenuAction[] = []) => {
    const pickImage = async (source: ImageSource) => {
      const result = await imagePicker.pickImage(source);
      if (result.status === 'picked') {
        onPick(result.image);
      } else if (result.status === 'denied') {
        await offerDeviceSettings();
      } else if (result.status === 'failed') {
        showToast({ message: t(`photo.${result.reason}`), tone: 'danger' });
      }
    };

    showActionMenu({
      title: t('photo.label'),
      actions: [
        { label: t('photo.library'), icon: 'images-outline', onPress: () => pickImage('library') },
        { label: t('photo.camera'), icon: 'camera-outline', onPress: () => pickImage('camera') },
        ...extraActions,
      ],
    });
  };
}
