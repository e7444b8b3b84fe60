import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../models/geo';
import type { Refusal } from '../../services/api/errors';
import type { PinCategory } from '../../services/api/generated';
import type { PinFormValues } from '../../services/posting/pinForm';
import { useRefusalMessage } from '../drafts/useRefusalMessage';
import { useIsInPrivateZone } from '../privateZones/useIsInPrivateZone';
import { useDialog } from '../useDialog';
import { useDiscardGuard } from '../useDiscardGuard';

const FIELDS_WITH_ERRORS = ['title', 'body', 'eventAt'] as const;

export interface PinFormController {
  form: UseFormReturn<PinFormValues>;
  /** Also validates the event time, whose limits depend on the category. */
  setCategory: (category: PinCategory) => void;
  /** Call it before leaving after a save. */
  releaseDiscardGuard: () => void;
  /** Shows the reason at the fields that the server named, and under `heading` in the footer. */
  showRefusal: (heading: string, refusal: Refusal) => void;
  /** Resolves to false when `point` is in a private zone and the user declines to publish it. */
  confirmPoint: (point: Point) => Promise<boolean>;
}

/** What Drop Pin and Edit Pin share. `pickedPoint` is the result of the PinLocation screen. */
export function usePinForm(
  defaultValues: PinFormValues,
  pickedPoint: Point | undefined,
): PinFormController {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { setValue, setError, trigger } = form;
  const releaseDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const getRefusalMessage = useRefusalMessage();
  const isInPrivateZone = useIsInPrivateZone();
  const { askConfirmation } = useDialog();

  useEffect(() => {
    if (pickedPoint) setValue('point', pickedPoint, { shouldDirty: true });
  }, [pickedPoint, setValue]);

  return {
    form,
    setCategory(category) {
      setValue('category', category, { shouldDirty: true });
      void trigger('eventAt');
    },
    releaseDiscardGuard,
    showRefusal(heading, refusal) {
      const message = getRefusalMessage(refusal);
      const fields = FIELDS_WITH_ERRORS.filter((field) => refusal.fields.includes(field));
      for (const field of fields) setError(field, { message });
      setError('root.heading', { message: heading });
      if (fields.length === 0) setError('root.reason', { message });
    },
    confirmPoint: async (point) =>
      !isInPrivateZone(point) ||
      askConfirmation({
        title: t('posting.privateZoneTitle'),
        message: t('posting.privateZoneMessage'),
        confirmLabel: t('posting.postAnyway'),
        cancelLabel: t('common.keepEditing'),
      }),
  };
}
