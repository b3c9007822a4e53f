import { createFormatters } from './createFormatters';

const english = createFormatters('en');
const french = createFormatters('fr');

test('groups thousands as each language does', () => {
  expect([english.formatNumber(1184), french.formatNumber(1184)]).toEqual(['1,184', '1\u00a0184']);
});

test('writes a level with a decimal comma in French', () => {
  expect(french.formatLevel(4)).toBe('4,0');
});

test('signs a points change', () => {
  expect([16, -9, 0].map(english.formatDelta)).toEqual(['+16', '−9', '0']);
});

test('shows a calendar date as written, whatever the time zone', () => {
  expect(french.formatDate('2027-04-02', 'longDate')).toBe('vendredi 2 avril');
});
