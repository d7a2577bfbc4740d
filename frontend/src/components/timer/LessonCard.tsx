import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { LinkedText } from '../techniques/LinkedText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const MIN_TALL_FRAME_HEIGHT = 800;

interface LessonCardProps {
  lessonText: string;
  isExpanded: boolean;
  onToggle(): void;
}

/** Expands `lessonText` inline, because a sheet would cover the countdown. */
export function LessonCard({ lessonText, isExpanded, onToggle }: LessonCardProps): ReactElement {
  const collapsedLineCount = useSafeAreaFrame().height < MIN_TALL_FRAME_HEIGHT ? 2 : 4;
  return (
    <Card className="flex-row pl-4 pr-1">
      <LinkedText
        text={isExpanded ? lessonText : lessonText.replace(/\n\s*\n/g, '\n')}
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        className="my-2.5 min-w-0 flex-1"
      />
      <IconButton
        variant="flat"
        icon={isExpanded ? 'chevron-collapse' : 'chevron-expand'}
        label={isExpanded ? 'Collapse the lesson' : 'Read the lesson'}
        onPress={onToggle}
      />
    </Card>
  );
}
