/** Sets the next generated ticket codes: a byte of 0 gives BBBBBBBB, and 1 gives CCCCCCCC. */
export function mockTicketCodes({ crypto }, bytes) {
  const getRandomBytes = jest.spyOn(crypto, 'getRandomBytes');
  for (const byte of bytes) getRandomBytes.mockReturnValueOnce(new Uint8Array(8).fill(byte));
}
