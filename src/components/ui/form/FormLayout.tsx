import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../constants/theme';
import { Button } from '../Button';
import { BottomBar, layoutStyles } from '../layout';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { useFormSubmit, type SubmitAction } from './useFormSubmit';

type Props<
  Input extends FieldValues,
  Output,
  Result,
  SecondaryResult,
> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  primaryAction: SubmitAction<Output, Result>;
  secondaryAction?: SubmitAction<Output, SecondaryResult>;
  headerActions?: ReactNode;
}>;

/** A form screen: keeps the focused field and the buttons above the keyboard, and shows failures. */
export function FormLayout<
  Input extends FieldValues,
  Output,
  Result,
  SecondaryResult,
>({
  title,
  form,
  primaryAction,
  secondaryAction,
  headerActions,
  children,
}: Props<Input, Output, Result, SecondaryResult>) {
  const { t } = useTranslation();
  const { submit, runningLabel, failure } = useFormSubmit(form);

  const getButtonProps = <T,>(action: SubmitAction<Output, T>) => ({
    label:
      failure?.canRetry && failure.label === action.label
        ? t('common.tryAgain')
        : action.label,
    requiresOnline: true,
    isLoading: runningLabel === action.label,
    disabled: runningLabel !== null,
    onPress: () => submit(action),
  });

  return (
    <Screen
      title={title}
      leading="close"
      fill="surface"
      actions={headerActions}
    >
      <FormBody
        footer={
          <>
            {failure && (
              <View style={styles.failure}>
                <Notice tone="error" message={failure.text} />
              </View>
            )}
            {secondaryAction && (
              <Button variant="neutral" {...getButtonProps(secondaryAction)} />
            )}
            <Button grow {...getButtonProps(primaryAction)} />
          </>
        }
      >
        {children}
      </FormBody>
    </Screen>
  );
}

/** Scrolling fields above a bar that follows the keyboard. */
export function FormBody({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={layoutStyles.grow}
        contentContainerStyle={[layoutStyles.content, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  failure: { width: '100%' },
});
