package tbankmock

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"

	"porukam/server/internal/tbank"
)

const maxOrderIDLength = 50

// Payment is what one Init created.
type Payment struct {
	ID            int64
	OrderID       string
	AmountKopecks int64
	Status        string
	ErrorCode     string
}

// ListPayments returns all payments, oldest first.
func (b *Bank) ListPayments() []Payment {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	var payments []Payment
	for _, payment := range b.payments {
		payments = append(payments, *payment)
	}
	return payments
}

// ListChargedAmounts returns the amount in kopecks of every successful charge.
func (b *Bank) ListChargedAmounts() []int64 {
	var amounts []int64
	for _, payment := range b.ListPayments() {
		if payment.Status == "CONFIRMED" {
			amounts = append(amounts, payment.AmountKopecks)
		}
	}
	return amounts
}

// SetPaymentStatus changes a payment, as the bank does when a slow authorization ends.
func (b *Bank) SetPaymentStatus(paymentID int64, status string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.findPayment(fmt.Sprint(paymentID)).Status = status
}

// BuildNotification returns the signed notification of a payment in status. Unlike a response, it has a numeric PaymentId.
func (p Payment) BuildNotification(status string) tbank.Message {
	p.Status = status
	notification := p.describe()
	notification["PaymentId"], notification["Data"] = p.ID, tbank.Message{"Source": "cards"}
	notification.Sign(Password)
	return notification
}

func (p Payment) describe() tbank.Message {
	message := newSuccess(tbank.Message{"PaymentId": fmt.Sprint(p.ID), "OrderId": p.OrderID, "Amount": p.AmountKopecks, "Status": p.Status})
	if p.Status == "REJECTED" {
		message["Success"], message["ErrorCode"] = false, cmp.Or(p.ErrorCode, "1005")
	}
	return message
}

func (b *Bank) findPayment(paymentID string) *Payment {
	for _, payment := range b.payments {
		if fmt.Sprint(payment.ID) == paymentID {
			return payment
		}
	}
	return nil
}

func (b *Bank) initPayment(request tbank.Message) any {
	orderID := request.GetText("OrderId")
	amountKopecks, err := strconv.ParseInt(request.GetText("Amount"), 10, 64)
	if err != nil || amountKopecks <= 0 || orderID == "" || len(orderID) > maxOrderIDLength {
		return newRefusal("9999")
	}
	if slices.ContainsFunc(b.payments, func(payment *Payment) bool { return payment.OrderID == orderID }) {
		return newRefusal("20")
	}
	payment := &Payment{ID: b.newID(), OrderID: orderID, AmountKopecks: amountKopecks, Status: "NEW"}
	b.payments = append(b.payments, payment)
	return payment.describe()
}

func (b *Bank) charge(request tbank.Message) any {
	payment := b.findPayment(request.GetText("PaymentId"))
	cardIndex := slices.IndexFunc(b.cards, func(card *linkedCard) bool {
		return card.status == "A" && card.rebillID == request.GetText("RebillId")
	})
	switch {
	case payment == nil:
		return newRefusal("255")
	case payment.Status != "NEW":
		return newRefusal("8")
	case cardIndex < 0:
		return newRefusal("231")
	}
	payment.Status, payment.ErrorCode = b.cards[cardIndex].ChargeStatus, b.cards[cardIndex].ErrorCode
	return payment.describe()
}

// getState succeeds for a rejected payment too, and then gives no reason.
func (b *Bank) getState(request tbank.Message) any {
	payment := b.findPayment(request.GetText("PaymentId"))
	if payment == nil {
		return newRefusal("255")
	}
	return newSuccess(payment.describe())
}
