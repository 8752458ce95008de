import type * as en from '../en/reports';

export const overview: typeof en.overview = {
  title: 'Обзор',
  subtitle: 'Заказы и водители, по местному времени каждого города',
  period: 'Период',
  periods: {
    '1': 'Сегодня',
    '7': '7 дней',
    '30': '30 дней',
  },
  queues: 'Требует внимания',
  counters: {
    applicationCount: 'Заявки на проверку',
    flaggedDriverCount: 'Водители с рейтингом ниже 4,0',
    nonPaymentReportCount: 'Жалобы на неоплату за 7 дней',
  },
  onlineDrivers: 'Водители на линии',
  onlineDriversNote: 'прямо сейчас',
  orders: 'Заказы',
  ordersNote: 'за период',
  matchedShare: 'Нашли водителя',
  matchedNote: '{{matched}} из {{total}}',
  firstOffer: 'До первого отклика',
  firstOfferNote: 'медиана',
  chart: 'Заказы по дням',
  unmatched: 'Без водителя',
  noOrders: 'За этот период заказов нет',
  noOrdersHint: 'Выберите период подлиннее или другой город.',
  cities: 'По городам',
};

export const ratings: typeof en.ratings = {
  title: 'Оценки',
  subtitle: 'Что пассажиры говорят о поездках, сначала новые',
  stars: 'Оценка',
  comment: 'Комментарий',
  noComment: 'Без комментария',
  driverRatings: 'Все оценки водителя: {{name}}',
  empty: 'Оценок пока нет',
  emptyHint: 'Они появятся, когда пассажиры оценят поездки.',
};

export const payouts: typeof en.payouts = {
  title: 'Выплаты',
  subtitle: 'Оплаты картой, скидки и бонусы, которые сервис должен водителям',
  total: 'Всего к выплате',
  owed: 'К выплате',
  lastPayout: 'Последняя выплата',
  export: 'Скачать CSV',
  record: 'Записать выплату',
  recordDescription:
    '{{name}}: к выплате {{amount}}. Сначала сделайте перевод в банке: здесь он только записывается.',
  amount: 'Сумма, ₽',
  note: 'Примечание',
  noteHint: 'Необязательно. Например, номер платёжного поручения.',
  recorded: 'Выплата записана',
  empty: 'Всё выплачено',
  emptyHint: 'Водитель появится здесь после поездки с оплатой картой, скидкой или бонусами.',
};

export const cities: typeof en.cities = {
  title: 'Города',
  subtitle: 'Город принимает заказы, когда загружены его карты',
  open: 'Работает',
  demo: 'Демо-карта',
  closed: 'Нет карт',
  roads: 'Дороги',
  addresses: 'Адреса',
  importedAt: 'Загружено',
  minFare: 'Минимальная цена',
  minFareField: 'Минимальная цена, ₽',
  editFare: 'Изменить минимальную цену: {{city}}',
  fareDescription: 'Пассажир не сможет предложить меньше. Цена уже созданных заказов не изменится.',
  fareSaved: 'Минимальная цена сохранена',
};
