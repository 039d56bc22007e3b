/** Puts an audit entry into the user's words. A name without a text falls back to spaced words. */
import { t } from 'i18next';
import { z } from 'zod';

import { getLinkTargetKind } from '../../api/linkTargets';
import type { AuditEntryRead } from '../../api/schema';
import { formatDate, formatDateTime } from '../../utils/dateFormats';
import { formatNumber, formatRupees } from '../../utils/numbers';
import { formatPhone } from '../../utils/phones';

/** A null value is one that the entry does not have, such as the old value of a new record. */
export type FieldChange = {
  label: string;
  oldText: string | null;
  newText: string | null;
};

type Formatter = (value: unknown, entry: AuditEntryRead) => string;

const approvalsSchema = z.array(
  z.object({
    number: z.string(),
    valid_from: z.string(),
    valid_to: z.string(),
  }),
);

/** "nextRunAt" and "next_run_at" become "Next run at". */
function spaceWords(name: string): string {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function translateName(keyPrefix: string, name: string): string {
  const key: string = `${keyPrefix}.${name}`;
  return t(key, { defaultValue: spaceWords(name) });
}

const buildEnumFormatter = (keyPrefix: string) => (value: unknown) =>
  translateName(keyPrefix, String(value));
const formatPaise = (value: unknown) => formatRupees(Number(value));
const formatDateValue = (value: unknown) => formatDate(String(value));
const formatInstant = (value: unknown) => formatDateTime(String(value));
const formatReference: Formatter = (value, entry) =>
  entry.namesById[String(value)] ?? t('audit.removedRecord');

function formatApprovals(value: unknown): string {
  return approvalsSchema
    .parse(value)
    .map(approval =>
      t('audit.approval', {
        number: approval.number,
        from: formatDate(approval.valid_from),
        to: formatDate(approval.valid_to),
      }),
    )
    .join('; ');
}

function formatLink(value: unknown): string {
  const kind = getLinkTargetKind(String(value));
  return kind ? t(`broadcasts.link.kinds.${kind}`) : String(value);
}

const FORMATTERS_BY_FIELD: Record<string, Formatter> = {
  amount: formatPaise,
  approvals: formatApprovals,
  campaignId: formatReference,
  date: formatDateValue,
  dateFrom: formatDateValue,
  dateTo: formatDateValue,
  donationIds: value => formatNumber(Array.isArray(value) ? value.length : 0),
  donationType: buildEnumFormatter('donations.types'),
  donorId: formatReference,
  funded: formatPaise,
  link: formatLink,
  mergedIntoId: formatReference,
  method: buildEnumFormatter('donations.methods'),
  nextRunAt: formatInstant,
  phone: value => formatPhone(String(value)),
  repeat: buildEnumFormatter('broadcasts.repeats'),
  replacesId: () => t('common.yes'),
  role: buildEnumFormatter('common.roles'),
  sendAt: formatInstant,
  state: buildEnumFormatter('broadcasts.states'),
  status: buildEnumFormatter('volunteers.statuses'),
  target: formatPaise,
  taxIdType: buildEnumFormatter('donors.taxIdTypes'),
  topic: formatReference,
  totalAmount: formatPaise,
};

function formatPlainValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return t(value ? 'common.yes' : 'common.no');
  }
  if (typeof value === 'number') {
    return formatNumber(value);
  }
  return Array.isArray(value) ? value.join(', ') : String(value);
}

function isBlank(value: unknown): boolean {
  return (value ?? '') === '' || (Array.isArray(value) && value.length === 0);
}

export function describeChanges(entry: AuditEntryRead): FieldChange[] {
  const { oldValues, newValues } = entry;

  function formatValue(field: string, values: Record<string, unknown>) {
    if (!(field in values)) {
      return null;
    }
    const format = FORMATTERS_BY_FIELD[field] ?? formatPlainValue;
    return isBlank(values[field])
      ? t('audit.blank')
      : format(values[field], entry);
  }

  return Object.keys({ ...newValues, ...oldValues })
    .filter(field => !isBlank(oldValues[field]) || !isBlank(newValues[field]))
    .map(field => ({
      label: translateName('audit.fields', field),
      oldText: formatValue(field, oldValues),
      newText: formatValue(field, newValues),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** "Donation voided" */
export function describeAction({ entity, action }: AuditEntryRead): string {
  const key: string = `audit.actions.${entity}.${action}`;
  return t(key, { defaultValue: spaceWords(`${entity} ${action}`) });
}

/** Names the changed record. A donation also has its present amount and receipt number. */
export function describeRecord(entry: AuditEntryRead): string {
  if (entry.entity === 'impact_counter') {
    return translateName('audit.fields', entry.entityLabel);
  }
  if (entry.donationAmount === null) {
    return entry.entityLabel;
  }
  return [
    entry.entityLabel || t('donations.donationBox'),
    formatRupees(entry.donationAmount),
    entry.donationReceiptNo,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeActor(entry: AuditEntryRead): string {
  return entry.actorName ?? t('audit.serverActor');
}
