import type { donations as english } from '../en/donations';

export const donations: typeof english = {
  "texts": {
    "donations": {
      "tabs": {
        "ledger": "बही",
        "campaigns": "अभियान",
        "donors": "दानदाता",
        "reports": "रिपोर्ट"
      },
      "add": "दान जोड़ें",
      "detailTitle": "दान",
      "count_one": "{{count, grouped}} दान",
      "count_other": "{{count, grouped}} दान",
      "search": "दानदाता, रसीद संख्या या संदर्भ",
      "empty": "इस अवधि में कोई दान नहीं",
      "emptyHint": "दान दर्ज करें और साथ ही उसकी रसीद दें।",
      "exportHint": "आपके फ़िल्टर से मेल खाते दान। अवधि: {{period}}।",
      "donor": "दानदाता",
      "amount": "राशि",
      "method": "माध्यम",
      "paidBy": "भुगतान का माध्यम",
      "campaign": "अभियान",
      "noCampaign": "सामान्य",
      "donationBox": "दान पेटी",
      "type": "दान का प्रकार",
      "taxId": "कर पहचान संख्या",
      "receiptNumber": "रसीद संख्या",
      "paperReceiptNumber": "काग़ज़ी रसीद संख्या",
      "paymentReference": "भुगतान संदर्भ",
      "recordedBy": "दर्ज करने वाले",
      "noReceipt": "रसीद नहीं",
      "voided": "निरस्त",
      "voidedAmount": "निरस्त राशि",
      "methods": {
        "cash": "नकद",
        "upi": "UPI",
        "bank": "बैंक",
        "cheque": "चेक",
        "online": "ऑनलाइन"
      },
      "types": {
        "general": "सामान्य",
        "corpus": "कॉर्पस (स्थायी निधि)",
        "specific_grant": "विशिष्ट अनुदान"
      },
      "void": {
        "action": "यह दान निरस्त करें",
        "title": "{{amount, rupees}} निरस्त करें?",
        "message": "यह बही में निरस्त के रूप में रहेगा और किसी जोड़ में नहीं गिना जाएगा। इसकी रसीद पर VOID छपेगा। इसे वापस नहीं लिया जा सकता।",
        "reason": "निरस्त करने का कारण",
        "confirm": "दान निरस्त करें",
        "done": "दान निरस्त हुआ",
        "voidedOn": "{{time}} को निरस्त"
      }
    },
    "campaigns": {
      "add": "नया अभियान",
      "edit": "अभियान बदलें",
      "saved": "अभियान सहेजा गया",
      "empty": "अभी कोई अभियान नहीं",
      "emptyHint": "किसी उद्देश्य का लक्ष्य तय करें और उसे पूरा होते देखें।",
      "target": "लक्ष्य (₹)",
      "targetHint": "बिना लक्ष्य वाले उद्देश्य के लिए ख़ाली छोड़ें।",
      "active": "दान के लिए खुला",
      "activeHint": "बंद अभियान का जोड़ बना रहता है, पर उसमें नए दान नहीं जुड़ते।",
      "closed": "बंद",
      "targetReached": "लक्ष्य पूरा",
      "ofTarget": "(लक्ष्य {{amount, rupees}})",
      "remaining": "{{amount, rupees}} बाक़ी"
    }
  },
  "errors": {
    "campaign_title_taken": "“{{title}}” नाम का अभियान पहले से है।",
    "campaign_closed": "“{{title}}” बंद है। दूसरा अभियान चुनें या इसे फिर खोलें।",
    "cash_limit_exceeded": "इस दानदाता का दिन भर का नकद {{dayTotalAmount, rupees}} हो जाता है। एक व्यक्ति से एक दिन में {{limitAmount, rupees}} या अधिक नकद लेना क़ानूनन मना है और पूरी राशि जितना जुर्माना लगता है। इसे तभी दर्ज करें जब पैसा लिया जा चुका हो।",
    "donation_has_receipt": "रसीद वाला दान बदला नहीं जा सकता। ग़लती सुधारने के लिए इसे निरस्त करें।",
    "donation_voided": "यह दान निरस्त हो चुका है।",
    "donor_tax_id_conflict": "यह कर पहचान संख्या इस दानदाता की नहीं है। इसे जाँचें या नया दानदाता जोड़ें।"
  },
  "fieldErrors": {
    "date_in_future": "तारीख़ आगे की नहीं हो सकती।",
    "invalid_pan": "यह PAN सही नहीं है। PAN ऐसा होता है: AAAPA1234A।",
    "invalid_tax_id": "4 से 30 अंग्रेज़ी अक्षर और अंक लिखें।",
    "aadhaar_not_stored": "न्यास आधार संख्या नहीं रखता। कोई और पहचान दें।"
  }
};
