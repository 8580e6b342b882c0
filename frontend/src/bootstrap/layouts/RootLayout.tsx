import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import {
  hide as hideSplashScreen,
  preventAutoHideAsync,
} from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '../../components/ToastProvider';
import { ThemeProvider } from '../../domain/appearance/ThemeProvider';
import { useSession } from '../../domain/session/useSession';
import { StorageErrorScreen } from '../../features/errors/screens/StorageErrorScreen';
import { fontAssets } from '../../theme/fontAssets';
import { AppStack } from './AppStack';
import { SystemBars } from './SystemBars';

void preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status } = useSession();
  const isReady =
    (areFontsLoaded || fontError !== null) && status !== 'loading';

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SystemBars />
          <ToastProvider>{isReady && <SessionNavigator />}</ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function SessionNavigator(): ReactElement {
  const { status } = useSession();
  const isSignedIn = status === 'signedIn';

  useEffect(() => {
    hideSplashScreen();
  }, []);

  if (status === 'failed') {
    return <StorageErrorScreen />;
  }
  return (
    <AppStack>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </AppStack>
  );
}
