import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateCampaign, useUpdateCampaign } from '../../api/campaigns';
import fieldLimits from '../../api/fieldLimits.json';
import type { CampaignRead } from '../../api/schema';
import {
  FormLayout,
  showToast,
  SwitchField,
  TextField,
  useZodForm,
} from '../../components/ui';
import { formatAmount } from '../../utils/numbers';
import { buildOptionalAmount, buildRequiredText } from '../../utils/validation';

const limits = fieldLimits.CampaignCreate;
const schema = z.object({
  title: buildRequiredText(limits.title),
  target: buildOptionalAmount(limits.target),
  active: z.boolean(),
});

export function CampaignFormScreen({
  route,
}: StaticScreenProps<{ campaign?: CampaignRead }>) {
  const { t } = useTranslation();
  const { campaign } = route.params;
  const createCampaign = useCreateCampaign();
  const updateCampaign = useUpdateCampaign();
  const form = useZodForm(schema, {
    title: campaign?.title ?? '',
    target: campaign?.target ? formatAmount(campaign.target) : '',
    active: campaign?.active ?? true,
  });

  async function save(values: z.output<typeof schema>, newId: string) {
    if (campaign) {
      await updateCampaign.mutateAsync({ ...values, id: campaign.id });
    } else {
      await createCampaign.mutateAsync({ ...values, id: newId });
    }
    showToast(t('campaigns.saved'));
  }

  return (
    <FormLayout
      title={t(campaign ? 'campaigns.edit' : 'campaigns.add')}
      form={form}
      primaryAction={{ label: t('common.save'), save }}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('common.title')}
      />
      <TextField
        control={form.control}
        name="target"
        label={t('campaigns.target')}
        hint={t('campaigns.targetHint')}
        kind="amount"
      />
      {campaign && (
        <SwitchField
          control={form.control}
          name="active"
          label={t('campaigns.active')}
          hint={t('campaigns.activeHint')}
        />
      )}
    </FormLayout>
  );
}
