-- +goose Up
CREATE TABLE cities (
    id         text PRIMARY KEY,
    name       text NOT NULL,
    name_en    text NOT NULL,
    center_lat double precision NOT NULL,
    center_lon double precision NOT NULL,
    radius_km  double precision NOT NULL,
    time_zone  text NOT NULL,
    min_fare   integer NOT NULL DEFAULT 120 CHECK (min_fare > 0)
);

INSERT INTO cities (id, name, name_en, center_lat, center_lon, radius_km, time_zone) VALUES
    ('volgograd', 'Волгоград', 'Volgograd', 48.707, 44.51703, 35, 'Europe/Volgograd'),
    ('kamyshin', 'Камышин', 'Kamyshin', 50.09833, 45.41601, 10, 'Europe/Volgograd'),
    ('kasimov', 'Касимов', 'Kasimov', 54.93735, 41.39132, 8, 'Europe/Moscow'),
    ('nizhnevartovsk', 'Нижневартовск', 'Nizhnevartovsk', 60.93967, 76.56962, 13, 'Asia/Yekaterinburg'),
    ('obninsk', 'Обнинск', 'Obninsk', 55.09431, 36.61216, 7, 'Europe/Moscow'),
    ('rubtsovsk', 'Рубцовск', 'Rubtsovsk', 51.50121, 81.20787, 10, 'Asia/Barnaul'),
    ('ryazan', 'Рязань', 'Ryazan', 54.62544, 39.73586, 25, 'Europe/Moscow'),
    ('salekhard', 'Салехард', 'Salekhard', 66.53, 66.60194, 10, 'Asia/Yekaterinburg'),
    ('smolensk', 'Смоленск', 'Smolensk', 54.78263, 32.04525, 17, 'Europe/Moscow'),
    ('shadrinsk', 'Шадринск', 'Shadrinsk', 56.08703, 63.62972, 11, 'Asia/Yekaterinburg');
