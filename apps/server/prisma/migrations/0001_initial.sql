-- Up Migration

CREATE TYPE paid_plan AS ENUM ('pro', 'ultra');
CREATE TYPE credit_pool AS ENUM ('monthly', 'topup');
CREATE TYPE credit_reason AS ENUM ('chat', 'ocr', 'voice', 'grant', 'topup');

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  has_ai_consent boolean NOT NULL DEFAULT false,
  has_diagnostics_consent boolean NOT NULL DEFAULT false,
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX users_email_key ON users (email);

CREATE TABLE sign_in_tokens (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON UPDATE CASCADE ON DELETE SET NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE records (
  user_id uuid REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  entity text,
  id text,
  payload json,
  payload_bytes integer NOT NULL,
  media_id text,
  updated_at bigint NOT NULL,
  deleted_at bigint,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, entity, id)
);
CREATE UNIQUE INDEX records_user_id_revision_key ON records (user_id, revision);
CREATE INDEX ON records (media_id);

CREATE TABLE media (
  user_id uuid REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  id text,
  unreferenced_since timestamptz(3),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE subscriptions (
  id bigserial PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  plan paid_plan NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON subscriptions (user_id, expires_at);

CREATE TABLE purchases (
  transaction_hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON UPDATE CASCADE ON DELETE SET NULL,
  product_id text NOT NULL
);
CREATE INDEX ON purchases (user_id);

CREATE TABLE credit_ledger (
  id bigserial PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  pool credit_pool NOT NULL,
  delta integer NOT NULL,
  reason credit_reason NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON credit_ledger (user_id, pool, created_at);

CREATE TABLE chat_replies (
  user_id uuid REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  request_id uuid,
  answer_json text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, request_id)
);

CREATE TABLE crash_reports (
  id bigserial PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON UPDATE CASCADE ON DELETE CASCADE,
  error_name text NOT NULL,
  stack_frames text[],
  platform text NOT NULL,
  app_version text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON crash_reports (user_id);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
