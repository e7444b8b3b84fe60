import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotifySwitch } from '../../hooks/follows/useFollowMutations';
import type { Follow } from '../../services/api/generated';
import { IconButton } from '../common/IconButton';

export function AreaNotifyButton({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation();
  const { isOn, onChange } = useNotifySwitch(follow);
  return (
    <IconButton
      variant="glass"
      icon={isOn ? 'bell-ring' : 'bell-off-outline'}
      color={isOn ? 'accent' : 'text'}
      label={t(isOn ? 'follows.mute' : 'follows.notify')}
      onPress={() => onChange(!isOn)}
    />
  );
}
