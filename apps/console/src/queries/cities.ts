import { useQuery } from '@tanstack/react-query';

import { api, readBody } from '../lib/api';
import { useFormatters } from '../lib/format';

const STALE_TIME_MS = 60_000;

export function useCities() {
  const { formatCityName, language } = useFormatters();
  return useQuery({
    queryKey: ['cities'],
    queryFn: () => readBody(api.GET('/operator/cities')),
    select: ({ items, auditLog }) => ({
      items: items.toSorted((first, second) =>
        formatCityName(first.city).localeCompare(formatCityName(second.city), language),
      ),
      auditLog,
    }),
    staleTime: STALE_TIME_MS,
  });
}

export function useCityLookup() {
  const items = useCities().data?.items;
  const { formatCityName } = useFormatters();
  const findCity = (cityId: string) => items?.find(({ city }) => city.id === cityId)?.city;
  return {
    getTimeZone: (cityId: string) => findCity(cityId)?.timeZone,
    getCityName(cityId: string) {
      const city = findCity(cityId);
      return city ? formatCityName(city) : '';
    },
  };
}
