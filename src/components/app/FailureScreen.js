import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import FailureState from '../common/FailureState';

/** A full-screen `FailureState` that needs none of the app's providers. */
export default function FailureScreen(failureProps) {
  const colors = useColors();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <FailureState {...failureProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.page },
});
