import type { Clip } from './playlist';

export const EMPTY_CLIP: Clip = { startSec: null, endSec: null };

/** Returns `clip` starting at `timeSec`. An `endSec` that does not follow the start is cleared. */
export function moveClipStart({ endSec }: Clip, timeSec: number): Clip {
  const startSec = Math.floor(timeSec);
  return { startSec: startSec || null, endSec: endSec && endSec > startSec ? endSec : null };
}

/** Returns `clip` ending at `timeSec`, or null if that does not follow `startSec`. */
export function moveClipEnd({ startSec }: Clip, timeSec: number): Clip | null {
  // Rounding up would put the end just ahead of the player, which would then finish the clip.
  const endSec = Math.floor(timeSec);
  return endSec > (startSec ?? 0) ? { startSec, endSec } : null;
}

/** Returns whether `nextClip` changes or clears a time that `clip` has. */
export function overwritesClip(clip: Clip, nextClip: Clip): boolean {
  return (
    (clip.startSec !== null && clip.startSec !== nextClip.startSec) ||
    (clip.endSec !== null && clip.endSec !== nextClip.endSec)
  );
}
