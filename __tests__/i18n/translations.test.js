import { en } from '../../src/i18n/en';
import { hi } from '../../src/i18n/hi';

/** Maps each key, with dots, to the names of the values that its text interpolates. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{.*?}}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Hindi has every English key, with the same placeholders', () => {
  // The Hindi singular also covers zero, so it may print a count that the English one spells out.
  const getComparable = texts =>
    Object.fromEntries(
      listPlaceholders(texts).map(([key, names]) => [
        key,
        key.endsWith('_one') ? [] : names,
      ]),
    );

  expect(getComparable(hi)).toEqual(getComparable(en));
});
