// Hermes has no Intl.PluralRules, which i18next needs, and no global crypto, which uuid needs.
import 'intl-pluralrules';

import { install } from 'react-native-quick-crypto';

install();
