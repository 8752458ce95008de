import type { CancelReason, Language } from './schema.gen';

type Labels<Value extends string> = Record<Language, Record<Value, string>>;

/** The colours that the app offers. The API accepts any text. */
export const CAR_COLORS = [
  'white',
  'black',
  'grey',
  'silver',
  'blue',
  'red',
  'green',
  'yellow',
  'orange',
  'brown',
  'beige',
  'purple',
] as const;

export const CAR_COLOR_LABELS: Labels<(typeof CAR_COLORS)[number]> = {
  en: {
    white: 'White',
    black: 'Black',
    grey: 'Grey',
    silver: 'Silver',
    blue: 'Blue',
    red: 'Red',
    green: 'Green',
    yellow: 'Yellow',
    orange: 'Orange',
    brown: 'Brown',
    beige: 'Beige',
    purple: 'Purple',
  },
  ru: {
    white: 'Белый',
    black: 'Чёрный',
    grey: 'Серый',
    silver: 'Серебристый',
    blue: 'Синий',
    red: 'Красный',
    green: 'Зелёный',
    yellow: 'Жёлтый',
    orange: 'Оранжевый',
    brown: 'Коричневый',
    beige: 'Бежевый',
    purple: 'Фиолетовый',
  },
};

export const CANCEL_REASON_LABELS: Labels<CancelReason> = {
  en: {
    plans_changed: 'My plans changed',
    wrong_address: 'Wrong address',
    driver_too_far: 'The driver is too far',
    driver_asked: 'The driver asked to cancel',
    passenger_no_show: 'Passenger did not come',
    passenger_asked: 'The passenger asked to cancel',
    car_problem: 'Problem with the car',
    other: 'Another reason',
  },
  ru: {
    plans_changed: 'Изменились планы',
    wrong_address: 'Ошибка в адресе',
    driver_too_far: 'Водитель слишком далеко',
    driver_asked: 'Водитель попросил отменить',
    passenger_no_show: 'Пассажир не вышел',
    passenger_asked: 'Пассажир попросил отменить',
    car_problem: 'Проблема с машиной',
    other: 'Другая причина',
  },
};
