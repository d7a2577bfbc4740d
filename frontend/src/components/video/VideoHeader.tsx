import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { formatAge } from '@/utils/dateFormat';
import type { VideoMetadata } from '@/utils/playlists/playlist';
import { formatVideoTitle } from '@/utils/playlists/playlistFormat';
import { listMentionedNames } from '@/utils/techniques/mentions';

import { VideoByline } from '../feed/YouTubeAttribution';
import { openTechnique } from '../techniques/openTechnique';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface VideoHeaderProps {
  video: VideoMetadata & { publishedAt?: string };
}

/** The title, the byline and a chip for each technique that the title names. */
export function VideoHeader({ video }: VideoHeaderProps): ReactElement {
  const techniqueNames = listMentionedNames(video.title, useCustomTechniqueNames());

  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="heading">
        {formatVideoTitle(video)}
      </Text>
      <VideoByline
        channelName={video.channelName}
        suffix={video.publishedAt && formatAge(video.publishedAt, new Date())}
      />
      {techniqueNames.length > 0 && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {techniqueNames.map((name) => (
            <Chip key={name} label={name} onPress={() => openTechnique(name)} />
          ))}
        </View>
      )}
    </View>
  );
}
