import { useTranslation } from 'react-i18next';

import type { BroadcastRead } from '../../api/schema';
import { formatDayTime } from '../../utils/dateFormats';
import {
  Card,
  Column,
  Icon,
  icons,
  Row,
  Text,
  Touchable,
  type IconComponent,
} from '../ui';
import { BroadcastActions } from './BroadcastActions';
import { BroadcastBadge, ProblemNotice } from './BroadcastStatus';

export function BroadcastCard({
  broadcast,
  onPress,
}: {
  broadcast: BroadcastRead;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { title, body, topicLabel, repeat, nextRunAt, sendAt } = broadcast;
  const shownRun = repeat === 'none' ? (nextRunAt ?? sendAt) : nextRunAt;
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Column gap="sm">
          <Row justify="space-between" wrap>
            <Text weight="semibold">{title}</Text>
            <BroadcastBadge broadcast={broadcast} />
          </Row>
          <Text variant="small" color="textBody" numberOfLines={3}>
            {body}
          </Text>
          <Column gap="xs">
            <Fact
              icon={repeat === 'none' ? icons.Clock : icons.Repeat}
              text={[
                shownRun && formatDayTime(shownRun),
                t(`broadcasts.repeats.${repeat}`),
              ]
                .filter(Boolean)
                .join(' · ')}
            />
            <Fact icon={icons.Users} text={topicLabel} />
          </Column>
        </Column>
      </Touchable>
      <ProblemNotice broadcast={broadcast} />
      <BroadcastActions broadcast={broadcast} />
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
