import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Typography} from '@components/Typography';
import {formatClockTime, formatDay} from '@helpers/formatTimestamp';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {describeBagChange} from '../helpers/describeBagChange';
import {useBagStore} from '../hooks/useBagStore';
import type {Bag} from '../types';

const PAGE_SIZE = 20;

/** The latest changes first, under day headings, read one page at a time. */
export function BagHistory({bag}: {bag: Bag}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nowMs = useServices().clock.getNowMs();
  const rows = useBagStore()
    .readChanges(bag, visibleCount)
    .map(change => ({
      ...describeBagChange(bag, change),
      day: formatDay(change.at, nowMs),
      time: formatClockTime(change.at),
    }));

  return (
    <>
      {rows.map(({day, time, title, detail}, index) => (
        <View key={index} className="gap-2">
          {day !== rows[index - 1]?.day && (
            <Typography variant="labelLarge" color="muted" role="heading">
              {day}
            </Typography>
          )}
          <View accessible className="flex-row gap-4">
            <Typography variant="titleMedium" isTabular>
              {time}
            </Typography>
            <View className="flex-1">
              <Typography variant="titleMedium">{title}</Typography>
              <Typography variant="bodyMedium" color="muted">
                {detail}
              </Typography>
            </View>
          </View>
        </View>
      ))}
      {bag.changeCount > visibleCount && (
        <ActionButton
          variant="text"
          label={messages.bags.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
