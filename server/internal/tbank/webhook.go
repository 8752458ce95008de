package tbank

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"strconv"
	"strings"
	"time"

	"porukam/server/api"
	"porukam/server/internal/payment"
)

// webhookTimeout is below the 10 s after which the bank counts a notification as undelivered.
const webhookTimeout = 8 * time.Second

// NewWebhookHandler returns the handler of the terminal's notification URL. The bank repeats a
// notification until it gets status 200 with the body OK.
func (g *Gateway) NewWebhookHandler(payments *payment.Service) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var notification Message
		if err := DecodeJSON(request.Body, &notification); err != nil {
			http.Error(writer, "the body must be a JSON object", http.StatusBadRequest)
			return
		}
		if !notification.IsSignedWith(g.config.Password) || notification.GetText("TerminalKey") != g.config.TerminalKey {
			http.Error(writer, "Token or TerminalKey is wrong", http.StatusForbidden)
			return
		}

		ctx, cancel := context.WithTimeout(request.Context(), webhookTimeout)
		defer cancel()
		err := applyNotification(ctx, payments, notification)
		if err == nil {
			_, _ = io.WriteString(writer, "OK") // If this is lost, the bank repeats the notification.
			return
		}
		slog.ErrorContext(ctx, "T-Bank notification was not applied", "error", err)
		status := http.StatusServiceUnavailable
		if errors.Is(err, payment.ErrAmountMismatch) {
			status = http.StatusConflict
		}
		http.Error(writer, http.StatusText(status), status)
	})
}

func applyNotification(ctx context.Context, payments *payment.Service, notification Message) error {
	status, sessionRef := notification.GetText("Status"), notification.GetText("RequestKey")
	switch {
	case sessionRef != "" && status == "COMPLETED":
		return payments.ApplyLinkResult(ctx, sessionRef, buildLinkResult(notification.GetText("CustomerKey"), notification))
	case sessionRef != "" && status == "REJECTED":
		return payments.ApplyLinkResult(ctx, sessionRef, payment.LinkResult{Status: api.CardSessionStatusRejected})
	case sessionRef != "", strings.HasSuffix(status, "REFUNDED"):
		// Neither a step of linking nor a refund, which operators make by hand, changes an order.
		return nil
	}
	// A missing Amount parses as 0, which matches no payment.
	amountKopecks, _ := strconv.ParseInt(notification.GetText("Amount"), 10, 64)
	return payments.ApplyChargeNotification(ctx, notification.GetText("PaymentId"), amountKopecks, parseChargeResult(notification))
}
