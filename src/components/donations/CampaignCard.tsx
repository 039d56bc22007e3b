import { useTranslation } from 'react-i18next';

import type { CampaignRead } from '../../api/schema';
import { formatRupees } from '../../utils/numbers';
import { Badge, Card, ProgressBar, Row, Text } from '../ui';

export function CampaignCard({
  campaign,
  onPress,
}: {
  campaign: CampaignRead;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { title, target, raisedAmount, donationCount, active } = campaign;
  const remainingAmount = target === null ? 0 : target - raisedAmount;
  const facts = [
    t('donations.count', { count: donationCount }),
    active &&
      remainingAmount > 0 &&
      t('campaigns.remaining', { amount: remainingAmount }),
  ];
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" wrap>
        <Text weight="semibold">{title}</Text>
        <CampaignStatus campaign={campaign} />
      </Row>
      <Row align="baseline" gap="xs" wrap>
        <Text variant="heading" isNumeric>
          {formatRupees(raisedAmount)}
        </Text>
        {target !== null && (
          <Text variant="small" color="textSecondary">
            {t('campaigns.ofTarget', { amount: target })}
          </Text>
        )}
      </Row>
      {target !== null && (
        <ProgressBar
          label={title}
          fraction={raisedAmount / target}
          color={remainingAmount > 0 ? 'primaryFill' : 'successText'}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

function CampaignStatus({
  campaign: { active, target, raisedAmount },
}: {
  campaign: CampaignRead;
}) {
  const { t } = useTranslation();
  if (!active) {
    return <Badge label={t('campaigns.closed')} />;
  }
  if (target === null) {
    return null;
  }
  if (raisedAmount >= target) {
    return <Badge label={t('campaigns.targetReached')} tone="success" />;
  }
  return (
    <Text variant="small" weight="semibold" color="primaryText">
      {`${Math.floor((raisedAmount * 100) / target)}%`}
    </Text>
  );
}
