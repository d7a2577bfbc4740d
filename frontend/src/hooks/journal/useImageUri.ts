import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';

/** Returns null while it loads, and for a photo that is not on this device. */
export function useImageUri(imageKey: string): string | null {
  const { imageStore } = useServices();
  const query = useQuery({
    queryKey: ['imageUri', imageKey],
    queryFn: () => imageStore.getImageUri(imageKey),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return query.data ?? null;
}
