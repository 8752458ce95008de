import type { OperatorDriver } from '@porukam/api';
import { formatPhone } from '@porukam/api/format';
import { UserCheck } from 'lucide-react';
import Link from 'next/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPage } from '../../components/list-page';
import { Avatar } from '../../components/person';
import { useFormatters } from '../../lib/format';
import { getDriverRoute } from '../../lib/routes';
import { useUrlState } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';
import { useApplications } from '../../queries/reports';
import { DecisionButtons, DecisionDialog, type Decision } from '../drivers/decisions';
import { DriverDocuments } from '../drivers/driver-documents';

const PAGE_SIZE = 8;

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const url = useUrlState();
  const applications = useApplications({
    cityId: url.getText('cityId'),
    cursor: url.cursor,
    limit: PAGE_SIZE,
  });
  const [selectedId, setSelectedId] = useState<string>();
  const [decision, setDecision] = useState<Decision>();
  const items = applications.data?.items ?? [];
  const selected = items.find(({ profile }) => profile.userId === selectedId) ?? items[0];

  return (
    <>
      <ListPage section="approvals" emptyIcon={UserCheck} query={applications}>
        {(drivers) => (
          <div className="grid grid-cols-1 md:grid-cols-[19rem_minmax(0,1fr)]">
            <ul
              aria-label={t('approvals.queue')}
              className="flex flex-col gap-1 p-2 max-md:border-b md:border-r"
            >
              {drivers.map((driver) => (
                <QueueItem
                  key={driver.profile.userId}
                  driver={driver}
                  isSelected={driver === selected}
                  onSelect={() => setSelectedId(driver.profile.userId)}
                />
              ))}
            </ul>
            {selected && <Application driver={selected} onDecide={setDecision} />}
          </div>
        )}
      </ListPage>
      {decision && <DecisionDialog {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

type QueueItemProps = { driver: OperatorDriver; isSelected: boolean; onSelect: () => void };

function QueueItem({ driver, isSelected, onSelect }: QueueItemProps) {
  const { formatDateTime } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();
  return (
    <li>
      <button
        type="button"
        aria-pressed={isSelected}
        onClick={onSelect}
        className="flex w-full items-center gap-3 rounded-control p-3 text-left hover:bg-surface-variant focus-visible:-outline-offset-2 aria-pressed:bg-accent-container/55"
      >
        <Avatar name={driver.name} />
        <span className="grid *:truncate">
          <span className="font-semibold">{driver.name}</span>
          <span className="text-caption text-secondary">
            {getCityName(driver.cityId)} ·{' '}
            {formatDateTime(driver.submittedAt, getTimeZone(driver.cityId))}
          </span>
        </span>
      </button>
    </li>
  );
}

type ApplicationProps = { driver: OperatorDriver; onDecide: (decision: Decision) => void };

function Application({ driver, onDecide }: ApplicationProps) {
  const { t } = useTranslation();
  const { getCityName } = useCityLookup();
  return (
    <article className="flex flex-col gap-6 p-6">
      <div className="flex flex-wrap items-center gap-3">
        <div className="grow">
          <h2 className="text-xl font-bold tracking-tight wrap-anywhere">{driver.name}</h2>
          <p className="mt-0.5 text-secondary">
            {formatPhone(driver.phone)} · {getCityName(driver.cityId)}
          </p>
        </div>
        <div className="flex gap-3">
          <DecisionButtons driver={driver} onSelect={onDecide} />
        </div>
      </div>
      <div className="grid items-start gap-6 xl:grid-cols-[minmax(0,1fr)_18rem]">
        <DriverDocuments driver={driver} />
      </div>
      <Link href={getDriverRoute(driver.profile.userId)} className="self-start link">
        {t('approvals.openDriver')}
      </Link>
    </article>
  );
}
