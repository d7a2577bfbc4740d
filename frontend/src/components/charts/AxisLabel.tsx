import { memo, type ReactElement } from 'react';

import { Text } from '../ui/Text';

export const AXIS_LABEL_HEIGHT = 14;

interface AxisLabelProps {
  text: string;
  left: number;
  top: number;
  /** Centres `text` in this width. */
  width?: number;
}

/** Text at a fixed position in a chart. Unlike SVG text, it follows the system's font and size. */
export const AxisLabel = memo(function AxisLabel({
  text,
  ...position
}: AxisLabelProps): ReactElement {
  return (
    <Text variant="small" color="secondary" className="absolute text-center" style={position}>
      {text}
    </Text>
  );
});
