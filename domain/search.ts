/** Removes case, spaces and punctuation. Returns null for blank text, which means no filter. */
export function toSearchKey(searchText: string): string | null {
  return searchText.trim() === '' ? null : searchText.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the character range of `normalizedPlate` that `searchText` matches, spaces included. */
export function findMatchRange(normalizedPlate: string, searchText: string): { start: number; end: number } | null {
  const searchKey = toSearchKey(searchText);
  if (!searchKey) return null;
  const match = new RegExp([...searchKey].join(' ?')).exec(normalizedPlate);
  return match && { start: match.index, end: match.index + match[0].length };
}
