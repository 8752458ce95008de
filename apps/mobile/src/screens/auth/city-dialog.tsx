import type { City } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/format';
import { ChoiceDialog, type ChoiceDialogProps } from './choice-dialog';

type Props = Omit<ChoiceDialogProps<string>, 'title' | 'choices'> & { cities: City[] };

export function CityDialog({ cities, ...dialogProps }: Props) {
  const { t } = useTranslation();
  const { formatCityName } = useFormatters();
  const choices = cities
    .map((city) => ({
      value: city.id,
      label: formatCityName(city),
      subtitle: city.isOpen ? undefined : t('auth.signUp.cityNotOpen'),
      disabled: !city.isOpen,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return <ChoiceDialog title={t('auth.signUp.chooseCity')} choices={choices} {...dialogProps} />;
}
