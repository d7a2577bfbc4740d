import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MAX_BLOCKS_PER_LESSON } from '@/constants/limits';
import { STANDARD_CLASS_BLOCKS, type TimerBlock } from '@/constants/timer';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { calculateTotalMinutes } from '@/utils/timer/blocks';
import { formatBlockDetails, formatBlocks, formatClassFit } from '@/utils/timer/timerFormat';

import { BlockSheet } from './BlockSheet';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface BlocksFieldProps {
  value: TimerBlock[];
  onChange(blocks: TimerBlock[]): void;
  /** Null for a plan that no class uses. */
  classDurationMin: number | null;
}

interface BlockTarget {
  index: number;
  /** Undefined for a new block. */
  block?: TimerBlock;
}

function BlocksTotal({
  value,
  classDurationMin,
}: Omit<BlocksFieldProps, 'onChange'>): ReactElement {
  return (
    <View className="mr-3 flex-row flex-wrap justify-between gap-x-3 border-t border-border pt-2.5">
      <Text variant="captionBold">{formatBlocks(value)}</Text>
      {classDurationMin !== null && (
        <Text
          variant="caption"
          color={calculateTotalMinutes(value) > classDurationMin ? 'warning' : 'secondary'}
        >
          {formatClassFit(value, classDurationMin)}
        </Text>
      )}
    </View>
  );
}

/** Edits the ordered blocks of a lesson plan. */
export function BlocksField({ value, onChange, classDurationMin }: BlocksFieldProps): ReactElement {
  const { target, isVisible, openSheet, closeSheet } = useSheetTarget<BlockTarget>();
  // Keys the sheet, so that each opening starts from the block and not from discarded input.
  const [openCount, setOpenCount] = useState(0);

  function editBlock(index: number): void {
    setOpenCount(openCount + 1);
    openSheet({ index, block: value[index] });
  }

  /** Ignores a second tap during the closing animation, which would remove the next block. */
  function replaceBlock(index: number, replacement: TimerBlock[]): void {
    if (isVisible) onChange([...value.slice(0, index), ...replacement, ...value.slice(index + 1)]);
    closeSheet();
  }

  function moveBlockUp(index: number): void {
    const blocks = [...value];
    blocks.splice(index - 1, 0, ...blocks.splice(index, 1));
    onChange(blocks);
  }

  return (
    <Field label="Timer blocks">
      {value.length === 0 ? (
        <Text variant="caption" color="secondary">
          Without blocks, Run class times a standard 60-minute class.
        </Text>
      ) : (
        <Card className="gap-2 py-2.5 pl-4 pr-1">
          {value.map((block, index) => (
            <View key={index} className="flex-row items-center">
              <View className="flex-1">
                <ListRow
                  aria-label={`Edit ${block.title}, ${formatBlockDetails(block)}`}
                  title={block.title}
                  subtitle={formatBlockDetails(block)}
                  leading={
                    <Text variant="number" color="brand">
                      {index + 1}
                    </Text>
                  }
                  onPress={() => editBlock(index)}
                />
              </View>
              {index > 0 && (
                <IconButton
                  variant="flat"
                  icon="arrow-up"
                  label={`Move ${block.title} up`}
                  onPress={() => moveBlockUp(index)}
                />
              )}
            </View>
          ))}
          <BlocksTotal value={value} classDurationMin={classDurationMin} />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {value.length === 0 && (
          <Chip
            label="Standard class"
            icon="stopwatch"
            onPress={() => onChange(STANDARD_CLASS_BLOCKS)}
          />
        )}
        {value.length < MAX_BLOCKS_PER_LESSON ? (
          <Chip label="Add block" icon="add" onPress={() => editBlock(value.length)} />
        ) : (
          <Text variant="caption" color="secondary">
            A lesson holds up to {MAX_BLOCKS_PER_LESSON} blocks.
          </Text>
        )}
      </View>
      {target && (
        <BlockSheet
          key={openCount}
          block={target.block}
          isVisible={isVisible}
          onClose={closeSheet}
          onSave={(block) => replaceBlock(target.index, [block])}
          onRemove={() => replaceBlock(target.index, [])}
        />
      )}
    </Field>
  );
}
