import { useState } from 'react';

interface Progress {
  /** Null while no work is running. */
  fraction: number | null;
  trackProgress<Result>(work: (onProgress: (fraction: number) => void) => Promise<Result>): Promise<Result>;
}

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  return {
    fraction,
    trackProgress(work) {
      setFraction(0);
      // Whole percentages limit long work to 100 renders.
      return work((completedFraction) => setFraction(Math.floor(completedFraction * 100) / 100)).finally(() =>
        setFraction(null),
      );
    },
  };
}
