import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '@/services/servicesContext';
import { CsvFileError } from '@/utils/csv/csvErrors';
import { readCsvText } from '@/utils/csv/readCsvText';

export interface PickedCsvFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  text: string;
}

interface CsvFilePicker {
  file: PickedCsvFile | null;
  /** The error message of the last failed read. */
  errorMessage: string | null;
  isPicking: boolean;
  /** Opens the document picker. Cancelling it keeps the current file. */
  pickFile(): void;
  clearFile(): void;
}

function getErrorMessage(error: Error): string {
  return error instanceof CsvFileError
    ? error.message
    : 'The file wouldn’t open. If it is in cloud storage, download it and choose it again.';
}

export function usePickCsvFile(): CsvFilePicker {
  const { documentAccess } = useServices();
  const [file, setFile] = useState<PickedCsvFile | null>(null);
  const clearFile = (): void => setFile(null);
  const { error, isPending, mutate } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const document = await documentAccess.pickDocument();
      if (!document) return;
      try {
        setFile({ id: randomUUID(), name: document.name, text: await readCsvText(document) });
      } finally {
        document.deleteCopy();
      }
    },
    onError: clearFile,
  });
  return {
    file,
    errorMessage: error && getErrorMessage(error),
    isPicking: isPending,
    pickFile: mutate,
    clearFile,
  };
}
