import { describePlatforms, mocks } from './mocks';
import fc from 'fast-check';
import type { CrashReports } from '../../../src/services/crashReports/CrashReports';
import { BUGSNAG_KEY } from './mocks/bugsnag';

const PATIENT_NAME = 'Souza';
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

Object.assign(globalThis, {
  __DEV__: false,
  RN$Bridgeless: true,
  fetch: jest.fn().mockResolvedValue({ status: 200 }),
  XMLHttpRequest: jest.fn(),
  ErrorUtils: { getGlobalHandler: jest.fn(), setGlobalHandler },
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
});

// Loaded after the globals above, which Bugsnag reads at import.
const { startPhoneCrashReports } = jest.requireActual(
  '../../../src/services/crashReports/phoneCrashReports',
);
let crashReports: CrashReports;

beforeAll(() => {
  jest.spyOn(console, 'info').mockImplementation();
  jest.spyOn(console, 'debug').mockImplementation();
  mocks.bugsnag.isStarted = true;
  crashReports = startPhoneCrashReports(BUGSNAG_KEY);
});

function createHermesError(message: string, bundleFile = 'index.android.bundle'): Error {
  const stack = `TypeError: ${message}\n    at saveDraft (address at ${bundleFile}:1:4711)`;
  return Object.assign(new TypeError(message), { stack });
}

function expectOneEventWithoutPatientName() {
  expect(mocks.bugsnag.events).toHaveLength(1);
  expect(JSON.stringify(mocks.bugsnag.events)).not.toContain(PATIENT_NAME);
}

const THROWN_VALUES: [string, unknown][] = [
  ['a message', createHermesError(PATIENT_NAME)],
  ['a message line that parses as a frame', createHermesError(`Notes:\n at ${PATIENT_NAME} 10:30`)],
  ['a stack without frames', Object.assign(new Error(), { stack: `Error\n${PATIENT_NAME}` })],
  ['an error cause', new Error('', { cause: createHermesError(PATIENT_NAME) })],
  ['an object cause', new Error('', { cause: { notes: PATIENT_NAME } })],
  ['a thrown string', PATIENT_NAME],
  ['a thrown object', { name: PATIENT_NAME }],
  ['a thrown error-like object', { name: PATIENT_NAME, message: PATIENT_NAME }],
];

describePlatforms(['iOS', 'Android'], () => {
  test.each([undefined, ''])('sends nothing when the key is %p', bugsnagKey => {
    startPhoneCrashReports(bugsnagKey).report(new Error());
    expect(mocks.bugsnag.events).toEqual([]);
  });

  test.each(['index.android.bundle', '/private/var/Semblante.app/main.jsbundle'])(
    'sends the error class and the stack frames in %s',
    file => {
      crashReports.report(createHermesError('message', file));
      const expectedFrame = { file, method: 'saveDraft', lineNumber: 1, columnNumber: 4711 };
      expect(mocks.bugsnag.events).toMatchObject([
        { errors: [{ errorClass: 'TypeError', stacktrace: [expectedFrame] }] },
      ]);
    },
  );

  test('leaves no breadcrumb for console output', () => {
    console.info(PATIENT_NAME);
    expect(mocks.bugsnag.breadcrumbs).toEqual([]);
  });

  test('leaves no breadcrumb for a request', async () => {
    await fetch(`https://api.example.com/patients?q=${PATIENT_NAME}`);
    expect(mocks.bugsnag.breadcrumbs).toEqual([]);
  });
});

describe.each(THROWN_VALUES)('a patient name in %s', (_description, thrownValue) => {
  test('is removed from a reported error', () => {
    crashReports.report(thrownValue);
    expectOneEventWithoutPatientName();
  });

  test('is removed from an uncaught exception', () => {
    const [handleException] = setGlobalHandler.mock.lastCall;
    handleException(thrownValue, true);
    expectOneEventWithoutPatientName();
  });

  test('is removed from an unhandled rejection', () => {
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, thrownValue);
    expectOneEventWithoutPatientName();
  });
});

test('removes a patient name from any message made of stack trace syntax', () => {
  const token = fc.constantFrom('\n', ' at ', '@', ':12', '(', ')', '(native)', PATIENT_NAME);
  const property = fc.property(fc.array(token), tokens => {
    mocks.bugsnag.events = [];
    crashReports.report(createHermesError(tokens.join('')));
    expectOneEventWithoutPatientName();
  });
  fc.assert(property, { seed: 8, numRuns: 200 });
});
