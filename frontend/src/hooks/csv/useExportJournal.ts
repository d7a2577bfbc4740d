import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listEntries } from '@/db/journal/journalQueries';
import { useServices } from '@/services/servicesContext';
import { showErrorToast } from '@/store/toastStore';
import { getRetryAdvice } from '@/utils/account/storageErrors';
import { formatJournalCsv } from '@/utils/csv/formatJournalCsv';
import { getLocalDay } from '@/utils/dates';

import { useDatabase } from '../useDatabase';

/** Opens the share sheet with the whole journal as a CSV file, oldest entry first. */
export function useExportJournal(): UseMutationResult<void, Error, void> {
  const database = useDatabase();
  const { documentAccess } = useServices();
  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      const entries = await listEntries(database);
      if (entries.length === 0) return showErrorToast('Log a session first, then export it.');
      const fileName = `underhook-journal-${getLocalDay(new Date())}.csv`;
      await documentAccess.shareCsvFile(fileName, formatJournalCsv(entries.reverse()));
    },
    onError: (error) => showErrorToast(`Couldn’t export your journal. ${getRetryAdvice(error)}`),
  });
}
