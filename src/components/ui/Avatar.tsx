import { StyleSheet, View } from 'react-native';

import { radius, tones, useColors, type Tone } from '../../constants/theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['cyan', 'success', 'pink', 'violet', 'primary'];
// A letter with the vowel signs of the Indic scripts that follow it, without a trailing virama.
const FIRST_LETTER = /^.[\u093e-\u094c\u0abe-\u0acc]?/u;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const isLatin = /^[a-z]/i.test(name);
  const chosenWords =
    isLatin && words.length > 1 ? [words[0], words.at(-1)] : [words[0]];
  return chosenWords
    .map(word => FIRST_LETTER.exec(word ?? '')?.[0].toUpperCase())
    .join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const charCodeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const tone =
    tones[AVATAR_TONES[charCodeSum % AVATAR_TONES.length] ?? 'primary'];
  const backgroundColor = useColors()[tone.surface];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant={size > 56 ? 'heading' : 'small'}
        weight="semibold"
        color={tone.text}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
