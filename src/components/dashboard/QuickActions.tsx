import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasPermission } from '../../session/AuthProvider';
import { Button, icons, Row } from '../ui';

const MAX_ACTIONS = 2;

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    {
      isAllowed: useHasPermission('donations'),
      icon: icons.Plus,
      label: t('donations.add'),
      onPress: () => navigation.navigate('DonationForm', {}),
    },
    {
      isAllowed: useHasPermission('broadcasts'),
      icon: icons.Send,
      label: t('dashboard.broadcast'),
      onPress: () => navigation.navigate('BroadcastForm', {}),
    },
    // A draft can be written offline.
    {
      isAllowed: useHasPermission('publishing'),
      icon: icons.Pencil,
      label: t('dashboard.writeArticle'),
      requiresOnline: false,
      onPress: () => navigation.navigate('PostEditor', {}),
    },
    {
      isAllowed: useHasPermission('registrations'),
      icon: icons.Plus,
      label: t('registrations.add'),
      onPress: () => navigation.navigate('RegistrationForm', {}),
    },
    {
      isAllowed: useHasPermission('volunteers'),
      icon: icons.Plus,
      label: t('volunteers.add'),
      onPress: () => navigation.navigate('VolunteerForm', {}),
    },
  ].filter(action => action.isAllowed);
  if (actions.length === 0) {
    return null;
  }
  return (
    <Row gap="md" align="stretch" wrap>
      {actions
        .slice(0, MAX_ACTIONS)
        .map(({ icon, label, requiresOnline = true, onPress }) => (
          <Button
            key={label}
            grow
            size="small"
            variant="tinted"
            icon={icon}
            label={label}
            requiresOnline={requiresOnline}
            onPress={onPress}
            style={styles.button}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: '45%' } });
