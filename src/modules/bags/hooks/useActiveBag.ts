import {useState} from 'react';
import type {Bag} from '../types';

/**
 * The bag in view, held by id so that a change of order never puts another bag
 * under the finger. It starts as the first bag and moves to a newly added one.
 */
export function useActiveBag(bags: readonly Bag[]) {
  const [activeId, setActiveId] = useState(bags[0]?.id);
  const [knownBags, setKnownBags] = useState(bags);

  if (bags !== knownBags) {
    const addedBag = bags.find(bag => knownBags.every(({id}) => id !== bag.id));
    const activeBag = bags.find(bag => bag.id === activeId);
    setKnownBags(bags);
    setActiveId((addedBag ?? activeBag ?? bags[0])?.id);
  }

  const activeIndex = bags.findIndex(bag => bag.id === activeId);
  return {activeIndex: Math.max(0, activeIndex), setActiveId};
}
