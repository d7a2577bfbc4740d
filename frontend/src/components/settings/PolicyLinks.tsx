import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL } from '@/constants/about';
import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';

import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const LINKS: { title: string; icon: IconName; url: string }[] = [
  { title: 'YouTube’s terms', icon: 'logo-youtube', url: YOUTUBE_TERMS_URL },
  { title: 'Google’s privacy policy', icon: 'logo-google', url: GOOGLE_PRIVACY_URL },
];

function openLink(url: string): void {
  Linking.openURL(url).catch((error: unknown) => {
    logError('Linking.openURL', error);
    showErrorToast('Couldn’t open a browser on this phone.');
  });
}

/** The links that YouTube's developer policies require, as rows of a card. */
export function PolicyLinks(): ReactElement[] {
  return LINKS.map(({ title, icon, url }) => (
    <ListRow
      key={url}
      role="link"
      title={title}
      leading={<IconTile icon={icon} color="gray" />}
      trailing={<Icon name="open-outline" size={18} color="secondary" />}
      onPress={() => openLink(url)}
    />
  ));
}
