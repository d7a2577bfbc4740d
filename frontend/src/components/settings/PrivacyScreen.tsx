import type { ReactElement } from 'react';

import { PolicyLinks } from './PolicyLinks';
import { Card } from '../ui/Card';
import { StackScreen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

// Restates docs/stored-data.md. Change both together.
const SECTIONS = [
  {
    title: 'On your phone',
    paragraphs: [
      'Underhook works without an account. Your journal, photos and everything else you record are stored on this phone. The app has no ads, analytics or crash reports of its own.',
      'Your phone’s own backup to Apple or Google can include this data. Android’s cloud backup leaves out photos.',
    ],
  },
  {
    title: 'If you sign in',
    paragraphs: [
      'The Underhook server stores your email address and a backup of your journal, photos, technique notes, promotions, breaks, challenges, playlists, timer presets, coach records, curricula and preferences. Drafts and the channels you follow stay on your phone.',
      'The backup is not end-to-end encrypted, so whoever runs the server can read it. Their mail service receives your address to send your sign-in code.',
    ],
  },
  {
    title: 'Videos',
    paragraphs: [
      'The feed comes from the Underhook server. Its log can show your IP address, your searches and the channels and videos you asked for or saved, but not your account.',
      'Underhook uses YouTube API Services. Thumbnails and the player load straight from YouTube, and saving a YouTube link asks YouTube for its title. YouTube sees your IP address and those videos, and its player can set cookies and show ads.',
      'By using the videos you accept YouTube’s terms, and Google’s privacy policy applies. Both are linked below.',
    ],
  },
  {
    title: 'Microphone and photos',
    paragraphs: [
      'The microphone is on only while you dictate. Your phone’s speech service turns the audio into text, and Apple or Google may do that on their servers. Underhook keeps only the text.',
      'A photo you add is stored without its location or camera details.',
    ],
  },
  {
    title: 'What you share',
    paragraphs: [
      'Exports, recaps and diagnostics leave your phone only when you share them. Diagnostics list versions and the kinds of recent errors, without journal text, your address or your sign-in.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      '“Delete account and cloud data” in Settings removes your address, backup and photos from the server at once. For up to a year, the server keeps a random number and an expiry date for each sign-in, linked to nothing, so it can tell your other phones that the backup is gone.',
      'Your training and the account’s address stay on this phone. Uninstalling the app removes them.',
      'When you delete a single record, the server keeps only a note that it was deleted. Its photo is removed after 30 days. A request for a sign-in code is kept for one day, with your email and IP addresses scrambled.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy policy">
      <ScrollBody>
        {SECTIONS.map(({ title, paragraphs }) => (
          <Card key={title} className="gap-2 p-4">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="secondary">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <Card>
          <PolicyLinks />
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}
