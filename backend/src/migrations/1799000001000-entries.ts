import type { MigrationInterface, QueryRunner } from 'typeorm';

const COUNTERS = `
  CREATE TABLE change_counters (
    scope text CHECK (scope IN ('user', 'vehicle')),
    id uuid,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    seq bigint NOT NULL DEFAULT 0,
    revision uuid NOT NULL DEFAULT gen_random_uuid(),
    eras jsonb NOT NULL DEFAULT '{}',
    PRIMARY KEY (id, scope)
  ) WITH (fillfactor = 70);
  CREATE INDEX change_counters_owner ON change_counters (owner_id);

  CREATE FUNCTION add_change_counter() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF TG_TABLE_NAME = 'users' THEN
      INSERT INTO change_counters (scope, id, owner_id) VALUES ('user', NEW.id, NEW.id);
    ELSE
      INSERT INTO change_counters (scope, id, owner_id) VALUES ('vehicle', NEW.id, NEW.owner_id);
    END IF;
    RETURN NULL;
  END $$;
  CREATE TRIGGER change_counter AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION add_change_counter();
  INSERT INTO change_counters (scope, id, owner_id) SELECT 'user', id, id FROM users;

  CREATE TABLE tombstones (
    kind text,
    id uuid,
    scope text NOT NULL,
    holder_id uuid NOT NULL,
    seq bigint NOT NULL,
    PRIMARY KEY (id, kind),
    FOREIGN KEY (holder_id, scope) REFERENCES change_counters ON DELETE CASCADE
  );
  CREATE INDEX tombstones_changes ON tombstones (holder_id, scope, seq);`;

const VEHICLES = `
  CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    name text NOT NULL,
    make text NOT NULL,
    model text NOT NULL,
    year integer,
    plate text,
    fuel_type text NOT NULL,
    entered_odometer_km double precision NOT NULL,
    profile_visibility text NOT NULL,
    photo_keys uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    stamps jsonb NOT NULL
  );
  CREATE INDEX vehicles_owner ON vehicles (owner_id);
  CREATE TRIGGER change_counter AFTER INSERT ON vehicles FOR EACH ROW EXECUTE FUNCTION add_change_counter();`;

const ROUTES = `
  CREATE TABLE routes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    title text NOT NULL,
    visibility text NOT NULL,
    protection_on boolean NOT NULL,
    protection_radius_m integer NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    distance_m double precision NOT NULL,
    moving_duration_s double precision NOT NULL,
    elevation_gain_m double precision NOT NULL,
    elevation_loss_m double precision NOT NULL,
    top_speed_kmh double precision NOT NULL,
    thumbnail text NOT NULL,
    photo_keys uuid[] NOT NULL DEFAULT '{}',
    updated_at timestamptz NOT NULL,
    stamps jsonb NOT NULL,
    seq bigint NOT NULL
  );
  CREATE INDEX routes_changes ON routes (user_id, seq);
  CREATE INDEX routes_list ON routes (user_id, started_at, id);
  CREATE INDEX routes_vehicle ON routes (vehicle_id);

  CREATE TABLE route_tracks (
    route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
    boxes box[] NOT NULL,
    polyline text NOT NULL
  );
  -- A coded track hardly compresses.
  ALTER TABLE route_tracks ALTER polyline SET STORAGE EXTERNAL;

  CREATE TABLE route_ends (
    route_id uuid REFERENCES routes ON DELETE CASCADE,
    place smallint,
    user_id uuid NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    PRIMARY KEY (route_id, place)
  );
  CREATE INDEX route_ends_near ON route_ends (user_id, lat) INCLUDE (lon, route_id);`;

function recordTable(name: string, day: string, columns: string): string {
  return `
    CREATE TABLE ${name} (
      id uuid PRIMARY KEY,
      vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
      created_by uuid REFERENCES users ON DELETE SET NULL,
      ${columns},
      updated_at timestamptz NOT NULL,
      stamps jsonb NOT NULL,
      seq bigint NOT NULL
    );
    CREATE INDEX ${name}_changes ON ${name} (vehicle_id, seq);
    CREATE INDEX ${name}_list ON ${name} (vehicle_id, ${day}, id);
    CREATE INDEX ${name}_author ON ${name} (created_by);`;
}

const EXPENSE_COLUMNS = `
  category text NOT NULL,
  date date NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0 AND amount < 1000000),
  currency text NOT NULL,
  odometer_km double precision,
  quantity double precision CHECK (quantity > 0),
  quantity_unit text,
  full_tank boolean NOT NULL,
  missed_fill boolean NOT NULL,
  station text,
  note text,
  maintenance_id uuid`;

const MAINTENANCE_COLUMNS = `
  date date NOT NULL,
  odometer_km double precision,
  type text NOT NULL,
  description text NOT NULL,
  cost numeric CHECK (cost > 0 AND cost < 1000000),
  currency text,
  expense_id uuid,
  workshop text,
  repeat_km double precision,
  repeat_months integer,
  previous_id uuid`;

const DOCUMENT_COLUMNS = `
  type text NOT NULL,
  provider text,
  number text,
  start_date date,
  expiry_date date NOT NULL CHECK (expiry_date >= start_date),
  reminder_days_before integer[] NOT NULL,
  previous_id uuid`;

export class Entries1799000001000 implements MigrationInterface {
  readonly name = 'Entries1799000001000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ${COUNTERS}
      ${VEHICLES}
      ${ROUTES}
      ${recordTable('expenses', 'date', EXPENSE_COLUMNS)}
      ${recordTable('maintenance', 'date', MAINTENANCE_COLUMNS)}
      ${recordTable('documents', 'expiry_date', DOCUMENT_COLUMNS)}
      CREATE INDEX expenses_odometer ON expenses (vehicle_id, odometer_km) WHERE odometer_km IS NOT NULL;
      CREATE INDEX maintenance_odometer ON maintenance (vehicle_id, odometer_km) WHERE odometer_km IS NOT NULL;
      CREATE UNIQUE INDEX expenses_link ON expenses (maintenance_id) WHERE maintenance_id IS NOT NULL;
      CREATE UNIQUE INDEX maintenance_link ON maintenance (expense_id) WHERE expense_id IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE documents, maintenance, expenses, route_ends, route_tracks, routes;
      DROP TABLE vehicles, tombstones, change_counters;
      DROP FUNCTION add_change_counter CASCADE;
    `);
  }
}
