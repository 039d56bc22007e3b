import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../utils/phones';
import {
  ActionRow,
  Avatar,
  Card,
  Column,
  icons,
  Row,
  RowGroup,
  Text,
  useContactActions,
} from '../ui';

/** A person's avatar and name. `children` are badges. */
export function ProfileCard({
  name,
  children,
}: PropsWithChildren<{ name: string }>) {
  return (
    <Card>
      <Column align="center" gap="sm">
        <Avatar name={name} size={64} />
        <Text variant="heading" align="center" selectable>
          {name}
        </Text>
        <Row justify="center" wrap>
          {children}
        </Row>
      </Column>
    </Card>
  );
}

type ContactProps = {
  person: { phone: string | null; email: string | null };
  /** Makes the e-mail a reply to a message with this subject. */
  replySubject?: string;
};

export function ContactRows({
  person: { phone, email },
  replySubject,
}: ContactProps) {
  const { t } = useTranslation();
  const { callPhone, composeEmail } = useContactActions();
  if (!phone && !email) {
    return null;
  }
  return (
    <RowGroup>
      {email && (
        <ActionRow
          icon={replySubject ? icons.Reply : icons.Mail}
          label={t(replySubject ? 'people.reply' : 'people.sendEmail')}
          subtitle={email}
          onPress={() =>
            composeEmail(email, replySubject && `Re: ${replySubject}`)
          }
        />
      )}
      {phone && (
        <ActionRow
          icon={icons.Phone}
          label={t('people.call')}
          subtitle={formatPhone(phone)}
          onPress={() => callPhone(phone)}
        />
      )}
    </RowGroup>
  );
}
