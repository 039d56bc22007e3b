/** What the toolbar's buttons do to a Markdown text and its selection. */
export type Selection = { start: number; end: number };
export type EditorState = { text: string; selection: Selection };
export type Edit = (state: EditorState) => EditorState;

const LINE_PREFIX = /^(#{1,6} |> |[-*] |\d+\. )/;
const LINK_SCHEME = 'https://';

function replaceRange(text: string, range: Selection, replacement: string) {
  return text.slice(0, range.start) + replacement + text.slice(range.end);
}

function createCaret(index: number): Selection {
  return { start: index, end: index };
}

// Emphasis must not start or end with a space, and a double tap often selects one.
function trimSelection({ text, selection }: EditorState): Selection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

/** Wraps the selection in `marker`, or unwraps it if it is wrapped already. */
export function toggleMarker(state: EditorState, marker: string): EditorState {
  const { start, end } = trimSelection(state);
  const { text } = state;
  const selectedText = text.slice(start, end);
  if (text.endsWith(marker, start) && text.startsWith(marker, end)) {
    const range = { start: start - marker.length, end: end + marker.length };
    return {
      text: replaceRange(text, range, selectedText),
      selection: { start: range.start, end: end - marker.length },
    };
  }
  return {
    text: replaceRange(text, { start, end }, marker + selectedText + marker),
    selection: { start: start + marker.length, end: end + marker.length },
  };
}

/** Gives each selected line its prefix in place of any other, or removes it if all have it. */
export function toggleLinePrefix(
  { text, selection }: EditorState,
  getPrefix: (lineIndex: number) => string,
): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line, index) =>
    line.startsWith(getPrefix(index)),
  );
  const replacement = lines
    .map(
      (line, index) =>
        (hasPrefix ? '' : getPrefix(index)) + line.replace(LINE_PREFIX, ''),
    )
    .join('\n');
  return {
    text: replaceRange(text, { start, end }, replacement),
    selection: createCaret(start + replacement.length),
  };
}

/** Makes the selection, or else `defaultLabel`, a link, and leaves the caret in its address. */
export function insertLink(
  state: EditorState,
  defaultLabel: string,
): EditorState {
  const range = trimSelection(state);
  const label = state.text.slice(range.start, range.end) || defaultLabel;
  const opening = `[${label}](${LINK_SCHEME}`;
  return {
    text: replaceRange(state.text, range, `${opening})`),
    selection: createCaret(range.start + opening.length),
  };
}

/** Inserts an uploaded picture as a paragraph after the selection. */
export function insertImage(
  { text, selection }: EditorState,
  fileKey: string,
): EditorState {
  const textBefore = text.slice(0, selection.end).trimEnd();
  const head = `${textBefore && `${textBefore}\n\n`}![](media:${fileKey})\n\n`;
  return {
    text: head + text.slice(selection.end).replace(/^\n+/, ''),
    selection: createCaret(head.length),
  };
}

/** Returns the key in an image address that `insertImage` wrote, or null for any other address. */
export function parseFileKey(imageUrl: string): string | null {
  return /^media:([0-9a-f]{32})$/.exec(imageUrl)?.[1] ?? null;
}
