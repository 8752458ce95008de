import { ImageOff, Maximize2, RotateCw } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, getButtonClasses } from '../../components/button';

/** Give it `url` as its key, so that another photo starts upright. */
export function LicencePhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  // On its side, the photo shrinks by the frame's aspect ratio to stay inside it.
  const scale = quarterTurnCount % 2 === 1 ? 2 / 3 : 1;

  return (
    <div className="overflow-hidden rounded-xl border bg-surface-variant">
      <div className="relative grid aspect-3/2 place-content-center justify-items-center gap-3 text-secondary">
        {hasFailed ? (
          <>
            <ImageOff size={28} />
            {t('drivers.photoFailed')}
            <Button size="small" onClick={() => setHasFailed(false)}>
              {t('common.retry')}
            </Button>
          </>
        ) : (
          <img
            src={url}
            alt={t('drivers.photo')}
            onError={() => setHasFailed(true)}
            style={{ rotate: `${quarterTurnCount * 90}deg`, scale }}
            className="absolute inset-0 size-full object-contain p-3 motion-safe:transition-transform"
          />
        )}
      </div>
      <div className="flex justify-between border-t bg-surface p-1">
        <Button
          variant="quiet"
          size="small"
          icon={RotateCw}
          onClick={() => setQuarterTurnCount(quarterTurnCount + 1)}
        >
          {t('drivers.rotatePhoto')}
        </Button>
        <a
          href={url}
          target="_blank"
          rel="noreferrer"
          className={getButtonClasses('quiet', 'small')}
        >
          <Maximize2 size={16} />
          {t('drivers.openPhoto')}
        </a>
      </div>
    </div>
  );
}
