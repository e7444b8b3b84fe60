import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createDiagnostic, type Diagnostic } from '../../services/api/generated';
import { buildDiagnostic } from '../../services/diagnostics/buildDiagnostic';
import { popFatalDiagnostic } from '../../services/diagnostics/fatalErrors';
import { preferencesStore } from '../../stores/preferencesStore';

const MAX_REPORTS_PER_LAUNCH = 5;

/**
 * Returns a function that reports an error, and on mount reports the fatal error of the previous
 * launch. Nothing is sent when the user turned diagnostics off.
 */
export function useReportError(): (error: unknown) => void {
  const { client, services, stores } = useRuntime();
  const reportCount = useRef(0);

  function sendDiagnostic(body: Diagnostic): void {
    const { sendsDiagnostics } = stores.get(preferencesStore).getState();
    if (!sendsDiagnostics || reportCount.current >= MAX_REPORTS_PER_LAUNCH) return;
    reportCount.current += 1;
    // A report that fails to send is dropped.
    void createDiagnostic({ client, body, throwOnError: false });
  }

  const sendFatalDiagnostic = useEffectEvent(() => {
    const diagnostic = popFatalDiagnostic(services.storage);
    if (diagnostic) sendDiagnostic(diagnostic);
  });
  useEffect(() => sendFatalDiagnostic(), []);

  return (error) => sendDiagnostic(buildDiagnostic(error, services.appVersion));
}
