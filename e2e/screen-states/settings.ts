import { createLongValueState } from '../support/longValues';
import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  {
    name: 'settings-supervisor',
    isPrimary: true,
    open: async ({ app }) => {
      await app.setDeviceState({ cameraPermission: 'denied' });
      await app.signIn('supervisor');
      await app.openScreen('/settings');
      await app.getText('Not allowed').waitFor();
    },
  },
  createLongValueState({
    name: 'settings-manager',
    open: async ({ app }) => {
      await app.signIn('manager');
      await app.openScreen('/settings');
      await app.getText('Appearance').waitFor();
    },
  }),
];
