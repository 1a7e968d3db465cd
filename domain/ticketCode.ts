// No vowels, 0 or 1, so that a code can be read aloud. A leading letter keeps it text in a spreadsheet.
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
const CHARACTERS = `${LETTERS}23456789`;
const TICKET_CODE_LENGTH = 8;

export function generateTicketCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(getRandomBytes(TICKET_CODE_LENGTH), (byte, index) => {
    const alphabet = index === 0 ? LETTERS : CHARACTERS;
    return alphabet.charAt(byte % alphabet.length);
  }).join('');
}

export function isTicketCode(text: string): boolean {
  return text.length === TICKET_CODE_LENGTH && /^[A-Z0-9]+$/.test(text);
}
