import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799000000000 implements MigrationInterface {
  readonly name = 'Accounts1799000000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text CONSTRAINT users_email UNIQUE,
        username text,
        avatar_key uuid,
        units text NOT NULL DEFAULT 'metric',
        distance_unit text NOT NULL DEFAULT 'km',
        volume_unit text NOT NULL DEFAULT 'L',
        economy_unit text NOT NULL DEFAULT 'lPer100Km',
        energy_economy_unit text NOT NULL DEFAULT 'kWhPer100Km',
        default_visibility text NOT NULL DEFAULT 'private',
        language text,
        plan text NOT NULL DEFAULT 'free',
        plan_expires_at timestamptz,
        stamps jsonb NOT NULL DEFAULT '{}',
        created_at timestamptz NOT NULL DEFAULT now(),
        updated_at timestamptz NOT NULL DEFAULT now(),
        deleted_at timestamptz,
        CHECK ((username IS NULL) = (deleted_at IS NOT NULL))
      );
      CREATE UNIQUE INDEX users_username ON users (lower(username) text_pattern_ops);
      CREATE INDEX users_deleted ON users (deleted_at) WHERE deleted_at IS NOT NULL;

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        generation integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_user ON sessions (user_id);
      CREATE INDEX sessions_expiry ON sessions (expires_at);

      CREATE TABLE sign_in_codes (
        address_digest text PRIMARY KEY,
        code_digest text NOT NULL,
        tries integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE allowances (
        key text PRIMARY KEY,
        used integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE social_identities (
        provider text,
        subject text,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        sealed_token text,
        PRIMARY KEY (provider, subject)
      );
      CREATE INDEX social_identities_user ON social_identities (user_id);

      CREATE TABLE photos (
        key uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        target_kind text NOT NULL,
        target_id uuid NOT NULL,
        state text NOT NULL,
        changed_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX photos_owner ON photos (owner_id);
      CREATE INDEX photos_target ON photos (target_id);
      CREATE INDEX photos_unsettled ON photos (state) WHERE state IN ('arriving', 'discarded');

      CREATE TABLE entitlements (
        platform text,
        original_transaction_id text,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        product_id text NOT NULL,
        expires_at timestamptz,
        replaced boolean NOT NULL DEFAULT false,
        checked_at timestamptz NOT NULL,
        PRIMARY KEY (platform, original_transaction_id)
      );
      CREATE INDEX entitlements_user ON entitlements (user_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE entitlements, photos, social_identities, allowances, sign_in_codes, sessions, users',
    );
  }
}
