import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { mapStore } from '../../stores/mapStore';
import { Notice } from '../common/Notice';

/** Says why a pin is read-only. A press returns to the live map with the pin still open. */
export function TimeMachineNotice(): ReactElement {
  const { t } = useTranslation();
  const closeTimeMachine = useAppStore(mapStore, (state) => state.closeTimeMachine);
  return (
    <Notice
      icon="history"
      title={t('pins.readOnlyTitle')}
      message={t('pins.readOnlyMessage')}
      onPress={closeTimeMachine}
    />
  );
}
