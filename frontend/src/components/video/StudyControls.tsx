import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerHandle } from '@/services/types/videoPlayer';
import { showErrorToast } from '@/store/toastStore';
import { formatSeconds } from '@/utils/numberFormat';
import { EMPTY_CLIP, moveClipEnd, moveClipStart } from '@/utils/playlists/clip';
import type { Clip } from '@/utils/playlists/playlist';
import { formatClip } from '@/utils/playlists/playlistFormat';

import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const PLAYBACK_RATES = [0.5, 0.75, 1];
const REWIND_SEC = 5;

interface StudyControlsProps {
  /** Null disables the controls. */
  player: VideoPlayerHandle | null;
  playbackRate: number;
  isLooping: boolean;
  clip: Clip;
  /** The playlist that stores `clip`. Undefined for a video that is not saved. */
  playlistName: string | undefined;
  onLoopingChange(isLooping: boolean): void;
  onClipChange(clip: Clip): void;
}

export function StudyControls(props: StudyControlsProps): ReactElement {
  const { player, playbackRate, isLooping, clip, playlistName, onLoopingChange, onClipChange } =
    props;
  const chipProps = { isDense: true, disabled: !player, className: 'grow' };
  const clipText = formatClip(clip);

  async function rewindVideo(): Promise<void> {
    player?.seekTo(Math.max(0, (await player.getCurrentTime()) - REWIND_SEC));
  }

  async function markStart(): Promise<void> {
    if (player) onClipChange(moveClipStart(clip, await player.getCurrentTime()));
  }

  async function markEnd(): Promise<void> {
    const nextClip = player && moveClipEnd(clip, await player.getCurrentTime());
    if (nextClip) onClipChange(nextClip);
    else showErrorToast(`Play past ${formatSeconds(clip.startSec ?? 0)}, then mark the end.`);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        <View role="radiogroup" aria-label="Speed" className="grow-[3] flex-row gap-1.5">
          {PLAYBACK_RATES.map((rate) => (
            <Chip
              key={rate}
              {...chipProps}
              role="radio"
              label={`${rate}×`}
              isSelected={rate === playbackRate}
              onPress={() => player?.setPlaybackRate(rate)}
            />
          ))}
        </View>
        <Chip
          {...chipProps}
          icon="play-back"
          label={`${REWIND_SEC} s`}
          accessibleLabel={`Rewind ${REWIND_SEC} seconds`}
          onPress={rewindVideo}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Chip {...chipProps} label="Start here" onPress={markStart} />
        <Chip {...chipProps} label="End here" onPress={markEnd} />
        <Chip
          {...chipProps}
          role="checkbox"
          icon="repeat"
          label="Loop"
          isSelected={isLooping}
          onPress={() => onLoopingChange(!isLooping)}
        />
      </View>
      {clipText !== null && (
        <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-2">
          <Badge label={clipText} color="brand" />
          <Text variant="caption" color="secondary" numberOfLines={3} className="grow basis-24">
            {playlistName ? `Saved in ${playlistName}` : 'Add to a playlist to keep it'}
          </Text>
          <TextButton label="Clear clip" onPress={() => onClipChange(EMPTY_CLIP)} />
        </View>
      )}
    </View>
  );
}
