import type { OperatorDriverDetail } from '@porukam/api';
import { formatPhone } from '@porukam/api/format';
import { Route, Star, Wallet } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLog } from '../../components/audit-log';
import { Button } from '../../components/button';
import { Card, CardBody } from '../../components/card';
import { DetailColumns, DetailPage } from '../../components/detail-page';
import { FigureTile } from '../../components/figure-tile';
import { Notice } from '../../components/notice';
import { PageHeader } from '../../components/page-header';
import { Avatar } from '../../components/person';
import { useFormatters } from '../../lib/format';
import { useUrlState } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';
import { useDriver } from '../../queries/reports';
import { PayoutDialog, type Payee } from '../payouts/payout-dialog';
import { DecisionButtons, DecisionDialog, type Decision } from './decisions';
import { DriverDocuments } from './driver-documents';
import { DriverOrders } from './driver-orders';
import { DriverRatings } from './driver-ratings';
import { DriverStateBadge } from './driver-state';

export function DriverScreen() {
  const driverQuery = useDriver(useUrlState().id);
  return (
    <DetailPage section="drivers" query={driverQuery}>
      {(detail) => <DriverDetail {...detail} />}
    </DetailPage>
  );
}

function DriverDetail({
  driver,
  starCounts,
  rideCount,
  owedAmount,
  auditLog,
}: OperatorDriverDetail) {
  const { t } = useTranslation();
  const { formatNumber, formatPersonName, formatPrice, formatRating } = useFormatters();
  const { getCityName } = useCityLookup();
  const [decision, setDecision] = useState<Decision>();
  const [payee, setPayee] = useState<Payee>();
  const { name, phone, cityId, profile } = driver;
  const driverId = profile.userId;

  return (
    <>
      <PageHeader
        title={formatPersonName(name)}
        subtitle={[formatPhone(phone), getCityName(cityId)].filter(Boolean).join(' · ')}
        avatar={<Avatar name={name} isLarge />}
        badge={<DriverStateBadge driver={driver} />}
      >
        {owedAmount > 0 && (
          <Button icon={Wallet} onClick={() => setPayee({ driverId, name, owedAmount })}>
            {t('payouts.record')}
          </Button>
        )}
        <DecisionButtons driver={driver} onSelect={setDecision} />
      </PageHeader>
      {profile.statusReason && (
        <Notice tone="error">{t('drivers.statusReason', { reason: profile.statusReason })}</Notice>
      )}
      {driver.isFlagged && profile.status === 'approved' && (
        <Notice tone="warning">{t('drivers.flagged')}</Notice>
      )}

      <DetailColumns
        aside={
          <>
            <Card title={t('drivers.details')}>
              <CardBody>
                <div className="grid items-start gap-5 sm:max-xl:grid-cols-2">
                  <DriverDocuments driver={driver} />
                </div>
              </CardBody>
            </Card>
            <AuditLog entries={auditLog} getCityId={() => cityId} />
          </>
        }
      >
        <div className="grid gap-5 sm:grid-cols-3">
          <FigureTile
            icon={Star}
            label={t('drivers.rating')}
            value={
              profile.rating === undefined ? t('drivers.newDriver') : formatRating(profile.rating)
            }
          />
          <FigureTile icon={Route} label={t('drivers.rideCount')} value={formatNumber(rideCount)} />
          <FigureTile icon={Wallet} label={t('payouts.owed')} value={formatPrice(owedAmount)} />
        </div>
        <DriverRatings driverId={driverId} starCounts={starCounts} />
        <DriverOrders driverId={driverId} />
      </DetailColumns>

      {decision && <DecisionDialog {...decision} onClose={() => setDecision(undefined)} />}
      {payee && <PayoutDialog payee={payee} onClose={() => setPayee(undefined)} />}
    </>
  );
}
