import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useSettings } from '@/hooks/useSettings';
import { HAS_SERVER } from '@/hooks/useStatus';
import { ThemeScope } from '@/theme/ThemeScope';
import { useTheme } from '@/theme/useTheme';

import { CrashBoundary, MessagePage } from './MessagePage';
import { StoreGate } from './StoreGate';
import { ToastHost } from './ToastHost';

const FONTS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

function SystemBars() {
  const { colors, scheme } = useTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

function ChosenTheme({ children }) {
  const { theme } = useSettings();

  // The system draws the calendar, the share sheet and Android's buttons, in the scheme set here.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <ThemeScope scheme={theme}>
      <SystemBars />
      {children}
    </ThemeScope>
  );
}

function NoServer() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <MessagePage
      icon="server"
      title="This build has no server"
      message="Set EXPO_PUBLIC_API_URL to your server’s address, then build Satlight again."
    />
  );
}

export function AppProviders({ children }) {
  const systemScheme = useColorScheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeScope scheme={systemScheme}>
          <CrashBoundary>
            {HAS_SERVER ? (
              <StoreGate>
                <ChosenTheme>
                  <ToastHost>{children}</ToastHost>
                </ChosenTheme>
              </StoreGate>
            ) : (
              <NoServer />
            )}
          </CrashBoundary>
        </ThemeScope>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
