import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Pin } from '../../services/api/generated';
import type { PinFormValues } from '../../services/posting/pinForm';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ExpiryNote } from './ExpiryNote';

interface PinFormFooterProps {
  control: Control<PinFormValues>;
  /** The posted pin that the form edits. */
  pin?: Pin;
  submitLabel: string;
  onSubmit: () => void;
}

export function PinFormFooter({
  control,
  pin,
  submitLabel,
  onSubmit,
}: PinFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  const [category, eventAt] = useWatch({ control, name: ['category', 'eventAt'] });
  // An invalid text field takes the focus. The time field cannot, and may be scrolled out of view.
  const errorHeading = errors.root?.heading?.message ?? (errors.eventAt && t('posting.checkTime'));
  return (
    <>
      {errorHeading ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={errorHeading}
          message={errors.root?.reason?.message}
        />
      ) : (
        <ExpiryNote category={category} eventAt={eventAt} pin={pin} />
      )}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={!category}
        onPress={onSubmit}
      />
    </>
  );
}
