import { Platform } from 'react-native';
import type { Diagnostic } from '../api/generated';

type Frame = NonNullable<Diagnostic['frames']>[number];

const MAX_FRAME_COUNT = 30;
const IDENTIFIER_PATTERN = /^[A-Za-z_$<][\w$.<>]{0,79}$/;
/** A Hermes frame: `at renderRow (address at index.android.bundle:1:20481)`. */
const FRAME_PATTERN = /^\s+at (\S+) .*:(\d+):(\d+)\)$/;

function toIdentifier(text: string | undefined): string | undefined {
  return text !== undefined && IDENTIFIER_PATTERN.test(text) ? text : undefined;
}

function parseFrames({ stack = '', message }: Error): Frame[] {
  // The stack starts with the message, whose lines could look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .map((line) => FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, line, column]) => ({
      functionName: toIdentifier(functionName),
      line: Number(line),
      column: Number(column),
    }));
}

/** Keeps identifiers and offsets only, because a message could quote a position or a user's text. */
export function buildDiagnostic(error: unknown, appVersion: string): Diagnostic {
  const environment = { appVersion, platform: Platform.OS, osVersion: String(Platform.Version) };
  if (!(error instanceof Error)) return { ...environment, errorName: 'UnknownError' };
  return {
    ...environment,
    errorName: toIdentifier(error.name) ?? 'Error',
    frames: parseFrames(error),
  };
}
