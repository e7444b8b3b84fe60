import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PLACE_STYLES, PLACE_TYPES } from '../../constants/places';
import type { PlaceType } from '../../services/api/generated';
import { IconRadioGrid } from '../common/IconRadioGrid';
import { Card } from '../common/Layout';
import { PlacePicture } from './PlacePicture';

/** Of the window's width. A lower picture crops the roofs. */
const PICTURE_HEIGHT_RATIO = 0.43;

interface PlaceTypePickerProps {
  value: PlaceType;
  onChange: (type: PlaceType) => void;
}

/** The place types, under the illustration of the selected one. */
export function PlaceTypePicker({ value, onChange }: PlaceTypePickerProps): ReactElement {
  const { t } = useTranslation();
  const pictureHeight = Math.round(useWindowDimensions().width * PICTURE_HEIGHT_RATIO);
  const options = PLACE_TYPES.map((type) => ({
    ...PLACE_STYLES[type],
    value: type,
    label: t(type === 'other' ? 'places.add.otherType' : `places.types.${type}`),
  }));
  return (
    <Card isFlush>
      <PlacePicture place={{ type: value, photoUrl: null }} height={pictureHeight} />
      <IconRadioGrid
        label={t('places.add.type')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
