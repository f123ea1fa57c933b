import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Panel} from '@components/Panel';
import {useMotionDurationMs} from '@hooks/useMotionDurationMs';
import type {Bag} from '../types';

const SCREEN_PADDING = 16;
const CARD_GAP = 8;
/** The visible width of the next card. */
const PEEK_WIDTH = 20;
const INITIAL_CARD_HEIGHT = 214;
const SWIPE_THRESHOLD = 12;
/** In cards: about one point. */
const SETTLED_TOLERANCE = 0.003;
/** A released card settles nearest to where its velocity would take it in this time. */
const SNAP_MOMENTUM_S = 0.2;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

type Props = {
  bags: readonly Bag[];
  activeIndex: number;
  positionKey: string;
  onSwipe: (bagId: string) => void;
  /** `isPressable` is true only for the active card, at rest. */
  renderCard: (bag: Bag, isPressable: boolean) => ReactElement;
};

/** Swipeable cards from edge to edge of the screen. */
export function BagCarousel({
  bags,
  activeIndex,
  positionKey,
  onSwipe,
  renderCard,
}: Props) {
  const {width} = useSafeAreaFrame();
  const durationMs = useMotionDurationMs();
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [isSettled, setIsSettled] = useState(true);
  const activeId = bags[activeIndex]?.id ?? '';
  const height = heightsById[activeId] ?? INITIAL_CARD_HEIGHT;
  const trailingWidth =
    bags.length > 1 ? CARD_GAP + PEEK_WIDTH : SCREEN_PADDING;
  const cardWidth = width - SCREEN_PADDING - trailingWidth;

  // `onSnapToItem` is not called when a fling overshoots the first or last card.
  function activateNearestCard(progress: number) {
    const index = Math.round(progress);
    const bag = bags[index];
    setIsSettled(Math.abs(progress - index) < SETTLED_TOLERANCE);
    if (bag && bag.id !== activeId) {
      onSwipe(bag.id);
    }
  }

  function recordHeight(bagId: string, cardHeight: number) {
    // A hidden tab measures 0.
    if (cardHeight > 0) {
      setHeightsById(heights => ({...heights, [bagId]: cardHeight}));
    }
  }

  return (
    <View className="-mx-4">
      <Carousel
        // Remounting at `defaultIndex` keeps the active card in view in the same
        // frame as a change of order, which the library corrects a frame later.
        key={positionKey}
        data={[...bags]}
        keyExtractor={bag => bag.id}
        defaultIndex={activeIndex}
        loop={false}
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_S}
        scrollEnabled={bags.length > 1}
        itemSize={cardWidth + CARD_GAP}
        renderWindowSize={3}
        animation={{type: 'timing', duration: durationMs}}
        style={{width, height}}
        onConfigurePanGesture={configurePanGesture}
        onProgressChange={activateNearestCard}
        renderItem={({item: bag}) => (
          <View className="ml-4" style={{width: cardWidth}}>
            <Panel
              onLayout={({nativeEvent}) =>
                recordHeight(bag.id, nativeEvent.layout.height)
              }>
              {renderCard(bag, isSettled && bag.id === activeId)}
            </Panel>
          </View>
        )}
      />
    </View>
  );
}
