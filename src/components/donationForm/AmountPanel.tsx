import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import {
  createStyles,
  radius,
  spacing,
  useColors,
} from '../../constants/theme';
import { getFieldErrorText } from '../../i18n/errorText';
import { formatAmountInWords } from '../../utils/amountInWords';
import { formatAmount, formatRupees, parseRupees } from '../../utils/numbers';
import { Chip, Row, Text } from '../ui';
import type { DonationForm } from './schema';

const CUSTOMARY_AMOUNTS = [101_00, 501_00, 1100_00, 5001_00];
const MAX_AMOUNT = fieldLimits.DonationCreate.amount.maximum;

export function AmountPanel({ form }: { form: DonationForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amount',
  });
  const amount = parseRupees(field.value);
  const isOverLimit = amount !== null && amount > MAX_AMOUNT;

  function getCaption() {
    if (isOverLimit) {
      return t('donationForm.overLimit', { amount: MAX_AMOUNT });
    }
    if (fieldState.error) {
      return getFieldErrorText(fieldState.error.message);
    }
    return amount ? formatAmountInWords(amount) : t('donationForm.amountHint');
  }

  return (
    <View style={styles.panel}>
      <Text variant="small" weight="medium" color="textBody" align="center">
        {t('donations.amount')}
      </Text>
      <TextInput
        ref={field.ref}
        aria-label={t('donations.amount')}
        inputMode="decimal"
        placeholder="₹0"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={1.3}
        value={field.value && `₹${field.value}`}
        onChangeText={text => field.onChange(text.replace(/₹\s*/g, ''))}
        // Grouping the digits while they are typed would move the caret.
        onBlur={() =>
          amount && !isOverLimit && field.onChange(formatAmount(amount))
        }
        style={styles.input}
      />
      <Text
        aria-live="polite"
        variant="small"
        color={fieldState.error || isOverLimit ? 'errorText' : 'textBody'}
        align="center"
      >
        {getCaption()}
      </Text>
      <Row justify="center" gap="xs" wrap style={styles.chips}>
        {CUSTOMARY_AMOUNTS.map(customaryAmount => (
          <Chip
            key={customaryAmount}
            label={formatRupees(customaryAmount)}
            isSelected={customaryAmount === amount}
            onPress={() => field.onChange(formatAmount(customaryAmount))}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primarySurface,
  },
  input: {
    minHeight: 48,
    padding: 0,
    fontSize: 36,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.primaryText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  chips: { marginTop: spacing.sm },
}));
