package tbank

import (
	"context"
	"fmt"
	"net/url"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/payment"
)

const (
	// codeCustomerStatus answers AddCustomer for an existing customer, and other methods for a removed one.
	codeCustomerStatus  = "7"
	codeWrongCardID     = "107"
	codeUnknownCardID   = "231"
	codeUnknownCustomer = "503"

	last4Length = 4
)

// The bank does not name the brand, so it comes from the first digits of the masked number.
var patternsByBrand = map[api.CardBrand]*regexp.Regexp{
	api.CardBrandMir:        regexp.MustCompile(`^220[0-4]`),
	api.CardBrandVisa:       regexp.MustCompile(`^4`),
	api.CardBrandMastercard: regexp.MustCompile(`^(5[1-5]|222[1-9]|22[3-9]|2[3-6]|27[01]|2720)`),
	api.CardBrandUnionpay:   regexp.MustCompile(`^62`),
}

// CreateCardSession implements payment.Gateway. The bank's form has no language parameter.
func (g *Gateway) CreateCardSession(ctx context.Context, userID uuid.UUID, _ api.Language) (payment.CardForm, error) {
	_, err := g.call(ctx, "AddCustomer", Message{"CustomerKey": userID.String()})
	if err := ignoreRefusal(err, codeCustomerStatus); err != nil {
		return payment.CardForm{}, err
	}
	// The default CheckType yields no RebillId.
	response, err := g.call(ctx, "AddCard", Message{"CustomerKey": userID.String(), "CheckType": "3DSHOLD"})
	return payment.CardForm{SessionRef: response.GetText("RequestKey"), URL: response.GetText("PaymentURL")}, err
}

// GetLinkResult implements payment.Gateway.
func (g *Gateway) GetLinkResult(ctx context.Context, userID uuid.UUID, sessionRef string) (payment.LinkResult, error) {
	state, err := g.call(ctx, "GetAddCardState", Message{"RequestKey": sessionRef})
	switch state.GetText("Status") {
	case "REJECTED":
		return payment.LinkResult{Status: api.CardSessionStatusRejected}, nil
	case "COMPLETED":
		return g.getLinkedCard(ctx, userID.String(), state)
	default:
		return payment.LinkResult{Status: api.CardSessionStatusPending}, err
	}
}

// getLinkedCard adds the masked number to the state, which has only the card's ids.
func (g *Gateway) getLinkedCard(ctx context.Context, customerKey string, state Message) (payment.LinkResult, error) {
	cardID := state.GetText("CardId")
	var cards []Message
	if err := g.post(ctx, "GetCardList", Message{"CustomerKey": customerKey}, &cards); err != nil {
		return payment.LinkResult{}, err
	}
	index := slices.IndexFunc(cards, func(card Message) bool { return card.GetText("CardId") == cardID && card.GetText("Status") == "A" })
	if index < 0 {
		return payment.LinkResult{}, fmt.Errorf("GetCardList has no active card with CardId %s", cardID)
	}
	state["Pan"] = cards[index]["Pan"]
	return buildLinkResult(customerKey, state), nil
}

// buildLinkResult rejects a card without a RebillId, because it could never be charged.
func buildLinkResult(customerKey string, card Message) payment.LinkResult {
	maskedNumber := card.GetText("Pan")
	if card.GetText("RebillId") == "" {
		return payment.LinkResult{Status: api.CardSessionStatusRejected}
	}
	// A card's token holds the three ids that Charge and RemoveCard need.
	token := url.Values{"CustomerKey": {customerKey}, "CardId": {card.GetText("CardId")}, "RebillId": {card.GetText("RebillId")}}
	return payment.LinkResult{
		Status: api.CardSessionStatusLinked,
		Card:   payment.Card{Token: token.Encode(), Brand: detectBrand(maskedNumber), Last4: maskedNumber[max(0, len(maskedNumber)-last4Length):]},
	}
}

func detectBrand(maskedNumber string) api.CardBrand {
	for brand, pattern := range patternsByBrand {
		if pattern.MatchString(maskedNumber) {
			return brand
		}
	}
	return api.CardBrandOther
}

// RemoveCard implements payment.Gateway.
func (g *Gateway) RemoveCard(ctx context.Context, token string) error {
	ids, err := url.ParseQuery(token)
	if err != nil {
		return err
	}
	_, err = g.call(ctx, "RemoveCard", Message{"CustomerKey": ids.Get("CustomerKey"), "CardId": ids.Get("CardId")})
	return ignoreRefusal(err, codeWrongCardID, codeUnknownCardID, codeUnknownCustomer, codeCustomerStatus)
}

// RemoveCustomer implements payment.Gateway.
func (g *Gateway) RemoveCustomer(ctx context.Context, userID uuid.UUID) error {
	_, err := g.call(ctx, "RemoveCustomer", Message{"CustomerKey": userID.String()})
	return ignoreRefusal(err, codeUnknownCustomer, codeCustomerStatus)
}
