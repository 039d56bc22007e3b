import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DonationRead } from '../../api/schema';
import {
  createStyles,
  lightColors,
  radius,
  spacing,
} from '../../constants/theme';
import { formatDateTime } from '../../utils/dateFormats';
import { DocumentButtons } from '../documents/DocumentButtons';
import { useDownload } from '../documents/useDownload';
import { Card, Column, icons, Note, Row, Text, Touchable } from '../ui';
import { EmailReceiptButton } from './EmailReceiptButton';
import { getReceiptDocument } from './receiptDocument';

const THUMBNAIL_LINES = [1, 2, 3, 4];

export function ReceiptCard({
  donation,
  issuedAt,
}: {
  donation: DonationRead;
  issuedAt: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useDownload(getReceiptDocument(donation));
  return (
    <Card>
      <Column gap="md">
        <Touchable
          onPress={() =>
            navigation.navigate('Receipt', { donationId: donation.id })
          }
        >
          <Row gap="md">
            <ReceiptThumbnail />
            <Column grow>
              <Text weight="semibold" isNumeric>
                {donation.receiptNo}
              </Text>
              <Text variant="small" color="textSecondary">
                {t('receipts.issuedOn', { time: formatDateTime(issuedAt) })}
              </Text>
              <Text variant="small" weight="semibold" color="primaryText">
                {t('receipts.view')}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <Row wrap>
          <DocumentButtons getFile={download} />
          <EmailReceiptButton donation={donation} />
        </Row>
        {donation.receiptEmailedAt && (
          <Note
            icon={icons.CheckCheck}
            message={t('receipts.email.sentOn', {
              email: donation.receiptEmailedTo,
              time: formatDateTime(donation.receiptEmailedAt),
            })}
          />
        )}
      </Column>
    </Card>
  );
}

function ReceiptThumbnail() {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <View style={styles.letterhead} />
      {THUMBNAIL_LINES.map(line => (
        <View key={line} style={styles.line} />
      ))}
    </View>
  );
}

// Paper is white in both themes.
const useStyles = createStyles(colors => ({
  paper: {
    width: 52,
    height: 68,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.badge,
    backgroundColor: lightColors.surface,
  },
  letterhead: { height: 6, backgroundColor: colors.primaryFill },
  line: { height: 3, backgroundColor: lightColors.border },
}));
