import type { donationForm as english } from '../en/donationForm';

export const donationForm: typeof english = {
  texts: {
    donationForm: {
      editTitle: 'दान बदलें',
      reentryTitle: 'निरस्त करके फिर दर्ज करें',
      reentryNotice:
        'सहेजने पर {{amount, rupees}} का दान निरस्त होगा और उसकी जगह यह दर्ज होगा।',
      amountHint: 'राशि लिखें या कोई एक चुनें',
      overLimit: 'एक दान अधिकतम {{amount, rupees}} का हो सकता है।',
      donorPlaceholder: 'नाम',
      addDonor: '“{{name}}” को नए दानदाता के रूप में जोड़ें',
      changeDonor: 'बदलें',
      addMissingDetails: 'बाक़ी जानकारी जोड़ें',
      detailsHint: 'सब वैकल्पिक है। कर छूट के लिए पता और कर पहचान संख्या चाहिए।',
      idOnFile: '{{idType}} दर्ज है',
      foreignSourceWarning:
        'विदेशी स्रोत के दान के लिए ट्रस्ट का FCRA पंजीकरण ज़रूरी है, और राशि FCRA खाते में ही जानी चाहिए।',
      referencePlaceholder: 'UPI या चेक संख्या, यदि हो',
      moreOptions: 'दान पेटी, काग़ज़ी रसीद, कॉर्पस',
      donationBox: 'दान पेटी का संग्रह',
      donationBoxHint: 'इसका कोई दानदाता नहीं होता और रसीद नहीं बनती।',
      paperReceiptHint:
        'यदि रसीद हाथ से पहले ही लिखी जा चुकी है। दूसरी रसीद नहीं बनेगी।',
      typeHint: 'कॉर्पस तभी चुनें जब दानदाता ने स्वयं ऐसा कहा हो।',
      saveWithReceipt: 'सहेजें और रसीद बनाएँ',
      saved: '{{amount, rupees}} सहेजा गया',
      addAnother: 'एक और जोड़ें',
      cashLimitTitle: 'नकद सीमा से अधिक',
      cashLimitConfirm: 'फिर भी दर्ज करें',
    },
  },
};
