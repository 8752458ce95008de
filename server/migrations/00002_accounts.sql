-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    -- Keyed hash of the phone number. It outlives deletion, so a repeat sign-up gets no second discount.
    auth_id       text NOT NULL,
    phone         text NOT NULL,
    name          text NOT NULL,
    role          text NOT NULL CHECK (role IN ('passenger', 'driver')),
    city_id       text NOT NULL REFERENCES cities,
    language      text NOT NULL CHECK (language IN ('ru', 'en')),
    created_at    timestamptz NOT NULL,
    deleted       boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX users_one_per_phone ON users (auth_id) WHERE NOT deleted;
CREATE INDEX users_auth_id ON users (auth_id);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    auth_id    text NOT NULL,
    phone      text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_auth_id ON sessions (auth_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE driver_profiles (
    user_id       uuid PRIMARY KEY REFERENCES users,
    car_make      text NOT NULL,
    car_model     text NOT NULL,
    car_color     text NOT NULL,
    plate         text NOT NULL,
    licence_no    text NOT NULL,
    -- File name in the upload directory.
    licence_photo text,
    status        text NOT NULL CHECK (status IN ('pending', 'approved', 'suspended')),
    status_reason text,
    submitted_at  timestamptz NOT NULL,
    rating        double precision NOT NULL DEFAULT 0,
    rating_count  integer NOT NULL DEFAULT 0,
    is_flagged    boolean NOT NULL DEFAULT false
);

CREATE TABLE sign_in_codes (
    auth_id       text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
    limit_name    text NOT NULL,
    subject       text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (limit_name, subject)
);

CREATE TABLE saved_places (
    user_id uuid NOT NULL REFERENCES users,
    city_id text NOT NULL REFERENCES cities,
    kind    text NOT NULL CHECK (kind IN ('home', 'work')),
    label   text NOT NULL,
    lat     double precision NOT NULL,
    lon     double precision NOT NULL,
    PRIMARY KEY (user_id, city_id, kind)
);

CREATE TABLE queued_mails (
    id              uuid PRIMARY KEY,
    subject         text NOT NULL,
    body            text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
