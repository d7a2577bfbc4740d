import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { normalizeDigits } from '@/utils/text';

import { SheetPhaseContext } from './fieldContexts';

export interface InputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  isMonospaced?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

function getBorderClassName(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-destructive';
  return isFocused ? 'border-brand-border' : 'border-border';
}

/**
 * A text box without a visible label. `className` takes its size and position.
 * With a numeric `inputMode`, it selects its text on focus and reports Latin digits.
 */
export function Input({
  label,
  isInvalid = false,
  isMonospaced = false,
  leading,
  trailing,
  className = '',
  autoFocus,
  ref,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const sheetPhase = use(SheetPhaseContext);
  const isNumeric = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  const fontClassName = isMonospaced ? 'font-mono text-[18px]' : 'text-[15px]';
  const heightClassName = props.multiline ? 'max-h-64 min-h-28 py-3' : 'min-h-11 py-2';

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // Android shows no keyboard for a field that takes focus before its modal's window does.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <View
      className={`flex-row items-center rounded-control border-2 border-b-4 bg-card ${getBorderClassName(isInvalid, isFocused)} ${className}`}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={autoFocus && sheetPhase === null}
        selectTextOnFocus={isNumeric}
        placeholderTextColor={COLORS.placeholder}
        selectionColor={COLORS.brandBorder}
        cursorColor={COLORS.brand}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`w-0 grow px-3.5 text-foreground outline-none ${fontClassName} ${heightClassName}`}
        onChangeText={(text) => onChangeText?.(isNumeric ? normalizeDigits(text) : text)}
        onFocus={(event) => {
          setIsFocused(true);
          // iOS ignores `selectTextOnFocus` for a tap (react-native#41988).
          if (isNumeric && Platform.OS === 'ios') {
            inputRef.current?.setSelection(0, props.value?.length ?? 0);
          }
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
