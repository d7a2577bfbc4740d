import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVideo } from '@/hooks/feed/useVideo';
import { formatAge } from '@/utils/dateFormat';
import { buildVideoUrl } from '@/utils/feed/videoUrl';

import { PlayerFrame } from './PlayerFrame';
import { VideoActions } from './VideoActions';
import { VideoDetails } from './VideoDetails';
import { VideoByline } from '../feed/YouTubeAttribution';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

export function VideoScreen({ videoId }: { videoId: string }): ReactElement {
  const query = useVideo(videoId);
  return (
    <StackScreen title="Video">
      <PlayerFrame videoId={videoId} thumbnailUrl={query.data?.thumbnailUrl ?? null} startSec={0} />
      <ScrollBody>
        <QueryView query={query} errorTitle="Couldn’t load this video’s details">
          {(video) => (
            <>
              <View className="gap-1">
                <Text role="heading" aria-level={2} variant="heading">
                  {video.title}
                </Text>
                <VideoByline
                  channelName={video.channelName}
                  ageText={formatAge(video.publishedAt, new Date())}
                />
              </View>
              <VideoActions url={buildVideoUrl(videoId)} title={video.title} />
              <VideoDetails video={video} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
