import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../api/hooks';
import { getStatementDonorSource } from '../../api/reports';
import type { StatementDonor, StatementGroup } from '../../api/schema';
import { getTotalColumns } from '../../components/reports/reportExports';
import {
  getRepairLabels,
  StatementDonorRow,
} from '../../components/reports/StatementDonorRow';
import { icons, Notice, QueryList, Screen } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { ExportButton } from '../../exports/ExportButton';
import { formatTaxYear } from '../../utils/dateFormats';

export function StatementDonorsScreen({
  route,
}: StaticScreenProps<{ taxYear: number; group: StatementGroup }>) {
  const { t } = useTranslation();
  const { taxYear, group } = route.params;
  const source = getStatementDonorSource(taxYear, group);
  return (
    <Screen
      title={t(`statement.groups.${group}.title`)}
      fill="surface"
      actions={
        <ExportButton<StatementDonor>
          fileName={`donors_${group}_${formatTaxYear(taxYear)}`}
          rows={source}
          columns={[
            { title: t('donations.donor'), getValue: donor => donor.name },
            { title: t('common.phone'), getValue: donor => donor.phone },
            { title: t('common.email'), getValue: donor => donor.email },
            {
              title: t('statement.groups.needsRepair.title'),
              getValue: donor => getRepairLabels(donor).join(', '),
            },
            ...getTotalColumns(),
          ]}
        />
      }
    >
      <QueryList
        query={usePagedQuery(source)}
        getKey={donor => donor.id}
        header={
          <View style={styles.header}>
            <Notice message={t(`statement.groups.${group}.hint`)} />
          </View>
        }
        renderItem={donor => <StatementDonorRow donor={donor} />}
        empty={{
          icon: icons.CircleCheck,
          tone: 'success',
          title: t('statement.noDonorsLeft'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg } });
