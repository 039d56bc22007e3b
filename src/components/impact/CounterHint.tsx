import { useTranslation } from 'react-i18next';

import type { CounterRead } from '../../api/schema';
import { icons, Note } from '../ui';

/** The roster's or the ledger's own figure, for the counters that have one. */
export function CounterHint({
  counter: { key, recordedValue },
}: {
  counter: CounterRead;
}) {
  const { t } = useTranslation();
  if (recordedValue === null) {
    return null;
  }
  return (
    <Note
      icon={icons.ClipboardList}
      message={
        key === 'funded'
          ? t('impact.counters.ledgerHint', { amount: recordedValue })
          : t('impact.counters.rosterHint', { count: recordedValue })
      }
    />
  );
}
