import type { OperatorDriver } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/badge';

const STATE_TONES = {
  deleted: 'neutral',
  incomplete: 'neutral',
  application: 'warning',
  rejected: 'error',
  approved: 'accent',
  online: 'success',
  suspended: 'error',
} as const;

export type DriverState = keyof typeof STATE_TONES;

/** Splits the three statuses of the API into the states that an operator tells apart. */
export function getDriverState({ deleted, profile }: OperatorDriver): DriverState {
  if (deleted) {
    return 'deleted';
  }
  if (profile.status !== 'pending') {
    return profile.online ? 'online' : profile.status;
  }
  if (profile.statusReason) {
    return 'rejected';
  }
  return profile.hasLicencePhoto ? 'application' : 'incomplete';
}

export function DriverStateBadge({ driver }: { driver: OperatorDriver }) {
  const { t } = useTranslation();
  const state = getDriverState(driver);
  return <Badge tone={STATE_TONES[state]}>{t(`drivers.states.${state}`)}</Badge>;
}
