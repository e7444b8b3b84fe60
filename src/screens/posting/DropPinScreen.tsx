import type { ReactElement } from 'react';
import { DropPinForm } from '../../components/posting/DropPinForm';
import type { ScreenProps } from '../../navigation/routes';
import { EMPTY_PIN_FORM } from '../../services/posting/pinForm';

export function DropPinScreen({ route: { params } }: ScreenProps<'DropPin'>): ReactElement {
  return (
    <DropPinForm
      defaultValues={{ ...EMPTY_PIN_FORM, communityId: params?.communityId ?? null }}
      pickedPoint={params?.pickedPoint}
    />
  );
}
