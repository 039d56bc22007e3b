import type { common as english } from '../en/common';

export const common: typeof english = {
  "texts": {
    "common": {
      "all": "सभी",
      "apply": "लागू करें",
      "back": "वापस",
      "cancel": "रद्द करें",
      "choose": "चुनें",
      "close": "बंद करें",
      "continue": "आगे बढ़ें",
      "delete": "हटाएँ",
      "done": "हो गया",
      "edit": "बदलें",
      "menu": "मेन्यू खोलें",
      "moreActions": "और विकल्प",
      "save": "सहेजें",
      "tryAgain": "फिर कोशिश करें",
      "undo": "वापस लें",
      "loading": "लोड हो रहा है",
      "loadMore": "और दिखाएँ",
      "clearSearch": "खोज मिटाएँ",
      "clearField": "“{{label}}” हटाएँ",
      "optional": "वैकल्पिक",
      "name": "नाम",
      "email": "ई-मेल",
      "phone": "फ़ोन",
      "address": "पता",
      "title": "शीर्षक",
      "date": "तारीख़",
      "status": "स्थिति",
      "yes": "हाँ",
      "no": "नहीं",
      "today": "आज",
      "yesterday": "बीता कल",
      "tomorrow": "आने वाला कल",
      "justNow": "अभी-अभी",
      "callPerson": "{{name}} को फ़ोन करें",
      "emailPerson": "{{name}} को ई-मेल करें",
      "noAppForLink": "इस फ़ोन में इसे खोलने वाला कोई ऐप नहीं है।",
      "roles": {
        "super_admin": "सुपर एडमिन",
        "content_editor": "संपादक",
        "moderator": "मॉडरेटर",
        "devotee": "भक्त"
      },
      "views": {
        "cards": "कार्ड दृश्य",
        "grid": "ग्रिड दृश्य",
        "table": "तालिका दृश्य"
      },
      "periods": {
        "title": "अवधि",
        "today": "आज",
        "thisMonth": "इस महीने",
        "lastMonth": "पिछले महीने",
        "thisTaxYear": "यह कर वर्ष",
        "lastTaxYear": "पिछला कर वर्ष",
        "allTime": "शुरू से",
        "custom": "तारीख़ें चुनें",
        "from": "कब से",
        "to": "कब तक",
        "range": "{{from}} से {{to}}"
      },
      "offline": {
        "title": "ऑफ़लाइन।",
        "lastSync": "पिछला सिंक: {{time}}। बदलाव के लिए कनेक्शन चाहिए।",
        "actionDisabled": "बदलाव के लिए कनेक्शन चाहिए।"
      },
      "states": {
        "failed": "यह लोड नहीं हो सका",
        "forbidden": "आपको इसकी अनुमति नहीं है",
        "deleted": "यह अब मौजूद नहीं है",
        "notSynced": "यह अभी इस फ़ोन पर नहीं है",
        "notSyncedHint": "ऑनलाइन होते ही यह लोड हो जाएगा।",
        "noResults": "कुछ नहीं मिला",
        "noResultsHint": "वर्तनी जाँचें या कोई फ़िल्टर हटाएँ।"
      },
      "discard": {
        "title": "बदलाव छोड़ दें?",
        "message": "यहाँ भरी गई जानकारी सहेजी नहीं गई है।",
        "confirm": "छोड़ दें",
        "cancel": "भरना जारी रखें"
      },
      "crash": {
        "title": "कुछ गड़बड़ हो गई",
        "message": "आपने जो सहेजा था, वह सुरक्षित है।",
        "restart": "न्यास फिर खोलें"
      },
      "export": {
        "action": "निर्यात करें",
        "csv": "CSV फ़ाइल",
        "xlsx": "Excel वर्कबुक",
        "preparing": "फ़ाइल तैयार हो रही है",
        "rowCount_one": "{{count, grouped}} पंक्ति लिखी गई",
        "rowCount_other": "{{count, grouped}} पंक्तियाँ लिखी गईं",
        "nothingCached": "ये पंक्तियाँ अभी इस फ़ोन पर नहीं हैं। ऑनलाइन होने पर निर्यात करें।",
        "partialTitle": "सूची का कुछ हिस्सा निर्यात करें?",
        "partialMessage_one": "आप ऑफ़लाइन हैं और इस फ़ोन पर केवल {{count, grouped}} पंक्ति है। फ़ाइल के नाम में “partial” लिखा होगा।",
        "partialMessage_other": "आप ऑफ़लाइन हैं और इस फ़ोन पर केवल {{count, grouped}} पंक्तियाँ हैं। फ़ाइल के नाम में “partial” लिखा होगा।",
        "partialConfirm": "ये पंक्तियाँ निर्यात करें",
        "ledgerChanged": "निर्यात के दौरान बही बदलती रही। थोड़ी देर बाद फिर कोशिश करें।"
      }
    }
  },
  "errors": {
    "timeout": "सर्वर जवाब देने में बहुत समय ले रहा है।",
    "unreachable": "सर्वर से संपर्क नहीं हो पा रहा। अपना कनेक्शन जाँचें।",
    "unexpected": "कुछ गड़बड़ हो गई। कृपया फिर कोशिश करें।",
    "unauthenticated": "आपका सत्र समाप्त हो गया। फिर साइन इन करें।",
    "forbidden": "आपकी भूमिका में इसकी अनुमति नहीं है। सुपर एडमिन से पूछें।",
    "not_found": "शायद किसी ने इसे हटा दिया है।",
    "method_not_allowed": "ऐप का यह संस्करण सर्वर से मेल नहीं खाता। ऐप अपडेट करें।",
    "id_conflict": "पिछली कोशिश सहेजी जा चुकी है, पर आपके नए बदलाव उसमें नहीं हैं। यह फ़ॉर्म बंद करके उसी प्रविष्टि को बदलें।",
    "concurrent_change": "इसी समय किसी और ने इसे बदला है। जाँचकर फिर कोशिश करें।",
    "too_large": "यह बहुत बड़ा है। फ़ाइल 15 MB तक हो सकती है।",
    "invalid_input": "कुछ जानकारी सुधारनी है। ऊपर के खाने जाँचें।",
    "rate_limited": "बहुत अधिक कोशिशें हुईं। {{minutes}} मिनट बाद फिर कोशिश करें।",
    "internal_error": "सर्वर में कोई समस्या आई। कृपया फिर कोशिश करें।",
    "database_unavailable": "सर्वर का डेटाबेस जवाब नहीं दे रहा। थोड़ी देर में फिर कोशिश करें।",
    "mail_unavailable": "सर्वर ई-मेल नहीं भेज सका। बाद में फिर कोशिश करें।",
    "storage_unavailable": "सर्वर फ़ाइलें नहीं रख पा रहा; शायद उसकी डिस्क भर गई है। सर्वर चलाने वाले को बताएँ।",
    "access_not_granted": "प्रवेश की अनुमति नहीं है",
    "code_incorrect": "यह कोड सही नहीं है। बची कोशिशें: {{remainingAttempts}}।",
    "code_expired": "यह कोड अब नहीं चलेगा। नया कोड मँगाएँ।"
  },
  "fieldErrors": {
    "invalid": "इसे जाँच लें।",
    "missing": "इसे भरें।",
    "string_too_short": "इसे भरें।",
    "string_too_long": "यह बहुत लंबा है।",
    "string_pattern_mismatch": "इसमें ऐसा अक्षर है जो नहीं चल सकता। चिपकाने के बजाय दोबारा लिखें।",
    "greater_than_equal": "यह बहुत कम है।",
    "less_than_equal": "यह सीमा से अधिक है।",
    "invalid_amount": "राशि ऐसे लिखें: 1,100 या 501.50।",
    "invalid_integer": "पूरी संख्या लिखें।",
    "invalid_email": "पता ऐसे लिखें: name@example.org।",
    "invalid_phone": "10 अंकों का नंबर लिखें, या + और देश कोड से शुरू करें।",
    "year_out_of_range": "वर्ष जाँच लें।",
    "not_found": "यह अब मौजूद नहीं है। कोई और चुनें।",
    "invalid_server_address": "पता ऐसे लिखें: nyas.example.org।",
    "https_required": "पता https:// से शुरू होना चाहिए।",
    "server_not_found": "इस पते पर कोई न्यास सर्वर नहीं मिला।"
  }
};
