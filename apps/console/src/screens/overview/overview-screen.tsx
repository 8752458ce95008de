import type { OverviewFigures } from '@porukam/api';
import { CarFront, Handshake, Route, Timer } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { FigureTile } from '../../components/figure-tile';
import { CityFilter, SegmentedFilter } from '../../components/filters';
import { PageHeader } from '../../components/page-header';
import { QueryView } from '../../components/query-view';
import { useFormatters } from '../../lib/format';
import { useUrlState } from '../../lib/use-url-state';
import { useOverview } from '../../queries/reports';
import { CityTable } from './city-table';
import { DailyChart } from './daily-chart';
import { WorkQueues } from './work-queues';

const DAY_COUNTS = [1, 7, 30] as const;
const DEFAULT_DAY_COUNT = 7;

export function OverviewScreen() {
  const { t } = useTranslation();
  const url = useUrlState();
  const dayCount = url.getChoice('dayCount', DAY_COUNTS) ?? DEFAULT_DAY_COUNT;
  const overview = useOverview({ cityId: url.getText('cityId'), dayCount });

  return (
    <>
      <PageHeader title={t('overview.title')} subtitle={t('overview.subtitle')}>
        <SegmentedFilter
          name="dayCount"
          label={t('overview.period')}
          value={dayCount}
          choices={DAY_COUNTS}
          getChoiceLabel={(choice) => t(`overview.periods.${choice}`)}
        />
        <CityFilter />
      </PageHeader>
      <QueryView query={overview}>
        {({ figures, days, cities }) => (
          <>
            <FigureTiles figures={figures} />
            <div className="grid grid-cols-1 gap-5 xl:grid-cols-[minmax(0,1fr)_22rem]">
              <DailyChart days={days} />
              <WorkQueues />
            </div>
            <CityTable cities={cities} />
          </>
        )}
      </QueryView>
    </>
  );
}

function FigureTiles({ figures }: { figures: OverviewFigures }) {
  const { t } = useTranslation();
  const { formatNumber, formatShare, formatSeconds } = useFormatters();
  const { onlineDriverCount, orderCount, matchedCount, medianFirstOfferS } = figures;
  return (
    <div className="grid gap-5 sm:grid-cols-2 xl:grid-cols-4">
      <FigureTile
        icon={CarFront}
        label={t('overview.onlineDrivers')}
        value={formatNumber(onlineDriverCount)}
        note={t('overview.onlineDriversNote')}
      />
      <FigureTile
        icon={Route}
        label={t('overview.orders')}
        value={formatNumber(orderCount)}
        note={t('overview.ordersNote')}
      />
      <FigureTile
        icon={Handshake}
        label={t('overview.matchedShare')}
        value={formatShare(matchedCount, orderCount)}
        note={t('overview.matchedNote', {
          matched: formatNumber(matchedCount),
          total: formatNumber(orderCount),
        })}
      />
      <FigureTile
        icon={Timer}
        label={t('overview.firstOffer')}
        value={formatSeconds(medianFirstOfferS)}
        note={t('overview.firstOfferNote')}
      />
    </div>
  );
}
