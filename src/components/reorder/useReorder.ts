import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { runAction } from '../ui';
import type { DataQuery } from '../ui/data/QueryState';

export type Identified = { id: string };
export type Move = { id: string; afterId: string | null };

/** Returns `items` with the item `id` at `index`. */
export function moveToIndex<Item extends Identified>(
  items: Item[],
  id: string,
  index: number,
): Item[] {
  const others = items.filter(item => item.id !== id);
  const moved = items.filter(item => item.id === id);
  return [...others.slice(0, index), ...moved, ...others.slice(index)];
}

function applyMove<Item extends Identified>(items: Item[], move: Move) {
  const previousIndex = items
    .filter(item => item.id !== move.id)
    .findIndex(item => item.id === move.afterId);
  return moveToIndex(items, move.id, previousIndex + 1);
}

/** Shows a move at once, saves it, and returns to the server's order if that fails. */
export function useReorder<
  Item extends Identified,
  Query extends DataQuery<Item[]>,
>(
  query: Query & DataQuery<Item[]>,
  saveMove: (move: Move) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [pendingMoves, setPendingMoves] = useState<Move[]>([]);
  const savedItems: Item[] | undefined = query.data;
  const items = useMemo(
    () => savedItems && pendingMoves.reduce<Item[]>(applyMove, savedItems),
    [savedItems, pendingMoves],
  );

  async function moveItem(id: string, index: number) {
    if (!items || items[index]?.id === id) {
      return;
    }
    const afterId = moveToIndex(items, id, index)[index - 1]?.id ?? null;
    const move = { id, afterId };
    setPendingMoves(moves => [...moves, move]);
    if (await runAction(saveMove(move))) {
      AccessibilityInfo.announceForAccessibility(
        t('reorder.position', { number: index + 1, total: items.length }),
      );
      await query.refetch();
    }
    setPendingMoves(moves => moves.filter(other => other !== move));
  }

  return { query: { ...query, data: items }, moveItem };
}
