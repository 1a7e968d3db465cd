import { useState } from 'react';

/** Returns `currentData`, or else its last defined value under the same `retentionKey`. */
export function useRetainedData<Data>(currentData: Data | undefined, retentionKey: string | null): Data | undefined {
  const [retained, setRetained] = useState({ key: retentionKey, data: currentData });
  const data = currentData ?? (retained.key === retentionKey ? retained.data : undefined);
  if (retained.key !== retentionKey || retained.data !== data) setRetained({ key: retentionKey, data });
  return data;
}
