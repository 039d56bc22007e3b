import { useNavigation } from '@react-navigation/native';

import { fetchReceiptSettings, hasTrustDetails } from '../../api/receipts';
import type { ReceiptSettingsRead } from '../../api/schema';

/**
 * Each function opens the form for whatever the settings lack, and resolves to the settings once
 * they suffice, or to null if the user closed the form.
 */
export function useReceiptSetup() {
  const navigation = useNavigation();

  async function visitForm(
    name: 'TrustDetailsForm' | 'ReceiptNumberForm',
    settings: ReceiptSettingsRead,
  ) {
    if (!navigation.isFocused()) {
      return settings;
    }
    await new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(name, { settings });
    });
    return fetchReceiptSettings();
  }

  async function requireTrustDetails() {
    let settings = await fetchReceiptSettings();
    if (!hasTrustDetails(settings)) {
      settings = await visitForm('TrustDetailsForm', settings);
    }
    return hasTrustDetails(settings) ? settings : null;
  }

  async function requireReceiptSettings() {
    let settings = await requireTrustDetails();
    if (settings?.needsSequenceConfirmation) {
      settings = await visitForm('ReceiptNumberForm', settings);
    }
    return settings?.needsSequenceConfirmation ? null : settings;
  }

  return { requireTrustDetails, requireReceiptSettings };
}
