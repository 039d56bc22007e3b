import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getLedgerSource } from '../../api/donations';
import { useDonor } from '../../api/donors';
import { usePagedQuery } from '../../api/hooks';
import type { DonorRead } from '../../api/schema';
import {
  DonationAmount,
  describeDonation,
  ReceiptStatus,
} from '../../components/donations/DonationRow';
import { DonorOverview } from '../../components/donors/DonorOverview';
import {
  IconButton,
  icons,
  ListRow,
  QueryList,
  QueryView,
  Screen,
} from '../../components/ui';
import { formatDate } from '../../utils/dateFormats';

export function DonorDetailScreen({
  route,
}: StaticScreenProps<{ id: string; donor?: DonorRead }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const donorQuery = useDonor(id, route.params.donor);
  const history = usePagedQuery(getLedgerSource({ donorId: id }));
  const loadedDonor = donorQuery.data;

  function refetch() {
    donorQuery.refetch();
    return history.refetch();
  }

  return (
    <Screen
      title={t('donations.donor')}
      actions={
        loadedDonor && (
          <>
            <IconButton
              icon={icons.Merge}
              label={t('donors.merge.action')}
              requiresOnline
              onPress={() =>
                navigation.navigate('DonorMergeSearch', { donor: loadedDonor })
              }
            />
            <IconButton
              icon={icons.Pencil}
              label={t('common.edit')}
              requiresOnline
              onPress={() => navigation.navigate('DonorForm', { id })}
            />
          </>
        )
      }
    >
      <QueryView query={donorQuery}>
        {donor => (
          <QueryList
            query={{ ...history, refetch }}
            header={<DonorOverview donor={donor} />}
            getKey={donation => donation.id}
            renderItem={donation => (
              <ListRow
                title={formatDate(donation.date)}
                subtitle={describeDonation(donation)}
                trailing={
                  <>
                    <DonationAmount donation={donation} />
                    <ReceiptStatus donation={donation} />
                  </>
                }
                onPress={() =>
                  navigation.dispatch(
                    StackActions.push('DonationDetail', {
                      id: donation.id,
                      donation,
                    }),
                  )
                }
              />
            )}
            empty={{
              icon: icons.IndianRupee,
              tone: 'neutral',
              title: t('donors.noDonations'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
