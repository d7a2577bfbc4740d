import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

// `maxScale` limits the system text size, so that large type cannot push controls off the screen.
const VARIANTS = {
  display: { className: 'text-[34px] font-bold leading-[40px] tracking-[-1px]', maxScale: 1.2 },
  title: { className: 'text-[24px] font-bold leading-[30px] tracking-[-0.5px]', maxScale: 1.3 },
  heading: { className: 'text-[17px] font-bold leading-[22px]', maxScale: 1.8 },
  prose: { className: 'text-[17px] leading-[26px]', maxScale: 2 },
  body: { className: 'text-[15px] leading-[20px]', maxScale: 2 },
  bodyBold: { className: 'text-[15px] font-bold leading-[20px]', maxScale: 2 },
  caption: { className: 'text-[13px] leading-[18px]', maxScale: 2 },
  captionBold: { className: 'text-[13px] font-bold leading-[18px]', maxScale: 1.6 },
  small: { className: 'text-[11px] leading-[14px]', maxScale: 1.3 },
  smallBold: { className: 'text-[11px] font-bold leading-[14px]', maxScale: 1.3 },
  label: {
    className: 'text-[11px] font-bold uppercase leading-[16px] tracking-[1.5px]',
    maxScale: 1.6,
  },
  button: {
    className: 'text-[15px] font-extrabold uppercase leading-[20px] tracking-[1px]',
    maxScale: 1.4,
  },
  number: { className: 'font-mono text-[14px] leading-[20px] tracking-[-0.5px]', maxScale: 1.6 },
  numberMedium: {
    className: 'font-mono text-[21px] leading-[28px] tracking-[-0.5px]',
    maxScale: 1.3,
  },
  numberLarge: { className: 'font-mono text-[28px] leading-[36px] tracking-[-1px]', maxScale: 1.2 },
  /** The caller sets `fontSize` and `lineHeight`. */
  numberDisplay: { className: 'font-mono', maxScale: 1 },
};

export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  // On a phone, NativeWind renders an element twice whenever its `style` changes identity.
  // It also appends to a style array in place, so the memoised style must be an object.
  const textStyle = useMemo(
    () => StyleSheet.flatten([{ color: COLORS[color] }, style]),
    [color, style],
  );
  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      style={textStyle}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...props}
    />
  );
}
