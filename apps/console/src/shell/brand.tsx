import { useTranslation } from 'react-i18next';

export function BrandMark({ size }: { size: number }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 100 100" className="shrink-0">
      <path
        d="M36 0h28a36 36 0 0 1 36 36v28a36 36 0 0 1-36 36H8a8 8 0 0 1-8-8V36A36 36 0 0 1 36 0Z"
        className="fill-highlight"
      />
      <path
        d="M42 75V27h13.5a13 13 0 0 1 0 26H32M32 65h25"
        className="fill-none stroke-on-highlight"
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

/** For a `sidebar` background. */
export function Brand() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <BrandMark size={38} />
      <div>
        <p className="text-lg/6 font-bold tracking-tight">{t('common.brand')}</p>
        <p className="text-xs text-on-sidebar/70">{t('common.console')}</p>
      </div>
    </div>
  );
}
