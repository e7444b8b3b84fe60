import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyPointForm } from '../../components/map/NearbyPointForm';
import { DraftMarker } from '../../components/posting/DraftMarker';
import { useConfig } from '../../hooks/useConfig';
import type { ScreenProps } from '../../navigation/routes';

export function PinLocationScreen({ navigation, route }: ScreenProps<'PinLocation'>): ReactElement {
  const { point, category, formRoute } = route.params;
  const { t } = useTranslation();
  const { postRadiusM } = useConfig().pin;
  return (
    <NearbyPointForm
      header="back"
      title={t('posting.locationTitle')}
      marker={<DraftMarker category={category} />}
      initialPoint={point}
      radiusM={postRadiusM}
      onSubmit={(pickedPoint) =>
        navigation.dispatch(StackActions.popTo(formRoute, { pickedPoint }, { merge: true }))
      }
    />
  );
}
