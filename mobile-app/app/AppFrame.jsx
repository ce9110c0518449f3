import '../i18n/index.js';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FormattersProvider } from '../shared/format/formatters.jsx';
import { AppearanceProvider, useColors } from '../shared/theme/appearance.jsx';
import { FONT_ASSETS } from '../shared/theme/fonts.js';
import CrashBoundary from './CrashBoundary.jsx';

preventAutoHideAsync();

function Page({ children }) {
  const colors = useColors();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <StatusBar style="auto" />
      <GestureHandlerRootView role="main" onLayout={() => hideSplashScreen()} style={styles.fill}>
        <CrashBoundary>{children}</CrashBoundary>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

/** Provides fonts, colors, formats, safe areas and the error boundary. */
export default function AppFrame({ children }) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  // A browser swaps fonts in as they load; a phone has to have them before it draws text.
  if (!hasLoadedFonts && !fontError && Platform.OS !== 'web') return null;

  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <FormattersProvider>
          <Page>{children}</Page>
        </FormattersProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
