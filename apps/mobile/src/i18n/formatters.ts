import type { CalendarDate, CurrencyCode, Language, TimeOfDay, YearMonth } from '@homnay/contracts';
import { getCurrencyExponent } from '@homnay/core';

const DATE_STYLES = {
  /** 9/3 */
  numeric: { day: 'numeric', month: 'numeric' },
  /** 9 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 9 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tuesday, 9 March */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** T */
  narrowWeekday: { weekday: 'narrow' },
  /** March */
  month: { month: 'long' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Mar 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** A BCP 47 tag. */
  locale: string;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  formatPercent: (fraction: number) => string;
  formatMoney: (amountMinor: number, currency: CurrencyCode) => string;
  formatCurrencyName: (currency: CurrencyCode) => string;
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  formatMonth: (month: YearMonth) => string;
  /** Returns the shortest unambiguous name: "Tue" in English, "T3" in Vietnamese. */
  formatWeekday: (date: CalendarDate) => string;
  formatTime: (time: TimeOfDay) => string;
}

/** Intl formats are slow to construct on Hermes. */
function memoizeByOptions<Options, Format>(
  createFormat: (options: Options) => Format
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return options => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Numbers follow `language`. `region` also decides the order of a date and the hour cycle. */
export function createFormatters(language: Language, region: string | null): Formatters {
  const locale = region ? `${language}-${region}` : language;
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(language, options)
  );
  // Wall-clock values are formatted as UTC, so a cached format survives a change of time zone.
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })
  );

  function formatMoney(amountMinor: number, currency: CurrencyCode): string {
    if (amountMinor < 0) return `−${formatMoney(-amountMinor, currency)}`;
    // Vietnamese users write the sign after the amount in every language.
    if (currency === 'VND') return `${getNumberFormat({}).format(Math.abs(amountMinor))}\u00a0₫`;
    const exponent = getCurrencyExponent(currency);
    return getNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    }).format(Math.abs(amountMinor) / 10 ** exponent);
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
    return capitalizeText(getDateFormat(DATE_STYLES[style]).format(new Date(`${date}T00:00Z`)));
  }

  return {
    locale,
    formatNumber: (value, maximumFractionDigits = 0) =>
      getNumberFormat({ maximumFractionDigits }).format(value),
    formatPercent: fraction => getNumberFormat({ style: 'percent' }).format(fraction),
    formatMoney,
    // Hermes lacks Intl.DisplayNames, so the name is taken from a formatted amount.
    formatCurrencyName: currency =>
      capitalizeText(
        getNumberFormat({
          style: 'currency',
          currency,
          currencyDisplay: 'name',
          minimumFractionDigits: 0,
        })
          .format(1)
          .replace('1', '')
          .trim()
      ),
    formatDate,
    formatMonth: month => formatDate(`${month}-01`, 'monthYear'),
    formatWeekday: date => {
      const narrowName = formatDate(date, 'narrowWeekday');
      return narrowName.length > 1 ? narrowName : formatDate(date, 'shortWeekday');
    },
    formatTime: time =>
      getDateFormat({ hour: 'numeric', minute: '2-digit' }).format(new Date(`1970-01-01T${time}Z`)),
  };
}
