import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useColors } from '../../theme/useColors';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };

export default function RootStack() {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="member/form" options={EDITOR_OPTIONS} />
        <Stack.Screen name="important-day/form" options={EDITOR_OPTIONS} />
      </Stack>
    </ThemeProvider>
  );
}
