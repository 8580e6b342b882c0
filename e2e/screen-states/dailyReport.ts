import { TEST_PASSWORD } from '../../dev/testLogins';
import { createLongValueState } from '../support/longValues';
import type { ScreenState } from '../support/screenStates';

const reportState: ScreenState = {
  name: 'daily-report-filled',
  isPrimary: true,
  async open({ app }) {
    await app.submitCredentials({
      email: 'farah.sheikh@example.com',
      password: TEST_PASSWORD,
    });
    await app.getText(/^Hi, /).waitFor();
    await app.openScreen('/daily-report');
    await app.waitUntilIdle();
  },
};

export const screenStates: ScreenState[] = [
  reportState,
  createLongValueState(reportState),
  {
    name: 'daily-report-offline',
    async open({ app }) {
      await app.signIn('supervisor');
      await app.setDeviceState({ isOnline: false });
      await app.openScreen('/daily-report');
      await app.getButton('Share report').waitFor();
    },
  },
];
