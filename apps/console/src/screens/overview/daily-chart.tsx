import type { DailyOrders } from '@porukam/api';
import { ChartColumn } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Bar, BarChart, BarStack, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { useFormatters } from '../../lib/format';

const SERIES = [
  { dataKey: 'matchedCount', labelKey: 'overview.matchedShare', color: 'var(--color-accent)' },
  { dataKey: 'unmatchedCount', labelKey: 'overview.unmatched', color: 'var(--color-highlight)' },
] as const;

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-secondary)', fontSize: 12 },
};

const TOOLTIP_STYLE = {
  background: 'var(--color-surface)',
  borderColor: 'var(--color-outline)',
  borderRadius: 'var(--radius-control)',
};

export function DailyChart({ days }: { days: DailyOrders[] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();

  if (days.every((day) => day.orderCount === 0)) {
    return (
      <Card title={t('overview.chart')}>
        <EmptyState
          icon={ChartColumn}
          title={t('overview.noOrders')}
          hint={t('overview.noOrdersHint')}
        />
      </Card>
    );
  }

  const bars = days.map(({ date, orderCount, matchedCount }) => ({
    // A date without a time is parsed as midnight UTC.
    label: formatDate(date, 'UTC'),
    matchedCount,
    unmatchedCount: orderCount - matchedCount,
  }));
  return (
    <Card title={t('overview.chart')} action={<Legend />}>
      <BarChart
        responsive
        data={bars}
        aria-label={t('overview.chart')}
        className="h-66 w-full"
        margin={{ top: 8, right: 20, bottom: 12, left: 16 }}
      >
        <CartesianGrid vertical={false} stroke="var(--color-outline)" />
        <XAxis dataKey="label" minTickGap={24} tickMargin={6} {...AXIS_PROPS} />
        <YAxis
          width="auto"
          allowDecimals={false}
          tickFormatter={(value) => formatNumber(value)}
          {...AXIS_PROPS}
        />
        <Tooltip
          cursor={{ fill: 'var(--color-surface-variant)' }}
          contentStyle={TOOLTIP_STYLE}
          labelStyle={{ fontWeight: 600 }}
          itemStyle={{ color: 'var(--color-text)', paddingBottom: 0 }}
          separator=": "
          formatter={(value) => formatNumber(Number(value))}
        />
        <BarStack radius={[5, 5, 0, 0]}>
          {SERIES.map(({ dataKey, labelKey, color }) => (
            <Bar
              key={dataKey}
              dataKey={dataKey}
              name={t(labelKey)}
              fill={color}
              maxBarSize={44}
              isAnimationActive={false}
            />
          ))}
        </BarStack>
      </BarChart>
    </Card>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <ul className="flex gap-4 text-caption text-secondary">
      {SERIES.map(({ labelKey, color }) => (
        <li key={labelKey} className="flex items-center gap-1.5">
          <span className="size-2.5 rounded-[3px]" style={{ background: color }} />
          {t(labelKey)}
        </li>
      ))}
    </ul>
  );
}
