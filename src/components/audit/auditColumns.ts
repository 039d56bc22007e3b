import { t } from 'i18next';

import type { AuditEntryRead } from '../../api/schema';
import type { ExportColumn } from '../../exports/columns';
import { formatExportTime } from '../people/formatExportTime';
import {
  describeAction,
  describeActor,
  describeChanges,
  describeRecord,
} from './describeEntry';

function joinValues(entry: AuditEntryRead, side: 'oldText' | 'newText') {
  return describeChanges(entry)
    .filter(change => change[side] !== null)
    .map(change => `${change.label}: ${change[side]}`)
    .join('\n');
}

export function getAuditColumns(): ExportColumn<AuditEntryRead>[] {
  return [
    { title: t('audit.time'), getValue: entry => formatExportTime(entry.at) },
    { title: t('audit.actor'), getValue: describeActor },
    { title: t('audit.action'), getValue: describeAction },
    { title: t('audit.record'), getValue: describeRecord },
    {
      title: t('audit.oldValues'),
      getValue: entry => joinValues(entry, 'oldText'),
    },
    {
      title: t('audit.newValues'),
      getValue: entry => joinValues(entry, 'newText'),
    },
  ];
}
