import {createRequiredContext} from '@hooks/createRequiredContext';
import type {VoiceSession} from '../observables/createVoiceSession';

export const [VoiceSessionContext, useVoiceSession] =
  createRequiredContext<VoiceSession>('VoiceSessionContext');
