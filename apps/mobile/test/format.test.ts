import { parseHundredths } from '@greenbook/text';
import { createFormat } from '../src/state/format.ts';

test.each(['en-GB', 'de-DE', 'ar-EG', 'bn-BD', 'fa-IR'])('in %s a field accepts what the app filled in', (locale) => {
  const format = createFormat(locale, 'GBP');
  const filled = [format.plain(123_450), format.price(305), format.price(1050)];
  expect(filled.map((text) => parseHundredths(text, '.').value)).toEqual([123_450, 305, 1050]);
});
