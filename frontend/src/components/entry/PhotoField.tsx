import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import type { ImagePicker } from '@/hooks/journal/useImagePicker';

import { PermissionTip } from './PermissionTip';
import { EntryPhoto } from '../journal/EntryPhoto';
import { ActionSheet } from '../ui/ActionSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

interface PhotoFieldProps {
  control: EntryFormControl;
  imagePicker: ImagePicker;
}

export function PhotoField({ control, imagePicker }: PhotoFieldProps): ReactElement {
  const { hasFailed, isPermissionDenied, pickImage } = imagePicker;
  const { value: imageKey, onChange } = useController({ control, name: 'imageKey' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <Field
      label="Photo"
      error={hasFailed ? 'Couldn’t add that photo. Try again or pick another.' : undefined}
    >
      {imageKey !== null && <EntryPhoto imageKey={imageKey} className="aspect-video w-full" />}
      <View className="flex-row flex-wrap gap-1.5">
        <Chip
          icon="camera-outline"
          label={imageKey ? 'Replace photo' : 'Add photo'}
          onPress={openSheet}
        />
        {imageKey !== null && (
          <Chip icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
        )}
      </View>
      {isPermissionDenied && (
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
