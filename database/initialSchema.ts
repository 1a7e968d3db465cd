/** Version 1. Times are UTC strings as Date.toISOString writes them, so text order is time order. */
export const INITIAL_SCHEMA = `
CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (length(name) BETWEEN 1 AND 40),
  site_type TEXT NOT NULL CHECK (site_type IN ('general', 'school', 'campus', 'shop')),
  motorcycle_capacity INTEGER CHECK (motorcycle_capacity >= 0),
  car_capacity INTEGER CHECK (car_capacity >= 0),
  shows_ticket_after_entry INTEGER NOT NULL CHECK (shows_ticket_after_entry IN (0, 1)),
  is_archived INTEGER NOT NULL CHECK (is_archived IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE tariffs (
  site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
  vehicle_type TEXT NOT NULL CHECK (vehicle_type IN ('motorcycle', 'car')),
  mode TEXT NOT NULL CHECK (mode IN ('flat', 'progressive')),
  flat_amount INTEGER NOT NULL CHECK (flat_amount BETWEEN 0 AND 10000000),
  first_minutes INTEGER NOT NULL CHECK (first_minutes BETWEEN 1 AND 1440),
  first_amount INTEGER NOT NULL CHECK (first_amount BETWEEN 0 AND 10000000),
  next_minutes INTEGER NOT NULL CHECK (next_minutes BETWEEN 1 AND 1440),
  next_amount INTEGER NOT NULL CHECK (next_amount BETWEEN 0 AND 10000000),
  daily_cap INTEGER CHECK (daily_cap BETWEEN 0 AND 10000000),
  grace_minutes INTEGER NOT NULL CHECK (grace_minutes BETWEEN 0 AND 1440),
  updated_at TEXT NOT NULL,
  PRIMARY KEY (site_id, vehicle_type)
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  username TEXT NOT NULL COLLATE NOCASE UNIQUE,
  password_hash TEXT NOT NULL,
  salt TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('admin', 'attendant')),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE user_sites (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
  PRIMARY KEY (user_id, site_id)
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  site_id TEXT NOT NULL REFERENCES sites (id),
  ticket_code TEXT NOT NULL UNIQUE CHECK (length(ticket_code) = 8),
  plate TEXT NOT NULL CHECK (length(plate) BETWEEN 2 AND 12),
  plate_key TEXT NOT NULL,
  vehicle_type TEXT NOT NULL CHECK (vehicle_type IN ('motorcycle', 'car')),
  entry_at TEXT NOT NULL,
  entry_user_id TEXT NOT NULL REFERENCES users (id),
  status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'voided')),
  exit_at TEXT,
  exit_user_id TEXT REFERENCES users (id),
  fee INTEGER CHECK (fee >= 0),
  payment_method TEXT CHECK (payment_method IN ('cash', 'other')),
  void_reason TEXT,
  tariff_snapshot TEXT,
  CHECK ((status = 'active') = (exit_at IS NULL)),
  CHECK ((status = 'active') = (exit_user_id IS NULL)),
  CHECK ((status = 'completed') = (fee IS NOT NULL)),
  CHECK ((status = 'completed') = (payment_method IS NOT NULL)),
  CHECK ((status = 'completed') = (tariff_snapshot IS NOT NULL)),
  CHECK ((status = 'voided') = (void_reason IS NOT NULL))
) STRICT;

CREATE UNIQUE INDEX sessions_active_plate ON sessions (site_id, plate_key) WHERE status = 'active';
CREATE INDEX sessions_by_entry ON sessions (site_id, status, entry_at, vehicle_type);
CREATE INDEX sessions_by_exit
  ON sessions (site_id, exit_at, id, status, fee, vehicle_type, plate_key, ticket_code, payment_method, exit_user_id)
  WHERE exit_at IS NOT NULL;
CREATE INDEX sessions_by_entry_user ON sessions (entry_user_id);
CREATE INDEX sessions_by_exit_user ON sessions (exit_user_id) WHERE exit_user_id IS NOT NULL;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  current_site_id TEXT REFERENCES sites (id) ON DELETE SET NULL,
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('light', 'dark', 'system')),
  currency TEXT NOT NULL DEFAULT 'IDR',
  last_backup_at TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE sign_in_lock (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  failed_attempt_count INTEGER NOT NULL DEFAULT 0,
  locked_at TEXT
) STRICT;
INSERT INTO sign_in_lock (id) VALUES (1);
`;
