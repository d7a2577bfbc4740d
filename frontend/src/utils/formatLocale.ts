import { once } from 'es-toolkit/function/once';

const FALLBACK_LOCALE = 'en-GB';

/**
 * Returns undefined, which selects the device's locale, if that writes a Gregorian year in Latin
 * digits. Hermes on iOS does not reliably apply the `calendar` and `numberingSystem` options.
 */
export const getFormatLocale = once((): string | undefined => {
  const yearText = new Intl.DateTimeFormat(undefined, { year: 'numeric' }).format(
    new Date(2000, 6),
  );
  return yearText.includes('2000') ? undefined : FALLBACK_LOCALE;
});
