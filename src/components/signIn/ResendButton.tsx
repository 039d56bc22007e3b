import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentInstant } from '../../utils/dates';
import { Button, Text } from '../ui';

const RESEND_DELAY_SECONDS = 45;

/** Counts down from its mount, by the clock, since timers pause while the user reads the e-mail. */
export function ResendButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const startTime = getCurrentInstant().getTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round(
        (getCurrentInstant().getTime() - startTime) / 1000,
      );
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0) {
    return (
      <Button
        variant="link"
        label={t('signIn.code.resend')}
        onPress={onPress}
      />
    );
  }
  return (
    <Text variant="small" color="textSecondary" align="center" isNumeric>
      {t('signIn.code.resendIn', {
        time: `0:${String(remainingSeconds).padStart(2, '0')}`,
      })}
    </Text>
  );
}
