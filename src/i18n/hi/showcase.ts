import type { showcase as english } from '../en/showcase';

export const showcase: typeof english = {
  texts: {
    impact: {
      tabs: {
        counters: 'आँकड़े',
        bio: 'जीवनी',
        trustees: 'न्यासी',
        testimonials: 'अनुभव',
      },
      photo: 'फ़ोटो',
      updated: 'पिछला बदलाव: {{time}}',
      counters: {
        names: {
          volunteers: 'स्वयंसेवक',
          beneficiaries: 'लाभार्थी',
          funded: 'सहयोग राशि',
        },
        labels: { integer: 'लोगों की संख्या', amount: 'राशि (₹)' },
        edit: '“{{name}}” बदलें',
        neverSet: 'अभी भरा नहीं गया',
        rosterHint_one: 'सूची में {{count, grouped}} स्वीकृत स्वयंसेवक है।',
        rosterHint_other: 'सूची में {{count, grouped}} स्वीकृत स्वयंसेवक हैं।',
        ledgerHint: 'बही का कुल योग {{amount, rupees}} है।',
        useRecorded: 'यही आँकड़ा भरें',
        explanation: 'ये आँकड़े भक्तों को उनके ऐप में दिखते हैं। ये तभी बदलते हैं जब आप बदलें।',
        formHint: 'सहेजते ही यह भक्तों को दिखेगा।',
        saved: 'आँकड़ा बदल दिया गया',
      },
      bio: {
        edit: 'जीवनी बदलें',
        write: 'जीवनी लिखें',
        photo: 'गुरुजी की फ़ोटो',
        empty: 'अभी जीवनी नहीं लिखी गई',
        emptyHint: 'भक्तों को गुरुजी के जीवन के बारे में बताएँ।',
        save: 'सहेजें और प्रकाशित करें',
        saved: 'जीवनी प्रकाशित हो गई',
        cleared: 'भक्तों को कोई जीवनी नहीं दिखेगी',
        conflict: {
          title: 'नई जीवनी की जगह अपनी रखें?',
          replace: 'मेरी वाली रखें',
        },
      },
    },
    trustees: {
      add: 'न्यासी जोड़ें',
      edit: 'न्यासी का विवरण बदलें',
      saved: 'न्यासी का विवरण सहेजा गया',
      title: 'पद',
      titleHint: 'जैसे अध्यक्ष या कोषाध्यक्ष।',
      empty: 'अभी कोई न्यासी नहीं',
      emptyHint: 'भक्तों को बताएँ कि न्यास की देखरेख कौन करता है।',
      delete: {
        title: '{{name}} का कार्ड हटाएँ?',
        message: 'भक्तों को यह नाम और फ़ोटो अब नहीं दिखेगी।',
        action: 'कार्ड हटाएँ',
        done: 'कार्ड हटा दिया गया',
      },
    },
    testimonials: {
      add: 'अनुभव जोड़ें',
      added: 'लंबित में जोड़ दिया गया',
      author: 'भक्त का नाम',
      text: 'उनके शब्द',
      textHint: 'स्वीकृत होने तक यह भक्तों को नहीं दिखेगा।',
      statuses: {
        pending: 'लंबित',
        approved: 'स्वीकृत',
        rejected: 'अस्वीकृत',
      },
      actions: {
        pending: 'लंबित में डालें',
        approved: 'स्वीकारें',
        rejected: 'अस्वीकारें',
      },
      done: {
        pending: 'लंबित में डाल दिया; भक्तों को नहीं दिखेगा',
        approved: 'स्वीकृत। भक्त अब इसे पढ़ सकते हैं।',
        rejected: 'अनुभव अस्वीकार किया गया',
      },
      empty: {
        pending: 'जाँचने को कुछ नहीं',
        approved: 'अभी कोई स्वीकृत नहीं',
        rejected: 'कोई अस्वीकृत नहीं',
      },
      emptyHint: 'भक्त इन्हें अपने ऐप से भेजते हैं। आप खुद भी जोड़ सकते हैं।',
    },
  },
  errors: {
    bio_version_conflict:
      'आपके लिखते समय किसी और ने जीवनी सहेज दी है। आपकी सहेजने पर उनके बदलाव मिट जाएँगे।',
    testimonial_rejected:
      'किसी ने यह अनुभव अस्वीकार कर दिया है। पहले इसे लंबित में डालें।',
  },
  fieldErrors: {},
};
