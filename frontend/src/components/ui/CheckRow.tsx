import type { ComponentProps, ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface CheckRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading' | 'onPress' | 'aria-label'
> {
  role: keyof typeof ICONS;
  isChecked: boolean;
}

export function CheckRow({ isChecked, ...props }: CheckRowProps): ReactElement {
  const { checked, unchecked } = ICONS[props.role];
  return (
    <ListRow
      aria-label={props.subtitle ? `${props.title}, ${props.subtitle}` : props.title}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? checked : unchecked}
          size={24}
          color={isChecked ? 'brand' : 'placeholder'}
        />
      }
      {...props}
    />
  );
}
