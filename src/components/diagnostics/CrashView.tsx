import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { useStoreApi } from '../../hooks/useAppStore';
import { crashStore } from '../../stores/crashStore';
import { mapStore } from '../../stores/mapStore';
import { EmptyState } from '../common/EmptyState';

export function CrashView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const map = useStoreApi(mapStore);
  const crash = useStoreApi(crashStore);

  function restartApp(): void {
    // An open sheet may be what failed, and would fail again.
    map.setState(map.getInitialState());
    crash.setState({ hasCrashed: true });
    onRestart();
  }

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="traffic-cone"
        hue="orange"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.restart'), onPress: restartApp }}
      />
    </SafeAreaView>
  );
}
