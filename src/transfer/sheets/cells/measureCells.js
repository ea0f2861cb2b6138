import { parseMeasure, plainDigits } from '../../../utilities';
import { spellOutNumber } from './numberCells';

const unitsOf = entries =>
  new Map(
    entries.flatMap(([names, factor, storedUnit]) =>
      names.split(' ').map(name => [name, { factor, storedUnit }])
    )
  );

/** For each measure: the units that people write, how they convert, and the field that may name one. */
export const MEASURES = {
  lengthValue: {
    unitKey: 'lengthUnit',
    units: unitsOf([
      ['cm centimeters centimetres', 1, 'cm'],
      ['mm millimeters millimetres', 0.1, 'cm'],
      ['m meters metres', 100, 'cm'],
      ["in inch inches \" ” ″ ''", 1, 'in'],
    ]),
  },
  weightGrams: {
    unitKey: 'weightUnit',
    units: unitsOf([
      ['g gr gm gms gram grams grammes', 1],
      ['mg', 0.001],
      ['kg kilograms', 1000],
      ['oz ounce ounces', 28.349523125],
      ['ozt', 31.1034768],
      ['dwt pennyweight', 1.55517384],
      ['lb lbs', 453.59237],
    ]),
  },
};

const LONGEST_MEASURE = 40;
const NUMBER_THEN_UNIT = /^(.*\d)\s*(\D*?)\.?$/;
const WITH_FRACTION = /^(?:(\d{1,4})[ -]+)?(\d{1,2})[/⁄](2|4|8|16|32)$/;

export const isUnit = word => Object.values(MEASURES).some(({ units }) => units.has(word));

/** The unit that a heading names. It comes last, as in "Length in cm". */
export const unitOfHeading = (key, words) =>
  words.filter(word => MEASURES[key]?.units.has(word)).pop();

/** A spreadsheet that writes decimals with a comma reads an exported 3.125 as 3125. */
export const mayHaveLostMark = cell => /^[1-9]\d{3,5}$/.test(cell);

const readAmount = (text, decimalMark) => {
  const [, whole = 0, above, below] = WITH_FRACTION.exec(text) ?? [];
  if (Number(above) < Number(below)) return { value: Number(whole) + above / below };
  const spelt = spellOutNumber(text);
  // Shops write 0 for a weight that they never entered.
  if (/^0+(?:[.,]0+)?$/.test(spelt ?? text)) return {};
  return spelt ? parseMeasure(spelt, '.') : parseMeasure(text, decimalMark);
};

/** Reads "3.2 g" or `7½"`; a bare number is in `unit`. A length also gives its stored `unit`. */
export const readMeasureCell = (cell, key, { decimalMark, unit, lostMark }) => {
  const text = plainDigits(cell.replace(/[¼-¾⅛-⅞]/, ' $&').replace('″', '"')).trim();
  const match = text.length <= LONGEST_MEASURE && NUMBER_THEN_UNIT.exec(text);
  if (!match) return { problem: 'notNumber' };
  const unitName = match[2].toLowerCase() || unit;
  const conversion = unitName ? MEASURES[key]?.units.get(unitName) : { factor: 1 };
  if (!conversion) return { problem: 'notUnit' };
  const hasLostMark = lostMark === 'thousandths' && mayHaveLostMark(cell);
  const amount = hasLostMark ? { value: cell / 1000 } : readAmount(match[1], decimalMark);
  if (amount.value === undefined) return amount;
  const value = Math.round(amount.value * conversion.factor * 1000) / 1000;
  if (value >= 1e9) return { problem: 'tooLarge' };
  return value > 0 ? { value, unit: conversion.storedUnit } : { problem: 'notAboveZero' };
};
