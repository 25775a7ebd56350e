import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import fc from 'fast-check';
import { RequestError } from '../http/RequestError.js';
import { crashReporter, reportUncaughtErrors } from './crashReporter.js';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const HERMES_FRAME = '    at sendMessage (address at index.android.bundle:1:52310)';

function createHermesError(message, properties) {
  const stack = `TypeError: ${message}\n${HERMES_FRAME}`;
  return Object.assign(new TypeError(message), { stack, ...properties });
}

function getReportedError() {
  return recordError.mock.lastCall[1];
}

beforeEach(() => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: true });
});

describe('crashReporter.recordError', () => {
  it('replaces the message with the name and code', () => {
    crashReporter.recordError(new RequestError({ code: 'not_found', message: 'GET /photos/42' }));

    expect(getReportedError().message).toBe('RequestError not_found');
  });

  it('reports the same stack for any message', () => {
    const messageLine = fc.oneof(fc.string(), fc.constant('    at the mosque 18:30:00'));
    fc.assert(
      fc.property(fc.array(messageLine), lines => {
        crashReporter.recordError(createHermesError(lines.join('\n')));

        expect(getReportedError().stack).toBe(`Error: TypeError\n${HERMES_FRAME}`);
      }),
      { seed: 1 },
    );
  });

  it('omits a code that is not an identifier', () => {
    crashReporter.recordError(createHermesError('Failed', { code: 'file:///selfie.jpg' }));

    expect(getReportedError().message).toBe('TypeError');
  });

  it('omits the cause', () => {
    crashReporter.recordError(createHermesError('Failed', { cause: new Error('Salam Inès') }));

    expect(getReportedError().cause).toBeUndefined();
  });

  it.each([undefined, null, 'Salam Inès', { body: 'Salam' }])('reports %p as unknown', value => {
    crashReporter.recordError(value);

    expect(getReportedError().stack).toBe('Error: UnknownError');
  });

  it.each(['network_error', 'timeout'])('ignores a request that failed with %s', code => {
    crashReporter.recordError(new RequestError({ code, message: 'Failed' }));

    expect(recordError).not.toHaveBeenCalled();
  });

  it('does not throw when the library throws', () => {
    recordError.mockImplementationOnce(() => {
      throw new Error('The native module is unavailable');
    });

    expect(() => crashReporter.recordError(new Error('Failed'))).not.toThrow();
  });
});

describe('reportUncaughtErrors', () => {
  const { ErrorUtils } = globalThis;
  const previousHandler = jest.fn();

  beforeEach(() => ErrorUtils.setGlobalHandler(previousHandler));

  it('redacts the error before the handler that the library installs', () => {
    const libraryHandler = jest.fn();
    getCrashlytics.mockImplementationOnce(() => {
      ErrorUtils.setGlobalHandler(libraryHandler);
      return { isCrashlyticsCollectionEnabled: true };
    });
    reportUncaughtErrors();

    ErrorUtils.reportFatalError(createHermesError('Salam Inès'));

    expect(libraryHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it('keeps the previous handler when collection is disabled', () => {
    getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });

    reportUncaughtErrors();

    expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler);
  });

  it('does not load Crashlytics when no Firebase app is configured', () => {
    getApps.mockReturnValue([]);

    reportUncaughtErrors();

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});
