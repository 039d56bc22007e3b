// Hermes has no Intl.PluralRules, which i18next needs, and no global crypto, which uuid needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';

import { install } from 'react-native-quick-crypto';

install();
