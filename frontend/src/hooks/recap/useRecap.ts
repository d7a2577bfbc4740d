import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { type RefObject, useState } from 'react';
import type { View } from 'react-native';

import { JOURNAL_TABLES } from '@/db/journal/journalFilter';
import { getRecap, type Recap } from '@/db/recap/recapQueries';
import { promotions } from '@/db/schema/belt';
import { useServices } from '@/services/servicesContext';
import { showErrorToast } from '@/store/toastStore';
import { type RecapPeriod, serializeRecapPeriod } from '@/utils/recap/recapPeriod';

import { useDatabaseQuery } from '../useDatabase';

interface RecapSharing {
  shareRecap(period: RecapPeriod): void;
  isSharing: boolean;
  /** The captured image, while the share sheet is open. */
  imageUri: string | null;
}

export function useRecap(period: RecapPeriod): UseQueryResult<Recap> {
  return useDatabaseQuery({
    queryKey: ['recap', period],
    tables: [...JOURNAL_TABLES, promotions],
    queryFn: (reader) => getRecap(reader, period),
    keepsPreviousData: true,
  });
}

export function useRecapSharing(cardRef: RefObject<View | null>): RecapSharing {
  const { imageSharing } = useServices();
  const [imageUri, setImageUri] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn(period: RecapPeriod) {
      const base64 = await imageSharing.capturePng(cardRef);
      setImageUri(`data:image/png;base64,${base64}`);
      await imageSharing.sharePng(`underhook-${serializeRecapPeriod(period)}.png`, base64);
    },
    onError: () => showErrorToast('Couldn’t share the image. Try again.'),
    onSettled: () => setImageUri(null),
  });
  return { shareRecap: mutate, isSharing: isPending, imageUri };
}
