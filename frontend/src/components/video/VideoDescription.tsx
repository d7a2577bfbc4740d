import { type ReactElement, useState } from 'react';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_LINE_COUNT = 3;
// About three lines of text. A shorter description shows in full, without the button.
const MAX_UNCOLLAPSED_LENGTH = 160;

export function VideoDescription({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > MAX_UNCOLLAPSED_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;

  return (
    <Card className={isCollapsible ? 'px-4 pt-3.5' : 'px-4 py-3.5'}>
      <Text color="secondary" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {isCollapsed ? description.replace(/\n+/g, '\n') : description}
      </Text>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
