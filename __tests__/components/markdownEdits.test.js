import {
  insertImage,
  insertLink,
  toggleLinePrefix,
  toggleMarker,
} from '../../src/components/markdown/markdownEdits';

// In these texts "«" and "»" enclose the selection.
function applyEdit(markedText, edit) {
  const { text, selection } = edit({
    text: markedText.replace(/[«»]/g, ''),
    selection: {
      start: markedText.indexOf('«'),
      end: markedText.indexOf('»') - 1,
    },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each([
  ['Give «freely»', 'Give **«freely»**'],
  ['«Give »freely', '**«Give»** freely'],
  ['Give **«freely»**', 'Give «freely»'],
  ['Give «»', 'Give **«»**'],
])('bold turns %j into %j', (text, expectedText) => {
  expect(applyEdit(text, state => toggleMarker(state, '**'))).toBe(
    expectedText,
  );
});

test.each([
  ['«»', '1. «»'],
  ['Steps\nS«it\nBrea»the\nEnd', 'Steps\n1. Sit\n2. Breathe«»\nEnd'],
  ['«1. Sit\n2. Breathe»', 'Sit\nBreathe«»'],
  ['## Si«»t', '1. Sit«»'],
])('a numbered list turns %j into %j', (text, expectedText) => {
  expect(
    applyEdit(text, state =>
      toggleLinePrefix(state, index => `${index + 1}. `),
    ),
  ).toBe(expectedText);
});

test.each([
  ['See the «map»', 'See the [map](https://«»)'],
  ['See «»', 'See [link](https://«»)'],
])('a link turns %j into %j', (text, expectedText) => {
  expect(applyEdit(text, state => insertLink(state, 'link'))).toBe(
    expectedText,
  );
});

test.each([
  ['«»', '![](media:key)\n\n«»'],
  ['«One»\n\nTwo', 'One\n\n![](media:key)\n\n«»Two'],
])('a picture turns %j into %j', (text, expectedText) => {
  expect(applyEdit(text, state => insertImage(state, 'key'))).toBe(
    expectedText,
  );
});
