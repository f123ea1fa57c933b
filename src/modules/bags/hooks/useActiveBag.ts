import {useState} from 'react';
import type {Bag} from '../types';
import {useVisitCount} from './useVisitCount';

/**
 * The bag in view, held by id so that a change of order never puts another bag
 * under the finger. A visit starts at the first bag, and a new bag comes into view.
 */
export function useActiveBag(bags: readonly Bag[]) {
  const visitCount = useVisitCount();
  const [activeId, setActiveId] = useState(bags[0]?.id);
  const [jumpCount, setJumpCount] = useState(0);
  const [previous, setPrevious] = useState({bags, visitCount});

  function jumpToBag(bagId: string | undefined) {
    if (bagId !== activeId) {
      setActiveId(bagId);
      setJumpCount(jumpCount + 1);
    }
  }

  if (bags !== previous.bags || visitCount !== previous.visitCount) {
    const addedBag = bags.find(bag =>
      previous.bags.every(({id}) => id !== bag.id),
    );
    const keptBag = bags.find(
      bag => bag.id === activeId && visitCount === previous.visitCount,
    );
    setPrevious({bags, visitCount});
    jumpToBag((addedBag ?? keptBag ?? bags[0])?.id);
  }

  const activeIndex = bags.findIndex(bag => bag.id === activeId);
  return {
    activeIndex: Math.max(0, activeIndex),
    /** Changes whenever `activeIndex` may have changed without a swipe. */
    positionKey: [jumpCount, ...bags.map(bag => bag.id)].join(),
    setActiveId,
    jumpToBag,
  };
}
