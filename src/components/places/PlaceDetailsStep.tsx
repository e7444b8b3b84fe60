import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDistanceM } from '../../hooks/location/usePosition';
import { useDuplicatePlaces } from '../../hooks/places/useDuplicatePlaces';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { Point } from '../../models/geo';
import { getFailureCode } from '../../services/api/errors';
import type { PlaceType } from '../../services/api/generated';
import { FailureNotice } from '../account/FailureNotice';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Card } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { PlacePicture } from './PlacePicture';
import { PlaceRow } from './PlaceRow';
import { PlaceTypePicker } from './PlaceTypePicker';

const PICTURE_HEIGHT = 164;

export interface PlaceDetails {
  name: string;
  type: PlaceType;
}

interface PlaceDetailsStepProps {
  control: Control<PlaceDetails>;
  point: Point;
  error: Error | null;
  isSaving: boolean;
  onMovePoint: () => void;
  onSubmit: () => void;
}

export function PlaceDetailsStep({
  control,
  point,
  error,
  isSaving,
  onMovePoint,
  onSubmit,
}: PlaceDetailsStepProps): ReactElement {
  const { t } = useTranslation();
  const { minNameLength, maxNameLength } = useConfig().place;
  const { formatDistance } = useFormatter();
  const distanceM = useDistanceM(point);
  const { field: typeField } = useController({ control, name: 'type' });
  const { duplicates, isChecking } = useDuplicatePlaces(useWatch({ control, name: 'name' }), point);
  const hasDuplicates = duplicates.length > 0;

  return (
    <Screen
      header="close"
      title={t('places.add.title')}
      footer={
        <>
          {error && <FailureNotice code={getFailureCode(error)} />}
          <Button
            label={t(hasDuplicates ? 'places.add.submitAnyway' : 'places.add.submit')}
            variant={hasDuplicates ? 'secondary' : 'primary'}
            isLoading={isChecking || isSaving}
            onPress={onSubmit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('places.add.name')}
        placeholder={t('places.add.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        minLength={minNameLength}
        maxLength={maxNameLength}
      />
      {hasDuplicates && (
        <ListGroup title={t('places.add.duplicatesTitle')}>
          {duplicates.map((place) => (
            <PlaceRow key={place.id} place={place} />
          ))}
        </ListGroup>
      )}
      <Card isFlush>
        <PlacePicture place={{ type: typeField.value, photoUrl: null }} height={PICTURE_HEIGHT} />
        <PlaceTypePicker value={typeField.value} onChange={typeField.onChange} />
      </Card>
      <ListGroup footer={t('places.add.publicNote')}>
        <ListRow
          icon="map-marker"
          hue="blue"
          title={t('places.add.movePoint')}
          subtitle={
            distanceM === null
              ? undefined
              : t('places.add.distance', { distance: formatDistance(distanceM) })
          }
          onPress={onMovePoint}
        />
      </ListGroup>
    </Screen>
  );
}
