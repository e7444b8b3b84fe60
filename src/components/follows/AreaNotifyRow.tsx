import type { ReactElement } from 'react';
import { useCategorySummary } from '../../hooks/follows/useCategorySummary';
import { useNotifySwitch } from '../../hooks/follows/useFollowMutations';
import type { Follow } from '../../services/api/generated';
import { SwitchRow } from '../common/ListRow';

export function AreaNotifyRow({ follow }: { follow: Follow }): ReactElement {
  const notifySwitch = useNotifySwitch(follow);
  const categorySummary = useCategorySummary(follow.categories);
  return (
    <SwitchRow
      {...notifySwitch}
      icon={notifySwitch.isOn ? 'bell' : 'bell-off'}
      hue={notifySwitch.isOn ? 'red' : 'gray'}
      title={follow.label}
      subtitle={categorySummary}
    />
  );
}
