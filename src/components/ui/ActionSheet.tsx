import type { ComponentProps } from 'react';

import { ActionRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Omit<ComponentProps<typeof ActionRow>, 'onPress'> & {
  onPress(): void;
};

/** Runs one action and closes. A false entry is skipped, so an action can be conditional. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: (SheetAction | false)[] }) {
  return (
    <Sheet hasFullWidthRows {...sheetProps}>
      {actions.map(
        action =>
          action && (
            <ActionRow
              key={action.label}
              {...action}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
