import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';

export function insertTechniqueSample(transaction: Transaction): Promise<void> {
  return saveRecords(transaction, ENTITIES.technique_note, [
    {
      id: 'kneecut',
      name: 'Knee cut',
      kind: null,
      isFocus: true,
      notes: 'Underhook first. Head low, then the knee.',
    },
    {
      id: 'triangle',
      name: 'Triangle',
      kind: null,
      isFocus: false,
      notes: 'Both arms in or both out. Posture up before they cut the angle.',
    },
    {
      id: 'houdini',
      name: 'Houdini',
      kind: 'escape',
      isFocus: false,
      notes: 'Priya’s way out of north-south. Shoulder under first.',
    },
  ]);
}
