import type { City, DriverProfile } from '@porukam/api';
import { formatCarColor, formatCityName } from '@porukam/api/format';
import { useTranslation } from 'react-i18next';

const LOCALES = { ru: 'ru-RU', en: 'en-GB' };

export const MISSING_VALUE = '—';

/** Returns the formatters that depend on the language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const language: keyof typeof LOCALES = i18n.language === 'ru' ? 'ru' : 'en';

  function formatNumber(value: number, options?: Intl.NumberFormatOptions) {
    return value.toLocaleString(LOCALES[language], options);
  }

  function formatTimestamp(timestamp: string, options: Intl.DateTimeFormatOptions) {
    return new Date(timestamp).toLocaleString(LOCALES[language], options);
  }

  function formatDate(timestamp: string, timeZone?: string) {
    const isThisYear = new Date(timestamp).getFullYear() === new Date().getFullYear();
    const year = isThisYear ? undefined : 'numeric';
    return formatTimestamp(timestamp, { day: 'numeric', month: 'short', year, timeZone });
  }

  return {
    language,
    formatNumber,
    formatDate,
    formatDateTime: (timestamp: string, timeZone?: string) =>
      `${formatDate(timestamp, timeZone)}, ${formatTimestamp(timestamp, { timeStyle: 'short', timeZone })}`,
    formatTime: (timestamp: string, timeZone?: string) =>
      formatTimestamp(timestamp, { timeStyle: 'medium', timeZone }),
    formatPrice: (amount: number) => `${formatNumber(amount)}\u00A0₽`,
    formatRating: (rating: number) => formatNumber(rating, { minimumFractionDigits: 2 }),
    formatShare: (part: number, total: number) =>
      total === 0 ? MISSING_VALUE : formatNumber(part / total, { style: 'percent' }),
    formatSeconds: (durationS?: number) =>
      durationS === undefined ? MISSING_VALUE : t('common.seconds', { value: durationS }),
    formatDistance: (distanceM: number) =>
      formatNumber(distanceM / 1000, {
        style: 'unit',
        unit: 'kilometer',
        maximumFractionDigits: 1,
      }),
    formatCar: (car: Pick<DriverProfile, 'carMake' | 'carModel' | 'carColor'>) =>
      `${car.carMake} ${car.carModel}, ${formatCarColor(car.carColor, language).toLowerCase()}`,
    formatCityName: (city: City) => formatCityName(city, language),
    /** The API sends an empty `name` after account deletion. */
    formatPersonName: (name?: string) => name || t('common.deletedUser'),
  };
}
