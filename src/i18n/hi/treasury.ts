import type { treasury as english } from '../en/treasury';

export const treasury: typeof english = {
  texts: {
    reports: {
      taxYear: 'कर वर्ष {{year}}',
      chooseYear: 'कर वर्ष',
      total: 'कुल',
      donationCount: 'दान की संख्या',
      units: {
        thousand: '{{value}}ह.',
        lakh: '{{value}}ला.',
        crore: '{{value}}क.',
      },
      months: {
        month: 'महीना',
        chartView: 'चार्ट देखें',
        export: 'महीनेवार रिपोर्ट निर्यात करें',
        description:
          '{{month}}: {{amount, rupees}}। पिछले वर्ष: {{previousAmount, rupees}}।',
        up: '{{percent}}% अधिक',
        down: '{{percent}}% कम',
        againstYear: 'पिछले वर्ष {{amount, rupees}} था',
        againstDate: 'पिछले वर्ष आज तक {{amount, rupees}} था',
      },
      campaigns: {
        title: 'अभियान के अनुसार',
        export: 'अभियानवार रिपोर्ट निर्यात करें',
      },
      methods: {
        title: 'माध्यम के अनुसार',
        export: 'माध्यमवार रिपोर्ट निर्यात करें',
      },
      day: {
        title: 'दिन का संग्रह',
        hint: 'नकद को बही से मिलाएँ',
        previous: 'पिछला दिन',
        next: 'अगला दिन',
        cash: 'गिनने के लिए नकद',
        total_one: '{{count, grouped}} दान से कुल {{amount, rupees}}',
        total_other: '{{count, grouped}} दान से कुल {{amount, rupees}}',
        byRecorder: 'दर्ज करने वाले के अनुसार',
        imported: 'फ़ाइल से आयात किए गए',
        empty: 'इस दिन कोई दान नहीं',
        emptyHint: 'संग्रह देखने के लिए कोई और दिन चुनें।',
      },
      register: {
        title: 'रसीद रजिस्टर',
        hint: 'ऑडिटर के लिए हर नंबर क्रम से',
        counts_one: '{{count, grouped}} रसीद · {{voidedCount, grouped}} निरस्त',
        counts_other:
          '{{count, grouped}} रसीदें · {{voidedCount, grouped}} निरस्त',
        issuedOn: 'जारी करने की तारीख',
        donationDate: 'दान की तारीख',
        empty: 'इस कर वर्ष में कोई रसीद नहीं',
        emptyHint: 'आपकी बनाई हर रसीद यहाँ दिखेगी।',
      },
    },
    statement: {
      title: 'वार्षिक विवरण',
      hint: 'कर विवरण के लिए दानदाताओं की तैयारी',
      form: 'फ़ॉर्म {{form}}',
      dueOn: 'अंतिम तिथि {{date}}',
      donorsReady_one:
        '{{count, grouped}} में से {{readyCount, grouped}} दानदाता तैयार',
      donorsReady_other:
        '{{count, grouped}} में से {{readyCount, grouped}} दानदाता तैयार',
      donorCount_one: '{{count, grouped}} दानदाता',
      donorCount_other: '{{count, grouped}} दानदाता',
      yearIsRunning: 'यह वर्ष अभी चल रहा है। 31 मार्च के बाद दाखिल करें।',
      repairTitle: 'अधूरे विवरण वाले दानदाता',
      seeAll: 'सभी देखें',
      sharesTitle: 'वर्ष के {{amount, rupees}}',
      checksTitle: 'आपके अकाउंटेंट के लिए',
      none: 'कोई नहीं',
      noDonorsLeft: 'इस सूची में कोई दानदाता नहीं',
      export: 'विवरण निर्यात करें (CSV)',
      empty: 'इस कर वर्ष में कोई दान नहीं',
      emptyHint: 'अगर वे स्प्रेडशीट में हैं, तो पहले उन्हें आयात करें।',
      unconfirmed:
        'फ़ाइल के कॉलम फ़ॉर्म 10BD के अनुसार हैं। पहली बार दाखिल करने से पहले अपने अकाउंटेंट से इसे पोर्टल से मिलवा लें।',
      causes: {
        lacksTaxId: 'पहचान नहीं',
        lacksAddress: 'पता नहीं',
        startsWithFormula: 'शुरू में = + - या @',
      },
      approval: {
        title: '{{amount, rupees}} किसी कर स्वीकृति में नहीं आते',
        action: 'स्वीकृति जोड़ें',
      },
      incomplete: {
        title_one: '{{count, grouped}} दानदाता को छोड़ दें?',
        title_other: '{{count, grouped}} दानदाताओं को छोड़ दें?',
        message:
          'विवरण पूरा होने तक उनके {{amount, rupees}} फ़ाइल में नहीं आएँगे, और इसके बिना वे कर में छूट नहीं ले सकेंगे।',
        confirm: 'इनके बिना निर्यात करें',
      },
      groups: {
        ready: {
          title: 'विवरण में शामिल',
          hint: 'इन दानदाताओं की पहचान और पता दर्ज हैं।',
        },
        needsRepair: {
          title: 'जानकारी अधूरी',
          hint: 'विवरण के लिए हर दानदाता की पहचान और पता चाहिए। जोड़ने के लिए दानदाता पर टैप करें।',
        },
        donationBox: {
          title: 'दान पेटी',
          hint: 'बिना दानदाता का संग्रह विवरण में नहीं आता।',
        },
        anonymous: {
          title: 'गुमनाम दान',
          hint: 'कानून में दानदाता के नाम और पते के बिना दान गुमनाम माना जाता है। दान पेटी भी इसी में आती है।',
        },
        foreignSource: {
          title: 'विदेशी स्रोत',
          hint: 'इन दानों के लिए FCRA पंजीकरण और FCRA खाता ज़रूरी है।',
        },
        prohibitedCash: {
          title: 'दैनिक सीमा से अधिक नकद',
          hint: 'एक व्यक्ति से एक दिन में ₹2,00,000 या अधिक नकद लेना कानूनन मना है।',
        },
        nonDeductibleCash: {
          title: '₹2,000 से बड़े नकद दान',
          hint: '₹2,000 से अधिक के नकद दान पर दानदाता को कर में छूट नहीं मिलती।',
        },
        yearlyCashOverLimit: {
          title: 'वर्ष में ₹2,000 से अधिक नकद',
          hint: 'इन दानदाताओं ने पूरे वर्ष में ₹2,000 से अधिक नकद दिया। अपने अकाउंटेंट से पूछें कि छूट की सीमा इस जोड़ पर लागू होती है या नहीं।',
        },
        withoutApproval: {
          title: 'बिना स्वीकृति',
          hint: 'उन पंक्तियों में धारा कोड और पंजीकरण संख्या खाली रहेंगे।',
        },
      },
    },
    ledgerImport: {
      title: 'बही आयात करें',
      hint: 'स्प्रेडशीट से दान लाएँ',
      row: 'पंक्ति {{number}}',
      stepOf: 'चरण {{number}} / {{total}}: {{name}}',
      unbalancedQuote:
        'पंक्ति {{number}} में एक उद्धरण चिह्न बंद नहीं हुआ है। उसे हटाएँ, या फ़ाइल को Excel वर्कबुक के रूप में सहेजें।',
      retryIsSafe:
        'सर्वर ने जवाब नहीं दिया। दोबारा कोशिश करना सुरक्षित है: कोई दान दो बार नहीं जुड़ेगा।',
      steps: {
        file: 'फ़ाइल',
        columns: 'कॉलम',
        review: 'जाँच',
      },
      file: {
        title: 'अपनी स्प्रेडशीट लाएँ',
        choose: 'फ़ाइल चुनें',
        chooseAgain: 'फ़ाइल फिर से चुनें',
        change: 'फ़ाइल बदलें',
        limits: 'Excel या CSV, अधिकतम 1,00,000 पंक्तियाँ और 15 MB।',
        points: {
          format: {
            title: 'जैसी आप रखते हैं, वैसी ही',
            message:
              'हर पंक्ति में तारीख (पहले दिन), नाम और राशि होनी चाहिए। आपके अपने शीर्षक चलेंगे।',
          },
          preview: {
            title: 'पहले आप जाँचेंगे',
            message:
              'आपकी पुष्टि तक कुछ नहीं जुड़ता, और बाद में पूरा आयात निरस्त किया जा सकता है।',
          },
          repeat: {
            title: 'दोहराना सुरक्षित है',
            message: 'अगले हफ़्ते की लंबी प्रति से केवल नई पंक्तियाँ जुड़ेंगी।',
          },
        },
      },
      progress: {
        sending: 'फ़ाइल भेजी जा रही है, {{percent}}%',
        reading: 'पंक्तियाँ पढ़ी जा रही हैं',
        importing: 'दान जोड़े जा रहे हैं',
      },
      columns: {
        hint: 'देखें कि किस कॉलम में क्या है। बदलने के लिए उस पर टैप करें।',
        sheet: 'शीट',
        sheetHint: 'केवल यही शीट आयात होगी। बाकी हर शीट के लिए आयात दोहराएँ।',
        missing: 'इनके लिए कॉलम चुनें: {{fields}}।',
        defaultMethod: 'जिन पंक्तियों में माध्यम नहीं है, उनका माध्यम',
        methodHint: 'फ़ाइल में माध्यम का कॉलम नहीं है। आगे बढ़ने के लिए माध्यम चुनें।',
        question: '“{{title}}” में क्या है?',
        unnamed: 'कॉलम {{letters}}',
        noSamples: 'शुरुआती पंक्तियों में खाली',
      },
      fields: {
        none: 'आयात नहीं होगा',
        date: 'तारीख',
        donorName: 'दानदाता का नाम',
        amount: 'राशि',
        method: 'भुगतान का माध्यम',
        campaign: 'अभियान',
        paperReceiptNo: 'कागज़ी रसीद नंबर',
        donorTaxId: 'पैन',
        donorAddress: 'पता',
        donorPhone: 'फ़ोन',
        donorEmail: 'ई-मेल',
        paymentReference: 'भुगतान संदर्भ',
        donationType: 'दान का प्रकार',
        currency: 'मुद्रा',
        status: 'निरस्त है या नहीं',
      },
      review: {
        newCount_one: '{{count, grouped}} नया दान',
        newCount_other: '{{count, grouped}} नए दान',
        confirm_one: '{{count, grouped}} दान आयात करें',
        confirm_other: '{{count, grouped}} दान आयात करें',
        duplicates: 'पहले से बही में, छोड़े गए',
        newDonors: 'नए दानदाता',
        newCampaigns: 'नए अभियान',
        samples: 'शुरुआती पंक्तियाँ, जैसी पढ़ी गईं',
        warnings: 'एक नज़र डाल लें',
        errors_one: '{{count, grouped}} सुधार ज़रूरी है',
        errors_other: '{{count, grouped}} सुधार ज़रूरी हैं',
        errorsHint:
          'कुछ भी आयात नहीं हुआ है। अपनी स्प्रेडशीट में ये पंक्तियाँ सुधारें, फिर उसे दोबारा चुनें।',
        unlisted: 'और {{count, grouped}} अन्य',
        nothingNew: 'आयात के लिए कुछ नया नहीं',
        allKnown_one: 'फ़ाइल का दान पहले से बही में है।',
        allKnown_other: 'सभी {{count, grouped}} दान पहले से बही में हैं।',
        noRows: 'शीर्षकों के नीचे कोई दान नहीं है।',
      },
      done: {
        title_one: '{{count, grouped}} दान आयात हुआ',
        title_other: '{{count, grouped}} दान आयात हुए',
        message:
          '{{amount, rupees}} अब बही में हैं। गलती हुई हो तो “पिछले आयात” से इसे निरस्त करें।',
      },
      history: {
        title: 'पिछले आयात',
        empty: 'अभी तक कोई आयात नहीं',
        emptyHint: 'स्प्रेडशीट में रखे दान यहाँ लाएँ।',
      },
      void: {
        action: 'यह आयात निरस्त करें',
        title_one: '{{count, grouped}} दान निरस्त करें?',
        title_other: '{{count, grouped}} दान निरस्त करें?',
        message:
          '“{{fileName}}” के सभी दान निरस्त होकर हर जोड़ से हट जाएँगे, और उनकी रसीदों पर VOID की मुहर लगेगी। इसे पलटा नहीं जा सकता, पर फ़ाइल दोबारा आयात की जा सकती है।',
        confirm: 'आयात निरस्त करें',
        done: 'आयात निरस्त हुआ',
      },
      issues: {
        missing_column: '“कॉलम” पर लौटकर वह कॉलम चुनें जिसमें यह है।',
        missing_value: 'यह खाना खाली है।',
        invalid_value: 'यह मान्य नहीं है। इसे सुधारें, खाना खाली करें, या कॉलम छोड़ दें।',
        too_long: 'यह बहुत लंबा है।',
        too_many_cells:
          'इस पंक्ति में शीर्षकों से अधिक खाने हैं। शायद किसी अल्पविराम से राशि या पता बँट गया है।',
        ditto_mark: '“वही” के चिह्न की जगह पूरा मान लिखें।',
        unreadable_text:
          'स्प्रेडशीट में यह मान बिगड़ गया है। खाना जाँचें और फ़ाइल को Excel वर्कबुक के रूप में सहेजें।',
        invalid_date: 'यह सही तारीख नहीं है। इसे 13/05/2026 की तरह लिखें।',
        date_month_first: 'यहाँ महीना पहले लिखा है। पूरे कॉलम में दिन पहले लिखें।',
        date_swapped:
          'लगता है स्प्रेडशीट ने दिन और महीना उलट दिए हैं। इस कॉलम की तारीखें 5 Apr 2026 की तरह लिखें।',
        date_in_future: 'यह तारीख भविष्य की है।',
        invalid_amount: 'राशि रुपयों में लिखें, जैसे 1,100 या 501.50।',
        amount_not_positive: 'राशि शून्य से अधिक होनी चाहिए।',
        amount_too_large: 'एक दान अधिकतम ₹10,00,00,000 का हो सकता है।',
        unknown_method: 'नकद, UPI, बैंक, चेक या ऑनलाइन में से एक लिखें।',
        aadhaar_not_stored: 'न्यास आधार नंबर नहीं रखता। यह खाना खाली करें।',
        paper_number_conflict:
          'टकराव: बही में यह नंबर दूसरे दान पर है, {{date}} को {{amount, rupees}}। दोनों में से एक को सुधारें।',
        cash_limit_exceeded:
          '{{date}} को इस दानदाता का नकद {{amount, rupees}} होता है, जो कानूनन मना है। पंक्ति रखी जाएगी।',
        possible_duplicate:
          'बही में यही तारीख, नाम और राशि दूसरे माध्यम या रसीद नंबर के साथ हैं। पंक्ति रखी जाएगी।',
        paper_number_repeated:
          'यही रसीद नंबर एक और पंक्ति में भी है। दोनों रखी जाएँगी।',
        matches_voided: 'छोड़ी गई: यह दान बही में निरस्त किया जा चुका है।',
        marked_void: 'छोड़ी गई: फ़ाइल में यह निरस्त लिखी है।',
        not_a_donation: 'छोड़ी गई: इसमें तारीख और राशि नहीं हैं।',
        total_mismatch: 'इस जोड़ के ऊपर के दान मिलाकर {{amount, rupees}} होते हैं।',
      },
    },
  },
  errors: {
    unreadable_ledger:
      'न्यास यह फ़ाइल नहीं पढ़ सका। इसे बिना पासवर्ड के Excel वर्कबुक या CSV के रूप में सहेजकर फिर कोशिश करें।',
    ledger_too_large:
      'यह फ़ाइल बहुत बड़ी है। एक आयात में अधिकतम 1,00,000 पंक्तियाँ आती हैं; शीट को बाँटें या CSV के रूप में सहेजें।',
    import_voided: 'यह आयात पहले ही निरस्त हो चुका है।',
  },
  fieldErrors: {},
};
