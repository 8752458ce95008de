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
