import { useTranslation } from 'react-i18next';

import type { TestimonialRead, TestimonialStatus } from '../../api/schema';
import { useSetTestimonialStatus } from '../../api/testimonials';
import { formatTimeAgo } from '../../utils/dateFormats';
import {
  Avatar,
  Button,
  Card,
  Column,
  icons,
  Row,
  runAction,
  Text,
} from '../ui';

export function TestimonialCard({
  testimonial: { id, authorName, text, status, createdAt },
}: {
  testimonial: TestimonialRead;
}) {
  const { t } = useTranslation();
  const setStatus = useSetTestimonialStatus();
  // A list recycles this component, so a running change may belong to another testimonial.
  const savingStatus =
    setStatus.isPending && setStatus.variables.id === id
      ? setStatus.variables.status
      : null;

  const getButtonProps = (newStatus: TestimonialStatus) =>
    ({
      label: t(`testimonials.actions.${newStatus}`),
      size: 'small',
      grow: true,
      requiresOnline: true,
      isLoading: savingStatus === newStatus,
      disabled: savingStatus !== null,
      onPress: () =>
        runAction(
          setStatus.mutateAsync({ id, status: newStatus }),
          t(`testimonials.done.${newStatus}`),
          () => setStatus.mutateAsync({ id, status }),
        ),
    }) as const;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={authorName} />
        <Column grow>
          <Text weight="semibold">{authorName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatTimeAgo(createdAt)}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="textBody" selectable>
        {text}
      </Text>
      <Row gap="md" wrap>
        {status === 'pending' ? (
          <>
            <Button variant="neutral" {...getButtonProps('rejected')} />
            <Button icon={icons.Check} {...getButtonProps('approved')} />
          </>
        ) : (
          <Button
            variant="neutral"
            icon={icons.Undo2}
            {...getButtonProps('pending')}
          />
        )}
      </Row>
    </Card>
  );
}
