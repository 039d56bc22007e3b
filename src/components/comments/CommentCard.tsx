import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CommentRead, CommentStatus } from '../../api/schema';
import {
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import { Button, Card, Icon, icons, Row, Text, Touchable } from '../ui';
import { CommentHeader } from './CommentHeader';

type Props = {
  comment: CommentRead;
  /** In a thread, replies are indented and the post's title is left out. */
  isInThread: boolean;
  /** Undefined unless the list is selecting. */
  isSelected: boolean | undefined;
  onToggle(): void;
  onModerate(status: CommentStatus): void;
};

export function CommentCard({
  comment,
  isInThread,
  isSelected,
  onToggle,
  onModerate,
}: Props) {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const card = (
    <Card style={isSelected && styles.selected}>
      <Row align="flex-start">
        <CommentHeader comment={comment} showsStatus={isInThread} />
        {isSelecting && (
          <Icon
            icon={isSelected ? icons.SquareCheck : icons.Square}
            size={24}
            color={isSelected ? 'primaryText' : 'textSecondary'}
          />
        )}
      </Row>
      <Text color="textBody">{comment.text}</Text>
      {!isSelecting && !isInThread && <ThreadLink comment={comment} />}
      {!isSelecting && (
        <CommentButtons comment={comment} onModerate={onModerate} />
      )}
    </Card>
  );
  return (
    <View style={isInThread && comment.parentId !== null && styles.reply}>
      {isSelecting ? (
        <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
          {card}
        </Touchable>
      ) : (
        card
      )}
    </View>
  );
}

function ThreadLink({ comment }: Pick<Props, 'comment'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('comments.openThread', { title: comment.postTitle })}
      style={styles.threadLink}
      onPress={() =>
        navigation.navigate('CommentThread', { postId: comment.postId })
      }
    >
      <Icon icon={icons.BookOpen} size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary" numberOfLines={1}>
        {comment.postTitle}
      </Text>
      <Icon icon={icons.ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
}

function CommentButtons({
  comment,
  onModerate,
}: Pick<Props, 'comment' | 'onModerate'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    size: 'small',
    grow: true,
    requiresOnline: true,
  } as const;
  return (
    <Row wrap>
      {comment.status !== 'hidden' && (
        <>
          <Button
            {...buttonProps}
            variant="neutral"
            label={t('comments.hide')}
            onPress={() => onModerate('hidden')}
          />
          <Button
            {...buttonProps}
            variant="neutral"
            label={t('comments.reply')}
            onPress={() => navigation.navigate('CommentReply', { comment })}
          />
        </>
      )}
      {comment.status !== 'approved' && (
        <Button
          {...buttonProps}
          variant={comment.status === 'pending' ? 'primary' : 'tinted'}
          icon={icons.Check}
          label={t('comments.approve')}
          onPress={() => onModerate('approved')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  selected: { borderColor: colors.primaryText },
  reply: {
    marginLeft: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  threadLink: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
