import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { Card, Column, Logo, Row, Text } from '../ui';

export function NotificationPreview({
  title,
  body,
}: {
  title: string;
  body: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Text variant="caption" color="textBody">
        {t('broadcasts.preview.heading')}
      </Text>
      <Card style={styles.notification}>
        <Row gap="md" align="flex-start">
          <Logo size={36} />
          <Column grow>
            <Text
              variant="small"
              weight="semibold"
              color={title ? 'textPrimary' : 'textSecondary'}
            >
              {title || t('broadcasts.preview.emptyTitle')}
            </Text>
            <Text variant="small" color={body ? 'textBody' : 'textSecondary'}>
              {body || t('broadcasts.preview.emptyBody')}
            </Text>
          </Column>
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.card,
    padding: spacing.md,
    gap: spacing.sm,
  },
  notification: { padding: spacing.md },
}));
