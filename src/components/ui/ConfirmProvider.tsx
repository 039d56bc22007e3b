import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../../utils/useRequiredContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Question = {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  worksOffline?: boolean;
};

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns the function that asks a question in a sheet and resolves to the answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<
    (Question & { resolve(isConfirmed: boolean): void }) | null
  >(null);
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setPending({ ...question, resolve })),
    [],
  );

  function answer(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet
          key={pending.title}
          isVisible
          title={pending.title}
          message={pending.message}
          onClose={() => answer(false)}
        >
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'destructive' : 'primary'}
            requiresOnline={!pending.worksOffline}
            onPress={() => answer(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={() => answer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
