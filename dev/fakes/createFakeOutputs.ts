import {BehaviorSubject} from 'rxjs';
import type {HapticPattern} from '@services/Haptics';
import type {Services} from '@services/Services';
import type {SoundName} from '@services/SoundPlayer';

export type SharedItem = {
  format: 'text' | 'csv' | 'pdf';
  name: string;
  content: string;
};

/** The services that only produce output. Each records what it was asked to do. */
export function createFakeOutputs() {
  const outputs = {
    haptics: [] as HapticPattern[],
    sounds: [] as SoundName[],
    isMetronomePlaying: false,
    isScreenKeptAwake: false,
    sharedItems$: new BehaviorSubject<SharedItem[]>([]),
  };

  async function recordSharedItem(item: SharedItem) {
    outputs.sharedItems$.next([...outputs.sharedItems$.value, item]);
  }

  const services: Pick<
    Services,
    'haptics' | 'keepAwake' | 'sharing' | 'soundPlayer'
  > = {
    haptics: {play: pattern => outputs.haptics.push(pattern)},
    keepAwake: {
      setEnabled: isEnabled => (outputs.isScreenKeptAwake = isEnabled),
    },
    soundPlayer: {
      play: sound => outputs.sounds.push(sound),
      startMetronome: () => (outputs.isMetronomePlaying = true),
      stopMetronome: () => (outputs.isMetronomePlaying = false),
    },
    sharing: {
      shareText: ({title, text}) =>
        recordSharedItem({format: 'text', name: title, content: text}),
      shareCsv: ({fileName, csv}) =>
        recordSharedItem({format: 'csv', name: fileName, content: csv}),
      sharePdf: ({fileName, html}) =>
        recordSharedItem({format: 'pdf', name: fileName, content: html}),
    },
  };

  return {...services, outputs};
}
