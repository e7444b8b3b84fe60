import { Platform } from 'react-native';
import { buildDiagnostic } from '../../../src/services/diagnostics/buildDiagnostic';

const APP_VERSION = '1.0.0';
const ENVIRONMENT = {
  appVersion: APP_VERSION,
  platform: Platform.OS,
  osVersion: expect.any(String),
};
const FRAME = '    at renderRow (address at main.jsbundle:1:20481)';

function createError({ name = 'TypeError', message = 'failed', frames = [FRAME] } = {}) {
  const stack = [`${name}: ${message}`, ...frames].join('\n');
  return Object.assign(new Error(message), { name, stack });
}

describe('buildDiagnostic', () => {
  it('keeps the name and the frames, and not the message', () => {
    expect(buildDiagnostic(createError({ message: 'lat=10.7745' }), APP_VERSION)).toEqual({
      ...ENVIRONMENT,
      errorName: 'TypeError',
      frames: [{ functionName: 'renderRow', line: 1, column: 20481 }],
    });
  });

  it('ignores a line of the message that looks like a frame', () => {
    const error = createError({ message: 'bad title\n  at home (District 1:10:7745)', frames: [] });

    expect(buildDiagnostic(error, APP_VERSION).frames).toEqual([]);
  });

  it('keeps 30 frames of a deeper stack', () => {
    const error = createError({ frames: Array(50).fill(FRAME) });

    expect(buildDiagnostic(error, APP_VERSION).frames).toHaveLength(30);
  });

  it('replaces a name that is not an identifier', () => {
    const error = createError({ name: 'Invariant Violation' });

    expect(buildDiagnostic(error, APP_VERSION).errorName).toBe('Error');
  });

  it('does not send a thrown string', () => {
    expect(buildDiagnostic('Lê Lợi', APP_VERSION)).toEqual({
      ...ENVIRONMENT,
      errorName: 'UnknownError',
    });
  });
});
