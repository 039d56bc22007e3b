import { screen } from '@testing-library/react-native';

import { press, server, waitForSharedFile } from '../support/app';
import {
  createDonation,
  getNextSeq,
  openDonation,
  TRUST_DETAILS,
} from '../support/donations';
import { extractPdfText } from '../support/pdfText';

test('a receipt for ₹5,001 has the next number, the trust and the amount in words', async () => {
  const admin = await server.signIn('super_admin');
  await admin.patch('/settings/receipt', { ...TRUST_DETAILS, nextSeq: 42 });
  await createDonation(admin);
  const adapters = await openDonation(admin);

  await press('Generate receipt');
  await press('Issue receipt');
  await press(/View receipt/);
  await screen.findByText('PDF: TR-2027-00042.pdf');
  await press('Share');

  const text = extractPdfText((await waitForSharedFile(adapters)).content);
  expect(text).toContain('TR-2027-00042');
  expect(text).toContain('Shri Ram Seva Trust Registration E-1234');
  expect(text).toContain('₹5,001.00 Rupees Five Thousand One Only');
  expect(await getNextSeq(admin)).toBe(43);
});
