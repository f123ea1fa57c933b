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

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

type Props = {
  bags: readonly Bag[];
  activeIndex: number;
  positionKey: string;
  onSwipe: (bagId: string | undefined) => void;
  renderCard: (bag: Bag) => ReactElement;
};

/** Swipeable cards from edge to edge of the screen. Only the active card takes a press. */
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
  const activeId = bags[activeIndex]?.id ?? '';
  const height = heightsById[activeId] ?? INITIAL_CARD_HEIGHT;
  const trailingWidth =
    bags.length > 1 ? CARD_GAP + PEEK_WIDTH : SCREEN_PADDING;
  const cardWidth = width - SCREEN_PADDING - trailingWidth;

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
        scrollEnabled={bags.length > 1}
        itemSize={cardWidth + CARD_GAP}
        renderWindowSize={3}
        animation={{type: 'timing', duration: durationMs}}
        style={{width, height}}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={index => onSwipe(bags[index]?.id)}
        renderItem={({item: bag}) => (
          <View
            pointerEvents={bag.id === activeId ? 'auto' : 'none'}
            className="ml-4"
            style={{width: cardWidth}}>
            <Panel
              onLayout={({nativeEvent}) =>
                recordHeight(bag.id, nativeEvent.layout.height)
              }>
              {renderCard(bag)}
            </Panel>
          </View>
        )}
      />
    </View>
  );
}
