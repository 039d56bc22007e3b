import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDonorSource, useDonorTaxYears } from '../../api/donors';
import { usePagedQuery } from '../../api/hooks';
import type { DonorRead } from '../../api/schema';
import { spacing } from '../../constants/theme';
import { formatTaxYear } from '../../utils/dateFormats';
import { formatRupees } from '../../utils/numbers';
import { useReceiptSetup } from '../receipts/useReceiptSetup';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  ContactButtons,
  DetailRow,
  icons,
  IconTile,
  ListRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  runAction,
  SectionHeader,
  Text,
} from '../ui';
import { getDonorFacts } from './donorFacts';
import { DonorRow } from './DonorRow';

const MAX_SHOWN_DUPLICATE_COUNT = 5;

type Props = { donor: DonorRead };

/** What a donor's screen shows above the donations. */
export function DonorOverview({ donor }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = getDonorFacts(donor);
  return (
    <Column gap="md" style={styles.overview}>
      <Card>
        <Column align="center" gap="xs">
          <Avatar name={donor.name} size={64} />
          <Text variant="subheading" align="center">
            {donor.name}
          </Text>
          {donor.isForeignSource && (
            <Badge label={t('donors.foreignSource')} tone="violet" />
          )}
          <Text variant="headline" isNumeric>
            {formatRupees(donor.totalAmount)}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('donations.count', { count: donor.donationCount })}
          </Text>
          <Row>
            <ContactButtons
              name={donor.name}
              phone={donor.phone}
              email={donor.email}
            />
          </Row>
        </Column>
      </Card>
      {facts.length > 0 && (
        <RowGroup>
          {facts.map(fact => (
            <DetailRow key={fact.label} {...fact} />
          ))}
        </RowGroup>
      )}
      {!(donor.taxId && donor.address) && (
        <Notice tone="warning" message={t('donors.incomplete')}>
          <Button
            variant="link"
            label={t('donors.addDetails')}
            requiresOnline
            onPress={() => navigation.navigate('DonorForm', { id: donor.id })}
          />
        </Notice>
      )}
      <LikelyDuplicates donor={donor} />
      {donor.donationCount > 0 && <TaxYears donor={donor} />}
      <SectionHeader title={t('donors.history')} />
    </Column>
  );
}

function LikelyDuplicates({ donor }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicates = usePagedQuery(
    getDonorSource({ duplicateOf: donor.id }),
  ).data;
  if (!duplicates?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('donors.samePerson')} />
      <RowGroup>
        {duplicates.slice(0, MAX_SHOWN_DUPLICATE_COUNT).map(other => (
          <DonorRow
            key={other.id}
            donor={other}
            onPress={() =>
              navigation.navigate('DonorMerge', { donors: [donor, other] })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function TaxYears({ donor }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireTrustDetails } = useReceiptSetup();

  async function openStatement(taxYear: number) {
    if ((await requireTrustDetails()) && navigation.isFocused()) {
      navigation.navigate('DonorStatement', { donorId: donor.id, taxYear });
    }
  }

  return (
    <>
      <SectionHeader title={t('donors.statements')} />
      <QueryView query={useDonorTaxYears(donor.id)}>
        {years => (
          <RowGroup>
            {years.map(({ taxYear, donationCount, totalAmount }) => (
              <ListRow
                key={taxYear}
                leading={<IconTile icon={icons.FileText} />}
                title={t('donors.taxYear', { year: formatTaxYear(taxYear) })}
                subtitle={t('donations.count', { count: donationCount })}
                trailing={
                  <Text weight="semibold" isNumeric>
                    {formatRupees(totalAmount)}
                  </Text>
                }
                onPress={() => runAction(openStatement(taxYear))}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { padding: spacing.lg, paddingBottom: spacing.md },
});
