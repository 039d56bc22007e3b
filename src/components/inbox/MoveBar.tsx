import { useTranslation } from 'react-i18next';

import { useMoveInquiries } from '../../api/inquiries';
import type { InquiryState } from '../../api/schema';
import { BottomBar, Button, icons, runAction } from '../ui';

const MOVES = [
  { state: 'open', icon: icons.RotateCcw, variant: 'neutral' },
  { state: 'archived', icon: icons.Archive, variant: 'neutral' },
  { state: 'resolved', icon: icons.Check, variant: 'primary' },
] as const;

type Props = { ids: string[]; currentState: InquiryState; onMoved(): void };

/** Moves the messages `ids` to either of the other two states. */
export function MoveBar({ ids, currentState, onMoved }: Props) {
  const { t } = useTranslation();
  const move = useMoveInquiries();

  async function moveTo(state: InquiryState) {
    const isMoved = await runAction(
      move.mutateAsync({ ids, state }),
      t(`inbox.moved.${state}`, { count: ids.length }),
      () => move.mutateAsync({ ids, state: currentState }),
    );
    if (isMoved) {
      onMoved();
    }
  }

  return (
    <BottomBar>
      {MOVES.filter(({ state }) => state !== currentState).map(
        ({ state, ...appearance }) => (
          <Button
            key={state}
            {...appearance}
            label={t(`inbox.move.${state}`)}
            grow
            requiresOnline
            disabled={ids.length === 0 || move.isPending}
            isLoading={move.isPending && move.variables.state === state}
            onPress={() => moveTo(state)}
          />
        ),
      )}
    </BottomBar>
  );
}
