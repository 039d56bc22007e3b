export const donationForm = {
  texts: {
    donationForm: {
      editTitle: 'Edit donation',
      reentryTitle: 'Void and re-enter',
      reentryNotice:
        'Saving voids the donation of {{amount, rupees}} and records this one in its place.',
      amountHint: 'Type the amount, or tap one',
      overLimit: 'One donation can be at most {{amount, rupees}}.',
      donorPlaceholder: 'Name',
      addDonor: 'Add “{{name}}” as a new donor',
      changeDonor: 'Change',
      addMissingDetails: 'Add missing details',
      detailsHint:
        'All optional. A tax deduction needs the address and a tax ID.',
      idOnFile: '{{idType}} on file',
      foreignSourceWarning:
        'A foreign-source donation needs the trust’s FCRA registration, and must go into its FCRA account.',
      referencePlaceholder: 'UPI or cheque number, if any',
      moreOptions: 'Donation box, paper receipt, corpus',
      donationBox: 'Donation box collection',
      donationBoxHint: 'It has no donor and gets no receipt.',
      paperReceiptHint:
        'If a receipt was already written by hand. No second one is issued.',
      typeHint: 'Choose Corpus only on the donor’s own direction.',
      saveWithReceipt: 'Save and generate receipt',
      saved: '{{amount, rupees}} saved',
      addAnother: 'Add another',
      cashLimitTitle: 'Over the cash limit',
      cashLimitConfirm: 'Record it anyway',
    },
  },
};
