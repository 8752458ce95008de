package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/internal/mail"
	"porukam/server/internal/model"
)

// alert is the text of a mail about one order.
type alert struct {
	subject     string
	instruction string
}

var (
	stuckPaymentAlert = alert{
		subject:     "Банк не сообщил результат оплаты",
		instruction: "Пассажир не может сделать новый заказ, пока результат неизвестен. Проверьте платёж в личном кабинете банка.",
	}
	lateChargeAlert = alert{
		subject:     "Банк списал деньги после отказа",
		instruction: "Пассажир мог заплатить дважды. Верните этот платёж в личном кабинете банка.",
	}
	nonPaymentAlert = alert{
		subject:     "Водитель не получил оплату",
		instruction: "Пассажир выбрал наличные после отказа банка. Откройте заказ в консоли и свяжитесь с пассажиром.",
	}
)

func (s *Service) mailOperators(tx *gorm.DB, orderID uuid.UUID, text alert) error {
	var unpaid model.Order
	if err := tx.Select("number, amount_due").Take(&unpaid, orderID).Error; err != nil {
		return err
	}
	subject := fmt.Sprintf("%s: заказ № %d", text.subject, unpaid.Number)
	body := fmt.Sprintf("Заказ № %d, к оплате %d ₽.\n\n%s", unpaid.Number, *unpaid.AmountDue, text.instruction)
	return mail.Enqueue(tx, s.Clock.Now(), subject, body)
}
