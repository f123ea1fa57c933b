import type {Reading} from '../correction/types';
import {readQuantities} from './readQuantities';
import {tagTerms} from './tagTerms';
import {tokenize} from './tokenize';

/** The stages that run both before and after correction. */
export function readText(text: string): Reading {
  const tokens = tokenize(text);
  return {text, tokens, terms: readQuantities(tagTerms(tokens))};
}
