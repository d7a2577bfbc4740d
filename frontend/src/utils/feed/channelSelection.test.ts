import { buildChannel } from '@test/builders/feed';

import { resolveChannelSelection } from './channelSelection';

const CHANNELS = [buildChannel({ id: 'a' }), buildChannel({ id: 'b' })];

it('ignores follows of channels outside the section', () => {
  expect(resolveChannelSelection(CHANNELS, ['b', 'other'], null).channelIds).toEqual(['b']);
});

it('uses every follow until the channel list has loaded', () => {
  expect(resolveChannelSelection(undefined, ['b'], null).channelIds).toEqual(['b']);
});

it('clears the selection of a channel that became inactive', () => {
  expect(resolveChannelSelection(CHANNELS, null, 'inactive')).toMatchObject({
    channelId: null,
    channelIds: null,
  });
});
