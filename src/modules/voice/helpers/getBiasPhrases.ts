import biasPhrases from '@assets/voice/biasPhrases.json';
import {DRUGS} from '@modules/catalog/helpers/drugs';

/** Apple's documented limit for `contextualStrings`. */
const MAX_PHRASE_COUNT = 100;

/** The phrases that the recognizer should favor, most important first. */
export function getBiasPhrases(): string[] {
  const drugNames = DRUGS.map(drug => drug.label.toLowerCase());
  return [...new Set([...biasPhrases, ...drugNames])].slice(
    0,
    MAX_PHRASE_COUNT,
  );
}
