import type { Transaction } from '@/db/database';
import { updateTechniqueNote } from '@/db/techniques/noteQueries';

const SAMPLE_NOTES = [
  { name: 'Knee cut', isFocus: true, notes: 'Underhook first. Head low, then the knee.' },
  { name: 'Triangle', notes: 'Both arms in or both out. Posture up before they cut the angle.' },
  { name: 'Houdini', kind: 'escape', notes: 'Priya’s way out of north-south. Shoulder under first.' },
] as const;

export async function insertTechniqueSample(transaction: Transaction): Promise<void> {
  for (const note of SAMPLE_NOTES) await updateTechniqueNote(transaction, note);
}
