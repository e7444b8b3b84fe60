import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../services/api/errors';
import { useConfig } from '../useConfig';
import { useFormatter } from '../useFormatter';

export function useRefusalMessage(): (refusal: Refusal) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { postRadiusM } = useConfig().pin;
  return ({ code }) =>
    code === 'distance_exceeded'
      ? t('drafts.tooFar', { distance: formatDistance(postRadiusM) })
      : t(`errors.${code}`);
}
