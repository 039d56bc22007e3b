import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import type { StatementDonor } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatRupees } from '../../utils/numbers';
import { Avatar, Badge, Icon, icons, ListRow, Row } from '../ui';

const CAUSES = ['lacksTaxId', 'lacksAddress', 'startsWithFormula'] as const;

export function getRepairLabels(donor: StatementDonor): string[] {
  return CAUSES.filter(cause => donor[cause]).map(cause =>
    t(`statement.causes.${cause}`),
  );
}

/** Opens the form in which the donor's details are completed. */
export function StatementDonorRow({ donor }: { donor: StatementDonor }) {
  const navigation = useNavigation();
  const labels = getRepairLabels(donor);
  return (
    <ListRow
      title={donor.name}
      subtitle={`${formatRupees(donor.totalAmount)} · ${t('donations.count', { count: donor.donationCount })}`}
      leading={<Avatar name={donor.name} />}
      trailing={<Icon icon={icons.Pencil} size={16} color="primaryText" />}
      requiresOnline
      onPress={() => navigation.navigate('DonorForm', { id: donor.id })}
    >
      {labels.length > 0 && (
        <Row gap="xs" wrap style={styles.causes}>
          {labels.map(label => (
            <Badge key={label} label={label} tone="warning" />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ causes: { marginTop: spacing.xs } });
