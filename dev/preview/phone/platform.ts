// Phone behaviour that react-native-web leaves out.
import type { ReactNode } from 'react';
import {
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefText {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies the system's text size, honouring `maxFontSizeMultiplier`. */
export function applyTextScale(textScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefText[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, textScale), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name =>
    Object.assign(getDimensions(name), { fontScale: textScale });
  // A resize hands listeners new objects, without a call of `get`.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
}

/** Makes Escape act as Android's back button for `BackHandler` listeners. */
export function bindBackButton(): void {
  const listeners = new Set<() => boolean | null | undefined>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  // An open Modal stops this event's propagation, as it consumes Back on Android.
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...listeners].reverse().some(listener => listener());
    }
  });
}
