import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {FieldRow} from '@components/form/FieldRow';

const COLUMN_COUNT = 2;

/** Any number of fields, two to a row. */
export function FieldGrid({children}: {children: ReactNode}) {
  const fields = Children.toArray(children);
  const rowCount = Math.ceil(fields.length / COLUMN_COUNT);
  return (
    <View className="gap-2">
      {Array.from({length: rowCount}, (_, index) => (
        <FieldRow key={index}>
          {fields.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT)}
        </FieldRow>
      ))}
    </View>
  );
}
