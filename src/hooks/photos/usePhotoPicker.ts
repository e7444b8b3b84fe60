import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { cameraStore } from '../../stores/cameraStore';
import { showToast } from '../../utils/toast';
import { useConfig } from '../useConfig';
import { useDialog } from '../useDialog';

type PickPhoto = (options?: { source?: 'camera' }) => Promise<LocalPhoto | null>;

/** Returns a function that yields a photo, or null after a cancel or a failure that it has shown. */
export function usePhotoPicker(): PickPhoto {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const { chooseOption, askConfirmation } = useDialog();
  const { photo: limits } = useConfig();

  function chooseSource(): Promise<'camera' | 'gallery' | null> {
    return chooseOption({
      title: t('photos.add'),
      options: [
        { value: 'camera', label: t('photos.takePhoto'), icon: 'camera-outline' },
        { value: 'gallery', label: t('photos.chooseFromGallery'), icon: 'image-outline' },
      ],
    });
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('photos.cameraDeniedTitle'),
      message: t('photos.cameraDeniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await services.system.openSettings();
  }

  async function takePicture(): Promise<string | null> {
    if (!(await services.photos.requestCameraAccess())) {
      await offerSettings();
      return null;
    }
    return new Promise((resolvePicture) => {
      stores.get(cameraStore).setState({ resolvePicture });
      navigation.navigate('Camera');
    });
  }

  return async (options) => {
    const source = options?.source ?? (await chooseSource());
    if (!source) return null;
    try {
      const uri = await (source === 'camera' ? takePicture() : services.photos.pickFromGallery());
      return uri === null ? null : await services.photos.preparePhoto(uri, limits);
    } catch {
      showToast('error', t('errors.unsupported_media_type'));
      return null;
    }
  };
}
