import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { tones } from '../../constants/theme';
import type { SyncState } from '../../drafts/draft';
import { Icon, Row, Text } from '../ui';
import { SYNC_APPEARANCE } from './postLabels';

export function SyncStatus({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const { icon, tone } = SYNC_APPEARANCE[state];
  const color = tones[tone].text;
  return (
    <Row gap="xs" style={styles.status}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {t(`posts.sync.${state}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
