import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {applyNextBag} from '../helpers/bagTransitions';
import {formatRate} from '../helpers/formatInfusion';
import type {Bag, NextBag} from '../types';
import {useBagStore} from './useBagStore';

const {toasts} = messages.bags;

/** The changes to `bag`. Each is confirmed by a toast that names the bag and offers Undo. */
export function useBagChange(bag: Bag) {
  const bagStore = useBagStore();
  const showToast = useShowToast();
  const {haptics} = useServices();

  function confirmChange(template: string, rate = '') {
    haptics.play('confirmation');
    showToast({
      message: formatMessage(template, {name: bag.name, rate}),
      action: {
        label: messages.common.undo,
        onPress: () => bagStore.undoChange(bag),
      },
    });
  }

  return {
    changeRate(rateMlH: number) {
      bagStore.changeRate(bag.id, rateMlH);
      const template = rateMlH > 0 ? toasts.running : toasts.paused;
      confirmChange(template, formatRate(rateMlH));
    },
    hangNextBag(nextBag: NextBag) {
      bagStore.hangNextBag(bag.id, nextBag);
      const {rateMlH} = applyNextBag(bag, nextBag);
      const template = rateMlH > 0 ? toasts.nextBag : toasts.nextBagPaused;
      confirmChange(template, formatRate(rateMlH));
    },
    correctVolume(remainingMl: number) {
      bagStore.correctVolume(bag.id, remainingMl);
      confirmChange(toasts.volumeCorrected);
    },
  };
}
