import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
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
  const { errors, isSubmitting } = useFormState({ control });
  const [category, eventAt] = useWatch({ control, name: ['category', 'eventAt'] });
  const errorHeading = errors.root?.heading?.message;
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
