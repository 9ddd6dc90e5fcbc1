import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/useColors';

/**
 * A dimmed modal layer, open while mounted, for a `DialogPanel` or a `SheetPanel`. iOS cannot
 * present a modal while another one closes, so a flow of several panels shares one overlay.
 */
export default function Overlay({ onClose, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          testID="overlay"
          onAccessibilityEscape={onClose}
          style={[styles.layer, { marginTop: insets.top }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
