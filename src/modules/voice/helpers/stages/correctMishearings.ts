import {findSimilarityEdits} from '../correction/findSimilarityEdits';
import {findTableEdits} from '../correction/findTableEdits';
import type {Edit, Reading} from '../correction/types';
import {readText} from './readText';

function applyEdits(reading: Reading, edits: readonly Edit[]): Reading {
  let text = '';
  let offset = 0;
  for (const {start, end, replacement} of edits) {
    text += reading.text.slice(offset, start) + replacement;
    offset = end;
  }
  return edits.length === 0
    ? reading
    : readText(text + reading.text.slice(offset));
}

/** Replaces misheard words: first those of the table, then unknown words that resemble a drug. */
export function correctMishearings(heard: Reading): Reading {
  const once = applyEdits(heard, findTableEdits(heard));
  // One correction can be the context of another: "shark 200 jewels".
  const twice = once === heard ? once : applyEdits(once, findTableEdits(once));
  return applyEdits(twice, findSimilarityEdits(twice));
}
