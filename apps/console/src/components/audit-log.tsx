import type { AuditEntry } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../lib/format';
import { Card, CardBody } from './card';

export function AuditLog({ entries, timeZone }: { entries: AuditEntry[]; timeZone?: string }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  return (
    <Card title={t('audit.title')}>
      {entries.length === 0 ? (
        <CardBody>
          <p className="text-secondary">{t('audit.empty')}</p>
        </CardBody>
      ) : (
        <ol aria-label={t('audit.title')}>
          {entries.map((entry) => (
            <li key={entry.id} className="border-t px-5 py-3 wrap-anywhere">
              <p className="flex justify-between gap-3 font-semibold">
                {t(`audit.actions.${entry.action}`)}
                {entry.amount !== undefined && <span>{formatPrice(entry.amount)}</span>}
              </p>
              {entry.reason && <p className="mt-0.5">{entry.reason}</p>}
              <p className="mt-0.5 text-caption text-secondary">
                {entry.operatorName} · {formatDateTime(entry.createdAt, timeZone)}
              </p>
            </li>
          ))}
        </ol>
      )}
    </Card>
  );
}
