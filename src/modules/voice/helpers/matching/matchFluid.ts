import {createFluidContent} from '@modules/codes/helpers/createContent';
import {
  createRecord,
  findVerbs,
  hasVerbOf,
  isBareName,
  standsAlone,
  type Matcher,
} from './evidence';
import {getVolumeMl, isVolume, MIN_FLUID_ML} from './plausibility';

/** A smaller bare number counts bags or units: "two of saline". */
const MIN_FLUSH_ML = 5;

export const matchFluid: Matcher = statement => {
  // "Saline at 125" is a rate.
  const volume = statement.terms.find(
    ({quantity}, index) =>
      quantity && isVolume(quantity) && !statement.terms[index - 1]?.tags.at,
  )?.quantity;
  const volumeMl = volume && getVolumeMl(volume);
  const isFlush = volume
    ? getVolumeMl(volume) < MIN_FLUID_ML
    : statement.terms.some(
        ({quantity}, index) =>
          quantity &&
          !quantity.unit &&
          quantity.value >= MIN_FLUSH_ML &&
          statement.terms[index + 1]?.tags.of,
      );
  const hasAmount = statement.terms.some(
    ({quantity}) =>
      quantity && (quantity === volume || quantity.unit === 'units'),
  );
  const isEvent =
    hasVerbOf(statement, ['administer', 'start', 'infuse', 'perform']) ||
    (hasAmount && isBareName(statement)) ||
    standsAlone(statement);
  return isEvent && !isFlush && findVerbs(statement, ['stop']).length === 0
    ? [
        createRecord(
          statement,
          createFluidContent(statement.concept.id, volumeMl),
        ),
      ]
    : [];
};
