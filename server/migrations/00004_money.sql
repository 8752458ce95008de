-- +goose Up
CREATE TABLE referral_codes (
    code     text PRIMARY KEY,
    owner_id uuid NOT NULL UNIQUE REFERENCES users
);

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

CREATE TABLE bonus_entries (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    amount     integer NOT NULL CHECK (amount <> 0),
    reason     text NOT NULL CHECK (reason IN ('referral_reward', 'first_ride_discount', 'spent')),
    order_id   uuid NOT NULL REFERENCES orders,
    -- The invitee whose first ride earned this reward.
    invitee_id uuid REFERENCES referrals CONSTRAINT bonus_entries_one_reward_per_invitee UNIQUE,
    created_at timestamptz NOT NULL,
    CONSTRAINT bonus_entries_sign_matches_reason CHECK ((amount < 0) = (reason = 'spent')),
    CONSTRAINT bonus_entries_reward_has_invitee CHECK ((invitee_id IS NOT NULL) = (reason = 'referral_reward'))
);
CREATE INDEX bonus_entries_user_id ON bonus_entries (user_id, id);
CREATE UNIQUE INDEX bonus_entries_one_discount_per_user ON bonus_entries (user_id) WHERE reason = 'first_ride_discount';

CREATE TABLE card_sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    provider_ref text NOT NULL UNIQUE,
    form_url     text NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'linked', 'rejected')),
    created_at   timestamptz NOT NULL
);

CREATE TABLE payment_cards (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    token      text NOT NULL,
    last4      text NOT NULL,
    brand      text NOT NULL,
    is_default boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, token)
);
CREATE UNIQUE INDEX payment_cards_one_default ON payment_cards (user_id) WHERE is_default;

-- What the provider still has to delete. A row without a token stands for the customer record.
CREATE TABLE provider_removals (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    card_token      text,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE TABLE payments (
    id              uuid PRIMARY KEY,
    order_id        uuid NOT NULL REFERENCES orders,
    amount          integer NOT NULL CHECK (amount > 0),
    status          text NOT NULL CHECK (status IN ('pending', 'paid', 'failed')),
    provider_ref    text UNIQUE,
    -- Kept only while the payment is pending, like next_attempt_at.
    card_token      text,
    card_brand      text NOT NULL,
    card_last4      text NOT NULL,
    failure         text,
    -- True when the passenger pays a due order, false for the automatic charge at completion.
    is_manual       boolean NOT NULL DEFAULT false,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz,
    created_at      timestamptz NOT NULL
);
CREATE INDEX payments_order_id ON payments (order_id);
CREATE INDEX payments_next_attempt_at ON payments (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE UNIQUE INDEX payments_one_unfailed_per_order ON payments (order_id) WHERE status <> 'failed';

CREATE TABLE ratings (
    id         uuid PRIMARY KEY,
    order_id   uuid NOT NULL REFERENCES orders CONSTRAINT ratings_one_per_order UNIQUE,
    driver_id  uuid NOT NULL REFERENCES driver_profiles,
    -- The order's city, repeated here so that one index serves the console's filters.
    city_id    text NOT NULL REFERENCES cities,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment    text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ratings_driver_id ON ratings (driver_id, id);

-- A running total: paid card fares, discounts and bonuses, less payouts. Summing all orders is too slow for the payout report.
CREATE TABLE driver_balances (
    driver_id      uuid PRIMARY KEY REFERENCES users,
    owed_amount    bigint NOT NULL CHECK (owed_amount >= 0),
    last_payout_at timestamptz
);

CREATE TABLE payouts (
    id         uuid PRIMARY KEY,
    driver_id  uuid NOT NULL REFERENCES driver_balances,
    amount     integer NOT NULL CHECK (amount > 0),
    created_at timestamptz NOT NULL
);

CREATE INDEX orders_completed_by_driver ON orders (driver_id, finished_at) WHERE status = 'completed';
