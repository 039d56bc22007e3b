import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LedgerFilter } from '../../api/donations';
import { usePagedQuery } from '../../api/hooks';
import { getMissingReceiptSource } from '../../api/receipts';
import { DonationRow } from '../../components/donations/DonationRow';
import {
  useReceiptBatch,
  type BatchState,
} from '../../components/receipts/useReceiptBatch';
import {
  BottomBar,
  Button,
  Column,
  icons,
  Note,
  Notice,
  ProgressBar,
  QueryList,
  Screen,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { getErrorText } from '../../i18n/errorText';
import { formatDay } from '../../utils/dateFormats';

export function MissingReceiptsScreen({
  route,
}: StaticScreenProps<{ filter: LedgerFilter }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter } = route.params;
  const query = usePagedQuery(getMissingReceiptSource(filter));
  const { state, isRunning, error, start, stop } = useReceiptBatch(filter);
  const count = query.firstPage?.totals?.donationCount ?? 0;

  return (
    <Screen title={t('receipts.batch.screenTitle')} fill="surface">
      {error && (
        <Column style={styles.gutters}>
          <Notice tone="error" message={getErrorText(error)} />
        </Column>
      )}
      <QueryList
        query={query}
        header={
          <Column gap="sm" style={styles.gutters}>
            {state && !isRunning && <BatchResult {...state} />}
            <Note icon={icons.ListFilter} message={t('receipts.batch.scope')} />
          </Column>
        }
        getKey={donation => donation.id}
        getSectionTitle={donation => formatDay(donation.date)}
        renderItem={donation => (
          <>
            <DonationRow
              donation={donation}
              onPress={() =>
                navigation.navigate('DonationDetail', { id: donation.id })
              }
            />
            {state?.errorsById.has(donation.id) && (
              <Text variant="small" color="errorText" style={styles.refusal}>
                {getErrorText(state.errorsById.get(donation.id))}
              </Text>
            )}
          </>
        )}
        empty={{
          icon: icons.CheckCheck,
          tone: 'success',
          title: t('receipts.batch.empty'),
        }}
      />
      {state && isRunning ? (
        <BottomBar>
          <BatchProgressBar {...state} />
          <Button
            label={t('receipts.batch.stop')}
            variant="neutral"
            onPress={stop}
          />
        </BottomBar>
      ) : (
        count > 0 && (
          <BottomBar>
            <Button
              label={t('receipts.batch.action', { count })}
              grow
              requiresOnline
              isLoading={isRunning}
              onPress={() => start(count)}
            />
          </BottomBar>
        )
      )}
    </Screen>
  );
}

function BatchProgressBar({ issuedCount, errorsById, maxCount }: BatchState) {
  const { t } = useTranslation();
  const doneCount = issuedCount + errorsById.size;
  const label = t('receipts.batch.progress', { doneCount, maxCount });
  return (
    <Column grow gap="sm" justify="center">
      <Text variant="small" weight="medium" isNumeric>
        {label}
      </Text>
      <ProgressBar label={label} fraction={doneCount / maxCount} />
    </Column>
  );
}

function BatchResult({ issuedCount, errorsById }: BatchState) {
  const { t } = useTranslation();
  const issuedText = t('receipts.batch.issued', { count: issuedCount });
  return errorsById.size > 0 ? (
    <Notice
      tone="warning"
      title={issuedText}
      message={t('receipts.batch.skipped', { count: errorsById.size })}
    />
  ) : (
    <Notice tone="success" icon={icons.CircleCheck} message={issuedText} />
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  refusal: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
