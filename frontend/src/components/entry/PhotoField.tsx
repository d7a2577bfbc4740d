import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { usePickImage } from '@/hooks/journal/usePickImage';
import type { ImageSource } from '@/services/types/imageStore';

import { PermissionTip } from './PermissionTip';
import { EntryPhoto } from '../journal/EntryPhoto';
import { ActionSheet } from '../ui/ActionSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

interface PhotoFieldProps {
  control: EntryFormControl;
  /** Called before the picker opens, because Android can end the app's process meanwhile. */
  onBeforePick(): void;
}

export function PhotoField({ control, onBeforePick }: PhotoFieldProps): ReactElement {
  const { value: imageKey, onChange } = useController({ control, name: 'imageKey' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pickMutation = usePickImage(onChange);

  function pickImage(source: ImageSource): void {
    onBeforePick();
    pickMutation.mutate(source);
  }

  return (
    <Field
      label="Photo"
      error={
        pickMutation.isError ? 'Couldn’t add that photo. Try again or pick another.' : undefined
      }
    >
      {imageKey !== null && <EntryPhoto imageKey={imageKey} className="aspect-video w-full" />}
      <View className="flex-row flex-wrap gap-1.5">
        <Chip
          icon="camera-outline"
          label={imageKey ? 'Replace photo' : 'Add photo'}
          onPress={() => setIsSheetVisible(true)}
        />
        {imageKey !== null && (
          <Chip icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
        )}
      </View>
      {pickMutation.data?.status === 'permission_denied' && (
        <PermissionTip message="To take a photo, allow the camera in Settings." />
      )}
      <ActionSheet
        title="Session photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { icon: 'camera', label: 'Take a photo', onPress: () => pickImage('camera') },
          { icon: 'images', label: 'Choose from library', onPress: () => pickImage('library') },
        ]}
      />
    </Field>
  );
}
