import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DonationRead } from '../../api/schema';
import { AmountPanel } from '../../components/donationForm/AmountPanel';
import { DonorSection } from '../../components/donationForm/DonorSection';
import { PaymentFields } from '../../components/donationForm/PaymentFields';
import {
  donationSchema,
  getDefaultValues,
} from '../../components/donationForm/schema';
import { useSaveDonation } from '../../components/donationForm/useSaveDonation';
import {
  FormLayout,
  Notice,
  showToast,
  TextField,
  useZodForm,
} from '../../components/ui';

type Params = {
  donation?: DonationRead;
  /** Voids `donation` and records the form's values in its place, instead of editing it. */
  isReentry?: boolean;
};

export function DonationFormScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { donation, isReentry = false } = route.params;
  const form = useZodForm(
    donationSchema,
    getDefaultValues(donation, isReentry),
  );
  const save = useSaveDonation(donation);
  const isEdit = donation !== undefined && !isReentry;
  const canHaveReceipt = useWatch({
    control: form.control,
    compute: values => !values.isDonationBox && !values.paperReceiptNo.trim(),
  });

  function openDetail({ id }: DonationRead, generatesReceipt: boolean) {
    navigation.dispatch(
      StackActions.replace('DonationDetail', { id, generatesReceipt }),
    );
  }

  function closeForm(savedDonation: DonationRead) {
    const addAnother = {
      label: t('donationForm.addAnother'),
      onPress: () => navigation.navigate('DonationForm', {}),
    };
    showToast(t('donationForm.saved', { amount: savedDonation.amount }), {
      action: donation ? undefined : addAnother,
    });
    if (isReentry) {
      openDetail(savedDonation, false);
    } else {
      navigation.goBack();
    }
  }

  const saveOnly = { label: t('common.save'), save, onSaved: closeForm };
  const saveWithReceipt = {
    label: t('donationForm.saveWithReceipt'),
    save,
    onSaved: (savedDonation: DonationRead) => openDetail(savedDonation, true),
  };
  const offersReceipt = canHaveReceipt && !isEdit;
  const changeTitle = t(
    isReentry ? 'donationForm.reentryTitle' : 'donationForm.editTitle',
  );

  return (
    <FormLayout
      title={donation ? changeTitle : t('donations.add')}
      form={form}
      primaryAction={offersReceipt ? saveWithReceipt : saveOnly}
      secondaryAction={offersReceipt ? saveOnly : undefined}
    >
      {isReentry && (
        <>
          <Notice
            tone="warning"
            message={t('donationForm.reentryNotice', {
              amount: donation?.amount,
            })}
          />
          <TextField
            control={form.control}
            name="voidReason"
            label={t('donations.void.reason')}
          />
        </>
      )}
      <AmountPanel form={form} />
      <DonorSection form={form} />
      <PaymentFields form={form} />
    </FormLayout>
  );
}
