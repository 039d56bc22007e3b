import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { BottomBar, Notice, ScrollContent } from '../ui';

export type StepProps = { errorText: string | null };

/** A step's body, and its buttons with the last failure above them, where it cannot scroll away. */
export function StepLayout({
  errorText,
  buttons,
  children,
}: PropsWithChildren<StepProps & { buttons: ReactNode }>) {
  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      {errorText && (
        <View style={styles.error}>
          <Notice tone="error" message={errorText} />
        </View>
      )}
      <BottomBar>{buttons}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.lg } });
