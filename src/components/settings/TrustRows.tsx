import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../session/AuthProvider';
import { ActionRow, icons, RowGroup } from '../ui';

/** The settings that belong to the trust, as far as the role may open them. */
export function TrustRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = [
    {
      isAllowed: useHasPermission('donations'),
      name: 'receipts',
      icon: icons.ReceiptIndianRupee,
      open: () => navigation.navigate('ReceiptSettings'),
    },
    {
      isAllowed: useHasPermission('broadcasts'),
      name: 'topics',
      icon: icons.Bell,
      open: () => navigation.navigate('Topics'),
    },
    {
      isAllowed: useHasPermission('audit'),
      name: 'audit',
      icon: icons.History,
      open: () => navigation.navigate('AuditLog', {}),
    },
  ] as const;
  const allowedRows = rows.filter(row => row.isAllowed);
  if (allowedRows.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {allowedRows.map(({ name, icon, open }) => (
        <ActionRow
          key={name}
          icon={icon}
          label={t(`settings.trust.${name}`)}
          subtitle={t(`settings.trust.${name}Hint`)}
          hasChevron
          onPress={open}
        />
      ))}
    </RowGroup>
  );
}
