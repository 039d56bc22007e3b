import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, radius, spacing } from '../../constants/theme';
import { normalizeDigits } from '../../utils/numbers';
import { Text } from '../ui';

type Props = { value: string; length: number; onChange(code: string): void };

/** Boxes under one invisible input, so that paste and the platform's autofill work. */
export function CodeInput({ value, length, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View
        aria-hidden
        style={[styles.boxes, length > 6 && styles.narrowBoxes]}
      >
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.currentBox]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={value}
        // No maxLength: it would cut a pasted sentence before the digits are picked out of it.
        onChangeText={text =>
          onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, length))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  narrowBoxes: { gap: spacing.xs },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  currentBox: { borderWidth: 2, borderColor: colors.primaryText },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
