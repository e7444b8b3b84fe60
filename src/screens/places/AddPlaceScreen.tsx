import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NearbyPointForm } from '../../components/map/NearbyPointForm';
import { NewPlaceMarker } from '../../components/places/NewPlaceMarker';
import { PlaceDetailsForm, type PlaceDetails } from '../../components/places/PlaceDetailsForm';
import { useInitialPoint } from '../../hooks/location/useInitialPoint';
import { useCreatePlace } from '../../hooks/places/useCreatePlace';
import { useConfig } from '../../hooks/useConfig';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormFailure } from '../../hooks/useFormFailure';
import type { Point } from '../../models/geo';
import type { ScreenProps } from '../../navigation/routes';
import type { Place } from '../../services/api/generated';
import { showToast } from '../../utils/toast';

export function AddPlaceScreen({ navigation, route }: ScreenProps<'AddPlace'>): ReactElement {
  const { t } = useTranslation();
  const { addRadiusM } = useConfig().place;
  const initialPoint = useInitialPoint();
  const [point, setPoint] = useState<Point | null>(null);
  const [isMovingPoint, setIsMovingPoint] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm<PlaceDetails>({
    defaultValues: { name: route.params.name, type: 'other' },
  });
  const { mutate: createPlace, isPending } = useCreatePlace();
  const showFailure = useFormFailure(setError, 'name');
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty && !isMovingPoint);
  // Going back while moving the point returns to the details.
  usePreventRemove(isMovingPoint, () => setIsMovingPoint(false));

  function confirmPoint(confirmedPoint: Point): void {
    setPoint(confirmedPoint);
    setIsMovingPoint(false);
  }

  function openCreatedPlace(place: Place): void {
    releaseDiscardGuard();
    showToast('success', t('places.add.added'));
    navigation.replace('Place', { placeId: place.id });
  }

  if (!point || isMovingPoint) {
    return (
      <NearbyPointForm
        header={isMovingPoint ? 'back' : 'close'}
        title={t('places.add.pointTitle')}
        marker={<NewPlaceMarker />}
        initialPoint={point ?? initialPoint}
        radiusM={addRadiusM}
        onSubmit={confirmPoint}
      />
    );
  }

  const submitPlace = handleSubmit((details) =>
    createPlace({ ...details, ...point }, { onSuccess: openCreatedPlace, onError: showFailure }),
  );
  return (
    <PlaceDetailsForm
      control={control}
      point={point}
      isSaving={isPending}
      onMovePoint={() => setIsMovingPoint(true)}
      onSubmit={() => void submitPlace()}
    />
  );
}
