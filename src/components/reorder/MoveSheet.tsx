import { useTranslation } from 'react-i18next';

import { ActionSheet, icons } from '../ui';
import type { Identified } from './useReorder';

type Props = {
  query: { data: Identified[] | undefined; hasNextPage?: boolean };
  /** The item to move. Null hides the sheet. */
  itemId: string | null;
  onMove(id: string, index: number): void;
  onClose(): void;
};

/** Reorders without dragging, for screen readers and for long distances. */
export function MoveSheet({ query, itemId, onMove, onClose }: Props) {
  const { t } = useTranslation();
  const items = query.data ?? [];
  const index = items.findIndex(item => item.id === itemId);
  const lastIndex = items.length - 1;
  if (itemId === null || index === -1) {
    return null;
  }

  const moves = [
    { name: 'first', icon: icons.ArrowUpToLine, newIndex: 0 },
    { name: 'earlier', icon: icons.ArrowUp, newIndex: Math.max(index - 1, 0) },
    {
      name: 'later',
      icon: icons.ArrowDown,
      newIndex: Math.min(index + 1, lastIndex),
    },
    {
      name: 'last',
      icon: icons.ArrowDownToLine,
      // The end is unknown until the last page has loaded.
      newIndex: query.hasNextPage ? index : lastIndex,
    },
  ] as const;
  return (
    <ActionSheet
      isVisible
      title={t('reorder.move')}
      message={t('reorder.position', {
        number: index + 1,
        total: items.length,
      })}
      onClose={onClose}
      actions={moves.map(({ name, icon, newIndex }) => ({
        icon,
        label: t(`reorder.${name}`),
        disabled: newIndex === index,
        requiresOnline: true,
        onPress: () => onMove(itemId, newIndex),
      }))}
    />
  );
}
