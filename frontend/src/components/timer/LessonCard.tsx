import { type ReactElement, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MIN_TALL_FRAME_HEIGHT = 800;

/** The first lines of `lessonText`, which open a sheet with all of it. */
export function LessonCard({
  title,
  lessonText,
}: {
  title: string;
  lessonText: string;
}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lineCount = useSafeAreaFrame().height < MIN_TALL_FRAME_HEIGHT ? 2 : 4;
  return (
    <>
      <PressableCard
        aria-label="Read the lesson"
        contentClassName="flex-row items-center gap-2 px-4 py-2.5"
        onPress={() => setIsSheetVisible(true)}
      >
        <Text numberOfLines={lineCount} className="flex-1">
          {lessonText.replace(/\n\s*\n/g, '\n')}
        </Text>
        <Icon name="chevron-forward" color="secondary" />
      </PressableCard>
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Text>{lessonText}</Text>
      </Sheet>
    </>
  );
}
