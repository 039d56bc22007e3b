export const donations = {
  "texts": {
    "donations": {
      "tabs": {
        "ledger": "Ledger",
        "campaigns": "Campaigns",
        "donors": "Donors",
        "reports": "Reports"
      },
      "add": "Add donation",
      "detailTitle": "Donation",
      "count_one": "{{count, grouped}} donation",
      "count_other": "{{count, grouped}} donations",
      "search": "Donor, receipt number or reference",
      "empty": "No donations in this period",
      "emptyHint": "Record a gift and give its receipt in one step.",
      "exportHint": "The donations that match your filters. Period: {{period}}.",
      "donor": "Donor",
      "amount": "Amount",
      "method": "Method",
      "paidBy": "Paid by",
      "campaign": "Campaign",
      "noCampaign": "General",
      "donationBox": "Donation box",
      "type": "Donation type",
      "taxId": "Tax ID",
      "receiptNumber": "Receipt number",
      "paperReceiptNumber": "Paper receipt number",
      "paymentReference": "Payment reference",
      "recordedBy": "Recorded by",
      "noReceipt": "No receipt",
      "voided": "Void",
      "voidedAmount": "Voided amount",
      "methods": {
        "cash": "Cash",
        "upi": "UPI",
        "bank": "Bank",
        "cheque": "Cheque",
        "online": "Online"
      },
      "types": {
        "general": "General",
        "corpus": "Corpus",
        "specific_grant": "Specific grant"
      },
      "void": {
        "action": "Void this donation",
        "title": "Void {{amount, rupees}}?",
        "message": "It stays in the ledger, marked void, and leaves every total. Its receipt is stamped VOID. This can’t be undone.",
        "reason": "Reason for voiding",
        "confirm": "Void donation",
        "done": "Donation voided",
        "voidedOn": "Voided on {{time}}"
      }
    },
    "campaigns": {
      "add": "New campaign",
      "edit": "Edit campaign",
      "saved": "Campaign saved",
      "empty": "No campaigns yet",
      "emptyHint": "Set a target for a cause and watch it fill.",
      "target": "Target (₹)",
      "targetHint": "Leave it empty for a cause with no target.",
      "active": "Open for donations",
      "activeHint": "A closed campaign keeps its total and takes no new donations.",
      "closed": "Closed",
      "targetReached": "Target reached",
      "ofTarget": "of {{amount, rupees}}",
      "remaining": "{{amount, rupees}} to go"
    }
  },
  "errors": {
    "campaign_title_taken": "There is already a campaign called “{{title}}”.",
    "campaign_closed": "“{{title}}” is closed. Choose another campaign, or reopen it.",
    "cash_limit_exceeded": "This donor’s cash for the day comes to {{dayTotalAmount, rupees}}. The law prohibits taking {{limitAmount, rupees}} or more in cash from one person in a day, with a penalty of the whole amount. Record it only if the money has already been received.",
    "donation_has_receipt": "A donation with a receipt can’t be edited. Void it to correct a mistake.",
    "donation_voided": "This donation has been voided.",
    "donor_tax_id_conflict": "That tax ID doesn’t belong to this donor. Check it, or add a new donor."
  },
  "fieldErrors": {
    "date_in_future": "The date can’t be in the future.",
    "invalid_pan": "That isn’t a valid PAN. It looks like AAAPA1234A.",
    "invalid_tax_id": "Use 4 to 30 English letters and digits.",
    "aadhaar_not_stored": "Nyas doesn’t store Aadhaar numbers. Use another ID."
  }
};
