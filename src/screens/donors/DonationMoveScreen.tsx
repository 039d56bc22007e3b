import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMoveDonation } from '../../api/donations';
import type { DonationMove, DonationRead } from '../../api/schema';
import { useCashLimitPrompt } from '../../components/donations/useCashLimitPrompt';
import { DonorPicker } from '../../components/donors/DonorPicker';
import { runAction, showToast, useConfirm } from '../../components/ui';

export function DonationMoveScreen({
  route,
}: StaticScreenProps<{ donation: DonationRead }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sendWithCashPrompt = useCashLimitPrompt();
  const moveDonation = useMoveDonation();
  const { id, amount, donorId, donorName } = route.params.donation;

  async function move(name: string, target: DonationMove) {
    const isConfirmed = await confirm({
      title: t('donors.move.confirmTitle', { amount, name }),
      message: t('donors.move.confirmMessage', { name: donorName }),
      confirmLabel: t('donors.move.title'),
    });
    const moved =
      isConfirmed &&
      (await sendWithCashPrompt(cashLimitAcknowledged =>
        moveDonation.mutateAsync({ ...target, id, cashLimitAcknowledged }),
      ));
    if (moved) {
      showToast(t('donors.move.done', { name }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <DonorPicker
      title={t('donors.move.title')}
      excludedId={donorId}
      onPick={donor => runAction(move(donor.name, { donorId: donor.id }))}
      onPickNewName={name => runAction(move(name, { donorName: name }))}
    />
  );
}
