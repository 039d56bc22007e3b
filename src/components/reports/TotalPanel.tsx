import { createStyles, radius, spacing } from '../../constants/theme';
import { formatRupees } from '../../utils/numbers';
import { Column, Text } from '../ui';

type Props = { label: string; amount: number; detail: string };

/** The one figure that a screen is about, on the solid blue card. */
export function TotalPanel({ label, amount, detail }: Props) {
  return (
    <Column accessible style={useStyles().panel}>
      <Text variant="small" weight="medium" color="onFill">
        {label}
      </Text>
      <Text
        variant="display"
        color="onFill"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatRupees(amount)}
      </Text>
      <Text variant="small" color="onFill">
        {detail}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryFill,
  },
}));
