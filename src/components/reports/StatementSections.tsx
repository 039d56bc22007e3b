import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../api/hooks';
import { getStatementDonorSource } from '../../api/reports';
import type { StatementGroup, StatementReadiness } from '../../api/schema';
import type { Tone } from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import {
  Badge,
  Button,
  Card,
  Column,
  icons,
  IconTile,
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  SectionHeader,
  Text,
  type IconComponent,
} from '../ui';
import { AmountRow } from './AmountRow';
import { StatementDonorRow } from './StatementDonorRow';

const SHOWN_REPAIR_COUNT = 3;
const APPEARANCES: Record<StatementGroup, { icon: IconComponent; tone: Tone }> =
  {
    ready: { icon: icons.CircleCheck, tone: 'success' },
    needsRepair: { icon: icons.Pencil, tone: 'warning' },
    donationBox: { icon: icons.Coins, tone: 'neutral' },
    anonymous: { icon: icons.UserX, tone: 'warning' },
    foreignSource: { icon: icons.Globe, tone: 'warning' },
    prohibitedCash: { icon: icons.ShieldAlert, tone: 'error' },
    nonDeductibleCash: { icon: icons.Banknote, tone: 'warning' },
    yearlyCashOverLimit: { icon: icons.CalendarDays, tone: 'warning' },
    withoutApproval: { icon: icons.BadgeCheck, tone: 'warning' },
  };

type Props = { readiness: StatementReadiness; taxYear: number };

export function ReadinessCard({ readiness }: Pick<Props, 'readiness'>) {
  const { t } = useTranslation();
  const readyCount = readiness.ready.donorCount;
  const count = readyCount + readiness.needsRepair.donorCount;
  const progressText = t('statement.donorsReady', { readyCount, count });
  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" wrap>
          <Text variant="title">
            {t('statement.form', { form: readiness.form })}
          </Text>
          <Badge
            tone="primary"
            label={t('statement.dueOn', {
              date: formatDate(readiness.dueDate),
            })}
          />
        </Row>
        <ProgressBar
          fraction={count && readyCount / count}
          label={progressText}
          color={readyCount === count ? 'successText' : 'primaryFill'}
        />
        <Text variant="small" color="textBody">
          {progressText}
        </Text>
      </Column>
    </Card>
  );
}

export function RepairSection({ taxYear }: Pick<Props, 'taxYear'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const donors = usePagedQuery(getStatementDonorSource(taxYear, 'needsRepair'));
  const openList = () =>
    navigation.navigate('StatementDonors', { taxYear, group: 'needsRepair' });
  return (
    <>
      <SectionHeader
        title={t('statement.repairTitle')}
        trailing={
          <Button
            variant="link"
            label={t('statement.seeAll')}
            onPress={openList}
          />
        }
      />
      <QueryView query={donors}>
        {items => (
          <RowGroup>
            {items.slice(0, SHOWN_REPAIR_COUNT).map(donor => (
              <StatementDonorRow key={donor.id} donor={donor} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

export function GroupSection({
  title,
  groups,
  readiness,
  taxYear,
}: Props & { title: string; groups: StatementGroup[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {groups.map(group => {
          const { totalAmount, donorCount, donationCount } = readiness[group];
          const { icon, tone } = APPEARANCES[group];
          const counts = [
            donorCount > 0 && t('statement.donorCount', { count: donorCount }),
            t('donations.count', { count: donationCount }),
          ];
          const openList = () =>
            navigation.navigate('StatementDonors', { taxYear, group });
          return (
            <AmountRow
              key={group}
              label={t(`statement.groups.${group}.title`)}
              amount={totalAmount}
              detail={
                donationCount
                  ? counts.filter(Boolean).join(' · ')
                  : t('statement.none')
              }
              leading={
                <IconTile
                  icon={icon}
                  tone={donationCount ? tone : 'neutral'}
                  size={36}
                  isRound
                />
              }
              onPress={donorCount > 0 ? openList : undefined}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
