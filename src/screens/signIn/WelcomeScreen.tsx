import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateProfile } from '../../api/account';
import fieldLimits from '../../api/fieldLimits.json';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import {
  SubmitSection,
  useSubmission,
} from '../../components/signIn/SubmitSection';
import { Button, TextField, useZodForm } from '../../components/ui';
import { useAuth } from '../../session/AuthProvider';
import { buildRequiredText } from '../../utils/validation';

const schema = z.object({
  name: buildRequiredText(fieldLimits.ProfileUpdate.name),
});

/** Asks a new user for their name. The app opens once the account has one. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const { controller } = useAuth();
  const form = useZodForm(schema, { name: '' });
  const updateProfile = useUpdateProfile();
  const submission = useSubmission();
  const submit = form.handleSubmit(values =>
    submission.run(() => updateProfile.mutateAsync(values)),
  );

  return (
    <SignInLayout
      title={t('signIn.welcome.title')}
      message={t('signIn.welcome.message')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('signIn.welcome.label')}
        kind="name"
        autoComplete="name"
        onSubmitEditing={() => submit()}
      />
      <SubmitSection
        label={t('common.continue')}
        submission={submission}
        onPress={() => submit()}
      />
      <Button
        variant="link"
        label={t('signIn.useAnotherEmail')}
        onPress={() => controller.signOut()}
      />
    </SignInLayout>
  );
}
