import i18next from 'i18next';
import { ToWords as EnglishWords } from 'to-words/en-IN';
import { ToWords as HindiWords } from 'to-words/hi-IN';

/** "Five thousand one rupees", in the app's language. */
export function formatAmountInWords(paise: number): string {
  const converter =
    i18next.language === 'hi' ? new HindiWords() : new EnglishWords();
  const words = converter.convert(paise / 100, {
    currency: true,
    doNotAddOnly: true,
  });
  return words.charAt(0) + words.slice(1).toLowerCase();
}
