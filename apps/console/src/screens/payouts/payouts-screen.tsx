import type { DriverBalance } from '@porukam/api';
import { Download, Wallet } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, getButtonClasses } from '../../components/button';
import { ListPage } from '../../components/list-page';
import { Person } from '../../components/person';
import { Table, type Column } from '../../components/table';
import { getPayoutExportUrl } from '../../lib/api';
import { MISSING_VALUE, useFormatters } from '../../lib/format';
import { getDriverRoute } from '../../lib/routes';
import { useUrlState } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';
import { useBalances } from '../../queries/reports';
import { PayoutDialog, type Payee } from './payout-dialog';

export function PayoutsScreen() {
  const { t } = useTranslation();
  const { language, formatDate, formatPrice } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();
  const url = useUrlState();
  const cityId = url.getText('cityId');
  const balances = useBalances({ cityId, cursor: url.cursor });
  const [payee, setPayee] = useState<Payee>();

  const columns: Column<DriverBalance>[] = [
    {
      header: t('common.driver'),
      renderCell: ({ driverId, name, phone }) => (
        <Person hasAvatar name={name} phone={phone} href={getDriverRoute(driverId)} />
      ),
    },
    { header: t('common.city'), renderCell: (balance) => getCityName(balance.cityId) },
    {
      header: t('payouts.lastPayout'),
      renderCell: (balance) =>
        balance.lastPayoutAt
          ? formatDate(balance.lastPayoutAt, getTimeZone(balance.cityId))
          : MISSING_VALUE,
    },
    {
      header: t('payouts.owed'),
      isRightAligned: true,
      renderCell: ({ owedAmount }) => (
        <span className="font-semibold">{formatPrice(owedAmount)}</span>
      ),
    },
    {
      header: t('common.actions'),
      isRightAligned: true,
      renderCell: (balance) => (
        <Button size="small" onClick={() => setPayee(balance)}>
          {t('payouts.record')}
        </Button>
      ),
    },
  ];

  return (
    <>
      <ListPage
        section="payouts"
        emptyIcon={Wallet}
        query={balances}
        action={
          <a
            download
            href={getPayoutExportUrl(language, cityId)}
            className={getButtonClasses('primary')}
          >
            <Download size={16} />
            {t('payouts.export')}
          </a>
        }
        toolbar={
          <p className="font-medium text-secondary">
            {t('payouts.total')}
            <span className="mt-1 block text-[2rem]/10 font-bold tracking-tight text-text">
              {balances.data ? formatPrice(balances.data.totalOwedAmount) : MISSING_VALUE}
            </span>
          </p>
        }
      >
        {(rows) => (
          <Table
            label={t('payouts.title')}
            columns={columns}
            rows={rows}
            getKey={({ driverId }) => driverId}
          />
        )}
      </ListPage>
      {payee && <PayoutDialog payee={payee} onClose={() => setPayee(undefined)} />}
    </>
  );
}
