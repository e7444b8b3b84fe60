import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDuplicatePlaces } from '../../hooks/places/useDuplicatePlaces';
import { useConfig } from '../../hooks/useConfig';
import type { Point } from '../../models/geo';
import type { PlaceType } from '../../services/api/generated';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { LocationCard } from '../posting/LocationCard';
import { NewPlaceMarker } from './NewPlaceMarker';
import { PlaceRow } from './PlaceRow';
import { PlaceTypePicker } from './PlaceTypePicker';

export interface PlaceDetails {
  name: string;
  type: PlaceType;
}

interface PlaceDetailsFormProps {
  control: Control<PlaceDetails>;
  point: Point;
  isSaving: boolean;
  onMovePoint: () => void;
  onSubmit: () => void;
}

export function PlaceDetailsForm({
  control,
  point,
  isSaving,
  onMovePoint,
  onSubmit,
}: PlaceDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const { minNameLength, maxNameLength } = useConfig().place;
  const { field: typeField } = useController({ control, name: 'type' });
  const failureMessage = useFormState({ control }).errors.root?.message;
  const { duplicates, isChecking } = useDuplicatePlaces(useWatch({ control, name: 'name' }), point);
  const hasDuplicates = duplicates.length > 0;

  return (
    <Screen
      header="close"
      title={t('places.add.title')}
      footer={
        <>
          {failureMessage && <Notice tone="danger" icon="alert-circle" title={failureMessage} />}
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
        hint={t('places.add.publicNote')}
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
      <PlaceTypePicker value={typeField.value} onChange={typeField.onChange} />
      <LocationCard point={point} marker={<NewPlaceMarker />} onMove={onMovePoint} />
    </Screen>
  );
}
