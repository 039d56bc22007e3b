import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useInquiry, useMarkInquiry } from '../../api/inquiries';
import type { InquiryRead } from '../../api/schema';
import { MoveBar } from '../../components/inbox/MoveBar';
import { ContactRows } from '../../components/people/ProfileCard';
import {
  ActionRow,
  Avatar,
  Badge,
  Card,
  Column,
  icons,
  QueryScrollView,
  Row,
  RowGroup,
  runAction,
  Screen,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../offline/connectivity';
import { formatDayTime } from '../../utils/dateFormats';

type Props = { inquiry: InquiryRead };

export function InquiryDetailScreen({ route }: StaticScreenProps<Props>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, read: wasRead } = route.params.inquiry;
  const query = useInquiry(route.params.inquiry);
  const { mutateAsync: markInquiry, isPending: isMarking } = useMarkInquiry();

  useEffect(() => {
    if (!wasRead && isOnline) {
      runAction(markInquiry({ id, mark: 'read' }));
    }
  }, [id, wasRead, isOnline, markInquiry]);

  // The user may have left during a slow request; going back then would close another screen.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  async function markUnread() {
    const request = markInquiry({ id, mark: 'unread' });
    if (await runAction(request, t('inbox.markedUnread'))) {
      closeScreen();
    }
  }

  return (
    <Screen title={t('people.message')}>
      <QueryScrollView query={query}>
        {inquiry => (
          <>
            <MessageCard inquiry={inquiry} />
            <ContactRows person={inquiry} replySubject={inquiry.subject} />
            <RowGroup>
              <ActionRow
                icon={icons.Mail}
                tone="neutral"
                label={t('inbox.markUnread')}
                requiresOnline
                disabled={isMarking}
                onPress={markUnread}
              />
            </RowGroup>
          </>
        )}
      </QueryScrollView>
      {query.data && (
        <MoveBar
          ids={[id]}
          currentState={query.data.state}
          onMoved={closeScreen}
        />
      )}
    </Screen>
  );
}

function MessageCard({ inquiry }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        {inquiry.state !== 'open' && (
          <Badge
            label={t(`inbox.states.${inquiry.state}`)}
            tone={inquiry.state === 'resolved' ? 'success' : 'neutral'}
          />
        )}
        <Text variant="heading" selectable>
          {inquiry.subject}
        </Text>
        <Row gap="md">
          <Avatar name={inquiry.name} />
          <Column grow>
            <Text weight="semibold">{inquiry.name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDayTime(inquiry.receivedAt)}
            </Text>
          </Column>
        </Row>
        <Text color="textBody" selectable>
          {inquiry.message}
        </Text>
      </Column>
    </Card>
  );
}
