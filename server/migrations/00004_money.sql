-- +goose Up
CREATE TABLE referrals (
    invitee_id    uuid PRIMARY KEY REFERENCES users,
    owner_id      uuid NOT NULL REFERENCES users CHECK (owner_id <> invitee_id),
    code          text NOT NULL,
    status        text NOT NULL CHECK (status IN ('joined', 'first_ride_done')),
    reward_paid   boolean NOT NULL,
    created_at    timestamptz NOT NULL,
    first_ride_at timestamptz
);
CREATE INDEX referrals_owner_id ON referrals (owner_id, created_at);

CREATE TABLE payment_cards (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    token      text NOT NULL,
    last4      text NOT NULL,
    brand      text NOT NULL,
    is_default boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX payment_cards_user_id ON payment_cards (user_id);
CREATE UNIQUE INDEX payment_cards_one_default ON payment_cards (user_id) WHERE is_default;

CREATE TABLE payments (
    id           uuid PRIMARY KEY,
    order_id     uuid NOT NULL REFERENCES orders,
    amount       integer NOT NULL CHECK (amount > 0),
    status       text NOT NULL CHECK (status IN ('pending', 'paid', 'failed')),
    provider_ref text,
    card_brand   text NOT NULL,
    card_last4   text NOT NULL,
    failure      text,
    created_at   timestamptz NOT NULL
);
CREATE INDEX payments_order_id ON payments (order_id);
CREATE UNIQUE INDEX payments_one_unfailed_per_order ON payments (order_id) WHERE status <> 'failed';

CREATE TABLE ratings (
    id         uuid PRIMARY KEY,
    order_id   uuid NOT NULL REFERENCES orders CONSTRAINT ratings_one_per_order UNIQUE,
    driver_id  uuid NOT NULL REFERENCES driver_profiles,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment    text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ratings_driver_id ON ratings (driver_id, id);
