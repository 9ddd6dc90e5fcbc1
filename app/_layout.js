import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import AppProviders from '../src/components/app/AppProviders';
import FailureScreen from '../src/components/app/FailureScreen';
import RootStack from '../src/components/app/RootStack';
import { i18n } from '../src/i18n';
import { FONT_ASSETS } from '../src/theme/typography';

preventAutoHideAsync();

// A screen opened by a link has the tabs beneath it, so Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }) {
  return <FailureScreen code="crash" onRetry={retry} />;
}

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  return (
    <I18nextProvider i18n={i18n}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <AppProviders>{(areFontsLoaded || fontError) && <RootStack />}</AppProviders>
      </KeyboardProvider>
    </I18nextProvider>
  );
}
