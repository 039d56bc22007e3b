import type { ErrorCode } from '../../api/errors';
import { broadcasts } from './broadcasts';
import { common } from './common';
import { donationForm } from './donationForm';
import { donations } from './donations';
import { events } from './events';
import { gallery } from './gallery';
import { people } from './people';
import { posts } from './posts';
import { receipts } from './receipts';
import { shell } from './shell';
import { showcase } from './showcase';
import { treasury } from './treasury';

export const en = {
  ...common.texts,
  ...shell.texts,
  ...donations.texts,
  ...donationForm.texts,
  ...receipts.texts,
  ...treasury.texts,
  ...people.texts,
  ...events.texts,
  ...broadcasts.texts,
  ...showcase.texts,
  ...posts.texts,
  ...gallery.texts,
  // The type check fails when the server has an error code without a text.
  errors: {
    ...common.errors,
    ...shell.errors,
    ...donations.errors,
    ...receipts.errors,
    ...treasury.errors,
    ...people.errors,
    ...events.errors,
    ...broadcasts.errors,
    ...showcase.errors,
    ...posts.errors,
    ...gallery.errors,
  } satisfies Record<ErrorCode, string>,
  fieldErrors: {
    ...common.fieldErrors,
    ...shell.fieldErrors,
    ...donations.fieldErrors,
    ...receipts.fieldErrors,
    ...treasury.fieldErrors,
    ...people.fieldErrors,
    ...events.fieldErrors,
    ...broadcasts.fieldErrors,
    ...showcase.fieldErrors,
    ...posts.fieldErrors,
    ...gallery.fieldErrors,
  },
};
