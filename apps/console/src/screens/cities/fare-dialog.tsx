import { zodResolver } from '@hookform/resolvers/zod';
import type { City, CityUpdate } from '@porukam/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '../../components/action-dialog';
import { TextField } from '../../components/field';
import { useFormatters } from '../../lib/format';
import { createFareSchema } from '../../lib/schemas';
import { updateCity } from '../../queries/actions';

const MAX_FARE = 10_000;

export function FareDialog({ city, onClose }: { city: City; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatCityName, formatNumber } = useFormatters();
  const amountMessage = t('common.amountRange', { max: formatNumber(MAX_FARE) });
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFareSchema(MAX_FARE, amountMessage)),
    defaultValues: { minFare: String(city.minFare) },
  });

  return (
    <ActionDialog<CityUpdate>
      title={formatCityName(city)}
      description={t('cities.fareDescription')}
      submitLabel={t('common.save')}
      successMessage={t('cities.fareSaved')}
      handleSubmit={handleSubmit}
      runAction={(update) => updateCity(city.id, update)}
      onClose={onClose}
    >
      <TextField
        label={t('cities.minFareField')}
        error={formState.errors.minFare}
        inputMode="numeric"
        {...register('minFare')}
      />
    </ActionDialog>
  );
}
