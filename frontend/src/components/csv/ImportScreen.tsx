import { type ReactElement, useState } from 'react';

import { usePickCsvFile } from '@/hooks/csv/usePickCsvFile';

import { ImportDone } from './ImportDone';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { StackScreen } from '../ui/Screen';

function ImportStep(): ReactElement {
  const { file, errorMessage, isPicking, pickFile, clearFile } = usePickCsvFile();
  const [addedCount, setAddedCount] = useState<number | null>(null);

  function finishImport(count: number): void {
    setAddedCount(count);
    clearFile();
  }

  if (addedCount !== null) {
    return <ImportDone addedCount={addedCount} onUndone={() => setAddedCount(null)} />;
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
