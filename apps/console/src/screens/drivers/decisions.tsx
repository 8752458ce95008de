import type { OperatorDriver } from '@porukam/api';
import { Ban, Check, RotateCcw, X } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '../../components/action-dialog';
import { Button } from '../../components/button';
import { ReasonDialog } from '../../components/reason-dialog';
import {
  approveDriver,
  decideOnDriver,
  rejectDriver,
  type DriverDecision,
} from '../../queries/actions';
import { getDriverState, type DriverState } from './driver-state';

type DecisionKind = DriverDecision | 'approve' | 'reject';

/** Holds the driver as the operator saw them, which a refresh of the page does not change. */
export type Decision = { kind: DecisionKind; driver: OperatorDriver };

const DECISIONS_BY_STATE: Record<DriverState, DecisionKind[]> = {
  deleted: [],
  incomplete: [],
  application: ['reject', 'approve'],
  rejected: ['approve'],
  approved: ['suspend'],
  online: ['suspend'],
  suspended: ['reinstate'],
};

const BUTTON_PROPS = {
  approve: { icon: Check, variant: 'primary' },
  reject: { icon: X, variant: 'dangerOutline' },
  suspend: { icon: Ban, variant: 'dangerOutline' },
  reinstate: { icon: RotateCcw, variant: 'primary' },
} as const;

type DecisionButtonsProps = { driver: OperatorDriver; onSelect: (decision: Decision) => void };

export function DecisionButtons({ driver, onSelect }: DecisionButtonsProps) {
  const { t } = useTranslation();
  return DECISIONS_BY_STATE[getDriverState(driver)].map((kind) => (
    <Button key={kind} onClick={() => onSelect({ kind, driver })} {...BUTTON_PROPS[kind]}>
      {t(`drivers.decisions.${kind}.button`)}
    </Button>
  ));
}

export function DecisionDialog({ kind, driver, onClose }: Decision & { onClose: () => void }) {
  const { t } = useTranslation();
  const { handleSubmit } = useForm();
  const { name, submittedAt, profile } = driver;
  const dialogProps = {
    title: t(`drivers.decisions.${kind}.title`),
    description: t(`drivers.decisions.${kind}.description`, { name }),
    submitLabel: t(`drivers.decisions.${kind}.button`),
    successMessage: t(`drivers.decisions.${kind}.done`),
    onClose,
  };

  if (kind === 'approve') {
    return (
      <ActionDialog
        handleSubmit={handleSubmit}
        runAction={() => approveDriver(profile.userId, { submittedAt })}
        {...dialogProps}
      />
    );
  }
  if (kind === 'reject') {
    return (
      <ReasonDialog
        submitVariant="danger"
        runAction={({ reason }) => rejectDriver(profile.userId, { submittedAt, reason })}
        {...dialogProps}
      />
    );
  }
  return (
    <ReasonDialog
      submitVariant={kind === 'reinstate' ? 'primary' : 'danger'}
      runAction={(request) => decideOnDriver(profile.userId, kind, request)}
      {...dialogProps}
    />
  );
}
