import type { ReactElement } from 'react';

import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import { type SheetTarget, useSheetTarget } from '@/hooks/useSheetTarget';
import type { PlaylistDraft, VideoSnapshot } from '@/utils/playlists/playlist';

import { PlaylistChecklist } from './PlaylistChecklist';
import { createPlaylistDraft, PlaylistFormSheet } from './PlaylistFormSheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export function AddToPlaylistSheet({
  sheet,
}: {
  sheet: SheetTarget<VideoSnapshot>;
}): ReactElement | null {
  const formSheet = useSheetTarget<PlaylistDraft>();
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(sheet.closeSheet);
  if (!sheet.target) return null;

  return (
    <>
      <Sheet
        title="Add to playlist"
        isVisible={sheet.isVisible}
        onClose={sheet.closeSheet}
        onHidden={runPendingAction}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="New playlist"
            onPress={() => closeAndRun(() => formSheet.openSheet(createPlaylistDraft()))}
          />
        }
      >
        <PlaylistChecklist video={sheet.target} />
      </Sheet>
      <PlaylistFormSheet sheet={formSheet} video={sheet.target} />
    </>
  );
}
