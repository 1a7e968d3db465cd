import { JSONParser, TokenType } from '@streamparser/json';
import { AppError, toAppError } from '../errors';
import type { ParkingSession } from '../session';
import type { BackupHeader } from './format';
import { assertFormatVersion, assertKnownIds, HEADER_KEYS, parseBackupHeader } from './parseHeader';
import { SessionParser } from './sessionParser';

/** A backup nests 4 levels deep. The parser's work per value grows with the depth. */
const MAX_DEPTH = 16;
const { LEFT_BRACE, RIGHT_BRACE, LEFT_BRACKET, RIGHT_BRACKET, STRING } = TokenType;

interface BackupContents {
  header: BackupHeader;
  sessionCount: number;
}

/** Parses and checks a backup chunk by chunk, in any key order, and holds only the current chunk's sessions. */
export class BackupReader {
  private readonly parser = new JSONParser({
    paths: [...HEADER_KEYS.map((key) => `$.${key}`), '$.sessions.*'],
    keepStack: false,
  });
  private readonly sessionParser = new SessionParser();
  private readonly members: Record<string, unknown> = {};
  private readonly referencedSiteIds = new Set<string>();
  private readonly referencedUserIds = new Set<string>();
  private readonly chunkSessions: ParkingSession[] = [];
  private sessionCount = 0;
  private hasRootObject = false;
  private depth = 0;
  private lastString: unknown;

  constructor() {
    this.parser.onToken = ({ token, value }) => this.trackStructure(token, value);
    this.parser.onValue = ({ key, value, stack }) =>
      stack.length === 1 ? this.addMember(String(key), value) : this.addSession(value);
  }

  /** Returns the sessions that end in `bytes`. */
  readChunk(bytes: Uint8Array): ParkingSession[] {
    try {
      this.parser.write(bytes);
    } catch (error) {
      throw toAppError(error, this.hasRootObject ? 'backupMalformed' : 'notABackup');
    }
    return this.chunkSessions.splice(0);
  }

  finishReading(): BackupContents {
    if (!this.hasRootObject) throw new AppError('notABackup', 'File has no JSON object');
    if (this.depth > 0) throw new AppError('backupTruncated', `File ends at depth ${this.depth}, expected 0`);
    try {
      if (!this.parser.isEnded) this.parser.end();
    } catch (error) {
      throw toAppError(error, 'backupMalformed');
    }

    const header = parseBackupHeader(this.members);
    assertKnownIds('site', this.referencedSiteIds, header.sites);
    assertKnownIds('user', this.referencedUserIds, header.users);
    return { header, sessionCount: this.sessionCount };
  }

  /** The parser emits no value for an empty `sessions` array, so its presence is read from the tokens. */
  private trackStructure(token: TokenType, value: unknown): void {
    this.hasRootObject ||= token === LEFT_BRACE;
    if (!this.hasRootObject) throw new AppError('notABackup', 'File does not start with a JSON object');

    if (token === STRING) this.lastString = value;
    if (token === LEFT_BRACKET && this.depth === 1 && this.lastString === 'sessions') {
      this.addMember('sessions', []);
    }
    if (token === LEFT_BRACE || token === LEFT_BRACKET) this.depth += 1;
    if (token === RIGHT_BRACE || token === RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_DEPTH) throw new AppError('backupMalformed', `JSON depth exceeds ${MAX_DEPTH}`);
  }

  private addMember(key: string, value: unknown): void {
    if (key in this.members) {
      throw new AppError('backupDuplicate', `Backup repeats the key ${key}`, { name: 'section' });
    }
    if (key === 'formatVersion') assertFormatVersion(value);
    this.members[key] = value;
  }

  private addSession(value: unknown): void {
    const session = this.sessionParser.parseNext(value);
    this.referencedSiteIds.add(session.siteId);
    this.referencedUserIds.add(session.entryUserId);
    if (session.exitUserId !== null) this.referencedUserIds.add(session.exitUserId);
    this.chunkSessions.push(session);
    this.sessionCount += 1;
  }
}
