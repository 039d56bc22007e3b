import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStyles,
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
} from '../../constants/theme';
import { Column, Row, Text } from '../ui';

const STEPS = ['file', 'columns', 'review'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(step);
  const label = t('ledgerImport.stepOf', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`ledgerImport.steps.${step}`),
  });
  return (
    <Row
      accessible
      aria-label={label}
      aria-live="polite"
      align="flex-start"
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <Column key={name} grow gap="xs">
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <Text
            variant="caption"
            weight={name === step ? 'semibold' : 'regular'}
            color={name === step ? 'primaryText' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {`${index + 1}. ${t(`ledgerImport.steps.${name}`)}`}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  steps: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primaryFill },
}));
