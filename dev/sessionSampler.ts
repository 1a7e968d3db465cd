import { buildCheckoutQuote } from '@/domain/checkoutQuote';
import { type ActiveSession, buildActiveSession, type FinishedSession } from '@/domain/session';
import type { SiteTariffs } from '@/domain/tariff';
import { generateTicketCode } from '@/domain/ticketCode';
import { alea } from 'seedrandom';

const AREA_CODES = ['B', 'B', 'B', 'D', 'F', 'A', 'T'];
const SUFFIX_LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';

/** Maps each vehicleIndex below 9,000 to its own plate. */
export function buildSamplePlate(vehicleIndex: number): string {
  const suffix = [7, 11, 17].map((factor) =>
    SUFFIX_LETTERS.charAt(Math.floor((vehicleIndex * factor) / 3) % SUFFIX_LETTERS.length),
  );
  const number = 1000 + ((vehicleIndex * 7919) % 9000);
  return `${AREA_CODES[vehicleIndex % AREA_CODES.length]} ${number} ${suffix.slice(vehicleIndex % 2).join('')}`;
}

/** Builds plausible sessions from a seed, for the preview, the benchmark and the tests. */
export class SessionSampler {
  private readonly getRandomFraction: () => number;
  private sequenceNumber = 0;

  constructor(seed: string) {
    this.getRandomFraction = alea(seed);
  }

  /** Returns an integer from `min` up to, but not including, `max`. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.getRandomFraction() * (max - min));
  }

  buildEntry(siteId: string, entryUserId: string, vehicleIndex: number, entryTime: Date): ActiveSession {
    return buildActiveSession({
      id: 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.pickInteger(0, 16).toString(16)),
      siteId,
      ticketCode: this.createTicketCode(),
      plate: buildSamplePlate(vehicleIndex),
      vehicleType: vehicleIndex % 5 === 0 ? 'car' : 'motorcycle',
      entryAt: entryTime.toISOString(),
      entryUserId,
    });
  }

  /** Voids 1 session in 100, and completes the others at the fee of `tariffs`. */
  finishSession(session: ActiveSession, tariffs: SiteTariffs, exitTime: Date): FinishedSession {
    const exit = { ...session, exitAt: exitTime.toISOString(), exitUserId: session.entryUserId };
    if (this.pickInteger(0, 100) === 0) return { ...exit, status: 'voided', voidReason: 'Wrong plate' };

    const { fee, tariff } = buildCheckoutQuote(session, tariffs[session.vehicleType], exit.exitAt);
    const paymentMethod = this.pickInteger(0, 6) === 0 ? 'other' : 'cash';
    return { ...exit, status: 'completed', fee: fee.total, tariffSnapshot: tariff, paymentMethod };
  }

  /** Ends each code with a base-28 sequence number, because 300,000 random codes often hold a collision. */
  private createTicketCode(): string {
    this.sequenceNumber += 1;
    const sequenceDigits = Array.from(this.sequenceNumber.toString(28).padStart(4, '0'), (digit) =>
      parseInt(digit, 28),
    );
    return generateTicketCode(() =>
      Uint8Array.of(...sequenceDigits.map(() => this.pickInteger(0, 256)), ...sequenceDigits),
    );
  }
}
