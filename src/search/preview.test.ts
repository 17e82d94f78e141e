import { buildPrompt } from '../../test/support/builders';
import { createPreview } from './preview';
import { parseQuery } from './query';

function getPreview(text, query = '') {
  return createPreview(buildPrompt({ text }), parseQuery(query));
}

test('blank lines are collapsed', () => {
  expect(getPreview('\n\nFirst\r\n \r\n\r\nSecond\n')).toBe('First\nSecond');
});

test('the preview of a long text is bounded', () => {
  expect(getPreview('word '.repeat(4000)).length).toBeLessThan(300);
});

test('the bound does not split an emoji', () => {
  expect(getPreview(`a${'😀'.repeat(400)}`)).toMatch(/😀…$/u);
});

test('a match in the first lines keeps the start of the text', () => {
  expect(getPreview('Summarize this in 3 bullets', 'bullets')).toBe('Summarize this in 3 bullets');
});

test('a distant match is shown as an excerpt that starts at a word', () => {
  expect(getPreview(`${'filler '.repeat(200)}target end`, 'target')).toMatch(
    /^…(filler ){1,5}target end$/
  );
});

test('a match below several short lines is shown from its own line', () => {
  expect(getPreview('a\nb\nc\nd\nthe target', 'target')).toBe('…the target');
});

test('the excerpt follows the longest term', () => {
  expect(getPreview(`in ${'filler '.repeat(200)}target`, 'in target')).toContain('target');
});
