import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from '../../components/settings/LanguageRow';
import { TrustRows } from '../../components/settings/TrustRows';
import {
  ActionRow,
  Avatar,
  Badge,
  Icon,
  icons,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  useConfirm,
} from '../../components/ui';
import { useAuth, useSession } from '../../session/AuthProvider';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { controller } = useAuth();
  const { account, serverAddress, stores } = useSession();

  async function signOut() {
    const draftCount = (await stores.drafts.getAll()).length;
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: draftCount
        ? t('settings.signOut.draftWarning', { count: draftCount })
        : t('settings.signOut.message'),
      confirmLabel: t(
        draftCount
          ? 'settings.signOut.discardDrafts'
          : 'settings.signOut.action',
      ),
      isDestructive: true,
      worksOffline: true,
    });
    if (isConfirmed) {
      await controller.signOut();
    }
  }

  return (
    <Screen title={t('shell.modules.Settings')} leading="menu">
      <ScrollContent>
        <RowGroup>
          <ListRow
            aria-label={t('settings.profile.title')}
            leading={<Avatar name={account.name} size={56} />}
            title={account.name}
            subtitle={account.email}
            trailing={<Icon icon={icons.ChevronRight} color="textSecondary" />}
            onPress={() => navigation.navigate('Profile')}
          >
            <Row>
              <Badge label={t(`common.roles.${account.role}`)} tone="primary" />
            </Row>
          </ListRow>
        </RowGroup>
        <TrustRows />
        <RowGroup>
          <LanguageRow />
          <ActionRow
            icon={icons.Smartphone}
            label={t('settings.sessions.title')}
            subtitle={t('settings.sessions.hint')}
            hasChevron
            onPress={() => navigation.navigate('Sessions')}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon={icons.LogOut}
            label={t('settings.signOut.action')}
            tone="error"
            onPress={signOut}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">
          {t('signIn.server.current', {
            address: serverAddress.replace('https://', ''),
          })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
