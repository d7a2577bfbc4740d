import { imageTransfers } from '@/db/schema/sync';
import { useServices } from '@/services/servicesContext';

import { useDatabaseQuery } from '../useDatabase';

/** Returns null while it loads, and for a photo that is not on this device. */
export function useImageUri(imageKey: string): string | null {
  const { imageStore } = useServices();
  const query = useDatabaseQuery({
    queryKey: ['imageUri', imageKey],
    // A download ends with a commit to this table.
    tables: [imageTransfers],
    queryFn: () => imageStore.getImageUri(imageKey),
  });
  return query.data ?? null;
}
