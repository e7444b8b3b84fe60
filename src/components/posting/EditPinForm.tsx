import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { usePinForm } from '../../hooks/posting/usePinForm';
import { useSubmitPinEdit } from '../../hooks/posting/useSubmitPinEdit';
import type { Point } from '../../models/geo';
import type { Pin } from '../../services/api/generated';
import { convertPinToForm } from '../../services/posting/pinForm';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { CategoryGrid } from './CategoryGrid';
import { DraftMarker } from './DraftMarker';
import { LocationCard } from './LocationCard';
import { PinContentCard } from './PinContentCard';
import { PinFormFooter } from './PinFormFooter';

interface EditPinFormProps {
  pin: Pin;
  pickedPoint: Point | undefined;
}

export function EditPinForm({ pin, pickedPoint }: EditPinFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireLocation = useLocationGate();
  const controller = usePinForm(convertPinToForm(pin), pickedPoint);
  const { upload, progress } = usePhotoUpload();
  const submitEdit = useSubmitPinEdit(controller, pin, upload);
  const { control, handleSubmit } = controller.form;
  const [chosenCategory, chosenPoint, chosenEventAt] = useWatch({
    control,
    name: ['category', 'point', 'eventAt'],
  });

  // The first confirmation can arrive while the form is open.
  const isLocked = pin.confirmCount > 0;
  const category = (isLocked ? null : chosenCategory) ?? pin.category;
  const point = (isLocked ? null : chosenPoint) ?? { lat: pin.lat, lng: pin.lng };
  const eventAt = isLocked ? pin.eventAt : chosenEventAt;
  const submitForm = handleSubmit((values) => submitEdit({ ...values, category, point, eventAt }));
  const movePin = (): void =>
    requireLocation('posting', () =>
      navigation.navigate('PinLocation', { point, category, formRoute: 'EditPin' }),
    );

  return (
    <Screen
      title={t('posting.editTitle')}
      header="close"
      footer={
        <PinFormFooter
          control={control}
          pin={pin}
          submitLabel={t('common.save')}
          onSubmit={() => void submitForm()}
        />
      }
    >
      <Column gap="md">
        {isLocked ? (
          <Notice
            icon="lock-outline"
            title={t(`categories.${category}`)}
            message={t('errors.pin_locked')}
          />
        ) : (
          <CategoryGrid value={category} onChange={controller.setCategory} />
        )}
        <PinContentCard form={controller.form} pin={pin} uploadProgress={progress} />
        <LocationCard
          point={point}
          marker={<DraftMarker category={category} />}
          onMove={isLocked ? undefined : movePin}
        />
      </Column>
    </Screen>
  );
}
