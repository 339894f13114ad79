import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { DeletionWatcher } from '../components/settings/DeletionWatcher';
import { StartupScreen } from '../components/shell/StartupScreen';
import { useStackOptions } from '../components/shell/useStackOptions';
import { FONT_SOURCES } from '../constants/fonts';
import { useSession } from '../context/SessionContext';
import { useProfile } from '../hooks/useProfile';

export { RecoveryScreen as ErrorBoundary } from '../components/shell/RecoveryScreen';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const { status } = useSession();
  const profile = useProfile();
  const stackOptions = useStackOptions();
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  const isSignedIn = status === 'signed-in';

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <>
      <StatusBar style="light" />
      {isSignedIn && <DeletionWatcher />}
      {isSignedIn && profile.status !== 'ready' ? (
        <StartupScreen profile={profile} />
      ) : (
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={isSignedIn && profile.data !== null}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && profile.data === null}>
            <Stack.Screen name="(onboarding)/profile-setup" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)/sign-in" />
          </Stack.Protected>
        </Stack>
      )}
    </>
  );
}
