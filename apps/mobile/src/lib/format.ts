import type { CardBrand, City, DriverSummary, Language, Place, Route } from '@porukam/api';
import { formatCarColor, formatCityName } from '@porukam/api/format';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const COORDINATES_PATTERN = /^-?\d+\.\d{5}, -?\d+\.\d{5}$/;
const DATE_LOCALES = { en: enUS, ru };

/** 1840 → "1 840 ₽". */
export function formatPrice(amount: number): string {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return `${amount < 0 ? MINUS_SIGN : ''}${digits}${NO_BREAK_SPACE}₽`;
}

/** 60 → "+60 ₽"; -50 → "−50 ₽". */
export function formatPriceChange(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatPrice(amount)}`;
}

/** 282 → "4:42". A negative `durationS` gives "0:00". */
export function formatTimer(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** A point with no address is stored with its coordinates as `label`, which suits any language. */
export function formatPlace(t: TFunction, { label }: Pick<Place, 'label'>): string {
  return COORDINATES_PATTERN.test(label) ? t('common.mapPoint') : label;
}

/**
 * Returns a date whose local fields show `timestamp` in `timeZone`. It avoids `@date-fns/tz`,
 * which needs polyfills of `Intl` on Hermes.
 */
function convertToWallClock(timestamp: string, timeZone: string): Date {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(new Date(timestamp));
  const [month = 1, day, year = 0, hour = 0, minute] = text.split(/\D+/).map(Number);
  // Some engines write midnight as hour 24.
  return new Date(year, month - 1, day, hour % 24, minute);
}

/** Creates the formatters whose output depends on `language`. */
export function createFormatters(t: TFunction, language: Language) {
  function formatDecimal(value: number, fractionDigitCount: number): string {
    return value.toFixed(fractionDigitCount).replace('.', language === 'ru' ? ',' : '.');
  }

  function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) {
      return t('common.units.meters', { value: String(roundedM) });
    }
    const distanceKm = Math.round(distanceM / 100) / 10;
    const fractionDigitCount = distanceKm >= 10 || Number.isInteger(distanceKm) ? 0 : 1;
    return t('common.units.kilometers', { value: formatDecimal(distanceKm, fractionDigitCount) });
  }

  function formatDuration(durationS: number): string {
    const totalMinutes = Math.max(1, Math.round(durationS / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      hours > 0 && t('common.units.hours', { hours }),
      minutes > 0 && t('common.units.minutes', { minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatTimestamp(timestamp: string, pattern: string, timeZone?: string): string {
    const date = timeZone ? convertToWallClock(timestamp, timeZone) : new Date(timestamp);
    return format(date, pattern, { locale: DATE_LOCALES[language] });
  }

  function formatDate(timestamp: string, timeZone?: string): string {
    const pattern = isSameYear(timestamp, new Date()) ? 'd MMM' : 'd MMM yyyy';
    return formatTimestamp(timestamp, pattern, timeZone);
  }

  function formatTime(timestamp: string, timeZone?: string): string {
    return formatTimestamp(timestamp, 'HH:mm', timeZone);
  }

  return {
    formatDistance,
    formatDuration,
    formatDate,
    formatTime,
    formatCarColor: (carColor: string) => formatCarColor(carColor, language),
    formatDateTime: (timestamp: string, timeZone?: string) =>
      `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`,
    formatWeekday: (timestamp: string, timeZone?: string) =>
      formatTimestamp(timestamp, 'EEEEEE', timeZone),
    formatRouteLength: (route: Pick<Route, 'distanceM' | 'durationS'>) =>
      `${formatDistance(route.distanceM)} · ${formatDuration(route.durationS)}`,
    formatRating: (rating: number) => formatDecimal(rating, 2),
    formatCar: (car: Pick<DriverSummary, 'carColor' | 'carMake' | 'carModel'>) =>
      `${formatCarColor(car.carColor, language)} ${car.carMake} ${car.carModel}`,
    formatCard: (brand: CardBrand, last4: string) =>
      [t(`common.cardBrands.${brand}`), '··', last4].join(NO_BREAK_SPACE),
    formatCityName: (city: Pick<City, 'name' | 'nameEn'>) => formatCityName(city, language),
    /** The API sends an empty `name` after account deletion. */
    formatPersonName: (name: string) => name || t('common.deletedUser'),
  };
}

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ru' ? 'ru' : 'en';
  return useMemo(() => createFormatters(t, language), [t, language]);
}
