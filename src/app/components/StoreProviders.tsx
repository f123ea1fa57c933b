import type {ReactNode} from 'react';
import {BagStoreContext} from '@modules/bags/hooks/useBagStore';
import {BedStoreContext} from '@modules/beds/hooks/useBedStore';
import {CodeStoreContext} from '@modules/codes/hooks/useCodeStore';
import {MetronomeContext} from '@modules/codes/hooks/useMetronome';
import {CrrtStoreContext} from '@modules/crrt/hooks/useCrrtStore';
import {DripPresetStoreContext} from '@modules/drips/hooks/useDripPresetStore';
import {ReminderStoreContext} from '@modules/reminders/hooks/useReminderStore';
import {SettingsStoreContext} from '@modules/settings/hooks/useSettings';
import {VoiceSessionContext} from '@modules/voice/hooks/useVoiceSession';
import type {Stores} from '../createStores';

type Props = {stores: Stores; children: ReactNode};

export function StoreProviders({stores, children}: Props) {
  return (
    <SettingsStoreContext value={stores.settingsStore}>
      <CodeStoreContext value={stores.codeStore}>
        <VoiceSessionContext value={stores.voiceSession}>
          <BedStoreContext value={stores.bedStore}>
            <BagStoreContext value={stores.bagStore}>
              <DripPresetStoreContext value={stores.dripPresetStore}>
                <CrrtStoreContext value={stores.crrtStore}>
                  <ReminderStoreContext value={stores.reminderStore}>
                    <MetronomeContext value={stores.metronome}>
                      {children}
                    </MetronomeContext>
                  </ReminderStoreContext>
                </CrrtStoreContext>
              </DripPresetStoreContext>
            </BagStoreContext>
          </BedStoreContext>
        </VoiceSessionContext>
      </CodeStoreContext>
    </SettingsStoreContext>
  );
}
