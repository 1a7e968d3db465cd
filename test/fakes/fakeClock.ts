import { addMinutes } from 'date-fns';
import type { Clock } from '@/device/types';

export interface FakeClock extends Clock {
  setTime(time: string | Date): void;
  advanceMinutes(minutes: number): void;
}

export function createFakeClock(initialTime: string): FakeClock {
  let currentTime = new Date(initialTime);
  return {
    getTime: () => new Date(currentTime),
    yieldToEventLoop: () => Promise.resolve(),
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceMinutes(minutes) {
      currentTime = addMinutes(currentTime, minutes);
    },
  };
}
