import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Field } from './Field';
import type { IconName } from './Icon';
import { PickerButton } from './PickerButton';
import type { SheetVisibilityProps } from './Sheet';

interface SheetFieldProps {
  label: string;
  icon: IconName;
  valueText: string;
  error?: string;
  children(sheetProps: SheetVisibilityProps): ReactElement;
}

/** A labelled button that opens the sheet which `children` renders. */
export function SheetField({ error, children, ...props }: SheetFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <Field label={props.label} error={error}>
      <PickerButton {...props} onPress={openSheet} />
      {children({ isVisible, onClose: () => setIsVisible(false) })}
    </Field>
  );
}
