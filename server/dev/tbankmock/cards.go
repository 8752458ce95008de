package tbankmock

import (
	"fmt"
	"path"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/tbank"
)

// Card is what a user enters in the hosted form.
type Card struct {
	MaskedNumber string
	// ChargeStatus is the status that Charge gives a payment, and ErrorCode is its reason for REJECTED.
	ChargeStatus string
	ErrorCode    string
}

// ApprovedCard is a Mir card whose charges succeed.
var ApprovedCard = Card{MaskedNumber: "220070******4417", ChargeStatus: "CONFIRMED"}

type cardSession struct {
	customerKey string
	checkType   string
	status      string
	card        *linkedCard
}

type linkedCard struct {
	Card
	customerKey string
	cardID      string
	rebillID    string
	status      string
}

// LinkCard links a card for a user of a server that calls this mock. It needs no webhook.
func (b *Bank) LinkCard(user *testserver.Client, card Card) {
	b.t.Helper()
	session := user.CreateCardSession()
	b.SubmitForm(session.FormURL, card)
	require.Equal(b.t, api.CardSessionStatusLinked, user.GetCardSessionStatus(session))
}

// SubmitForm enters card in the hosted form and returns the signed notification, which it does not send.
func (b *Bank) SubmitForm(formURL string, card Card) tbank.Message {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	session := b.sessionsByKey[path.Base(formURL)]
	session.status = "COMPLETED"
	session.card = &linkedCard{Card: card, customerKey: session.customerKey, cardID: fmt.Sprint(b.newID()), status: "A"}
	if session.checkType != "" && session.checkType != "NO" {
		session.card.rebillID = fmt.Sprint(b.newID())
	}
	b.cards = append(b.cards, session.card)

	notification := b.describeSession(path.Base(formURL))
	notification["Pan"], notification["ExpDate"], notification["PaymentId"] = card.MaskedNumber, "1230", b.newID()
	notification.Sign(Password)
	return notification
}

// RejectForm fails the 3-D Secure check of the hosted form and returns the signed notification.
func (b *Bank) RejectForm(formURL string) tbank.Message {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.sessionsByKey[path.Base(formURL)].status = "REJECTED"
	notification := b.describeSession(path.Base(formURL))
	notification.Sign(Password)
	return notification
}

// CountActiveCards returns the number of cards that have not been removed.
func (b *Bank) CountActiveCards() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return len(slices.DeleteFunc(slices.Clone(b.cards), func(card *linkedCard) bool { return card.status != "A" }))
}

// HasCustomer reports whether the bank keeps a record of a user.
func (b *Bank) HasCustomer(userID uuid.UUID) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.customerKeys[userID.String()]
}

func (b *Bank) addCustomer(request tbank.Message) any {
	customerKey := request.GetText("CustomerKey")
	if b.customerKeys[customerKey] {
		return newRefusal("7")
	}
	b.customerKeys[customerKey] = true
	return newSuccess(tbank.Message{"CustomerKey": customerKey})
}

func (b *Bank) removeCustomer(request tbank.Message) any {
	customerKey := request.GetText("CustomerKey")
	if !b.customerKeys[customerKey] {
		return newRefusal("503")
	}
	delete(b.customerKeys, customerKey)
	for _, card := range b.cards {
		if card.customerKey == customerKey {
			card.status = "D"
		}
	}
	return newSuccess(tbank.Message{"CustomerKey": customerKey})
}

func (b *Bank) addCard(request tbank.Message) any {
	customerKey := request.GetText("CustomerKey")
	if !b.customerKeys[customerKey] {
		return newRefusal("503")
	}
	requestKey := uuid.NewString()
	b.sessionsByKey[requestKey] = &cardSession{customerKey: customerKey, checkType: request.GetText("CheckType"), status: "NEW"}
	return newSuccess(tbank.Message{
		"CustomerKey": customerKey, "RequestKey": requestKey, "PaymentId": b.newID(), "PaymentURL": b.URL + "/forms/" + requestKey,
	})
}

func (b *Bank) getAddCardState(request tbank.Message) any {
	if b.sessionsByKey[request.GetText("RequestKey")] == nil {
		return newRefusal("502")
	}
	return b.describeSession(request.GetText("RequestKey"))
}

func (b *Bank) describeSession(requestKey string) tbank.Message {
	session := b.sessionsByKey[requestKey]
	state := newSuccess(tbank.Message{"CustomerKey": session.customerKey, "RequestKey": requestKey, "Status": session.status})
	if session.status == "REJECTED" {
		state["Success"], state["ErrorCode"] = false, "511"
	}
	if session.card != nil {
		state["CardId"], state["RebillId"] = session.card.cardID, session.card.rebillID
	}
	return state
}

func (b *Bank) getCardList(request tbank.Message) any {
	cards := []tbank.Message{}
	for _, card := range b.cards {
		if card.customerKey == request.GetText("CustomerKey") {
			cards = append(cards, tbank.Message{"CardId": card.cardID, "Pan": card.MaskedNumber, "Status": card.status, "RebillId": card.rebillID, "CardType": 0})
		}
	}
	return cards
}

func (b *Bank) removeCard(request tbank.Message) any {
	for _, card := range b.cards {
		if card.status == "A" && card.cardID == request.GetText("CardId") && card.customerKey == request.GetText("CustomerKey") {
			card.status = "D"
			return newSuccess(tbank.Message{"CustomerKey": card.customerKey, "CardId": card.cardID, "Status": "D", "CardType": 0})
		}
	}
	return newRefusal("107")
}
