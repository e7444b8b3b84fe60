import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { toRefusal } from '../../services/api/errors';
import { updatePin, type Photo, type Pin } from '../../services/api/generated';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { normalizeTitle, type PinContent } from '../../services/posting/pinForm';
import { showToast } from '../../utils/toast';
import { useFreshPosition } from '../location/usePosition';
import { usePinCache } from '../pins/usePinCache';
import type { PinFormController } from './usePinForm';

/** Returns a function that saves the form over `pin` and closes the screen. */
export function useSubmitPinEdit(
  { form, releaseDiscardGuard, showRefusal, confirmPoint }: PinFormController,
  pin: Pin,
  uploadPhoto: (photo: LocalPhoto) => Promise<Photo>,
): (content: PinContent) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const getFreshPosition = useFreshPosition();
  const { storePin } = usePinCache();
  const isMoved = ({ point }: PinContent): boolean =>
    point.lat !== pin.lat || point.lng !== pin.lng;

  const { mutateAsync: saveEdit } = useMutation({
    async mutationFn(content: PinContent) {
      const { category, title, body, eventAt, point, photo, photoUrl } = content;
      const move = isMoved(content) && { ...point, devicePosition: await getFreshPosition() };
      // A deferred photo can be attached while the form is open, so `photoUrl` alone does not tell.
      const isPhotoRemoved = photoUrl !== form.formState.defaultValues?.photoUrl;
      const keptPhotoId = isPhotoRemoved ? null : pin.photoId;
      const photoId = photo ? (await uploadPhoto(photo)).id : keptPhotoId;
      return updatePin({
        client,
        path: { id: pin.id },
        body: { category, title: normalizeTitle(title), body, eventAt, photoId, ...move },
      });
    },
    meta: { isErrorHandled: true },
  });

  return async (content) => {
    if (isMoved(content) && !(await confirmPoint(content.point))) return;
    try {
      storePin((await saveEdit(content)).data);
    } catch (error) {
      return showRefusal(t('posting.notSaved'), toRefusal(error));
    }
    releaseDiscardGuard();
    showToast('success', t('posting.saved'));
    navigation.goBack();
  };
}
