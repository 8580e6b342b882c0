import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './nativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const SENSITIVE_MESSAGE =
  'Cannot render "Shelf is empty"\n    at 13.0067, 80.257';

const EXPECTED_REPORT = {
  message: 'TypeError',
  stack: 'TypeError\n    at InsightRow (index.bundle:1:200)',
};

function createSensitiveError() {
  const error = new TypeError(SENSITIVE_MESSAGE);
  error.stack = `TypeError: ${SENSITIVE_MESSAGE}\n    at InsightRow (index.bundle:1:200)`;
  return error;
}

it('reports only the name and stack frames of a caught error', () => {
  createCrashlyticsReporter().reportError(createSensitiveError());

  expect(jest.mocked(recordError).mock.lastCall?.[1]).toMatchObject(
    EXPECTED_REPORT,
  );
});

it.each([
  ['an Error', createSensitiveError(), EXPECTED_REPORT],
  [
    'a string',
    SENSITIVE_MESSAGE,
    { message: 'A value of type string was thrown' },
  ],
])(
  'redacts %s before the global handler receives it',
  (_description, thrownValue, expectedReport) => {
    const globalHandler = jest.fn<void, [unknown]>();
    ErrorUtils.setGlobalHandler(globalHandler);
    createCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    expect(globalHandler.mock.lastCall?.[0]).toMatchObject(expectedReport);
  },
);
