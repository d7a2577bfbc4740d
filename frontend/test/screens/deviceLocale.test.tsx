import { screen } from '@testing-library/react-native';

import { requestCode } from '@test/accountInteractions';
import { buildPromotion } from '@test/builders/belt';
import { buildSlot } from '@test/builders/coach';
import { buildEntry } from '@test/builders/journal';
import { enterText } from '@test/interactions';
import { EMAIL } from '@test/syncDevice';
import { renderApp } from '@test/testDevice';

// The block holds the Persian digits and the letters of the Persian month names.
const ARABIC_SCRIPT = /[\u0600-\u06ff]/;
const RECORDS = {
  journal_entry: [buildEntry({ id: 'entry' })],
  promotion: [buildPromotion('2026-10-06', 'blue', 2)],
  class_slot: [buildSlot()],
};

beforeAll(() => {
  for (const name of ['DateTimeFormat', 'NumberFormat']) {
    const Formatter = Intl[name];
    jest
      .spyOn(Intl, name)
      .mockImplementation((locale, options) => new Formatter(locale ?? 'fa-IR', options));
  }
});

it.each([
  ['/journal', /January 2027/],
  ['/session/entry', /\d Jan/],
  ['/stats', /\d Jan/],
  ['/recap?period=2027-01', /January 2027/],
  ['/belt', /6 Oct/],
  ['/coach', /\d Jan/],
])(
  'shows Latin digits and Gregorian dates at %s on a Persian device',
  async (url, expectedText) => {
    await renderApp(url, { records: RECORDS });

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    expect(screen.queryAllByText(ARABIC_SCRIPT)).toEqual([]);
  },
);

it('accepts a sign-in code in Persian digits', async () => {
  const { services } = await renderApp('/settings');
  await requestCode(EMAIL);
  const code = services.api.server.codesByEmail.get(EMAIL);
  const persianCode = code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);

  await enterText('Six-digit code', persianCode);

  expect(screen.getByText('Backed up just now')).toBeOnTheScreen();
});
