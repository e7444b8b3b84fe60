import { useTranslation } from 'react-i18next';
import type { DraftError, DraftField } from '../../services/studio/draftErrors';
import { useConfig } from '../useConfig';
import { useFormatter } from '../useFormatter';

export function useDescribeError(): (error: DraftError) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { minCheckpointSpacingM } = useConfig().world;
  return ({ field, code, limit = 0 }) => {
    switch (code) {
      case 'required':
        return t('common.required');
      case 'tooShort':
      case 'tooLong':
        return t(`common.${code}`, { count: limit });
      case 'outOfRange':
        return t('studio.errors.outOfRange', { max: formatNumber(limit) });
      case 'checkpoint_spacing_invalid':
        return t('studio.errors.tooClose', { distanceM: minCheckpointSpacingM });
      case 'checkpoint_incomplete':
        return field === 'options' || field === 'answers'
          ? t(`studio.errors.${field}`)
          : t('common.required');
      default:
        return t(`errors.${code}`);
    }
  };
}

/** Returns a function that gives the message for a field of the checkpoint, or of the World. */
export function useFieldErrors(
  errors: DraftError[],
  checkpointId: string | null,
): (field: DraftField) => string | undefined {
  const describeError = useDescribeError();
  return (field) => {
    const error = errors.find((item) => item.checkpointId === checkpointId && item.field === field);
    return error && describeError(error);
  };
}
