import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Glyph} from '@components/Glyph';
import {Panel} from '@components/Panel';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {useActiveBag} from '../hooks/useActiveBag';
import {useBedBags} from '../hooks/useBedBags';
import type {BagKind} from '../types';
import {BagCard, type BagActions} from './BagCard';
import {BagCarousel} from './BagCarousel';
import {BagListSheet} from './BagListSheet';

type Props = BagActions & {bed: Bed; kind: BagKind; onAdd: () => void};

/** A bed's bags of one kind, for a scroll view with 16 pt of horizontal padding. */
export function BagSection({bed, kind, onAdd, ...actions}: Props) {
  const {openSheet} = useSheet();
  const bags = useBedBags(bed.id, kind);
  const {activeIndex, positionKey, setActiveId, jumpToBag} = useActiveBag(bags);

  if (bags.length === 0) {
    const {title, detail} = messages.bags.empty[kind];
    return (
      <Panel className="flex-row flex-wrap items-center gap-3 px-4 py-3">
        <View className="shrink grow basis-36">
          <Typography variant="titleMedium">{title}</Typography>
          <Typography variant="bodyMedium" color="muted">
            {detail}
          </Typography>
        </View>
        <ActionButton
          icon={Plus}
          label={messages.bags.addBag}
          onPress={onAdd}
        />
      </Panel>
    );
  }
  return (
    <View className="-mt-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Touchable
          accessibilityHint={messages.bags.allBags}
          onPress={() =>
            openSheet(
              <BagListSheet bed={bed} bags={bags} onSelect={jumpToBag} />,
            )
          }
          className="min-h-12 flex-row items-center gap-1">
          <Typography variant="titleMedium" isTabular>
            {formatMessage(messages.bags.position, {
              number: activeIndex + 1,
              count: bags.length,
            })}
          </Typography>
          <Glyph icon={ChevronDown} size={18} />
        </Touchable>
        <ActionButton
          variant="text"
          icon={Plus}
          label={messages.bags.addBag}
          onPress={onAdd}
          className="-mr-3"
        />
      </View>
      <BagCarousel
        positionKey={positionKey}
        bags={bags}
        activeIndex={activeIndex}
        onSwipe={setActiveId}
        renderCard={(bag, isPressable) => (
          <BagCard bag={bag} isPressable={isPressable} bed={bed} {...actions} />
        )}
      />
    </View>
  );
}
