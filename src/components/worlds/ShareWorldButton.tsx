import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { World } from '../../services/api/generated';
import { IconButton } from '../common/IconButton';

export function ShareWorldButton({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  return (
    <IconButton
      icon="export-variant"
      variant="glass"
      label={t('common.share')}
      onPress={() => void system.shareLink({ title: world.title, url: world.shareUrl })}
    />
  );
}
