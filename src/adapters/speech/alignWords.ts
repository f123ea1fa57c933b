import {distance} from 'fastest-levenshtein';

/** How many words a revision may add to the earlier text, as in "amio" to "am I oh". */
const MAX_INSERTED_WORD_COUNT = 4;

type Alignment = {
  /** How many leading words of the hypothesis correspond to the earlier words. */
  wordCount: number;
  /** The edit distance between the two, relative to the length of the earlier text. */
  editRatio: number;
};

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/[.,?!]+$/, '');
}

/**
 * Locates `earlierWords` at the start of `hypothesisWords`. A word count is not
 * enough, because the recognizer revises, splits and joins earlier words.
 */
export function alignWords(
  earlierWords: readonly string[],
  hypothesisWords: readonly string[],
): Alignment {
  const earlier = earlierWords.map(normalizeWord);
  const hypothesis = hypothesisWords.map(normalizeWord);
  const revisionIndex = earlier.findIndex(
    (word, index) => word !== hypothesis[index],
  );
  if (revisionIndex === -1) {
    return {wordCount: earlier.length, editRatio: 0};
  }

  const revisedText = earlier.slice(revisionIndex).join('');
  const maxWordCount = Math.min(
    hypothesis.length,
    earlier.length + MAX_INSERTED_WORD_COUNT,
  );
  let best: {wordCount: number; editCount: number} | undefined;
  for (
    let wordCount = revisionIndex + 1;
    wordCount <= maxWordCount;
    wordCount++
  ) {
    const editCount = distance(
      revisedText,
      hypothesis.slice(revisionIndex, wordCount).join(''),
    );
    // A tie keeps the word as new speech, because it may be a negation.
    if (!best || editCount < best.editCount) {
      best = {wordCount, editCount};
    }
  }
  return {
    wordCount: best?.wordCount ?? revisionIndex,
    editRatio:
      (best?.editCount ?? revisedText.length) /
      Math.max(1, earlier.join('').length),
  };
}
