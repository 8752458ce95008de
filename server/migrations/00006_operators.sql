-- +goose Up
CREATE TABLE operators (
    id            uuid PRIMARY KEY,
    login         text NOT NULL CONSTRAINT operators_one_per_login UNIQUE,
    name          text NOT NULL,
    -- Empty for a disabled operator, whose row stays for the audit log.
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE operator_sessions (
    id          uuid PRIMARY KEY,
    token_hash  bytea NOT NULL UNIQUE,
    operator_id uuid NOT NULL REFERENCES operators,
    expires_at  timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id          uuid PRIMARY KEY,
    operator_id uuid NOT NULL REFERENCES operators,
    action      text NOT NULL,
    -- The id of a driver, an order or a city.
    subject_id  text NOT NULL,
    reason      text,
    amount      integer,
    created_at  timestamptz NOT NULL
);
CREATE INDEX audit_entries_subject_id ON audit_entries (subject_id, id);

-- The totals of each past day. Reading a month of orders is too slow for the overview.
CREATE TABLE order_summaries (
    city_id               text NOT NULL REFERENCES cities,
    date                  date NOT NULL,
    order_count           integer NOT NULL,
    matched_count         integer NOT NULL,
    -- Pairs of whole seconds until the first offer and an order count, from which the median of any period follows.
    first_offer_histogram integer[][],
    PRIMARY KEY (city_id, date)
);

-- The same rows, computed for the days after each city's last stored day.
CREATE VIEW live_order_summaries AS
SELECT cities.id AS city_id, date, sum(order_count)::integer AS order_count, sum(matched_count)::integer AS matched_count,
    array_agg(ARRAY[first_offer_s, order_count::integer]) FILTER (WHERE first_offer_s IS NOT NULL) AS first_offer_histogram
FROM cities, LATERAL (
    SELECT (created_at AT TIME ZONE cities.time_zone)::date AS date,
        round(date_part('epoch', first_offer_at - created_at))::integer AS first_offer_s,
        count(*) AS order_count, count(accepted_at) AS matched_count
    FROM orders
    WHERE city_id = cities.id AND created_at >= (
        SELECT coalesce(max(date) + 1, '-infinity')::timestamp AT TIME ZONE cities.time_zone
        FROM order_summaries WHERE city_id = cities.id)
    GROUP BY date, first_offer_s
) AS buckets
GROUP BY cities.id, date;

-- Every user who is or was a driver. The driver search and the payout report read all of them, and this view
-- spares them a scan of the passengers. OFFSET makes PostgreSQL read the index once instead of once per driver.
CREATE INDEX users_drivers ON users (id) INCLUDE (name, phone, city_id, deleted) WHERE role = 'driver';
CREATE VIEW driver_users AS
(SELECT id, name, phone, city_id, deleted FROM users WHERE role = 'driver' OFFSET 0)
UNION ALL
SELECT id, name, phone, city_id, deleted FROM users
WHERE id = ANY (ARRAY(SELECT user_id FROM driver_profiles EXCEPT SELECT id FROM users WHERE role = 'driver'));

CREATE INDEX users_phone ON users (phone);
CREATE INDEX orders_by_city ON orders (city_id, created_at, number);
CREATE INDEX orders_by_status ON orders (status, created_at, number);
CREATE INDEX orders_created_at ON orders (created_at, number);
CREATE INDEX orders_reported ON orders (non_payment_reported_at) WHERE non_payment_reported_at IS NOT NULL;
CREATE INDEX orders_discounted ON orders (passenger_id, driver_id) INCLUDE (id) WHERE discount > 0;
CREATE INDEX ratings_by_stars ON ratings (stars, id);
CREATE INDEX ratings_by_city ON ratings (city_id, id);
CREATE INDEX ratings_by_city_and_stars ON ratings (city_id, stars, id);
