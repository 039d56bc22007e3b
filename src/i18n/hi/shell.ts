import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  texts: {
    shell: {
      home: 'होम',
      more: 'और',
      withCount: '{{label}}, {{count}} बाक़ी',
      modules: {
        Dashboard: 'डैशबोर्ड',
        Donations: 'दान',
        Users: 'उपयोगकर्ता',
        Volunteers: 'स्वयंसेवक',
        Inbox: 'इनबॉक्स',
        Registrations: 'पंजीकरण',
        Events: 'कार्यक्रम',
        Broadcasts: 'सूचनाएँ',
        Articles: 'लेख',
        Comments: 'टिप्पणियाँ',
        News: 'समाचार और संग्रह',
        Gallery: 'गैलरी',
        Impact: 'प्रभाव और परिचय',
        Settings: 'सेटिंग',
      },
      groups: {
        people: 'लोग',
        programmes: 'आयोजन',
        publishing: 'प्रकाशन',
      },
    },
    signIn: {
      useAnotherEmail: 'दूसरा ई-मेल इस्तेमाल करें',
      email: {
        title: 'न्यास में साइन इन करें',
        message: 'हम आपको ई-मेल पर एक बार चलने वाला कोड भेजेंगे।',
        submit: 'कोड भेजें',
        sessionEnded: 'आप साइन आउट हो गए हैं। जारी रखने के लिए फिर साइन इन करें।',
      },
      code: {
        title: 'अपना ई-मेल देखें',
        message: 'हमने {{codeLength}} अंकों का कोड यहाँ भेजा है',
        titleWithoutMail: 'अपना कोड लिखें',
        messageWithoutMail: 'इस पते के लिए {{codeLength}} अंकों का कोड चाहिए',
        mailDown: 'सर्वर ई-मेल नहीं भेज सका। सर्वर चलाने वाले आपके लिए कोड बना सकते हैं।',
        label: 'साइन-इन कोड',
        submit: 'साइन इन करें',
        resend: 'नया कोड भेजें',
        resendIn: 'नया कोड {{time}} में भेज सकेंगे',
      },
      denied: {
        title: 'प्रवेश की अनुमति नहीं है',
        message:
          'न्यास ट्रस्ट के कार्यकर्ताओं के लिए है। सुपर एडमिन से इस पते को भूमिका देने को कहें',
      },
      server: {
        title: 'आपके ट्रस्ट का सर्वर',
        message: 'जिन्होंने आपके ट्रस्ट के लिए न्यास लगाया है, यह पता उनके पास है।',
        label: 'सर्वर का पता',
        submit: 'जोड़ें',
        current: 'सर्वर: {{address}}',
        change: 'सर्वर बदलें',
      },
      welcome: {
        title: 'न्यास में आपका स्वागत है',
        message: 'आप जो दर्ज करेंगे, उसके साथ आपका नाम दिखेगा।',
        label: 'आपका नाम',
      },
    },
    dashboard: {
      greeting: 'नमस्ते, {{name}}',
      monthTitle: '{{month}} के दान',
      todayAmount: 'आज {{amount, rupees}}',
      dayAmount: '{{date}} को {{amount, rupees}}',
      waiting: 'आपकी प्रतीक्षा में',
      queues: {
        unreadInquiries: 'अनपढ़े संदेश',
        pendingVolunteers: 'लंबित स्वयंसेवक',
        pendingComments: 'लंबित टिप्पणियाँ',
        newRegistrations: 'नए पंजीकरण',
        pendingTestimonials: 'लंबित अनुभव',
      },
    },
    settings: {
      profile: {
        title: 'आपकी प्रोफ़ाइल',
        saved: 'प्रोफ़ाइल सहेजी गई',
      },
      language: {
        title: 'भाषा',
        system: 'फ़ोन जैसी',
        en: 'English',
        hi: 'हिन्दी',
      },
      sessions: {
        title: 'साइन इन किए हुए फ़ोन',
        hint: 'खोए फ़ोन से साइन आउट करें',
        empty: 'कोई फ़ोन साइन इन नहीं है',
        current: 'यह फ़ोन',
        unknownDevice: 'बिना नाम का उपकरण',
        lastSeen: 'पिछला उपयोग: {{time}}',
        revokeTitle: '{{name}} से साइन आउट करें',
        revokeOthers: 'बाक़ी सभी फ़ोन से साइन आउट करें',
        revokeMessage:
          'पहुँच तुरंत बंद हो जाएगी। फिर साइन इन करने के लिए नया ई-मेल कोड लगेगा।',
        revoked: 'साइन आउट हो गया',
      },
      signOut: {
        action: 'साइन आउट करें',
        title: 'न्यास से साइन आउट करें?',
        message: 'ट्रस्ट का डेटा और आपकी निर्यात की हुई फ़ाइलें इस फ़ोन से हट जाएँगी।',
        draftWarning_one:
          '{{count}} मसौदा सर्वर तक नहीं पहुँचा है। साइन आउट करने पर वह मिट जाएगा।',
        draftWarning_other:
          '{{count}} मसौदे सर्वर तक नहीं पहुँचे हैं। साइन आउट करने पर वे मिट जाएँगे।',
        discardDrafts: 'मसौदे मिटाकर साइन आउट करें',
      },
    },
  },
  errors: {},
  fieldErrors: {},
};
