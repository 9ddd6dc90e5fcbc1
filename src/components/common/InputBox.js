import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

/** The bordered text input inside every field. */
export default function InputBox({ isInvalid = false, onFocus, onBlur, style, ...inputProps }) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;

  return (
    <TextInput
      aria-invalid={isInvalid}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multilineInput,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.danger : validBorderColor,
          outlineColor: isInvalid ? colors.danger : validBorderColor,
          outlineWidth: isFocused ? 1 : 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.page,
    borderWidth: 1,
    borderRadius: RADII.input,
    outlineStyle: 'solid',
    // No lineHeight: iOS misaligns the text of a single-line input that has one.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multilineInput: { minHeight: 80, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
