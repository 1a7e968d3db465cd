import type { SqlExecutor } from '@/device/types';
import { AppError } from '@/domain/errors';
import type { PasswordCredential, User } from '@/domain/user';
import { getSingleRow } from './getSingleRow';

interface UserRow extends Omit<User, 'active' | 'siteIds'> {
  active: number;
  siteIds: string;
}

const SELECT_USERS = `
  SELECT id, username, role, active, created_at AS createdAt,
    (SELECT json_group_array(site_id) FROM user_sites WHERE user_id = users.id) AS siteIds
  FROM users`;

function toUser(row: UserRow): User {
  return { ...row, active: row.active === 1, siteIds: JSON.parse(row.siteIds) as string[] };
}

export class UsersTable {
  constructor(private readonly sql: SqlExecutor) {}

  async listUsers(): Promise<User[]> {
    const rows = await this.sql.getRows<UserRow>(`${SELECT_USERS} ORDER BY created_at, rowid`);
    return rows.map(toUser);
  }

  async getById(id: string): Promise<User> {
    const [row] = await this.sql.getRows<UserRow>(`${SELECT_USERS} WHERE id = $id`, { id });
    if (!row) throw new AppError('userNotFound', `No user has id ${id}`);
    return toUser(row);
  }

  getCredential(id: string): Promise<PasswordCredential> {
    return getSingleRow(this.sql, 'SELECT password_hash AS passwordHash, salt FROM users WHERE id = $id', { id });
  }

  /** Runs several statements: call it inside a transaction. */
  async insertUser({ siteIds, ...user }: User, credential: PasswordCredential): Promise<void> {
    await this.sql.runStatement(
      `INSERT INTO users (id, username, password_hash, salt, role, active, created_at)
       VALUES ($id, $username, $passwordHash, $salt, $role, $active, $createdAt)`,
      { ...user, ...credential, active: Number(user.active) },
    );
    await this.assignSites(user.id, siteIds);
  }

  /** Runs several statements: call it inside a transaction. */
  async updateUser({ id, username, role, active, siteIds }: User): Promise<void> {
    const parameters = { id, username, role, active: Number(active) };
    await this.sql.runStatement(
      'UPDATE users SET username = $username, role = $role, active = $active WHERE id = $id',
      parameters,
    );
    await this.sql.runStatement('DELETE FROM user_sites WHERE user_id = $id', { id });
    await this.assignSites(id, siteIds);
  }

  async updateCredential(id: string, credential: PasswordCredential): Promise<void> {
    await this.sql.runStatement('UPDATE users SET password_hash = $passwordHash, salt = $salt WHERE id = $id', {
      ...credential,
      id,
    });
  }

  async deleteUser(id: string): Promise<void> {
    await this.sql.runStatement('DELETE FROM users WHERE id = $id', { id });
  }

  async hasSessions(id: string): Promise<boolean> {
    const rows = await this.sql.getRows(
      'SELECT 1 FROM sessions WHERE entry_user_id = $id OR exit_user_id = $id LIMIT 1',
      { id },
    );
    return rows.length > 0;
  }

  private async assignSites(userId: string, siteIds: string[]): Promise<void> {
    await this.sql.runStatement(
      'INSERT INTO user_sites (user_id, site_id) SELECT $userId, value FROM json_each($siteIds)',
      { userId, siteIds: JSON.stringify(siteIds) },
    );
  }
}
