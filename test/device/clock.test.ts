import { clock } from '@/device/clock';

afterEach(() => jest.useRealTimers());

it('returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T02:42:00.000Z') });

  expect(clock.getTime().toISOString()).toBe('2027-01-08T02:42:00.000Z');
});

it('runs a pending timer before yieldToEventLoop resolves', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await clock.yieldToEventLoop();

  expect(handleTimeout).toHaveBeenCalledTimes(1);
});
