import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '../../ui/Field';
import type { IconName } from '../../ui/Icon';
import { PickerButton } from '../../ui/PickerButton';
import type { SheetVisibilityProps } from '../../ui/Sheet';

interface SheetFieldProps {
  label: string;
  icon: IconName;
  valueText: string;
  children(sheetProps: SheetVisibilityProps): ReactElement;
}

/** A labelled button that opens the sheet which `children` renders. */
export function SheetField({ children, ...props }: SheetFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <Field label={props.label}>
      <PickerButton {...props} onPress={openSheet} />
      {children({ isVisible, onClose: () => setIsVisible(false) })}
    </Field>
  );
}
