import { useTranslation } from 'react-i18next';

import { SignInLayout } from '../../components/signIn/SignInLayout';
import { Button, icons, IconTile } from '../../components/ui';
import type { SignInScreenProps } from './params';

export function AccessDeniedScreen({
  navigation,
  route,
}: SignInScreenProps<'AccessDenied'>) {
  const { t } = useTranslation();
  return (
    <SignInLayout
      mark={<IconTile icon={icons.Lock} tone="warning" size={64} isRound />}
      title={t('signIn.denied.title')}
      message={t('signIn.denied.message')}
      emphasis={route.params.email}
    >
      <Button
        label={t('signIn.useAnotherEmail')}
        onPress={() => navigation.goBack()}
      />
    </SignInLayout>
  );
}
