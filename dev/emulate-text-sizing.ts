/** react-native-web ignores the phone's text size setting and the props that govern it. This supplies them. */
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type TextComponent = { render: (props: TextProps, ref: Ref<HTMLElement>) => ReactNode };

const MIN_FITTED_FONT_SIZE = 4;
const FIT_STEP = 0.25;
const OVERFLOW_TOLERANCE = 0.02;

function scaleFont(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (multiplier === 1 || !fontSize) {
    return props;
  }
  const scaledFont = { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [style, scaledFont] };
}

/** `scrollWidth` is rounded, and a fraction of a point is enough for an ellipsis. */
function isOverflowing(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width > element.getBoundingClientRect().width + OVERFLOW_TOLERANCE;
}

/** Shrinks one line of text from `maxFontSize` until it fits, now and whenever its box is resized. */
function fitFontSize(element: HTMLElement, maxFontSize: number): () => void {
  function shrinkFont(): void {
    let fontSize = maxFontSize;
    do {
      element.style.fontSize = `${fontSize}px`;
      fontSize -= FIT_STEP;
    } while (isOverflowing(element) && fontSize >= MIN_FITTED_FONT_SIZE);
  }
  shrinkFont();
  const observer = new ResizeObserver(shrinkFont);
  observer.observe(element);
  return () => observer.disconnect();
}

function wrapComponent(component: TextComponent, fontScale: number): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(unscaledProps, ref) {
    const props = scaleFont(unscaledProps, fontScale);
    const fittedRef = useRef<HTMLElement>(null);
    const maxFontSize = props.adjustsFontSizeToFit && StyleSheet.flatten(props.style)?.fontSize;
    useLayoutEffect(
      () => (maxFontSize && fittedRef.current ? fitFontSize(fittedRef.current, maxFontSize) : undefined),
      [maxFontSize, props.children],
    );
    return renderUnscaled(props, ref ?? fittedRef);
  };
}

export function emulateTextSizing(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  [Text, TextInput].forEach(component => wrapComponent(component as unknown as TextComponent, fontScale));
}
