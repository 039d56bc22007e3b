import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '../../api/schema';
import { ActionRow, icons, RowGroup, SectionHeader, Text } from '../ui';

/** A new trust's first steps. It disappears when all are done. */
export function SetupChecklist({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    {
      name: 'trust',
      icon: icons.Landmark,
      isDone: setup.hasTrustDetails,
      open: () => navigation.navigate('ReceiptSettings'),
    },
    {
      name: 'staff',
      icon: icons.UserPlus,
      isDone: setup.hasOtherStaff,
      open: () => navigation.navigate('UserForm', { initialRole: 'moderator' }),
    },
    {
      name: 'donation',
      icon: icons.IndianRupee,
      isDone: setup.hasDonation,
      open: () => navigation.navigate('DonationForm', {}),
    },
  ] as const;
  const doneCount = steps.filter(step => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.setup.title')}
        trailing={
          <Text variant="small" color="textSecondary">
            {t('dashboard.setup.progress', {
              doneCount,
              stepCount: steps.length,
            })}
          </Text>
        }
      />
      <RowGroup>
        {steps.map(({ name, icon, isDone, open }) => (
          <ActionRow
            key={name}
            icon={isDone ? icons.Check : icon}
            tone={isDone ? 'success' : 'primary'}
            label={t(`dashboard.setup.${name}`)}
            subtitle={t(isDone ? 'common.done' : `dashboard.setup.${name}Hint`)}
            hasChevron
            requiresOnline
            onPress={open}
          />
        ))}
        {!setup.hasDonation && (
          <ActionRow
            icon={icons.FileUp}
            label={t('dashboard.setup.import')}
            subtitle={t('dashboard.setup.importHint')}
            hasChevron
            requiresOnline
            onPress={() => navigation.navigate('LedgerImport')}
          />
        )}
      </RowGroup>
    </>
  );
}
