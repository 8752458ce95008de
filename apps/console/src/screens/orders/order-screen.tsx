import type { OperatorOrderDetail } from '@porukam/api';
import { CircleX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLog } from '../../components/audit-log';
import { Button } from '../../components/button';
import { DetailColumns, DetailPage } from '../../components/detail-page';
import { Notice } from '../../components/notice';
import { PageHeader } from '../../components/page-header';
import { ReasonDialog } from '../../components/reason-dialog';
import { useFormatters } from '../../lib/format';
import { useUrlState } from '../../lib/use-url-state';
import { closeOrder } from '../../queries/actions';
import { useCityLookup } from '../../queries/cities';
import { useOrder } from '../../queries/reports';
import { PartyCards, PaymentCard, RouteCard } from './order-cards';
import { OrderStatusBadge } from './order-cells';
import { OrderTimeline } from './order-timeline';

export function OrderScreen() {
  const orderQuery = useOrder(useUrlState().id);
  return (
    <DetailPage section="orders" query={orderQuery}>
      {(detail) => <OrderDetail {...detail} />}
    </DetailPage>
  );
}

function OrderDetail({ summary, order, timeline, auditLog }: OperatorOrderDetail) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();
  const [isClosing, setIsClosing] = useState(false);
  const timeZone = getTimeZone(order.cityId);

  return (
    <>
      <PageHeader
        title={t('orders.heading', { number: order.number })}
        subtitle={`${getCityName(order.cityId)} · ${formatDateTime(order.createdAt, timeZone)}`}
        badge={<OrderStatusBadge status={order.status} />}
      >
        {summary.flags.includes('active') && (
          <Button variant="dangerOutline" icon={CircleX} onClick={() => setIsClosing(true)}>
            {t('orders.close')}
          </Button>
        )}
      </PageHeader>
      {summary.flags
        .filter((flag) => flag !== 'active')
        .map((flag) => (
          <Notice key={flag} tone="warning">
            {t(`orders.flagNotices.${flag}`)}
          </Notice>
        ))}

      <DetailColumns
        aside={
          <>
            <RouteCard order={order} />
            <PartyCards summary={summary} driver={order.driver} />
            <PaymentCard order={order} />
          </>
        }
      >
        <OrderTimeline entries={timeline} order={order} timeZone={timeZone} />
        {auditLog.length > 0 && <AuditLog entries={auditLog} getCityId={() => order.cityId} />}
      </DetailColumns>

      {isClosing && (
        <ReasonDialog
          title={t('orders.closeTitle')}
          description={t('orders.closeDescription')}
          submitLabel={t('orders.close')}
          submitVariant="danger"
          successMessage={t('orders.closed')}
          runAction={(request) => closeOrder(order.id, request)}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
