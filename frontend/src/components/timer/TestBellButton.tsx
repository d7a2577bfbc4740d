import { type ReactElement, useState } from 'react';

import { useTimerEngine } from '@/hooks/timer/useTimerEngine';

import { MuteWarning } from './MuteWarning';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const BELLS = [
  { bellType: 'start', title: 'Round start', subtitle: 'One high bell', color: 'work' },
  { bellType: 'warning', title: 'Warning', subtitle: 'Four quick knocks', color: 'warning' },
  { bellType: 'end', title: 'Round end', subtitle: 'Three low bells', color: 'rest' },
] as const;

/** Rings the start bell at once, and opens a sheet that plays each of the three. */
export function TestBellButton(): ReactElement {
  const { playBell } = useTimerEngine();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function playTestBell(): void {
    playBell('start');
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton icon="volume-high" label="Test bell" onPress={playTestBell} />
      <Sheet title="Bells" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Text color="secondary">
          They ring over your music at media volume, even with the phone locked.
        </Text>
        <MuteWarning />
        {BELLS.map(({ bellType, title, subtitle, color }) => (
          <ListRow
            key={bellType}
            aria-label={`Play ${title.toLowerCase()}`}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon="play" color={color} />}
            onPress={() => playBell(bellType)}
          />
        ))}
      </Sheet>
    </>
  );
}
