import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../constants/theme';
import { Column, Logo, Text } from '../ui';
import { OfflineBanner } from '../ui/OfflineBanner';

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

type Props = PropsWithChildren<{
  title: string;
  message: string;
  /** A bold line under the message, such as the e-mail address. */
  emphasis?: string;
  mark?: ReactNode;
  footer?: ReactNode;
  showsOfflineBanner?: boolean;
}>;

export function SignInLayout({
  title,
  message,
  emphasis,
  mark = <Logo />,
  footer,
  showsOfflineBanner = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {showsOfflineBanner && (
        <OfflineBanner message={t('errors.unreachable')} />
      )}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column align="center">
          {mark}
          <Text
            role="heading"
            variant="headline"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          {emphasis && (
            <Text weight="semibold" align="center">
              {emphasis}
            </Text>
          )}
        </Column>
        <Column gap="lg" style={styles.form}>
          {children}
        </Column>
        {footer}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    paddingTop: 72,
  },
  title: { marginTop: spacing.xl, marginBottom: spacing.xs },
  form: { flexGrow: 1 },
}));
