export const receipts = {
  texts: {
    documents: {
      print: 'Print',
      share: 'Share',
      previewFailed: 'Couldn’t show this document',
      previewFailedHint: 'You can still print or share it.',
    },
    receipts: {
      title: 'Receipt',
      settings: 'Receipt settings',
      notSet: 'Not set',
      none: 'No receipt yet',
      noneHint: 'Generate one to print, share or e-mail.',
      issued: 'Receipt issued',
      issuedOn: 'Issued {{time}}',
      view: 'View receipt',
      generate: {
        action: 'Generate receipt',
        title: 'Issue a receipt for {{amount, rupees}}?',
        message:
          'It is made out to {{name}} and takes the next number, {{receiptNo}}. After that, the donation can’t be edited.',
        confirm: 'Issue receipt',
        done: 'Receipt {{receiptNo}} issued',
      },
      email: {
        action: 'E-mail',
        title: 'E-mail the receipt',
        message:
          'The trust sends {{receiptNo}} as a PDF, with a note of thanks.',
        address: 'Send to',
        send: 'Send receipt',
        sent: 'Receipt sent to {{email}}',
        sentOn: 'E-mailed to {{email}} on {{time}}',
      },
      batch: {
        screenTitle: 'Missing receipts',
        scope:
          'Donations without a receipt that match the ledger’s search and filters, oldest first.',
        empty: 'No receipts are missing',
        action_one: 'Generate {{count, grouped}} receipt',
        action_other: 'Generate {{count, grouped}} receipts',
        title_one: 'Issue {{count, grouped}} receipt?',
        title_other: 'Issue {{count, grouped}} receipts?',
        message:
          'Numbers start at {{receiptNo}}, in date order. After that, these donations can’t be edited. Keep this screen open until it finishes.',
        confirm: 'Issue receipts',
        progress: '{{doneCount, grouped}} of {{maxCount, grouped}} done',
        stop: 'Stop',
        issued_one: '{{count, grouped}} receipt issued',
        issued_other: '{{count, grouped}} receipts issued',
        skipped_one:
          '{{count, grouped}} donation was skipped. If it still needs a receipt, it is listed below with the reason.',
        skipped_other:
          '{{count, grouped}} donations were skipped. Those that still need a receipt are listed below with the reason.',
      },
      trust: {
        title: 'Trust details',
        empty: 'Receipts need the trust’s details',
        setupHint:
          'These print at the top of every receipt. You only enter them once.',
        add: 'Add trust details',
        edit: 'Edit trust details',
        name: 'Trust name',
        regNumber: 'Registration number',
        pan: 'Trust’s PAN',
        frozen: 'Receipts already issued stay as they are.',
        saveAndContinue: 'Save and continue',
        saved: 'Trust details saved',
      },
      numbers: {
        title: 'Receipt numbers',
        next: 'Next receipt',
        prefix: 'Prefix',
        prefixHint: 'The letters at the start of {{receiptNo}}.',
        nextSeq: 'Next number',
        nextSeqHint:
          'Raise it to continue a paper receipt book. Numbers run on across years and are never used twice.',
        saved: 'The next receipt will be {{receiptNo}}',
        confirmTitle: 'Confirm the next number',
        confirm: 'Confirm number',
        restored: 'Nyas was restored from a backup',
        restoredHint:
          'The backup’s next number is {{nextSeq}}, but donors may hold receipts issued after it was made. Find the last receipt that was handed out, and enter the number that follows it.',
      },
      approval: {
        title: 'Tax approval',
        listTitle: 'Tax approvals',
        listHint:
          'A receipt mentions the donor’s tax deduction only if an approval covers the donation’s date, and never for cash over ₹2,000.',
        question: 'Income-tax approval (80G or section 354)',
        questionHint:
          'With one, receipts tell donors that they can claim a deduction.',
        have: 'We have an approval',
        haveNone: 'We have no approval',
        add: 'Add an approval',
        number: 'Approval number (URN)',
        issueDate: 'Date of issue',
        validFrom: 'Valid from',
        validTo: 'Valid to',
        sectionCode: 'Section code',
        sectionCodeHint:
          'As on the approval order. It goes into the yearly statement.',
        current: 'In force',
        expired: 'Expired',
        upcoming: 'Starts later',
        saved: 'Approval saved',
        remove: 'Remove approval',
        removeTitle: 'Remove this approval?',
        removeMessage:
          'New receipts and the yearly statement for its dates will no longer mention it. Keep an expired approval, and add its renewal beside it.',
        removed: 'Approval removed',
      },
    },
    donors: {
      search: 'Name, phone, e-mail or PAN',
      views: {
        all: 'A to Z',
        top: 'Top donors',
        duplicates: 'Likely duplicates',
      },
      empty: 'No donors yet',
      emptyHint: 'A donor appears here with their first donation.',
      noDuplicates: 'No likely duplicates',
      noDuplicatesHint:
        'Donors who share a name, phone or e-mail show up here.',
      noOthers: 'No other donors',
      noContact: 'No contact details',
      noDonations: 'No donations under this name',
      edit: 'Edit donor',
      saved: 'Donor saved',
      taxIdType: 'Type of ID',
      taxIdTypes: {
        pan: 'PAN',
        passport: 'Passport',
        voter_id: 'Voter ID',
        driving_licence: 'Driving licence',
        foreign_tax_number: 'Foreign tax number',
      },
      foreignSource: 'Foreign source',
      foreignSourceHint: 'Not an Indian citizen, wherever they live.',
      incomplete:
        'The yearly statement needs both a tax ID and an address for each donor.',
      addDetails: 'Add the missing details',
      samePerson: 'Is this the same person?',
      history: 'Giving history',
      statements: 'Statements',
      statement: 'Statement {{year}}',
      taxYear: 'Tax year {{year}}',
      merge: {
        action: 'Merge with another donor',
        searchTitle: 'Merge with…',
        title: 'Merge donors',
        choose: 'Which record do you want to keep?',
        hint: 'The record you keep gets all the donations, and any details it lacks. Receipts already issued stay as they are.',
        twoTaxIds:
          'These donors have different tax IDs, so they can’t be merged. If one ID is wrong, remove it first.',
        submit: 'Merge',
        confirmTitle: 'Merge into {{name}}?',
        confirmMessage:
          'The other record, {{name}}, is removed and its donations move here. This can’t be undone.',
        done: 'Donors merged',
        distinct: 'Different people',
        distinctDone: 'They won’t be suggested again',
      },
      move: {
        action: 'Move to another donor',
        title: 'Move donation',
        newDonor: 'Add “{{name}}” as a new donor',
        confirmTitle: 'Move {{amount, rupees}} to {{name}}?',
        confirmMessage:
          'It leaves the totals and statements of {{name}}. A receipt already issued stays as it is.',
        done: 'Moved to {{name}}',
      },
    },
  },
  errors: {
    receipt_settings_missing:
      'Add the trust’s name and registration number in Receipt settings first.',
    receipt_sequence_unconfirmed:
      'A backup was restored. Receipts are paused until you confirm the next number.',
    receipt_number_used:
      'Receipts up to number {{highestIssuedSeq}} are already issued. Enter a higher number.',
    unprintable_character:
      'The character “{{character}}” can’t be printed. Remove it from the name, address or other text, and try again.',
    donation_box_has_no_receipt: 'A donation-box collection gets no receipt.',
    donation_has_paper_receipt: 'This donation already has a paper receipt.',
    donation_has_no_receipt: 'Generate the receipt first.',
    donor_tax_id_taken:
      'That tax ID is on record for {{name}}. If they are the same person, merge the two donors.',
    statement_too_long:
      'A statement holds up to {{maxRowCount, grouped}} donations. Export this donor’s donations from the ledger instead.',
  },
  fieldErrors: {
    date_missing: 'Choose a date.',
    choice_missing: 'Choose one.',
    validity_ends_before_start: 'This is before the start.',
    approvals_overlap: 'Another approval covers some of these dates.',
    invalid_prefix: 'Use only English letters, digits and hyphens.',
  },
};
