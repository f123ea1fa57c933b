import {Dimensions} from 'react-native';
import {SECOND_MS} from '@helpers/timeUnits';
import type {PermissionName, PermissionStatus} from '@services/Permissions';
import {writeSampleData} from '../sampleData/writeSampleData';
import type {PreviewServices} from './createPreviewServices';
import scriptedCode from './scriptedCode.json';

const SCRIPT_STEP_MS = 1200;

export type DevControls = ReturnType<typeof createDevControls>;

/** What the panel, the browser tests and the console (`devControls`) can do to the fakes. */
export function createDevControls(
  services: PreviewServices,
  relaunchApp: () => void,
) {
  const {appLifecycle, clock, permissions, speechRecognizer, storage} =
    services;

  return {
    services,
    relaunchApp,
    emitTranscript: speechRecognizer.emitTranscript,
    emitPartialTranscript: (text: string) =>
      speechRecognizer.emitEvent({type: 'partial', text}),
    advanceClock: clock.advance,
    setClock: clock.setTime,

    /** Speaks a VF arrest into the active code, advancing the clock between phrases. */
    async playScriptedCode(stepMs = SCRIPT_STEP_MS) {
      for (const {delaySeconds, text} of scriptedCode) {
        clock.advance(delaySeconds * SECOND_MS);
        speechRecognizer.emitTranscript(text);
        await new Promise(resolve => setTimeout(resolve, stepMs));
      }
    },

    /** Changes a permission as the system settings do, with the app in the background. */
    setPermission(name: PermissionName, status: PermissionStatus) {
      appLifecycle.isForeground$.next(false);
      permissions.statuses[name] = status;
      appLifecycle.isForeground$.next(true);
    },

    /** Sets the text scale that layouts read. react-native-web has no way to report one. */
    setFontScale(fontScale: number) {
      Dimensions.get('window').fontScale = fontScale;
      relaunchApp();
    },

    setWritesFailing(areWritesFailing: boolean) {
      storage.state.areWritesFailing = areWritesFailing;
    },

    /** Replaces all stored data. */
    loadSampleData() {
      storage.clear();
      writeSampleData(services);
      relaunchApp();
    },
  };
}
