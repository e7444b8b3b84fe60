import { useEffect, useState, type ReactElement } from 'react';
import { DropPinForm } from '../../components/posting/DropPinForm';
import { useStoreApi } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { convertDraftToForm, EMPTY_PIN_FORM } from '../../services/posting/pinForm';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';

export function EditDraftScreen({ route }: ScreenProps<'EditDraft'>): ReactElement {
  const { draftId, pickedPoint } = route.params;
  const drafts = useStoreApi(draftStore);
  const activity = useStoreApi(draftActivityStore);
  const [draft] = useState(() => drafts.getState().drafts.find(({ id }) => id === draftId));

  useEffect(() => {
    activity.setState({ lockedDraftId: draftId });
    return () => activity.setState({ lockedDraftId: null });
  }, [activity, draftId]);

  return (
    <DropPinForm
      defaultValues={draft ? convertDraftToForm(draft) : EMPTY_PIN_FORM}
      pickedPoint={pickedPoint}
      draftId={draftId}
    />
  );
}
