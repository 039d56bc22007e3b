import { useTranslation } from 'react-i18next';

import type { CounterRead } from '../../api/schema';
import { formatTimeAgo } from '../../utils/dateFormats';
import { formatNumber, formatRupees } from '../../utils/numbers';
import { Card, Column, IconButton, icons, IconTile, Row, Text } from '../ui';
import { CounterHint } from './CounterHint';

const COUNTER_TILES = {
  volunteers: { icon: icons.HandHeart, tone: 'violet' },
  beneficiaries: { icon: icons.Users, tone: 'success' },
  funded: { icon: icons.IndianRupee, tone: 'primary' },
} as const;

export function CounterCard({
  counter,
  onEdit,
}: {
  counter: CounterRead;
  onEdit(): void;
}) {
  const { t } = useTranslation();
  const { key, value, updatedAt } = counter;
  const name = t(`impact.counters.names.${key}`);
  return (
    <Card>
      <Row gap="md">
        <IconTile {...COUNTER_TILES[key]} />
        <Column grow>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {updatedAt
              ? t('impact.updated', { time: formatTimeAgo(updatedAt) })
              : t('impact.counters.neverSet')}
          </Text>
        </Column>
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="headline" isNumeric>
          {key === 'funded' ? formatRupees(value) : formatNumber(value)}
        </Text>
        <IconButton
          icon={icons.Pencil}
          label={t('impact.counters.edit', { name })}
          requiresOnline
          onPress={onEdit}
        />
      </Row>
      <CounterHint counter={counter} />
    </Card>
  );
}
