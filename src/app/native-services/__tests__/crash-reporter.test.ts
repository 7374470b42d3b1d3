import { recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { crashReporter, redactUncaughtErrors } from '../crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const USER_TEXT = 'Salary review\n  at noon with Sara';

function linkFirebase(isLinked) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
}

async function captureReport(error) {
  linkFirebase(true);
  await crashReporter.reportError(error);
  return recordError.mock.lastCall[1];
}

afterEach(() => jest.restoreAllMocks());

it('reports the type and the stack frames', async () => {
  const report = await captureReport(new TypeError(USER_TEXT));

  expect(report.stack).toMatch(/^TypeError\n\s+at .*crash-reporter\.test/);
});

it.each([
  ['an error message', new Error(USER_TEXT)],
  ['a thrown string', USER_TEXT],
  ['a request body', Object.assign(new Error('Request failed'), { config: { data: USER_TEXT } })],
])('reports no user text from %s', async (_source, error) => {
  const report = await captureReport(error);

  expect(JSON.stringify([report, report.message, report.stack])).not.toMatch(/Salary|Sara/);
});

it('reports nothing without Firebase', async () => {
  linkFirebase(false);
  recordError.mockClear();

  await crashReporter.reportError(new Error());

  expect(recordError).not.toHaveBeenCalled();
});

it('passes an uncaught error on without its message', () => {
  const handleError = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(handleError);
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation();
  redactUncaughtErrors();

  setGlobalHandler.mock.lastCall[0](new TypeError(USER_TEXT), true);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ message: 'TypeError' }), true);
});

it('redacts a thrown value before the handler that Crashlytics installs sees it', async () => {
  const crashlyticsHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(crashlyticsHandler);
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation();
  await captureReport(new Error());

  setGlobalHandler.mock.lastCall[0](USER_TEXT, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.objectContaining({ message: 'Error' }), true);
});
