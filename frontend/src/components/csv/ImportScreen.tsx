import { type ReactElement, useState } from 'react';

import { usePickCsvFile } from '@/hooks/csv/usePickCsvFile';
import type { RecordCounts } from '@/utils/csv/importSummary';

import { ImportDone } from './ImportDone';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { StackScreen } from '../ui/Screen';

function ImportStep(): ReactElement {
  const { file, errorMessage, isPicking, pickFile, clearFile } = usePickCsvFile();
  const [addedCounts, setAddedCounts] = useState<RecordCounts | null>(null);

  function finishImport(counts: RecordCounts): void {
    setAddedCounts(counts);
    clearFile();
  }

  if (addedCounts) {
    return <ImportDone addedCounts={addedCounts} onUndone={() => setAddedCounts(null)} />;
  }
  if (file) {
    return (
      <ImportReview
        key={file.id}
        file={file}
        isPicking={isPicking}
        onChooseFile={pickFile}
        onImported={finishImport}
      />
    );
  }
  return <ImportStart errorMessage={errorMessage} isPicking={isPicking} onChooseFile={pickFile} />;
}

export function ImportScreen(): ReactElement {
  return (
    <StackScreen title="Import history">
      <ImportStep />
    </StackScreen>
  );
}
