import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toasts } from '@/components/ui/Toasts';
import { persistOptions, queryClient } from '@/lib/api/cache';
import { watchConnection } from '@/lib/connection';
import { restoreSession, useSession } from '@/lib/session';
import { color, MAX_WIDTH, SERIF } from '@/lib/theme';
import { reportUnexpected } from '@/lib/toast';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: color.accent,
    background: color.page,
    card: color.bar,
    border: color.outline,
  },
};

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const session = useSession((state) => state.session);
  // A font that fails to load falls back to the system's, which is no reason to hold the app back.
  const [fontsLoaded, fontError] = useFonts({ [SERIF]: Fraunces_700Bold, ...Ionicons.font });
  useEffect(() => {
    restoreSession().catch(reportUnexpected);
    return watchConnection();
  }, []);
  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="light" />
      {session !== undefined && (fontsLoaded || fontError) && (
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions(session?.userId)}
        >
          <ThemeProvider value={NAVIGATION_THEME}>
            <View style={styles.column}>{children}</View>
          </ThemeProvider>
          <Toasts />
        </PersistQueryClientProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
});
