import type { Diagnostic } from '../api/generated';
import type { AppServices } from '../AppServices';
import type { KeyValueStorage } from '../device/Storage';
import { buildDiagnostic } from './buildDiagnostic';

const STORAGE_KEY = 'diagnostics.fatalError';

/**
 * Stores the diagnostic of an uncaught error before React Native's own handler ends the process.
 * A request would not finish in that time, so the next launch sends it.
 */
export function recordFatalErrors({
  storage,
  appVersion,
}: Pick<AppServices, 'storage' | 'appVersion'>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    try {
      if (isFatal) storage.setItem(STORAGE_KEY, JSON.stringify(buildDiagnostic(error, appVersion)));
    } finally {
      defaultHandler(error, isFatal);
    }
  });
}

/** Removes and returns the diagnostic of the error that ended an earlier launch, if there is one. */
export function popFatalDiagnostic(storage: KeyValueStorage): Diagnostic | null {
  const json = storage.getItem(STORAGE_KEY);
  storage.removeItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Diagnostic);
}
