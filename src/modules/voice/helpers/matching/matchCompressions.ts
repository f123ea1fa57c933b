import {
  createCompressionsContent,
  createProcedureContent,
  createPulseCheckContent,
} from '@modules/codes/helpers/createContent';
import {countUnknownWords, hasTag} from '../clauseQueries';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isDefinite,
  type Matcher,
} from './evidence';

export const matchCompressions: Matcher = statement => {
  const {id} = statement.concept;
  const [verb] = findVerbs(statement, ['start', 'resume', 'stop']);
  const isDevice = id === 'mechanicalCpr';
  const isOrdered = findVerbs(statement, ['perform']).some(v => v.tags.order);
  const isDeviceOn =
    isDevice &&
    (hasVerbOf(statement, ['place', 'infuse']) || hasTag(statement, 'on'));
  // "The chest" stands for compressions only in "back on the chest".
  if (
    id === 'chest' &&
    !verb?.tags.resume &&
    !(verb && hasTag(statement, 'on'))
  ) {
    return [];
  }
  if (id === 'pause' || verb?.tags.stop) {
    return [createRecord(statement, createCompressionsContent('pause'))];
  }
  if (!(id === 'start' || verb || isOrdered || isDeviceOn)) {
    return [];
  }
  const start = createRecord(statement, createCompressionsContent('start'));
  return isDevice && !verb?.tags.resume
    ? [createRecord(statement, createProcedureContent(id)), start]
    : [start];
};

export const matchPulseCheck: Matcher = statement => {
  const isEvent =
    hasVerbOf(statement, ['perform', 'start']) ||
    (hasVerbOf(statement, ['stop']) && hasTag(statement, 'topic')) ||
    (!hasVerbOf(statement, ['stop']) &&
      !isDefinite(statement) &&
      countUnknownWords(statement) <= 1);
  const isOver = statement.verbs.some(
    verb => verb.tags.completion && verb.start > statement.head.start,
  );
  return isEvent && !isOver
    ? [createRecord(statement, createPulseCheckContent())]
    : [];
};
