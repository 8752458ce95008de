import type { AuditEntry } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../lib/format';
import { useCityLookup } from '../queries/cities';
import { Card, CardPlaceholder } from './card';

type AuditLogProps = {
  entries: AuditEntry[];
  /** Returns the city of an entry's subject, in whose time zone the entry is shown. */
  getCityId: (entry: AuditEntry) => string;
};

export function AuditLog({ entries, getCityId }: AuditLogProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('audit.title')}>
      {entries.length === 0 ? (
        <CardPlaceholder>{t('audit.empty')}</CardPlaceholder>
      ) : (
        <ol aria-label={t('audit.title')}>
          {entries.map((entry) => (
            <AuditItem key={entry.id} entry={entry} cityId={getCityId(entry)} />
          ))}
        </ol>
      )}
    </Card>
  );
}

function AuditItem({ entry, cityId }: { entry: AuditEntry; cityId: string }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();
  return (
    <li className="border-t px-5 py-3 wrap-anywhere">
      <p className="flex justify-between gap-3 font-semibold">
        {t(`audit.actions.${entry.action}`, { city: getCityName(cityId) })}
        {entry.amount !== undefined && (
          <span className="shrink-0">{formatPrice(entry.amount)}</span>
        )}
      </p>
      {entry.reason && <p className="mt-0.5">{entry.reason}</p>}
      <p className="mt-0.5 text-caption text-secondary">
        {entry.operatorName} · {formatDateTime(entry.createdAt, getTimeZone(cityId))}
      </p>
    </li>
  );
}
