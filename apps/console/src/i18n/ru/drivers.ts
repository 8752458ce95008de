import type * as en from '../en/drivers';

export const approvals: typeof en.approvals = {
  title: 'Заявки',
  subtitle: 'Сверьте данные с удостоверением. Первой идёт самая давняя заявка.',
  queue: 'Очередь',
  openDriver: 'Страница водителя',
  empty: 'Все заявки проверены',
  emptyHint: 'Новая заявка появится здесь, а вам придёт письмо.',
};

export const drivers: typeof en.drivers = {
  title: 'Водители',
  subtitle: 'Все, кто подавал заявку',
  search: 'Имя, телефон или госномер',
  filters: {
    online: 'На линии',
    flagged: 'Низкий рейтинг',
    approved: 'Одобрены',
    application: 'На проверке',
    rejected: 'Отклонены',
    suspended: 'Приостановлены',
  },
  states: {
    deleted: 'Удалён',
    incomplete: 'Нет фото',
    application: 'На проверке',
    rejected: 'Отклонён',
    approved: 'Одобрен',
    online: 'На линии',
    suspended: 'Приостановлен',
  },
  rating: 'Рейтинг',
  newDriver: 'Новичок',
  allRatings: 'Все оценки ({{value}})',
  noRatings: 'Оценок пока нет.',
  plate: 'Госномер',
  licenceNo: 'Номер удостоверения',
  submittedAt: 'Заявка подана',
  lastSeenAt: 'Был на линии',
  details: 'Автомобиль и документы',
  photo: 'Фото удостоверения',
  openPhoto: 'Открыть целиком',
  rotatePhoto: 'Повернуть',
  photoFailed: 'Не удалось загрузить фото',
  rideCount: 'Выполнено поездок',
  rides: 'Последние заказы',
  noRides: 'Заказов пока нет.',
  flagged:
    'Рейтинг ниже 4,0 после 20 и более оценок. Прочитайте отзывы и решите, приостановить ли доступ.',
  statusReason: 'Водитель видит: {{reason}}',
  empty: 'Водителей пока нет',
  emptyHint: 'Они появятся, когда подадут заявку в приложении.',
  decisions: {
    approve: {
      button: 'Одобрить',
      title: 'Одобрить заявку?',
      description: '{{name}} сразу сможет выйти на линию и брать заказы.',
      done: 'Заявка одобрена',
    },
    reject: {
      button: 'Отклонить',
      title: 'Отклонить заявку?',
      description: '{{name}} увидит причину в приложении и сможет подать заявку снова.',
      done: 'Заявка отклонена',
    },
    suspend: {
      button: 'Приостановить',
      title: 'Приостановить доступ?',
      description:
        '{{name}} сразу уйдёт с линии и увидит причину в приложении. Начатую поездку можно завершить.',
      done: 'Доступ приостановлен',
    },
    reinstate: {
      button: 'Восстановить',
      title: 'Восстановить доступ?',
      description: '{{name}} снова сможет выйти на линию. Причину видят только операторы.',
      done: 'Доступ восстановлен',
    },
  },
};
