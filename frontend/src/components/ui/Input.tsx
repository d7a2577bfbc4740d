import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { COLORS } from '@/constants/theme';

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  isMonospaced?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function getBorderClassName(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-destructive';
  return isFocused ? 'border-brand-border' : 'border-border';
}

/** A text box without a visible label. `className` takes its size and position. */
export function Input({
  label,
  isInvalid = false,
  isMonospaced = false,
  leading,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontClassName = isMonospaced ? 'font-mono text-[18px]' : 'text-[15px]';
  const heightClassName = props.multiline ? 'max-h-64 min-h-28 py-3' : 'min-h-11 py-2';

  return (
    <View
      className={`flex-row items-center rounded-control border-2 border-b-4 bg-card ${getBorderClassName(isInvalid, isFocused)} ${className}`}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.placeholder}
        selectionColor={COLORS.brandBorder}
        cursorColor={COLORS.brand}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`w-0 grow px-3.5 text-foreground outline-none ${fontClassName} ${heightClassName}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
