import { CAR_COLOR_LABELS, CAR_COLORS } from './labels';
import type { City, Language } from './schema.gen';

/** "+79000000001" → "+7 900 000-00-01". Any other input is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

/** "А123ВС62" → "А 123 ВС" and "62". The taxi series "АВ12362" → "АВ 123" and "62". */
export function splitPlate(plate: string): { serial: string; region?: string } {
  const match = /^(\D+)(\d{3})(\D*)(\d{2,3})$/.exec(plate);
  if (!match) {
    return { serial: plate };
  }
  return { serial: match.slice(1, 4).join(' ').trim(), region: match[4] };
}

/** "6212345678" → "62 12 345678", as printed on the licence. */
export function formatLicenceNo(licenceNo: string): string {
  return licenceNo.replace(/^(..)(..)/, '$1 $2 ');
}

/** Translates one of `CAR_COLORS`. Any other `carColor` is returned unchanged. */
export function formatCarColor(carColor: string, language: Language): string {
  const knownColor = CAR_COLORS.find((color) => color === carColor);
  return knownColor ? CAR_COLOR_LABELS[language][knownColor] : carColor;
}

export function formatCityName(city: Pick<City, 'name' | 'nameEn'>, language: Language): string {
  return language === 'ru' ? city.name : city.nameEn;
}
