import { splitTextAtLinks } from './textLinks';

it('splits text at techniques and URLs', () => {
  expect(splitTextAtLinks('A knee slice: https://example.com/armbar.')).toEqual([
    { text: 'A ' },
    { text: 'knee slice', techniqueName: 'Knee cut' },
    { text: ': ' },
    { text: 'https://example.com/armbar', url: 'https://example.com/armbar' },
    { text: '.' },
  ]);
});

it.each([
  ['(see https://example.com/a?t=1)', ['https://example.com/a?t=1']],
  ['https://example.com/Guard_(grappling), then', ['https://example.com/Guard_(grappling)']],
  ['Https://example.com/A🔥', ['https://example.com/A']],
  ['javascript:alert(1) tel:123 https://', []],
])('finds the URLs of "%s"', (text, expectedUrls) => {
  expect(splitTextAtLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});
