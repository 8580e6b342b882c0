import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmProvider } from '../../components/ConfirmProvider';
import { SheetProvider } from '../../components/SheetProvider';
import { MarkPresentProvider } from '../../domain/attendance/MarkPresentProvider';
import { useSession } from '../../domain/session/useSession';
import { AppStack } from './AppStack';

/** Sheets and dialogs are provided here, so that they unmount when the session ends. */
export function SignedInLayout(): ReactElement | null {
  const { user } = useSession();
  if (!user) {
    return null;
  }
  return (
    <ConfirmProvider>
      <MarkPresentProvider>
        <SheetProvider>
          <AppStack>
            <Stack.Protected guard={!user.mustChangePassword}>
              <Stack.Screen name="index" />
              <Stack.Screen name="settings" />
              <Stack.Screen name="overview" />
              <Stack.Protected guard={user.role === 'supervisor'}>
                <Stack.Screen name="(supervisor)" />
              </Stack.Protected>
              <Stack.Protected guard={user.role === 'manager'}>
                <Stack.Screen name="(manager)" />
              </Stack.Protected>
            </Stack.Protected>
            <Stack.Screen name="change-password" />
          </AppStack>
        </SheetProvider>
      </MarkPresentProvider>
    </ConfirmProvider>
  );
}
