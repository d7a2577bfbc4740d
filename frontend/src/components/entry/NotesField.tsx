import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { type DictationNotice, useDictation } from '@/hooks/journal/useDictation';
import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { formatNumber } from '@/utils/numberFormat';

import { PermissionTip } from './PermissionTip';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const NOTICE_MESSAGES: Record<DictationNotice, string> = {
  permission_denied: 'To dictate, allow the microphone and speech recognition in Settings.',
  length_limit: `Dictation stopped: notes hold ${formatNumber(MAX_MULTILINE_LENGTH)} characters.`,
  no_speech: 'Dictation stopped after a silence. Tap the mic to go on.',
  network: 'Dictation needs a connection on this phone. Your notes are kept.',
  unavailable: 'Dictation is turned off or not available on this phone.',
  failed: 'Dictation stopped. Your notes are kept; tap the mic to go on.',
};

export function NotesField({ control }: { control: EntryFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'notes' }).field;
  const cursorIndexRef = useRef<number | null>(null);
  const isFocusedRef = useRef(false);

  function setCursorIndex(cursorIndex: number): void {
    cursorIndexRef.current = cursorIndex;
  }

  const { isListening, notice, toggleListening, abortListening } = useDictation({
    text: value,
    getCursorIndex: () => cursorIndexRef.current ?? value.length,
    onChangeText: onChange,
    onMoveCursor: setCursorIndex,
  });

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What worked? What will you try next time?"
        multiline
        onChangeText={(text) => {
          abortListening();
          onChange(text);
        }}
        onFocus={() => (isFocusedRef.current = true)}
        onBlur={() => (isFocusedRef.current = false)}
        // An input also reports a selection when its text is set in code, which is not the user's cursor.
        onSelectionChange={({ nativeEvent }) => {
          if (isFocusedRef.current && !isListening) setCursorIndex(nativeEvent.selection.end);
        }}
        trailing={
          <View className="self-end pb-2.5 pr-2.5">
            <IconButton
              variant={isListening ? 'destructive' : 'primary'}
              icon={isListening ? 'stop' : 'mic'}
              label={isListening ? 'Stop dictation' : 'Dictate notes'}
              onPress={toggleListening}
            />
          </View>
        }
      />
      {isListening && (
        <Text role="status" variant="captionBold" color="brand">
          Listening…
        </Text>
      )}
      {notice === 'permission_denied' && <PermissionTip message={NOTICE_MESSAGES[notice]} />}
      {notice && notice !== 'permission_denied' && (
        <Banner icon="mic-off" message={NOTICE_MESSAGES[notice]} />
      )}
    </View>
  );
}
