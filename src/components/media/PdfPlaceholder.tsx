import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, spacing } from '../../constants/theme';
import { Icon, icons, Text } from '../ui';

/** Stands where the thumbnail of an image would. */
export function PdfPlaceholder({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View style={[useStyles().frame, style]}>
      <Icon icon={icons.FileText} size={40} color="primaryText" />
      <Text variant="small" weight="semibold" color="primaryText">
        PDF
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
}));
