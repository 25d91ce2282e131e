import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { OverlayHost } from '../src/components/ui';
import { useSession } from '../src/store/session';
// It removes the pictures of routes at sign-out, also where no screen has used it since launch.
import '../src/store/snapshots';
import { useTheme, type Theme } from '../src/theme';
import { UnreadableScreen } from './auth/UnreadableScreen';
import { Lifecycle } from './Lifecycle';
import { CrashBoundary } from './navigation/CrashBoundary';
import { navigationRef, openWaitingScreen } from './navigation/navigationRef';
import { RootStack } from './navigation/RootStack';

export function App(): ReactElement {
  const theme = useTheme();
  const status = useSession((session) => session.status);
  const [iconsLoaded, iconsFailed] = useFonts(Ionicons.font);
  const ready = status !== 'starting' && (iconsLoaded || iconsFailed !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: theme.colors.page }}>
      <StatusBar style="auto" />
      {ready && (
        <CrashBoundary>
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme(theme)}
            documentTitle={{ enabled: false }}
            onReady={openWaitingScreen}
            onStateChange={openWaitingScreen}
          >
            <OverlayHost>{status === 'unreadable' ? <UnreadableScreen /> : <RootStack />}</OverlayHost>
          </NavigationContainer>
          <Lifecycle />
        </CrashBoundary>
      )}
    </SafeAreaProvider>
  );
}

function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const { brand, page, card, ink, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary: brand, background: page, card, text: ink, border, notification: danger },
  };
}
