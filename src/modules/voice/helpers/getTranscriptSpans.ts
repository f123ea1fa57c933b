import {parseTranscript} from './parseTranscript';

/** About two lines of the strip on a 360 pt screen. */
const MAX_VISIBLE_LENGTH = 56;

type TranscriptSpan = {text: string; isTerm: boolean};

function findVisibleStart(text: string): number {
  if (text.length <= MAX_VISIBLE_LENGTH) {
    return 0;
  }
  const earliestIndex = text.length - MAX_VISIBLE_LENGTH;
  return Math.max(earliestIndex, text.indexOf(' ', earliestIndex) + 1);
}

/** The end of the corrected transcript, split at its recognized terms. */
export function getTranscriptSpans(rawText: string): TranscriptSpan[] {
  const {text, highlights} = parseTranscript(rawText, {isTyped: false});
  let index = findVisibleStart(text);
  const spans = index > 0 ? [{text: '…', isTerm: false}] : [];

  for (const {start, end} of highlights.filter(range => range.end > index)) {
    const termStart = Math.max(start, index);
    spans.push(
      {text: text.slice(index, termStart), isTerm: false},
      {text: text.slice(termStart, end), isTerm: true},
    );
    index = end;
  }
  spans.push({text: text.slice(index), isTerm: false});
  return spans.filter(span => span.text !== '');
}
