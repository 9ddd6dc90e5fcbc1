import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

// Keeps the caption and the error of the focused input visible above the footer.
const FOCUSED_INPUT_MARGIN = 72;

/**
 * Owns the safe area, scrolling and the keyboard. `footer` stays above the keyboard. `hasTabBar`
 * leaves the bottom inset to the tab bar. With `isScrollable` false, `children` scroll themselves.
 */
export default function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  focusedInputMargin = FOCUSED_INPUT_MARGIN,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = hasTabBar || footer ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + focusedInputMargin}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + 24 }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.cardGap, paddingHorizontal: SPACING.page, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: SPACING.page, paddingVertical: 8 },
});
