/** Upper bounds in em for Helvetica, Arial and Roboto, by character class. */
const WIDTHS_BY_CHARACTERS: [characters: string, widthEm: number][] = [
  [" ijlI.,:;'|!", 0.29],
  ['ftr()[]/\\-`{}"', 0.36],
  ['abcdeghknopqsuvxyz0123456789_?*', 0.57],
  ['ABEFJKLPSTVXYZ#$+<=>^~&', 0.68],
  ['CDGHNOQRUw', 0.79],
  ['mMW%', 0.95],
  ['\t', 2.3],
];
/** Any other character, in a fallback font. An emoji is the widest. */
const UNKNOWN_WIDTH_EM = 1.4;

const WIDTHS_EM = new Map(
  WIDTHS_BY_CHARACTERS.flatMap(([characters, widthEm]) =>
    [...characters].map(character => [character, widthEm] as const),
  ),
);

/**
 * Estimates where a browser wraps `text` in a box `widthEm` wide, erring toward
 * more lines. The lines concatenate to `text`.
 */
export function splitIntoLines(text: string, widthEm: number): string[] {
  const lines: string[] = [];
  let lineStart = 0;
  let wordStart = 0;
  let lineWidthEm = 0;
  let wordWidthEm = 0;
  let index = 0;

  function endLine(endIndex: number) {
    lines.push(text.slice(lineStart, endIndex));
    wordWidthEm = endIndex === wordStart ? wordWidthEm : 0;
    lineWidthEm = wordWidthEm;
    lineStart = endIndex;
    wordStart = endIndex;
  }

  for (const character of text) {
    const characterWidthEm = WIDTHS_EM.get(character) ?? UNKNOWN_WIDTH_EM;
    const isLineBreak = character === '\n' || character === '\r';
    while (
      !isLineBreak &&
      index > lineStart &&
      lineWidthEm + characterWidthEm > widthEm
    ) {
      endLine(wordStart > lineStart ? wordStart : index);
    }
    index += character.length;
    lineWidthEm += characterWidthEm;
    wordWidthEm += characterWidthEm;
    if (isLineBreak) {
      endLine(index);
    } else if (character === ' ') {
      wordStart = index;
      wordWidthEm = 0;
    }
  }
  return lineStart < text.length ? [...lines, text.slice(lineStart)] : lines;
}
