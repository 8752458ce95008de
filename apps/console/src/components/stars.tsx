import { Star } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarIcon({ isFilled = true }: { isFilled?: boolean }) {
  return (
    <Star size={15} className={isFilled ? 'fill-star text-star' : 'fill-outline text-outline'} />
  );
}

export function Stars({ stars }: { stars: number }) {
  const { t } = useTranslation();
  return (
    <span
      role="img"
      aria-label={t('common.stars', { stars })}
      className="inline-flex gap-0.5 align-middle"
    >
      {STAR_VALUES.map((value) => (
        <StarIcon key={value} isFilled={value <= stars} />
      ))}
    </span>
  );
}
