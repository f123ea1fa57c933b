import {useMemo} from 'react';
import {FlatList, ScrollView, useWindowDimensions, View} from 'react-native';
import {Typography} from '@components/Typography';
import {
  CSV_COLUMNS,
  getCsvRecords,
  type CsvColumn,
  type CsvRecord,
} from '../../helpers/export/formatCsv';
import type {CodeSummary} from '../../types';

const INITIAL_ROW_COUNT = 20;
const HEADER_INDICES = [0];
/** At the default text size. */
const COLUMN_WIDTHS: Record<CsvColumn, number> = {
  date: 96,
  time: 76,
  elapsedSeconds: 92,
  type: 108,
  event: 220,
  amountGiven: 108,
  unit: 52,
  marks: 160,
  source: 100,
  remarks: 240,
};

function CsvRow({record, isHeader}: {record: CsvRecord; isHeader: boolean}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View
      accessible
      className={`flex-row border-b border-border ${
        isHeader ? 'bg-raised' : ''
      }`}>
      {CSV_COLUMNS.map(column => (
        <View
          key={column}
          className="border-r border-border p-2"
          style={{width: COLUMN_WIDTHS[column] * Math.max(1, fontScale)}}>
          <Typography
            variant={isHeader ? 'labelMedium' : 'bodySmall'}
            isTabular>
            {record[column]}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export function CsvPreview({summary}: {summary: CodeSummary}) {
  const records = useMemo(() => getCsvRecords(summary), [summary]);
  return (
    <ScrollView horizontal>
      <FlatList
        data={records}
        renderItem={({item, index}) => (
          <CsvRow record={item} isHeader={index === 0} />
        )}
        stickyHeaderIndices={HEADER_INDICES}
        initialNumToRender={INITIAL_ROW_COUNT}
      />
    </ScrollView>
  );
}
