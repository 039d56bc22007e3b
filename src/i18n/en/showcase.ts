export const showcase = {
  texts: {
    impact: {
      tabs: {
        counters: 'Counters',
        bio: 'Biography',
        trustees: 'Trustees',
        testimonials: 'Testimonials',
      },
      photo: 'Photo',
      updated: 'Updated {{time}}',
      counters: {
        names: {
          volunteers: 'Volunteers',
          beneficiaries: 'Beneficiaries',
          funded: 'Amount funded',
        },
        labels: { integer: 'Number of people', amount: 'Amount (₹)' },
        edit: 'Change “{{name}}”',
        neverSet: 'Not set yet',
        rosterHint_one: 'The roster has {{count, grouped}} approved volunteer.',
        rosterHint_other:
          'The roster has {{count, grouped}} approved volunteers.',
        ledgerHint: 'The ledger totals {{amount, rupees}}.',
        useRecorded: 'Use this figure',
        explanation:
          'Devotees see these figures in their app. They change only when you change them.',
        formHint: 'Devotees see it as soon as you save.',
        saved: 'Counter updated',
      },
      bio: {
        edit: 'Edit biography',
        write: 'Write the biography',
        photo: 'Photo of the spiritual head',
        empty: 'No biography yet',
        emptyHint: 'Tell devotees about the life of your spiritual head.',
        save: 'Save and publish',
        saved: 'Biography published',
        cleared: 'Devotees see no biography',
        conflict: {
          title: 'Replace the newer biography?',
          replace: 'Replace it with mine',
        },
      },
    },
    trustees: {
      add: 'Add trustee',
      edit: 'Edit trustee',
      saved: 'Trustee saved',
      title: 'Title',
      titleHint: 'Such as Chairperson or Treasurer.',
      empty: 'No trustees yet',
      emptyHint: 'Show devotees who looks after the trust.',
      delete: {
        title: 'Delete the card of {{name}}?',
        message: 'Devotees will no longer see this name and photo.',
        action: 'Delete card',
        done: 'Card deleted',
      },
    },
    testimonials: {
      add: 'Add testimonial',
      added: 'Added to Pending',
      author: 'Devotee’s name',
      text: 'Their words',
      textHint: 'It stays hidden from devotees until it is approved.',
      statuses: {
        pending: 'Pending',
        approved: 'Approved',
        rejected: 'Rejected',
      },
      actions: {
        pending: 'Move to pending',
        approved: 'Approve',
        rejected: 'Reject',
      },
      done: {
        pending: 'Moved to Pending and hidden from devotees',
        approved: 'Approved. Devotees can read it now.',
        rejected: 'Testimonial rejected',
      },
      empty: {
        pending: 'Nothing to review',
        approved: 'None approved yet',
        rejected: 'None rejected',
      },
      emptyHint: 'Devotees send these from their app. You can add one by hand.',
    },
  },
  errors: {
    bio_version_conflict:
      'Someone else saved the biography while you were editing. Saving yours will overwrite their changes.',
    testimonial_rejected:
      'Someone has rejected this testimonial. Move it to Pending first.',
  },
  fieldErrors: {},
};
