import { useTranslation } from 'react-i18next';

import { useSetRegistrationStatus } from '../../api/registrations';
import type { RegistrationRead, RegistrationStatus } from '../../api/schema';
import { ActionSheet, Button, icons, Row, runAction } from '../ui';

const DECISIONS = [
  {
    status: 'cancelled',
    variant: 'neutral',
    icon: icons.CircleX,
    tone: 'error',
  },
  {
    status: 'waitlisted',
    variant: 'neutral',
    icon: icons.Clock,
    tone: 'warning',
  },
  {
    status: 'confirmed',
    variant: 'primary',
    icon: icons.Check,
    tone: 'success',
  },
] as const;

type Decision = Exclude<RegistrationStatus, 'new'>;
type Props = { registration: RegistrationRead };

function useStatusChange({ id, name, status: oldStatus }: RegistrationRead) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useSetRegistrationStatus();
  return {
    pendingStatus: isPending && variables.id === id ? variables.status : null,
    setStatus: (status: Decision) =>
      runAction(
        mutateAsync({ id, status }),
        t(`registrations.done.${status}`, { name }),
        () => mutateAsync({ id, status: oldStatus }),
      ),
  };
}

export function StatusButtons({ registration }: Props) {
  const { t } = useTranslation();
  const { pendingStatus, setStatus } = useStatusChange(registration);
  return (
    <Row wrap>
      {DECISIONS.map(({ status, variant }) => (
        <Button
          key={status}
          label={t(`registrations.actions.${status}`)}
          aria-label={`${t(`registrations.actions.${status}`)}: ${registration.name}`}
          variant={variant}
          size="small"
          grow
          requiresOnline
          disabled={pendingStatus !== null}
          isLoading={pendingStatus === status}
          onPress={() => setStatus(status)}
        />
      ))}
    </Row>
  );
}

export function StatusSheet({
  registration,
  onClose,
}: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const { setStatus } = useStatusChange(registration);
  return (
    <ActionSheet
      isVisible
      title={registration.name}
      message={registration.sessionLabel}
      onClose={onClose}
      actions={[...DECISIONS].reverse().map(
        ({ status, icon, tone }) =>
          status !== registration.status && {
            icon,
            tone,
            label: t(`registrations.sheetActions.${status}`),
            requiresOnline: true,
            onPress: () => setStatus(status),
          },
      )}
    />
  );
}
