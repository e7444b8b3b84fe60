import { useRef } from 'react';
import { Platform } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createDiagnostic } from '../../services/api/generated';
import { buildDiagnostic } from '../../services/diagnostics/buildDiagnostic';
import { preferencesStore } from '../../stores/preferencesStore';

const MAX_REPORTS_PER_LAUNCH = 5;

/** Returns a function that sends a diagnostic, unless the user turned diagnostics off. */
export function useReportError(): (error: unknown) => void {
  const { client, services, stores } = useRuntime();
  const reportCount = useRef(0);
  return (error) => {
    const { sendsDiagnostics } = stores.get(preferencesStore).getState();
    if (!sendsDiagnostics || reportCount.current >= MAX_REPORTS_PER_LAUNCH) return;
    reportCount.current += 1;
    const body = buildDiagnostic(error, {
      appVersion: services.appVersion,
      platform: Platform.OS,
      osVersion: String(Platform.Version),
    });
    // A report that fails to send is dropped.
    void createDiagnostic({ client, body, throwOnError: false });
  };
}
