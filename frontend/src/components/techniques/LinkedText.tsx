import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { Text as NativeText } from 'react-native';

import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { openLink } from '@/services/openLink';
import { parseYouTubeUrl } from '@/utils/feed/videoUrl';
import { splitTextAtLinks, type TextSegment } from '@/utils/techniques/textLinks';

import { openTechnique } from './openTechnique';
import { Text } from '../ui/Text';

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

function openUrl(url: string): void {
  const videoLink = parseYouTubeUrl(url);
  if (!videoLink) return openLink(url);
  const params = { id: videoLink.videoId, startSec: videoLink.startSec ?? undefined };
  router.push({ pathname: '/video/[id]', params });
}

function openSegment({ techniqueName, url }: TextSegment): void {
  if (techniqueName) openTechnique(techniqueName);
  else if (url) openUrl(url);
}

/** Shows `text` with its techniques and http(s) URLs as links. */
export function LinkedText({ text, ...textProps }: LinkedTextProps): ReactElement {
  const customNames = useCustomTechniqueNames();
  const segments = useMemo(() => splitTextAtLinks(text, customNames), [text, customNames]);
  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.techniqueName || segment.url ? (
          // `NativeText` inherits the font of `textProps.variant`.
          <NativeText
            key={index}
            role="link"
            className="text-brand underline"
            onPress={() => openSegment(segment)}
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
