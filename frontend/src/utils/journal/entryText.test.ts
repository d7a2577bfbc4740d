import { buildEntry, buildRound } from '@test/builders/journal';

import {
  formatEntryTimeRange,
  getEntryTitle,
  getNotesPreview,
  listEntryDetails,
} from './entryText';

it.each([
  ['Winter Open', 'Winter Open'],
  [null, 'Competition'],
])('titles a competition with the event name %s as "%s"', (eventName, expectedTitle) => {
  expect(getEntryTitle(buildEntry({ sessionType: 'competition', eventName }))).toBe(expectedTitle);
});

describe('listEntryDetails', () => {
  it('names each partner of the session and its rounds once', () => {
    const entry = buildEntry({ partner: 'Sam', rounds: [buildRound('sam'), buildRound('Zoë')] });

    expect(listEntryDetails(entry)).toEqual(['2 rounds', 'Sam, Zoë']);
  });

  it('gives the record and medal of a competition', () => {
    const rounds = ['loss', 'win', 'loss'].map((result) => buildRound('Luca', [], result));
    const entry = buildEntry({ sessionType: 'competition', medal: 'bronze', rounds });

    expect(listEntryDetails(entry)).toEqual(['1 win, 2 losses', 'Bronze']);
  });
});

describe('getNotesPreview', () => {
  it('joins lines', () => {
    expect(getNotesPreview('Frame.\n\nShrimp.')).toBe('Frame. Shrimp.');
  });

  it.each(['🥋', '👍🏽', '🇧🇷', '🤼‍♀️', '❤️‍🔥', '1️⃣'])(
    'keeps or drops the whole of %s at any offset',
    (emoji) => {
      const remainders = Array.from({ length: 200 }, (_item, offset) =>
        getNotesPreview('x'.repeat(offset) + emoji + 'x'.repeat(200)).replace(/[x…]/g, ''),
      );

      expect(new Set(remainders)).toEqual(new Set([emoji, '']));
    },
  );
});

it('formats a time range that passes midnight', () => {
  const entry = buildEntry({ startedAt: '2027-01-04T23:30:00+09:00', durationMin: 90 });

  expect(formatEntryTimeRange(entry)).toMatch(/^11:30\sPM – 1:00\sAM$/);
});
