import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { verifyCode } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { CodeInput } from '../../components/signIn/CodeInput';
import { ResendButton } from '../../components/signIn/ResendButton';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import {
  SubmitSection,
  useSubmission,
} from '../../components/signIn/SubmitSection';
import { Button, Column, Notice } from '../../components/ui';
import { useAuth } from '../../session/AuthProvider';
import { requestChallenge } from '../../session/requestChallenge';
import type { SignInScreenProps } from './params';

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { controller } = useAuth();
  const { email, challenge } = route.params;
  const { challengeId, codeLength, isMailSent } = challenge;
  const [code, setCode] = useState('');
  const submission = useSubmission();

  async function signIn(completeCode: string) {
    try {
      const { token, user } = await verifyCode({
        challengeId,
        code: completeCode,
        deviceName: device.name,
      });
      await controller.signIn(token, user);
    } catch (error) {
      if (hasErrorCode(error, 'access_not_granted')) {
        return navigation.replace('AccessDenied', { email });
      }
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) {
        setCode('');
      }
      throw error;
    }
  }

  function changeCode(newCode: string) {
    setCode(newCode);
    if (newCode.length === codeLength && newCode !== code) {
      submission.run(() => signIn(newCode));
    }
  }

  async function resendCode() {
    navigation.setParams({ challenge: await requestChallenge(email) });
    setCode('');
  }

  return (
    <SignInLayout
      title={t(
        isMailSent ? 'signIn.code.title' : 'signIn.code.titleWithoutMail',
      )}
      message={t(
        isMailSent ? 'signIn.code.message' : 'signIn.code.messageWithoutMail',
        { codeLength },
      )}
      emphasis={email}
    >
      {!isMailSent && (
        <Notice tone="warning" message={t('signIn.code.mailDown')} />
      )}
      <CodeInput value={code} length={codeLength} onChange={changeCode} />
      <SubmitSection
        label={t('signIn.code.submit')}
        submission={submission}
        disabled={code.length < codeLength}
        onPress={() => submission.run(() => signIn(code))}
      />
      <Column gap="xs">
        <ResendButton
          key={challengeId}
          onPress={() => submission.run(resendCode)}
        />
        <Button
          variant="link"
          label={t('signIn.useAnotherEmail')}
          onPress={() => navigation.goBack()}
        />
      </Column>
    </SignInLayout>
  );
}
