import { Text } from 'react-native';
import { MAX_FONT_SCALES, TEXT_VARIANTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

/** `variant` is a key of `TEXT_VARIANTS` and `color` is a color token. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
