import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMarkDonorsDistinct, useMergeDonors } from '../../api/donors';
import type { DonorRead } from '../../api/schema';
import { getDonorFacts } from '../../components/donors/donorFacts';
import {
  Avatar,
  BottomBar,
  Button,
  DetailRow,
  Icon,
  icons,
  ListRow,
  Note,
  Notice,
  RowGroup,
  runAction,
  Screen,
  ScrollContent,
  SectionHeader,
  Touchable,
  useConfirm,
} from '../../components/ui';
import { createStyles, radius } from '../../constants/theme';
import { formatRupees } from '../../utils/numbers';

export function DonorMergeScreen({
  route,
}: StaticScreenProps<{ donors: [DonorRead, DonorRead] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mergeDonors = useMergeDonors();
  const markDistinct = useMarkDonorsDistinct();
  const { donors } = route.params;
  const [first, second] = donors;
  // The fuller record is the likelier one to keep.
  const [keptId, setKeptId] = useState(
    getDonorFacts(second).length > getDonorFacts(first).length
      ? second.id
      : first.id,
  );
  const [kept, duplicate] =
    keptId === first.id ? [first, second] : [second, first];
  const pair = { id: kept.id, duplicateId: duplicate.id };
  const hasTwoTaxIds = Boolean(first.taxId && second.taxId);

  function returnToDonor(id: string) {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('DonorDetail', { id }));
    }
  }

  async function merge() {
    const isConfirmed = await confirm({
      title: t('donors.merge.confirmTitle', { name: kept.name }),
      message: t('donors.merge.confirmMessage', { name: duplicate.name }),
      confirmLabel: t('donors.merge.title'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(mergeDonors.mutateAsync(pair), t('donors.merge.done')))
    ) {
      returnToDonor(kept.id);
    }
  }

  async function keepBoth() {
    if (
      await runAction(
        markDistinct.mutateAsync(pair),
        t('donors.merge.distinctDone'),
      )
    ) {
      returnToDonor(first.id);
    }
  }

  const isBusy = mergeDonors.isPending || markDistinct.isPending;
  return (
    <Screen title={t('donors.merge.title')}>
      <ScrollContent>
        {hasTwoTaxIds ? (
          <Notice tone="warning" message={t('donors.merge.twoTaxIds')} />
        ) : (
          <SectionHeader title={t('donors.merge.choose')} />
        )}
        {donors.map(donor => (
          <DonorChoice
            key={donor.id}
            donor={donor}
            isSelected={donor.id === keptId}
            onPress={() => setKeptId(donor.id)}
          />
        ))}
        <Note message={t('donors.merge.hint')} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('donors.merge.distinct')}
          variant="neutral"
          grow
          requiresOnline
          disabled={isBusy}
          isLoading={markDistinct.isPending}
          onPress={keepBoth}
        />
        <Button
          label={t('donors.merge.submit')}
          grow
          requiresOnline
          disabled={isBusy || hasTwoTaxIds}
          isLoading={mergeDonors.isPending}
          onPress={merge}
        />
      </BottomBar>
    </Screen>
  );
}

type ChoiceProps = { donor: DonorRead; isSelected: boolean; onPress(): void };

function DonorChoice({ donor, isSelected, onPress }: ChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <View style={styles.details}>
        <RowGroup>
          <ListRow
            leading={<Avatar name={donor.name} />}
            title={donor.name}
            subtitle={`${formatRupees(donor.totalAmount)} · ${t('donations.count', { count: donor.donationCount })}`}
            trailing={
              <Icon
                icon={isSelected ? icons.CircleCheck : icons.Circle}
                size={24}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              />
            }
          />
          {getDonorFacts(donor).map(fact => (
            <DetailRow key={fact.label} {...fact} />
          ))}
        </RowGroup>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  choice: { borderRadius: radius.card },
  selected: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.primaryText,
  },
  // Selectable text would take the press.
  details: { pointerEvents: 'none' },
}));
