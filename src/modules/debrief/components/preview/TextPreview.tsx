import {useMemo} from 'react';
import {FlatList, type ListRenderItem} from 'react-native';
import {Typography} from '@components/Typography';
import {getTextLines} from '../../helpers/export/formatTextSummary';
import type {CodeSummary} from '../../types';

const INITIAL_LINE_COUNT = 32;

// An empty Text has no height, so a blank line holds a space.
const renderLine: ListRenderItem<string> = ({item}) => (
  <Typography variant="bodyMedium" isTabular>
    {item || ' '}
  </Typography>
);

export function TextPreview({summary}: {summary: CodeSummary}) {
  const lines = useMemo(() => getTextLines(summary), [summary]);
  return (
    <FlatList
      data={lines}
      renderItem={renderLine}
      initialNumToRender={INITIAL_LINE_COUNT}
      contentContainerClassName="p-4"
    />
  );
}
