import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SignInLayout } from '../../components/signIn/SignInLayout';
import { Button, TextField, useZodForm } from '../../components/ui';
import { isServerHealthy } from '../../offline/connectivity';
import { useAuth } from '../../session/AuthProvider';
import { parseServerAddress } from '../../session/serverAddress';
import type { SignInScreenProps } from './params';

const schema = z.object({
  address: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string('invalid_server_address')),
});

export function ServerAddressScreen({
  navigation,
}: SignInScreenProps<'ServerAddress'>) {
  const { t } = useTranslation();
  const { serverAddress, config, controller } = useAuth();
  const form = useZodForm(schema, { address: serverAddress });

  const submit = form.handleSubmit(async ({ address }) => {
    if (config.requiresHttps && !address.startsWith('https://')) {
      form.setError('address', { message: 'https_required' });
    } else if (await isServerHealthy(address)) {
      await controller.changeServer(address);
      navigation.popTo('Email');
    } else {
      form.setError('address', { message: 'server_not_found' });
    }
  });

  return (
    <SignInLayout
      title={t('signIn.server.title')}
      message={t('signIn.server.message')}
      showsOfflineBanner={false}
    >
      <TextField
        control={form.control}
        name="address"
        label={t('signIn.server.label')}
        placeholder="nyas.example.org"
        kind="url"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('signIn.server.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={() => submit()}
      />
      {serverAddress !== '' && (
        <Button
          variant="link"
          label={t('common.cancel')}
          onPress={() => navigation.popTo('Email')}
        />
      )}
    </SignInLayout>
  );
}
