import { assert, oneof, property, string } from 'fast-check';
import { formatQrPayload, parseQrPayload } from '@/domain/qrPayload';

it('writes format 1', () => {
  expect(formatQrPayload({ ticketCode: 'K7M4TX92', id: 'abc' })).toBe('PKR1|K7M4TX92|abc');
});

it('reads format 1', () => {
  expect(parseQrPayload('PKR1|K7M4TX92|abc')).toEqual({ ticketCode: 'K7M4TX92', sessionId: 'abc' });
});

it.each([
  '',
  'K7M4TX92',
  'PKR2|K7M4TX92|abc',
  'PKR1|k7m4tx92|abc',
  'PKR1|K7M4|abc',
  'PKR1|K7M4TX92|',
  'PKR1|K7M4TX92|a|b',
])('returns null for "%s"', (text) => {
  expect(parseQrPayload(text)).toBeNull();
});

it('returns null or the exact fields for arbitrary text', () => {
  const texts = string({ unit: 'binary' });
  assert(
    property(
      oneof(
        texts,
        texts.map((text) => `PKR1|K7M4TX92|${text}`),
      ),
      (text) => {
        const payload = parseQrPayload(text);

        expect([null, text.trim()]).toContain(payload && `PKR1|${payload.ticketCode}|${payload.sessionId}`);
      },
    ),
  );
});
