import { ChevronDown, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../lib/format';
import { setFilter, useUrlState } from '../lib/use-url-state';
import { useCities, useCityLookup } from '../queries/cities';
import { useDriver } from '../queries/reports';

type FilterProps<Choice, Label> = {
  /** The URL parameter. */
  name: string;
  label: string;
  value?: Choice;
  choices: readonly Choice[];
  getChoiceLabel: (choice: Choice) => Label;
  /** Adds a first option, which removes the filter. */
  allLabel?: string;
};

function listOptions<Choice, Label>({
  choices,
  getChoiceLabel,
  allLabel,
}: FilterProps<Choice, Label>) {
  const options = choices.map((choice) => ({
    value: String(choice),
    label: getChoiceLabel(choice),
  }));
  return allLabel ? [{ value: '', label: allLabel }, ...options] : options;
}

export function SelectFilter<Choice extends string>(props: FilterProps<Choice, string>) {
  const { name, label, value = '' } = props;
  return (
    <div className="relative">
      <select
        aria-label={label}
        value={value}
        onChange={(event) => setFilter(name, event.target.value)}
        className="h-10 control appearance-none pr-9 font-medium"
      >
        {listOptions(props).map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown
        size={16}
        className="pointer-events-none absolute top-3 right-3 text-secondary"
      />
    </div>
  );
}

export function SegmentedFilter<Choice extends string | number>(
  props: FilterProps<Choice, ReactNode>,
) {
  const { name, label, value = '' } = props;
  return (
    <div
      role="group"
      aria-label={label}
      className="flex max-w-full gap-0.5 overflow-x-auto rounded-control bg-outline/60 p-1"
    >
      {listOptions(props).map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === String(value)}
          onClick={() => setFilter(name, option.value)}
          className="flex h-8 items-center gap-1 rounded-[7px] px-3 font-medium whitespace-nowrap text-secondary transition-colors hover:text-text focus-visible:outline-offset-0 aria-pressed:bg-surface aria-pressed:text-text aria-pressed:shadow-xs dark:aria-pressed:bg-secondary/25"
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}

export function CityFilter() {
  const { t } = useTranslation();
  const { getCityName } = useCityLookup();
  const cities = useCities().data?.items ?? [];
  return (
    <SelectFilter
      name="cityId"
      label={t('common.city')}
      value={useUrlState().getText('cityId')}
      choices={cities.map(({ city }) => city.id)}
      getChoiceLabel={getCityName}
      allLabel={t('common.allCities')}
    />
  );
}

/** Shows, and removes, the `driverId` filter that a link from a driver's page sets. */
export function DriverFilterChip({ driverId }: { driverId: string }) {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const { data: detail } = useDriver(driverId);
  const name = detail ? formatPersonName(detail.driver.name) : t('common.driver');
  return (
    <button
      type="button"
      aria-label={t('common.clearDriverFilter', { name })}
      onClick={() => setFilter('driverId', '')}
      className="flex h-10 max-w-64 items-center gap-2 rounded-control bg-accent-container px-3 font-medium text-accent"
    >
      <span className="truncate">{name}</span>
      <X size={16} />
    </button>
  );
}
