import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { Linking, Text as NativeText } from 'react-native';

import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';
import { splitTextAtLinks, type TextSegment } from '@/utils/techniques/textLinks';

import { openTechnique } from './openTechnique';
import { Text } from '../ui/Text';

interface LinkedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

function openLink({ techniqueName, url }: TextSegment): void {
  if (techniqueName) {
    openTechnique(techniqueName);
  } else if (url) {
    Linking.openURL(url).catch((error: unknown) => {
      logError('openURL', error);
      showErrorToast('Couldn’t open that link.');
    });
  }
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
            onPress={() => openLink(segment)}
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
