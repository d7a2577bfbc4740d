import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { type TechniqueNote, updateTechniqueNote } from '@/db/techniques/noteQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { createTextSchema } from '@/utils/fieldSchemas';

import { LinkedText } from './LinkedText';
import { Button } from '../ui/Button';
import { Card, PressableCard } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';

const notesSchema = createTextSchema(MAX_MULTILINE_LENGTH);

/** Every way of closing the sheet saves, except the Discard button. */
function KeyDetailsSheet(props: SheetVisibilityProps & { note: TechniqueNote }): ReactElement {
  const { note, isVisible, onClose } = props;
  // Null until the first edit, so that an untouched sheet never overwrites a synced change.
  const [draft, setDraft] = useState<string | null>(null);
  const mutation = useDatabaseMutation(updateTechniqueNote, { onSuccess: onClose });
  const parsedDraft = notesSchema.safeParse(draft ?? '');

  function saveDraft(): void {
    if (draft === null) onClose();
    else if (parsedDraft.success) mutation.mutate({ name: note.name, notes: parsedDraft.data });
  }

  function discardDraft(): void {
    setDraft(null);
    onClose();
  }

  return (
    <Sheet
      title="My key details"
      isVisible={isVisible}
      onClose={saveDraft}
      onHidden={() => setDraft(null)}
      footer={
        <>
          <FieldError message={parsedDraft.error?.issues[0]?.message} />
          <View className="flex-row gap-2.5">
            {draft !== null && (
              <Button label="Discard" variant="secondary" onPress={discardDraft} />
            )}
            <Button
              label="Save"
              className="flex-1"
              isLoading={mutation.isPending}
              onPress={saveDraft}
            />
          </View>
        </>
      }
    >
      <Input
        label="Key details"
        placeholder="What makes it work for you?"
        multiline
        autoFocus
        isInvalid={!parsedDraft.success}
        value={draft ?? note.notes}
        onChangeText={setDraft}
      />
    </Sheet>
  );
}

export function KeyDetailsCard({ note }: { note: TechniqueNote }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {note.notes ? (
        <Card className="px-4 pb-3.5">
          <SectionHeader title="My key details">
            <View className="-mr-3">
              <IconButton
                variant="flat"
                icon="create-outline"
                label="Edit key details"
                onPress={() => setIsEditing(true)}
              />
            </View>
          </SectionHeader>
          <LinkedText text={note.notes} />
        </Card>
      ) : (
        <PressableCard
          aria-label="Add your key details"
          contentClassName="flex-row items-center gap-2.5 px-4 py-3"
          onPress={() => setIsEditing(true)}
        >
          <Icon name="create-outline" color="brand" />
          <Text className="flex-1">Add your key details</Text>
        </PressableCard>
      )}
      <KeyDetailsSheet note={note} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
