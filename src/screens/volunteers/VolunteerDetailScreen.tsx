import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VolunteerRead } from '../../api/schema';
import {
  useApproveVolunteer,
  useReopenVolunteer,
  useVolunteer,
} from '../../api/volunteers';
import { ContactRows, ProfileCard } from '../../components/people/ProfileCard';
import {
  BottomBar,
  Button,
  Card,
  Column,
  DetailRow,
  icons,
  Notice,
  QueryScrollView,
  RowGroup,
  runAction,
  Screen,
  Text,
} from '../../components/ui';
import {
  RejectSheet,
  ReviewButtons,
} from '../../components/volunteers/ReviewControls';
import {
  AreaBadge,
  StatusBadge,
} from '../../components/volunteers/VolunteerItems';
import { formatDateTime } from '../../utils/dateFormats';

type Props = { volunteer: VolunteerRead };

export function VolunteerDetailScreen({ route }: StaticScreenProps<Props>) {
  const { t } = useTranslation();
  const query = useVolunteer(route.params.volunteer);
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <Screen title={t('volunteers.detailTitle')}>
      <QueryScrollView query={query}>
        {volunteer => <Application volunteer={volunteer} />}
      </QueryScrollView>
      {query.data?.status === 'pending' && (
        <BottomBar>
          <ReviewButtons
            volunteer={query.data}
            size="large"
            onReject={() => setIsRejecting(true)}
          />
        </BottomBar>
      )}
      {query.data?.status === 'approved' && (
        <BottomBar>
          <ReopenButton volunteer={query.data} />
        </BottomBar>
      )}
      {isRejecting && (
        <RejectSheet
          volunteer={route.params.volunteer}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Screen>
  );
}

function Application({ volunteer }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ProfileCard name={volunteer.name}>
        <AreaBadge volunteer={volunteer} />
        <StatusBadge volunteer={volunteer} />
      </ProfileCard>
      {volunteer.rejectReason && (
        <Notice
          tone="error"
          icon={icons.CircleX}
          title={t('volunteers.reject.reason')}
          message={volunteer.rejectReason}
        />
      )}
      {volunteer.message !== '' && (
        <Card>
          <Column gap="xs">
            <Text variant="small" color="textSecondary">
              {t('people.message')}
            </Text>
            <Text selectable>{volunteer.message}</Text>
          </Column>
        </Card>
      )}
      <ContactRows person={volunteer} />
      <RowGroup>
        <DetailRow
          label={t('volunteers.appliedOn')}
          value={formatDateTime(volunteer.createdAt)}
        />
        {volunteer.reviewedByName && (
          <DetailRow
            label={t('volunteers.reviewedBy')}
            value={volunteer.reviewedByName}
          />
        )}
        {volunteer.reviewedAt && (
          <DetailRow
            label={t('volunteers.reviewedOn')}
            value={formatDateTime(volunteer.reviewedAt)}
          />
        )}
      </RowGroup>
    </>
  );
}

function ReopenButton({ volunteer: { id, name } }: Props) {
  const { t } = useTranslation();
  const reopen = useReopenVolunteer();
  const approve = useApproveVolunteer();
  return (
    <Button
      label={t('volunteers.reopen.action')}
      icon={icons.Undo2}
      variant="neutral"
      grow
      requiresOnline
      isLoading={reopen.isPending}
      onPress={() =>
        runAction(
          reopen.mutateAsync(id),
          t('volunteers.reopen.done', { name }),
          () => approve.mutateAsync(id),
        )
      }
    />
  );
}
