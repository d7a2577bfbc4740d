/** Loads the formatters as on a device whose default locale is `deviceLocale`. */
function loadFormatters(deviceLocale) {
  for (const name of ['DateTimeFormat', 'NumberFormat']) {
    const Formatter = Intl[name];
    jest
      .spyOn(Intl, name)
      .mockImplementation((locale, options) => new Formatter(locale ?? deviceLocale, options));
  }
  jest.resetModules();
  return { ...jest.requireActual('./dateFormat'), ...jest.requireActual('./numberFormat') };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ar-EG', 'ar-SA', 'fa-IR', 'th-TH'])('on a device set to %s', (deviceLocale) => {
  it('formats a total with Latin digits', () => {
    expect(loadFormatters(deviceLocale).formatMinutes(72_210)).toBe('1,203h 30m');
  });

  it('formats a day in the Gregorian calendar', () => {
    expect(loadFormatters(deviceLocale).formatDay('2027-01-04', 'dayMonthYear')).toBe('4 Jan 2027');
  });

  it('formats a time with Latin digits', () => {
    expect(loadFormatters(deviceLocale).formatClockTime('18:30')).toMatch(/^6:30\spm$/);
  });
});

it('keeps a device locale that has Latin digits and the Gregorian calendar', () => {
  expect(loadFormatters('de-DE').formatDay('2027-01-04', 'monthYear')).toBe('Januar 2027');
});
