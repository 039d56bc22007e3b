import { findChangedKeys } from '../../../src/components/ui/data/useChangedKeys';

test.each([
  ['a new row animates', 'bc', 'abc', ['a']],
  ['the row after a removed one animates', 'abc', 'ac', ['c']],
  ['a next page does not animate', 'ab', 'abcdefghij', []],
  ['another list does not animate', 'ab', 'cd', []],
])('%s', (_, oldKeys, newKeys, expected) => {
  expect([...findChangedKeys([...oldKeys], [...newKeys])]).toEqual(expected);
});
