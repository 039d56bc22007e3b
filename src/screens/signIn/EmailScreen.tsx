import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import fieldLimits from '../../api/fieldLimits.json';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import {
  SubmitSection,
  useSubmission,
} from '../../components/signIn/SubmitSection';
import {
  Button,
  Column,
  Notice,
  Text,
  TextField,
  useZodForm,
} from '../../components/ui';
import { useAuth } from '../../session/AuthProvider';
import { requestChallenge } from '../../session/requestChallenge';
import { buildRequiredText } from '../../utils/validation';
import type { SignInScreenProps } from './params';

const schema = z.object({
  email: buildRequiredText(fieldLimits.CodeRequest.email),
});

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { t } = useTranslation();
  const { serverAddress, wasSessionRevoked } = useAuth();
  const form = useZodForm(schema, { email: '' });
  const submission = useSubmission();

  const submit = form.handleSubmit(({ email }) =>
    submission.run(async () =>
      navigation.navigate('Code', {
        email,
        challenge: await requestChallenge(email),
      }),
    ),
  );

  return (
    <SignInLayout
      title={t('signIn.email.title')}
      message={t('signIn.email.message')}
      footer={
        <Column align="center">
          <Text variant="caption" color="textSecondary" align="center">
            {t('signIn.server.current', {
              address: serverAddress.replace('https://', ''),
            })}
          </Text>
          <Button
            variant="link"
            label={t('signIn.server.change')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        </Column>
      }
    >
      {wasSessionRevoked && <Notice message={t('signIn.email.sessionEnded')} />}
      <TextField
        control={form.control}
        name="email"
        label={t('common.email')}
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <SubmitSection
        label={t('signIn.email.submit')}
        submission={submission}
        onPress={() => submit()}
      />
    </SignInLayout>
  );
}
