import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  useDeleteTrustee,
  useMoveTrustee,
  useTrustees,
} from '../../api/impact';
import type { TrusteeRead } from '../../api/schema';
import { TrusteeCard } from '../../components/impact/TrusteeCard';
import { MoveSheet } from '../../components/reorder/MoveSheet';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { useReorder } from '../../components/reorder/useReorder';
import {
  ActionSheet,
  IconButton,
  icons,
  Note,
  runAction,
  Screen,
  useColumnCount,
  useConfirm,
  type TabScreenProps,
} from '../../components/ui';

const MIN_CARD_WIDTH = 165;

export function TrusteesTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { query, moveItem } = useReorder(
    useTrustees(),
    useMoveTrustee().mutateAsync,
  );
  const [selected, setSelected] = useState<TrusteeRead | null>(null);
  const [movingId, setMovingId] = useState<string | null>(null);
  const canReorder = (query.data?.length ?? 0) > 1;
  const addAction = {
    label: t('trustees.add'),
    onPress: () => navigation.navigate('TrusteeForm', {}),
  };
  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <ReorderableList
        query={query}
        onMove={moveItem}
        layout="cards"
        columnCount={useColumnCount(MIN_CARD_WIDTH * fontScale)}
        header={
          canReorder ? (
            <Note icon={icons.GripVertical} message={t('reorder.hint')} />
          ) : undefined
        }
        renderItem={trustee => (
          <TrusteeCard trustee={trustee} onPress={() => setSelected(trustee)} />
        )}
        empty={{
          icon: icons.Users,
          title: t('trustees.empty'),
          message: t('trustees.emptyHint'),
          action: addAction,
        }}
      />
      <TrusteeSheet
        trustee={selected}
        onMove={canReorder ? setMovingId : undefined}
        onClose={() => setSelected(null)}
      />
      <MoveSheet
        query={query}
        itemId={movingId}
        onMove={moveItem}
        onClose={() => setMovingId(null)}
      />
    </Screen>
  );
}

function TrusteeSheet({
  trustee,
  onMove,
  onClose,
}: {
  trustee: TrusteeRead | null;
  onMove?(id: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deleteTrustee = useDeleteTrustee();

  async function confirmDelete({ id, name }: TrusteeRead) {
    const isConfirmed = await confirm({
      title: t('trustees.delete.title', { name }),
      message: t('trustees.delete.message'),
      confirmLabel: t('trustees.delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteTrustee.mutateAsync(id), t('trustees.delete.done'));
    }
  }

  return (
    trustee && (
      <ActionSheet
        isVisible
        title={trustee.name}
        message={trustee.title}
        onClose={onClose}
        actions={[
          {
            icon: icons.Pencil,
            label: t('common.edit'),
            requiresOnline: true,
            onPress: () => navigation.navigate('TrusteeForm', { trustee }),
          },
          onMove !== undefined && {
            icon: icons.ArrowLeftRight,
            label: t('reorder.move'),
            requiresOnline: true,
            onPress: () => onMove(trustee.id),
          },
          {
            icon: icons.Trash2,
            tone: 'error',
            label: t('common.delete'),
            requiresOnline: true,
            onPress: () => confirmDelete(trustee),
          },
        ]}
      />
    )
  );
}
