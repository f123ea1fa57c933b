import {useSheet} from '@components/sheet/useSheet';
import type {EventContent} from '../../eventContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import type {RecordedEvent} from '../../types';
import {useOpenedAtMs} from './useOpenedAtMs';

export type TapSheetProps = {
  store: CodeLogStore;
  /** The time of the first tap, if another sheet led to this one. */
  tappedAtMs?: number;
};

/** For a sheet. Returns a function that logs `content` at the time of the first tap, and closes the sheet. */
export function useRecordTap({store, tappedAtMs}: TapSheetProps) {
  const {closeSheet} = useSheet();
  const openedAtMs = useOpenedAtMs();

  return (content: EventContent): RecordedEvent => {
    const occurredAtMs = tappedAtMs ?? openedAtMs;
    const result = store.recordEvent({content, source: 'tap', occurredAtMs});
    closeSheet();
    return result;
  };
}
