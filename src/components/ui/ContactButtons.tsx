import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { IconButton } from './IconButton';
import * as icons from './icons';
import { showToast } from './toast';

/** Calls and e-mails through the phone's own apps. */
export function useContactActions() {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const openUrl = (url: string) =>
    device
      .openUrl(url)
      .catch(() => showToast(t('common.noAppForLink'), { isError: true }));
  return {
    openUrl,
    callPhone: (phone: string) => openUrl(`tel:${phone}`),
    composeEmail(email: string, subject?: string) {
      // An address may contain "?" or "&", which would otherwise add fields to the message.
      const recipient = encodeURIComponent(email).replace('%40', '@');
      return openUrl(
        `mailto:${recipient}${subject ? `?subject=${encodeURIComponent(subject)}` : ''}`,
      );
    },
  };
}

type Props = { name: string; phone?: string | null; email?: string | null };

export function ContactButtons({ name, phone, email }: Props) {
  const { t } = useTranslation();
  const { callPhone, composeEmail } = useContactActions();
  return (
    <>
      {phone ? (
        <IconButton
          icon={icons.Phone}
          variant="tinted"
          label={t('common.callPerson', { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {email ? (
        <IconButton
          icon={icons.Mail}
          variant="tinted"
          label={t('common.emailPerson', { name })}
          onPress={() => composeEmail(email)}
        />
      ) : null}
    </>
  );
}
