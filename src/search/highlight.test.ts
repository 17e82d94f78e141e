import fc from 'fast-check';

import { highlightTerms } from './highlight';
import { parseQuery } from './query';

function markMatches(text, query) {
  return highlightTerms(text, parseQuery(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['marks every occurrence in its own case', 'Tea or tea', 'tea', '[Tea] or [tea]'],
  ['merges overlapping terms', 'bullets', 'bull lets', '[bullets]'],
  ['includes the vowel sign of the last letter', 'किताब', 'क', '[कि]ताब'],
  ['keeps a conjunct whole', 'हिन्दी में', 'हिन', '[हिन्दी] में'],
  ['marks the other spelling', 'सरल हिन्दी', 'हिंदी', 'सरल [हिन्दी]'],
  [
    'stays aligned after ignored characters',
    'ज\u093Cरा e\u0301 go',
    'go',
    'ज\u093Cरा e\u0301 [go]',
  ],
  ['stays aligned after a letter that lowercases to two', 'İİ go', 'go', 'İİ [go]'],
])('highlighting %s', (_, text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test('the segments always join to the original text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aÉ नद्ंि\u093C\u200D😀') });
  const property = fc.property(text, text, (sample, query) => {
    const segments = highlightTerms(sample, parseQuery(query.slice(0, 2)));
    expect(segments.map(segment => segment.text).join('')).toBe(sample);
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
