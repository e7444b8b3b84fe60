import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FUTURE_HUE, PAST_HUE } from '../../constants/timeMachine';
import { useNow } from '../../hooks/useNow';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StatusPill } from '../map/StatusPill';

export function TimeMachinePill({ timestamp }: { timestamp: number }): ReactElement {
  const { t } = useTranslation();
  const isPast = timestamp <= useNow();
  return (
    <StatusPill hue={isPast ? PAST_HUE : FUTURE_HUE}>
      <Icon name={isPast ? 'history' : 'calendar-clock'} size={18} color="onColor" />
      <Text variant="control" color="onColor">
        {t(isPast ? 'timeMachine.viewingPast' : 'timeMachine.viewingFuture')}
      </Text>
    </StatusPill>
  );
}
