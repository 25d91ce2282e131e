import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Sharing1799000002000 implements MigrationInterface {
  readonly name = 'Sharing1799000002000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE protection_zones (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        protection_radius_m integer NOT NULL,
        was_frequent boolean NOT NULL DEFAULT false
      );
      CREATE INDEX protection_zones_user ON protection_zones (user_id);

      CREATE TABLE route_views (
        route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
        user_id uuid NOT NULL,
        visibility text NOT NULL CHECK (visibility IN ('friends', 'public')),
        listed_at timestamptz NOT NULL,
        started_at timestamptz NOT NULL,
        ended_at timestamptz NOT NULL,
        distance_m double precision NOT NULL,
        moving_duration_s double precision NOT NULL,
        elevation_gain_m double precision NOT NULL,
        elevation_loss_m double precision NOT NULL,
        top_speed_kmh double precision NOT NULL,
        thumbnail text NOT NULL,
        polyline text NOT NULL
      );
      ALTER TABLE route_views ALTER polyline SET STORAGE EXTERNAL;
      CREATE INDEX route_views_public ON route_views (listed_at, route_id) INCLUDE (user_id)
        WHERE visibility = 'public';
      CREATE INDEX route_views_user ON route_views (user_id, listed_at, route_id) INCLUDE (visibility);

      CREATE TABLE likes (
        route_id uuid REFERENCES routes ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (route_id, user_id)
      );
      CREATE INDEX likes_user ON likes (user_id);

      CREATE TABLE friendships (
        id uuid PRIMARY KEY,
        requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (addressee_id <> requester_id),
        status text NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX friendships_pair
        ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
      CREATE INDEX friendships_requester ON friendships (requester_id);
      CREATE INDEX friendships_addressee ON friendships (addressee_id);

      CREATE TABLE blocks (
        blocker_id uuid REFERENCES users ON DELETE CASCADE,
        blocked_id uuid REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (blocker_id, blocked_id)
      );
      CREATE INDEX blocks_blocked ON blocks (blocked_id);

      CREATE TABLE members (
        id uuid PRIMARY KEY,
        vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        invite_code text UNIQUE,
        can_route boolean NOT NULL,
        records_access text NOT NULL,
        status text NOT NULL,
        expires_at timestamptz NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX members_live ON members (user_id, vehicle_id) WHERE status <> 'revoked';
      CREATE INDEX members_user ON members (user_id);
      CREATE INDEX members_vehicle ON members (vehicle_id);

      CREATE TABLE reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        route_id uuid REFERENCES routes ON DELETE CASCADE,
        reason text NOT NULL,
        note text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now(),
        resolved_at timestamptz
      );
      CREATE UNIQUE INDEX reports_open ON reports (reporter_id, user_id, coalesce(route_id, user_id))
        WHERE resolved_at IS NULL;
      CREATE INDEX reports_reporter ON reports (reporter_id);
      CREATE INDEX reports_user ON reports (user_id);
      CREATE INDEX reports_route ON reports (route_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE reports, members, blocks, friendships, likes, route_views, protection_zones',
    );
  }
}
