import { isolateRightToLeft } from './isolateRightToLeft';

const drawn = text =>
  isolateRightToLeft(text)
    .replaceAll('\u200e', '>')
    .replaceAll('\u2067', '[')
    .replaceAll('\u2069', ']');

test.each([
  ['A gift from جدتي · 2001', '>A gift from [جدتي] · 2001'],
  ['جدتي · 2001', '>[جدتي] · 2001'],
  ['דוד שלי · סבתא 2', '>[דוד שלי] · [סבתא 2]'],
  ['جدتي الكبيرة gave 3', '>[جدتي الكبيرة] gave 3'],
  ['Moved “خاتم ذهب” to الخزنة', '>Moved “[خاتم ذهب]” to [الخزنة]'],
])('a right-to-left name keeps its place in “%s”', (text, marked) => {
  expect(drawn(text)).toBe(marked);
});

test.each(['Émeraude · 2001', 'اشترته من Cartier في باريس سنة 1985.'])(
  '“%s” has one direction, and gets no marks',
  text => {
    expect(isolateRightToLeft(text)).toBe(text);
  }
);
