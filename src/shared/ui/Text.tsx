import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from '@/shared/appearance';
import { getTextDirection, hasArabicScript } from '@/shared/lib';
import { TEXT_STYLES, useColors, type Colors, type TextVariant } from '@/shared/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: keyof Colors;
  /** `content` aligns to the side on which the text itself starts, as a message does. */
  align?: 'start' | 'center' | 'end' | 'content';
};

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'label', 'caption'];

function getPlainText(children: ReactNode): string {
  if (typeof children === 'string') {
    return children;
  }
  return Children.toArray(children)
    .map(child =>
      isValidElement<{ children?: ReactNode }>(child) ? getPlainText(child.props.children) : child,
    )
    .join('');
}

/** Takes its typeface and direction from its content, whatever the interface language. */
export function Text({ variant = 'body', color, align = 'start', style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const layoutDirection = useDirection();
  const text = getPlainText(props.children);
  const writingDirection = getTextDirection(text) ?? layoutDirection;
  const contentAlign = writingDirection === layoutDirection ? 'start' : 'end';
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      style={[
        TEXT_STYLES[variant][hasArabicScript(text) ? 'arabic' : 'latin'],
        styles[align === 'content' ? contentAlign : align],
        { color: colors[color ?? defaultColor], writingDirection },
        style,
      ]}
      {...props}
    />
  );
}

// On phones, `left` and `right` on Text follow the layout direction.
const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
