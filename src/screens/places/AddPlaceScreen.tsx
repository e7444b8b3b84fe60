import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlaceDetailsStep, type PlaceDetails } from '../../components/places/PlaceDetailsStep';
import { PlacePointStep } from '../../components/places/PlacePointStep';
import { useCreatePlace } from '../../hooks/places/useCreatePlace';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Point } from '../../models/geo';
import type { ScreenProps } from '../../navigation/routes';
import type { Place } from '../../services/api/generated';
import { showToast } from '../../utils/toast';

export function AddPlaceScreen({ navigation, route }: ScreenProps<'AddPlace'>): ReactElement {
  const { t } = useTranslation();
  const [point, setPoint] = useState<Point | null>(null);
  const [isMovingPoint, setIsMovingPoint] = useState(false);
  const { control, handleSubmit, formState } = useForm<PlaceDetails>({
    defaultValues: { name: route.params.name, type: 'other' },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const { mutate: createPlace, error, isPending } = useCreatePlace();

  function confirmPoint(confirmedPoint: Point): void {
    setPoint(confirmedPoint);
    setIsMovingPoint(false);
  }

  function openCreatedPlace(place: Place): void {
    releaseGuard();
    showToast('success', t('places.add.added'));
    navigation.replace('Place', { placeId: place.id });
  }

  if (!point || isMovingPoint)
    return <PlacePointStep initialPoint={point} onConfirm={confirmPoint} />;

  const submitPlace = handleSubmit((details) =>
    createPlace({ ...details, ...point }, { onSuccess: openCreatedPlace }),
  );
  return (
    <PlaceDetailsStep
      control={control}
      point={point}
      error={error}
      isSaving={isPending}
      onMovePoint={() => setIsMovingPoint(true)}
      onSubmit={() => void submitPlace()}
    />
  );
}
