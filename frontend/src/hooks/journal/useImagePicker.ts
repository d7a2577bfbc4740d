import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import type { ImageSource } from '@/services/types/imageStore';

interface ImagePickerCallbacks {
  onOpen(): void;
  onPicked(imageKey: string): void;
  /** Called last, whatever the outcome. */
  onClose(): void;
}

export interface ImagePicker {
  /** The picker is open, or its photo is still being resized and stored. */
  isPending: boolean;
  isPermissionDenied: boolean;
  hasFailed: boolean;
  pickImage(source: ImageSource): void;
}

export function useImagePicker({ onOpen, onPicked, onClose }: ImagePickerCallbacks): ImagePicker {
  const { imageStore } = useServices();
  const pickMutation = useMutation({
    networkMode: 'always',
    mutationFn: (source: ImageSource) => imageStore.pickImage(source),
  });

  return {
    isPending: pickMutation.isPending,
    isPermissionDenied: pickMutation.data?.status === 'permission_denied',
    hasFailed: pickMutation.isError,
    pickImage(source) {
      onOpen();
      pickMutation.mutate(source, {
        onSuccess(result) {
          if (result.status === 'picked') onPicked(result.imageKey);
        },
        onSettled: () => onClose(),
      });
    },
  };
}
