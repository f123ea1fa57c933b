import type {ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {Typography} from '@components/Typography';
import {useIsLargeText} from '@hooks/useIsLargeText';
import {messages} from '@locales/messages';
import {getRowStyle} from '../../helpers/codeSheet/getSheetSections';
import {
  formatElapsed,
  startsNewDate,
} from '../../helpers/export/summaryFormatting';
import type {CodeSummary, SummaryField, SummaryRow} from '../../types';
import {TimelineChart} from '../TimelineChart';

const text = messages.debrief.summary;

function SheetHeading({children}: {children: ReactNode}) {
  return (
    <Typography variant="titleMedium" role="heading" className="pb-1 pt-4">
      {children}
    </Typography>
  );
}

function SheetCaption({children}: {children: ReactNode}) {
  return (
    <Typography variant="bodySmall" color="muted" isTabular>
      {children}
    </Typography>
  );
}

function FieldRows({fields}: {fields: readonly SummaryField[]}) {
  const isStacked = useIsLargeText();
  const cellClassName = isStacked ? '' : 'flex-1';
  return fields.map(({label, value}) => (
    <View
      key={label}
      accessible
      className={`border-t border-border py-1 ${
        isStacked ? '' : 'flex-row gap-3'
      }`}>
      <Typography variant="bodyMedium" color="muted" className={cellClassName}>
        {label}
      </Typography>
      <Typography variant="bodyMedium" className={cellClassName}>
        {value}
      </Typography>
    </View>
  ));
}

function SheetHead({summary}: {summary: CodeSummary}) {
  const {sections} = text;
  return (
    <>
      <View className="border-b-2 border-foreground pb-2">
        <Typography variant="titleLarge">{text.title}</Typography>
        <SheetCaption>{summary.startLabel}</SheetCaption>
      </View>
      <SheetHeading>{sections.details}</SheetHeading>
      <FieldRows fields={summary.details} />
      <SheetHeading>{sections.timeline}</SheetHeading>
      <TimelineChart timeline={summary.timeline} />
      <SheetHeading>{sections.measures}</SheetHeading>
      <FieldRows fields={summary.measures} />
      <SheetHeading>{sections.totals}</SheetHeading>
      <FieldRows fields={summary.totals} />
      <SheetHeading>{sections.events}</SheetHeading>
    </>
  );
}

function EventRow({row, hasDate}: {row: SummaryRow; hasDate: boolean}) {
  const style = getRowStyle(row);
  const isStacked = useIsLargeText();
  return (
    <View
      accessible
      className={`border-t border-border py-1 ${
        isStacked ? '' : 'flex-row gap-3'
      }`}>
      <View>
        {hasDate && <SheetCaption>{row.date}</SheetCaption>}
        <Typography variant="bodyMedium" isTabular className="min-w-20">
          {row.time}
        </Typography>
        <SheetCaption>{formatElapsed(row)}</SheetCaption>
      </View>
      <View className={isStacked ? '' : 'flex-1'}>
        <Typography
          variant={style === 'emphasized' ? 'labelLarge' : 'bodyMedium'}
          className={style === 'voided' ? 'line-through' : ''}>
          {row.description}
        </Typography>
        <SheetCaption>
          {[[row.source, ...row.marks].join(' · '), ...row.remarks].join('\n')}
        </SheetCaption>
      </View>
    </View>
  );
}

function SheetFoot({notices}: {notices: readonly string[]}) {
  return (
    <>
      <SheetHeading>{text.sections.signatures}</SheetHeading>
      {text.signers.map(signer => (
        <View key={signer} className="mt-6 border-t border-outline pb-2">
          <SheetCaption>{signer}</SheetCaption>
        </View>
      ))}
      <SheetCaption>{notices.join('\n')}</SheetCaption>
    </>
  );
}

/** The code sheet's content, reflowed: a printed page is unreadable at a phone's width. */
export function SheetPreview({summary}: {summary: CodeSummary}) {
  const {rows} = summary;
  return (
    <FlatList
      data={rows}
      renderItem={({item, index}) => (
        <EventRow
          row={item}
          hasDate={index > 0 && startsNewDate(rows, index)}
        />
      )}
      ListHeaderComponent={<SheetHead summary={summary} />}
      ListEmptyComponent={<SheetCaption>{text.noEvents}</SheetCaption>}
      ListFooterComponent={<SheetFoot notices={summary.notices} />}
      contentContainerClassName="p-4"
    />
  );
}
