import { memoize } from 'es-toolkit/function/memoize';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { getTint } from '@/utils/colors';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
}

// `Text` needs a `style` of constant identity to render only once.
const getBackgroundStyle = memoize((color: ColorName) => ({ backgroundColor: getTint(color) }));

export function Badge({ label, color }: BadgeProps): ReactElement {
  return (
    <Text
      variant="smallBold"
      color={color}
      numberOfLines={1}
      className="max-w-full overflow-hidden rounded-lg px-2 py-[3px]"
      style={getBackgroundStyle(color)}
    >
      {label}
    </Text>
  );
}
