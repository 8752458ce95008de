package tbank

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"

	"porukam/server/api"
	"porukam/server/internal/payment"
)

// The values of DATA.OperationInitiatorType for a stored card.
const (
	initiatorMerchant = "R"
	initiatorCustomer = "2"
)

// inconclusiveCodes are internal errors and status conflicts: after one, the charge may still succeed.
var inconclusiveCodes = []string{"", "0", "3", "4", "8", "100", "9999"}

// CreatePayment implements payment.Gateway.
func (g *Gateway) CreatePayment(ctx context.Context, invoice payment.Invoice) (string, error) {
	initiator := initiatorMerchant
	if invoice.IsManual {
		initiator = initiatorCustomer
	}
	amountKopecks := invoice.Amount * payment.KopecksPerRouble
	description := fmt.Sprintf("Поездка по заказу № %d", invoice.OrderNumber)
	request := Message{
		"Amount": amountKopecks, "OrderId": invoice.ID.String(), "Description": description,
		"PayType": "O", "DATA": Message{"OperationInitiatorType": initiator},
	}
	if g.config.ReceiptTaxation != "" {
		request["Receipt"] = g.buildReceipt(invoice.Phone, description, amountKopecks)
	}

	response, err := g.call(ctx, "Init", request)
	if err == nil && response.GetText("PaymentId") == "" {
		return "", errors.New("the response to Init has no PaymentId")
	}
	return response.GetText("PaymentId"), err
}

func (g *Gateway) buildReceipt(phone, description string, amountKopecks int) Message {
	return Message{
		"FfdVersion": "1.2", "Taxation": g.config.ReceiptTaxation, "Phone": phone,
		"Items": []Message{{
			"Name": description, "Price": amountKopecks, "Quantity": 1, "Amount": amountKopecks, "Tax": g.config.ReceiptVAT,
			"PaymentMethod": "full_payment", "PaymentObject": "service", "MeasurementUnit": "шт",
		}},
	}
}

// Charge implements payment.Gateway. The bank debits the amount that CreatePayment gave it.
func (g *Gateway) Charge(ctx context.Context, token string, _ int, paymentRef string) (payment.ChargeResult, error) {
	ids, err := url.ParseQuery(token)
	if err != nil {
		return payment.ChargeResult{}, err
	}
	response, err := g.call(ctx, "Charge", Message{"PaymentId": paymentRef, "RebillId": ids.Get("RebillId")})
	if result := parseChargeResult(response); err == nil || result.IsFinal() {
		return result, nil
	}
	refusal, isRefusal := errors.AsType[*refusalError](err)
	if !isRefusal || slices.Contains(inconclusiveCodes, refusal.code) {
		return payment.ChargeResult{}, err
	}

	// A refusal such as "unknown card" leaves the payment NEW. It is a decline only if no earlier Charge has started.
	result, err := g.GetChargeResult(ctx, paymentRef)
	if result.Status == payment.ChargeNotStarted {
		slog.WarnContext(ctx, "charge refused", "error", refusal)
		return newDecline(refusal.code), nil
	}
	return result, err
}

// GetChargeResult implements payment.Gateway.
func (g *Gateway) GetChargeResult(ctx context.Context, paymentRef string) (payment.ChargeResult, error) {
	response, err := g.call(ctx, "GetState", Message{"PaymentId": paymentRef})
	if result := parseChargeResult(response); err == nil || result.IsFinal() {
		return result, nil
	}
	return payment.ChargeResult{}, err
}

// parseChargeResult treats every status that it does not know as in progress.
func parseChargeResult(message Message) payment.ChargeResult {
	switch message.GetText("Status") {
	case "NEW":
		return payment.ChargeResult{Status: payment.ChargeNotStarted}
	// A payment that an operator refunded by hand must not be collected again.
	case "CONFIRMED", "PARTIAL_REFUNDED", "REFUNDED":
		return payment.ChargeResult{Status: payment.ChargePaid}
	// AUTH_FAIL permits another attempt in the payment form, which no passenger ever sees.
	case "REJECTED", "CANCELED", "DEADLINE_EXPIRED", "REVERSED", "AUTH_FAIL":
		return newDecline(message.GetText("ErrorCode"))
	default:
		return payment.ChargeResult{Status: payment.ChargeInProgress}
	}
}

func newDecline(errorCode string) payment.ChargeResult {
	failure := api.PaymentFailureDeclined
	switch errorCode {
	case "103", "116", "1051":
		failure = api.PaymentFailureInsufficientFunds
	case "252", "262", "1033", "1054":
		failure = api.PaymentFailureCardExpired
	}
	return payment.ChargeResult{Status: payment.ChargeDeclined, Failure: failure}
}
