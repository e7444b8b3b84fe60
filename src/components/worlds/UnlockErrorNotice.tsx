import { isAxiosError } from 'axios';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { getFailureCode } from '../../services/api/errors';
import { IncorrectAnswerError } from '../../services/worlds/preview';
import { Notice } from '../common/Notice';

function getRetryAfterSeconds(error: Error): number | undefined {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : NaN;
  return seconds > 0 ? seconds : undefined;
}

/** Why an unlock failed, and what to do next. */
export function UnlockErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { wrongAnswerCooldownSeconds } = useConfig().world;
  const code = error instanceof IncorrectAnswerError ? 'answer_incorrect' : getFailureCode(error);
  switch (code) {
    case 'rate_limited': {
      const cooldownSeconds = getRetryAfterSeconds(error) ?? wrongAnswerCooldownSeconds;
      const duration = formatDuration(secondsToMilliseconds(cooldownSeconds));
      return (
        <Notice
          tone="warning"
          icon="timer-sand"
          title={t('worlds.unlockErrors.throttled', { duration })}
        />
      );
    }
    case 'distance_exceeded':
      return <Notice tone="warning" icon="walk" title={t('worlds.unlockErrors.tooFar')} />;
    case 'network_unavailable':
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('worlds.unlockErrors.noResponse')}
        />
      );
    default:
      return <Notice tone="danger" icon="alert-circle-outline" title={t(`errors.${code}`)} />;
  }
}
