package push

import "porukam/server/api"

type text struct {
	title string
	// bodyFormat takes an amount in roubles where it has %d. A no-break space keeps the sign on the same line.
	bodyFormat string
}

var textsByLanguage = map[api.Language]map[api.PushKind]text{
	api.LanguageEn: {
		api.PushKindOfferReceived:    {"New offer", "A driver will take you for %d\u00a0₽."},
		api.PushKindOfferAccepted:    {"It's a deal", "The passenger agreed to %d\u00a0₽. Head to the pickup."},
		api.PushKindDriverArrived:    {"Your driver has arrived", "The car is waiting at the pickup."},
		api.PushKindOrderCancelled:   {"Ride cancelled", "Open Porukam for details."},
		api.PushKindOrderExpired:     {"No driver agreed", "Raise the price and we will send the order again."},
		api.PushKindPaymentDue:       {"Payment due", "We could not charge %d\u00a0₽. Use another card or pay in cash."},
		api.PushKindSwitchedToCash:   {"Cash payment", "The passenger will pay %d\u00a0₽ in cash."},
		api.PushKindReferralJoined:   {"Your friend has joined", "You get %d\u00a0₽ after their first ride."},
		api.PushKindReferralReward:   {"You have a bonus", "Your friend took their first ride. We added %d\u00a0₽ to your balance."},
		api.PushKindDriverApproved:   {"Application approved", "Go online to receive orders."},
		api.PushKindDriverRejected:   {"Application needs changes", "Open Porukam to see what to correct."},
		api.PushKindDriverSuspended:  {"Account suspended", "Open Porukam to see the reason."},
		api.PushKindDriverReinstated: {"Account reinstated", "Go online to receive orders."},
	},
	api.LanguageRu: {
		api.PushKindOfferReceived:    {"Новое предложение", "Водитель готов отвезти вас за %d\u00a0₽."},
		api.PushKindOfferAccepted:    {"По рукам!", "Пассажир согласился на %d\u00a0₽. Выезжайте к нему."},
		api.PushKindDriverArrived:    {"Водитель на месте", "Машина ждёт вас в точке подачи."},
		api.PushKindOrderCancelled:   {"Поездка отменена", "Подробности — в приложении."},
		api.PushKindOrderExpired:     {"Никто не откликнулся", "Поднимите цену, и мы отправим заказ ещё раз."},
		api.PushKindPaymentDue:       {"Поездка не оплачена", "Не удалось списать %d\u00a0₽. Выберите другую карту или наличные."},
		api.PushKindSwitchedToCash:   {"Оплата наличными", "Пассажир заплатит %d\u00a0₽ наличными."},
		api.PushKindReferralJoined:   {"Друг принял приглашение", "После его первой поездки вы получите %d\u00a0₽."},
		api.PushKindReferralReward:   {"Вам начислен бонус", "Друг совершил первую поездку. Мы добавили %d\u00a0₽ на ваш счёт."},
		api.PushKindDriverApproved:   {"Анкета одобрена", "Выходите на линию, чтобы получать заказы."},
		api.PushKindDriverRejected:   {"Анкету нужно исправить", "Откройте приложение, чтобы узнать, что изменить."},
		api.PushKindDriverSuspended:  {"Доступ приостановлен", "Причина указана в приложении."},
		api.PushKindDriverReinstated: {"Доступ восстановлен", "Выходите на линию, чтобы получать заказы."},
	},
}
