import type { Clock } from './types';

export const clock: Clock = {
  getTime: () => new Date(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
