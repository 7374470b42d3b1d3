import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '@/shared/appearance';
import { getTextDirection, hasArabicScript } from '@/shared/lib';
import { TEXT_STYLES, TOUCH_TARGET, useColors, useThemeName } from '@/shared/theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A TextInput with the app's typeface, colours and direction, and no frame. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const colors = useColors();
  const layoutDirection = useDirection();
  const text = props.value || props.placeholder || '';
  const isArabic = hasArabicScript(text) && !props.secureTextEntry;
  const { fontFamily, fontSize } = TEXT_STYLES.body[isArabic ? 'arabic' : 'latin'];
  const writingDirection = getTextDirection(text) ?? layoutDirection;
  const alignment = props.multiline ? writingDirection : layoutDirection;
  return (
    <TextInput
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.foreground}
      style={[
        styles.input,
        styles[alignment],
        { color: colors.foreground, fontFamily, fontSize, writingDirection },
        style,
      ]}
      {...props}
    />
  );
}

// Unlike on Text, `textAlign` on TextInput is physical.
const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingVertical: 10, paddingHorizontal: 0 },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});
