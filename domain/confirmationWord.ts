import { AppError } from './errors';

export type ConfirmationWord = 'RESTORE' | 'RESET';

export function matchesConfirmationWord(text: string, word: ConfirmationWord): boolean {
  return text.trim().toUpperCase() === word;
}

export function assertConfirmationWord(text: string, word: ConfirmationWord): void {
  if (!matchesConfirmationWord(text, word)) {
    throw new AppError('invalidInput', `confirmation is "${text}", expected "${word}"`, { text: `Type ${word}` });
  }
}
