import { omit } from 'es-toolkit/object/omit';
import { type ReactElement, useMemo } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, COLORS, MONO_FONT_FAMILY } from '@/constants/theme';

const BOLD = { fontWeight: '700' } as const;
const MONOSPACED = { fontFamily: MONO_FONT_FAMILY };

// `maxScale` limits the system text size, so that large type cannot push controls off the screen.
const VARIANTS = {
  display: { ...BOLD, fontSize: 34, lineHeight: 40, letterSpacing: -1, maxScale: 1.2 },
  title: { ...BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.5, maxScale: 1.3 },
  heading: { ...BOLD, fontSize: 17, lineHeight: 22, maxScale: 1.8 },
  prose: { fontSize: 17, lineHeight: 26, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 20, maxScale: 2 },
  bodyBold: { ...BOLD, fontSize: 15, lineHeight: 20, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  captionBold: { ...BOLD, fontSize: 13, lineHeight: 18, maxScale: 1.6 },
  small: { fontSize: 11, lineHeight: 14, maxScale: 1.3 },
  smallBold: { ...BOLD, fontSize: 11, lineHeight: 14, maxScale: 1.3 },
  label: {
    ...BOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
    maxScale: 1.6,
  },
  button: {
    fontWeight: '800',
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 1,
    textTransform: 'uppercase',
    maxScale: 1.4,
  },
  number: { ...MONOSPACED, fontSize: 14, lineHeight: 20, letterSpacing: -0.5, maxScale: 1.6 },
  numberMedium: { ...MONOSPACED, fontSize: 21, lineHeight: 28, letterSpacing: -0.5, maxScale: 1.3 },
  numberLarge: { ...MONOSPACED, fontSize: 28, lineHeight: 36, letterSpacing: -1, maxScale: 1.2 },
  /** The caller sets `fontSize` and `lineHeight`. */
  numberDisplay: { ...MONOSPACED, maxScale: 1 },
} satisfies Record<string, TextStyle & { maxScale: number }>;

type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const baseStyles: Record<string, TextStyle> = {};

/** Returns the same object for the same `variant` and `color`. */
function getBaseStyle(variant: TextVariant, color: ColorName): TextStyle {
  const key = `${variant} ${color}`;
  baseStyles[key] ??= StyleSheet.create({
    text: { ...omit(VARIANTS[variant], ['maxScale']), color: COLORS[color] },
  }).text;
  return baseStyles[key];
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const baseStyle = getBaseStyle(variant, color);
  // On a device, NativeWind renders an element twice whenever its `style` changes identity.
  // It also appends to a style array in place, so the memoised style must be an object.
  const textStyle = useMemo(
    () => (style ? StyleSheet.flatten([baseStyle, style]) : baseStyle),
    [baseStyle, style],
  );
  return (
    <NativeText
      // Without `className`, NativeWind's wrapper component only adds render time.
      cssInterop={props.className === undefined ? false : undefined}
      style={textStyle}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...props}
    />
  );
}
