import { Children, type PropsWithChildren, type ReactNode } from 'react';
import type {
  Control,
  FieldError,
  FieldPathByValue,
  FieldValues,
} from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, spacing } from '../../../constants/theme';
import { getFieldErrorText } from '../../../i18n/errorText';
import { Column, Row } from '../layout';
import { Text } from '../Text';

const MIN_FIELD_WIDTH = 150;

/** The props of a field that edits a `Value` of a form. */
export type FieldProps<Input extends FieldValues, Output, Value> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  hint?: string;
};

type Props = PropsWithChildren<{
  label: string;
  hint?: string;
  error?: FieldError;
  accessory?: ReactNode;
}>;

/** The label above a control, and the error or hint under it. */
export function Field({ label, hint, error, accessory, children }: Props) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="small" weight="medium" color="textBody">
          {label}
        </Text>
        {accessory}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({
  error,
  hint,
}: {
  error?: FieldError;
  hint?: string;
}) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="small" color="errorText">
        {getFieldErrorText(error.message)}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

/** Fields side by side, or stacked when they do not fit. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.rowItem, { flexBasis }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  rowItem: { flexGrow: 1, flexShrink: 1 },
});

export const useControlStyles = createStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primaryText,
    outlineColor: colors.primaryText,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.errorText, outlineColor: colors.errorText },
}));
