import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInquiries } from '../../api/inquiries';
import type { InquiryRead } from '../../api/schema';
import { useOpenModule } from '../../utils/useOpenModule';
import { InquiryRow } from '../inbox/InquiryRow';
import { Button, RowGroup, SectionHeader } from '../ui';

const MESSAGE_COUNT = 3;

export function LatestMessages() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModule = useOpenModule();
  const inquiries = useInquiries({ state: 'open' }).data;
  const openInquiry = (inquiry: InquiryRead) =>
    navigation.navigate('InquiryDetail', { inquiry });
  if (!inquiries?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.latestMessages')}
        trailing={
          <Button
            variant="link"
            label={t('dashboard.seeAll')}
            onPress={() => openModule('Inbox')}
          />
        }
      />
      <RowGroup>
        {inquiries.slice(0, MESSAGE_COUNT).map(inquiry => (
          <InquiryRow
            key={inquiry.id}
            inquiry={inquiry}
            isSelected={undefined}
            onPress={() => openInquiry(inquiry)}
            onLongPress={() => openInquiry(inquiry)}
          />
        ))}
      </RowGroup>
    </>
  );
}
