import {createRequiredContext} from '@hooks/createRequiredContext';
import type {Metronome} from '../observables/createMetronome';

export const [MetronomeContext, useMetronome] =
  createRequiredContext<Metronome>('MetronomeContext');
