import { StyleSheet } from 'react-native';

import type { TrusteeRead } from '../../api/schema';
import { Card, Column, Text } from '../ui';
import { Portrait } from './Portrait';

export function TrusteeCard({
  trustee: { name, title, photoKey },
  onPress,
}: {
  trustee: TrusteeRead;
  onPress(): void;
}) {
  return (
    <Card label={`${name}, ${title}`} onPress={onPress} style={styles.card}>
      <Portrait photoKey={photoKey} name={name} size={88} />
      <Column>
        <Text weight="semibold" align="center" numberOfLines={3}>
          {name}
        </Text>
        <Text
          variant="small"
          color="textSecondary"
          align="center"
          numberOfLines={3}
        >
          {title}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center' },
});
