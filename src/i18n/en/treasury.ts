export const treasury = {
  texts: {
    reports: {
      taxYear: 'Tax year {{year}}',
      chooseYear: 'Tax year',
      total: 'Total',
      donationCount: 'Donations',
      units: {
        thousand: '{{value}}k',
        lakh: '{{value}}L',
        crore: '{{value}}Cr',
      },
      months: {
        month: 'Month',
        chartView: 'Chart view',
        export: 'Export by month',
        description:
          '{{month}}: {{amount, rupees}}. The year before: {{previousAmount, rupees}}.',
        up: 'Up {{percent}}%',
        down: 'Down {{percent}}%',
        againstYear: 'from {{amount, rupees}} the year before',
        againstDate: 'from {{amount, rupees}} by this day last year',
      },
      campaigns: {
        title: 'By campaign',
        export: 'Export by campaign',
      },
      methods: {
        title: 'By method',
        export: 'Export by method',
      },
      day: {
        title: 'Day’s collection',
        hint: 'Count the cash against the ledger',
        previous: 'Previous day',
        next: 'Next day',
        cash: 'Cash to count',
        total_one:
          '{{amount, rupees}} in all, from {{count, grouped}} donation',
        total_other:
          '{{amount, rupees}} in all, from {{count, grouped}} donations',
        byRecorder: 'By who recorded it',
        imported: 'Imported from a file',
        empty: 'No donations on this day',
        emptyHint: 'Choose another day to see its collection.',
      },
      register: {
        title: 'Receipt register',
        hint: 'Every number in order, for the auditor',
        counts_one:
          '{{count, grouped}} receipt · {{voidedCount, grouped}} void',
        counts_other:
          '{{count, grouped}} receipts · {{voidedCount, grouped}} void',
        issuedOn: 'Issued on',
        donationDate: 'Donation date',
        empty: 'No receipts in this tax year',
        emptyHint: 'Each receipt that you generate is listed here.',
      },
    },
    statement: {
      title: 'Yearly statement',
      hint: 'Get donors ready for the tax filing',
      form: 'Form {{form}}',
      dueOn: 'Due {{date}}',
      donorsReady_one:
        '{{readyCount, grouped}} of {{count, grouped}} donor ready',
      donorsReady_other:
        '{{readyCount, grouped}} of {{count, grouped}} donors ready',
      donorCount_one: '{{count, grouped}} donor',
      donorCount_other: '{{count, grouped}} donors',
      yearIsRunning: 'This year is still running. File after 31 March.',
      repairTitle: 'Donors to complete',
      seeAll: 'See all',
      sharesTitle: 'The year’s {{amount, rupees}}',
      checksTitle: 'For your accountant',
      none: 'None',
      noDonorsLeft: 'No donors in this list',
      export: 'Export the statement (CSV)',
      empty: 'No donations in this tax year',
      emptyHint: 'If they are in a spreadsheet, bring them in first.',
      unconfirmed:
        'The file follows Form 10BD’s columns. Ask your accountant to check it against the portal before the first filing.',
      causes: {
        lacksTaxId: 'No ID',
        lacksAddress: 'No address',
        startsWithFormula: 'Starts with = + - or @',
      },
      approval: {
        title: 'No tax approval covers {{amount, rupees}}',
        action: 'Add the approval',
      },
      incomplete: {
        title_one: 'Leave out {{count, grouped}} donor?',
        title_other: 'Leave out {{count, grouped}} donors?',
        message:
          'Their {{amount, rupees}} won’t be in the file until their details are complete, and they can’t claim a deduction without it.',
        confirm: 'Export without them',
      },
      groups: {
        ready: {
          title: 'In the statement',
          hint: 'These donors have an ID and an address.',
        },
        needsRepair: {
          title: 'Needs details',
          hint: 'The statement needs an ID and an address for each donor. Tap a donor to add them.',
        },
        donationBox: {
          title: 'Donation box',
          hint: 'Collections without a donor are not in the statement.',
        },
        anonymous: {
          title: 'Anonymous',
          hint: 'In law, a donation without the donor’s name and address is anonymous. So is the donation box.',
        },
        foreignSource: {
          title: 'Foreign source',
          hint: 'These donations need FCRA registration and the FCRA account.',
        },
        prohibitedCash: {
          title: 'Cash over the daily limit',
          hint: 'The law prohibits taking ₹2,00,000 or more in cash from one person in a day.',
        },
        nonDeductibleCash: {
          title: 'Cash gifts over ₹2,000',
          hint: 'A cash gift over ₹2,000 earns the donor no tax deduction.',
        },
        yearlyCashOverLimit: {
          title: 'Yearly cash over ₹2,000',
          hint: 'These donors gave over ₹2,000 in cash across the year. Ask your accountant whether the deduction limit applies to that sum.',
        },
        withoutApproval: {
          title: 'Without an approval',
          hint: 'Those rows will have no section code or registration number.',
        },
      },
    },
    ledgerImport: {
      title: 'Import a ledger',
      hint: 'Bring in donations from a spreadsheet',
      row: 'Row {{number}}',
      stepOf: 'Step {{number}} of {{total}}: {{name}}',
      unbalancedQuote:
        'Row {{number}} has a quotation mark that is never closed. Remove it, or save the file as an Excel workbook.',
      retryIsSafe:
        'The server didn’t answer. Trying again is safe: no donation is added twice.',
      steps: {
        file: 'File',
        columns: 'Columns',
        review: 'Review',
      },
      file: {
        title: 'Bring in your spreadsheet',
        choose: 'Choose a file',
        chooseAgain: 'Choose the file again',
        change: 'Change file',
        limits: 'Excel or CSV, up to 1,00,000 rows and 15 MB.',
        points: {
          format: {
            title: 'Just as you keep it',
            message:
              'Each row needs a date (day first), a name and an amount. Your own headings are fine.',
          },
          preview: {
            title: 'You check it first',
            message:
              'Nothing is added until you confirm, and you can void the whole import later.',
          },
          repeat: {
            title: 'Safe to repeat',
            message: 'Next week’s longer copy adds only its new rows.',
          },
        },
      },
      progress: {
        sending: 'Sending the file, {{percent}}%',
        reading: 'Reading the rows',
        importing: 'Adding the donations',
      },
      columns: {
        hint: 'Check what each column holds. Tap one to change it.',
        sheet: 'Sheet',
        sheetHint:
          'Only this sheet is imported. Repeat the import for each of the others.',
        missing: 'Choose the column for: {{fields}}.',
        defaultMethod: 'Method for rows that give none',
        methodHint:
          'The file has no method column. Choose a method to continue.',
        question: 'What is in “{{title}}”?',
        unnamed: 'Column {{letters}}',
        noSamples: 'Empty in the first rows',
      },
      fields: {
        none: 'Not imported',
        date: 'Date',
        donorName: 'Donor name',
        amount: 'Amount',
        method: 'Paid by',
        campaign: 'Campaign',
        paperReceiptNo: 'Paper receipt number',
        donorTaxId: 'PAN',
        donorAddress: 'Address',
        donorPhone: 'Phone',
        donorEmail: 'E-mail',
        paymentReference: 'Payment reference',
        donationType: 'Donation type',
        currency: 'Currency',
        status: 'Cancelled or not',
      },
      review: {
        newCount_one: '{{count, grouped}} new donation',
        newCount_other: '{{count, grouped}} new donations',
        confirm_one: 'Import {{count, grouped}} donation',
        confirm_other: 'Import {{count, grouped}} donations',
        duplicates: 'Already in the ledger, skipped',
        newDonors: 'New donors',
        newCampaigns: 'New campaigns',
        samples: 'The first rows, as read',
        warnings: 'Worth a look',
        errors_one: '{{count, grouped}} thing to correct',
        errors_other: '{{count, grouped}} things to correct',
        errorsHint:
          'Nothing has been imported. Correct these rows in your spreadsheet, then choose it again.',
        unlisted: 'and {{count, grouped}} more',
        nothingNew: 'Nothing new to import',
        allKnown_one: 'The file’s donation is already in the ledger.',
        allKnown_other:
          'All {{count, grouped}} donations are already in the ledger.',
        noRows: 'There are no donations under the headings.',
      },
      done: {
        title_one: '{{count, grouped}} donation imported',
        title_other: '{{count, grouped}} donations imported',
        message:
          '{{amount, rupees}} is now in the ledger. If this was a mistake, void it from Past imports.',
      },
      history: {
        title: 'Past imports',
        empty: 'No imports yet',
        emptyHint: 'Bring in the donations that you kept in a spreadsheet.',
      },
      void: {
        action: 'Void this import',
        title_one: 'Void {{count, grouped}} donation?',
        title_other: 'Void {{count, grouped}} donations?',
        message:
          'Everything from “{{fileName}}” is marked void and leaves every total, and its receipts are stamped VOID. This can’t be undone, but you can import the file again.',
        confirm: 'Void import',
        done: 'Import voided',
      },
      issues: {
        missing_column:
          'Go back to Columns and choose the column that holds this.',
        missing_value: 'This cell is empty.',
        invalid_value:
          'This isn’t valid. Correct it, clear the cell, or leave the column out.',
        too_long: 'This is too long.',
        too_many_cells:
          'This row has more cells than there are headings. A comma may have split an amount or an address.',
        ditto_mark: 'Write the value out instead of a ditto mark.',
        unreadable_text:
          'The spreadsheet lost this value. Check the cell, and save the file as an Excel workbook.',
        invalid_date: 'This isn’t a real date. Write it like 13/05/2026.',
        date_month_first:
          'The month comes first here. Put the day first in the whole column.',
        date_swapped:
          'The spreadsheet seems to have swapped day and month. Write the dates in this column like 5 Apr 2026.',
        date_in_future: 'This date is in the future.',
        invalid_amount: 'Write the amount in rupees, like 1,100 or 501.50.',
        amount_not_positive: 'The amount must be more than zero.',
        amount_too_large: 'One donation can be at most ₹10,00,00,000.',
        unknown_method: 'Write one of cash, UPI, bank, cheque or online.',
        aadhaar_not_stored:
          'Nyas doesn’t store Aadhaar numbers. Clear this cell.',
        paper_number_conflict:
          'Conflict: the ledger has this number on a different donation, {{amount, rupees}} on {{date}}. Correct one of the two.',
        cash_limit_exceeded:
          'This donor’s cash on {{date}} comes to {{amount, rupees}}, which the law prohibits. The row is kept.',
        possible_duplicate:
          'The ledger has the same date, name and amount with another method or receipt number. The row is kept.',
        paper_number_repeated:
          'Another row has this receipt number too. Both are kept.',
        matches_voided: 'Left out: this donation was voided in the ledger.',
        marked_void: 'Left out: the file marks it as cancelled.',
        not_a_donation: 'Left out: it has no date and no amount.',
        total_mismatch:
          'The donations above this total add up to {{amount, rupees}}.',
      },
    },
  },
  errors: {
    unreadable_ledger:
      'Nyas can’t read this file. Save it as an Excel workbook or CSV, without a password, and try again.',
    ledger_too_large:
      'This file is too large. An import takes up to 1,00,000 rows; split the sheet, or save it as CSV.',
    import_voided: 'This import has already been voided.',
  },
  fieldErrors: {},
};
