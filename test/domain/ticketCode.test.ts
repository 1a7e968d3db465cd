import { assert, property, uint8Array } from 'fast-check';
import { generateTicketCode } from '@/domain/ticketCode';

it('generates ticket codes that start with a letter and have no vowel, 0 or 1', () => {
  assert(
    property(uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
      expect(generateTicketCode(() => bytes)).toMatch(/^[BCDFGHJKLMNPQRSTVWXZ][BCDFGHJKLMNPQRSTVWXZ2-9]{7}$/);
    }),
  );
});
