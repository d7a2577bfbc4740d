import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import type { ImagePickResult, ImageSource } from '@/services/types/imageStore';

export function usePickImage(
  onPicked: (imageKey: string) => void,
): UseMutationResult<ImagePickResult, Error, ImageSource> {
  const { imageStore } = useServices();
  return useMutation({
    networkMode: 'always',
    mutationFn: (source) => imageStore.pickImage(source),
    onSuccess(result) {
      if (result.status === 'picked') onPicked(result.imageKey);
    },
  });
}
