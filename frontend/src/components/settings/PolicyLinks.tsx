import type { ReactElement } from 'react';

import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL } from '@/constants/about';
import { openLink } from '@/services/openLink';

import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const LINKS: { title: string; icon: IconName; url: string }[] = [
  { title: 'YouTube’s terms', icon: 'logo-youtube', url: YOUTUBE_TERMS_URL },
  { title: 'Google’s privacy policy', icon: 'logo-google', url: GOOGLE_PRIVACY_URL },
];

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
