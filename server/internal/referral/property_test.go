package referral_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/property"
	"porukam/server/dev/testserver"
	"porukam/server/internal/referral"
)

func TestSplitAddsUpAndRespectsEveryLimit(t *testing.T) {
	t.Parallel()
	property.Check(t, 100, func(t *rapid.T) {
		finalPrice := rapid.IntRange(1, 5000).Draw(t, "finalPrice")
		credit := referral.Credit{
			AvailableDiscount: rapid.SampledFrom([]int{0, 50}).Draw(t, "discount"),
			BonusBalance:      rapid.IntRange(0, 5000).Draw(t, "bonusBalance"),
		}

		actual := referral.SplitPrice(finalPrice, credit, rapid.Bool().Draw(t, "useBonus"))

		assert.Equal(t, finalPrice, actual.AmountDue+actual.Discount+actual.BonusSpent)
		assert.GreaterOrEqual(t, min(actual.AmountDue, actual.Discount, actual.BonusSpent), 0)
		assert.LessOrEqual(t, 2*actual.BonusSpent, finalPrice)
		assert.LessOrEqual(t, actual.BonusSpent, credit.BonusBalance)
	})
}

// simulation drives random rides through the API and keeps its own account of the money.
type simulation struct {
	t      *testing.T
	random *rand.Rand
	server *testserver.Server
	driver *testserver.Client

	passengers           []*testserver.Client
	inviterIDs           map[uuid.UUID]uuid.UUID
	expectedCredits      map[uuid.UUID]*referral.Credit
	fareSum, cashSum     int
	hasOccurredByOutcome map[string]bool
}

func TestRandomRidesLoseNoRouble(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	// Fares below the discount exercise rides with nothing to pay.
	require.NoError(t, server.DB.WithContext(t.Context()).Exec("UPDATE cities SET min_fare = 20").Error)
	s := simulation{
		t: t, random: rand.New(rand.NewPCG(5, 5)), server: server, driver: server.CreateApprovedDriver(),
		inviterIDs: map[uuid.UUID]uuid.UUID{}, expectedCredits: map[uuid.UUID]*referral.Credit{}, hasOccurredByOutcome: map[string]bool{},
	}

	for step := range 40 {
		if step%4 == 0 {
			s.addPassenger()
		}
		s.takeRide(s.pickPassenger())
		server.AdvanceClock(time.Minute)
	}

	for _, passenger := range s.passengers {
		actual := passenger.GetReferrals()
		assert.Equal(t, *s.expectedCredits[passenger.User.ID], referral.Credit{AvailableDiscount: actual.AvailableDiscount, BonusBalance: actual.BonusBalance})
	}
	statistics := s.driver.GetStatistics()
	assert.Equal(t, s.fareSum, statistics.Week.Earnings)
	assert.Equal(t, s.fareSum, s.cashSum+statistics.OwedAmount, "the driver gets every fare, in cash or from the service")
	assert.Equal(t, map[string]bool{"cancelled": true, "discount": true, "bonus": true, "charged": true, "switched": true, "free": true},
		s.hasOccurredByOutcome, "the seed must cover every outcome")
}

func (s *simulation) pickPassenger() *testserver.Client {
	return s.passengers[s.random.IntN(len(s.passengers))]
}

func (s *simulation) addPassenger() {
	var passenger *testserver.Client
	if len(s.passengers) == 0 {
		passenger = s.server.CreatePassenger()
		s.expectedCredits[passenger.User.ID] = &referral.Credit{}
	} else {
		inviter := s.pickPassenger()
		passenger = s.server.CreateInvitee(inviter)
		s.inviterIDs[passenger.User.ID] = inviter.User.ID
		s.expectedCredits[passenger.User.ID] = &referral.Credit{AvailableDiscount: 50}
	}
	passenger.LinkCard([]string{fakebank.ApproveToken, fakebank.DeclineToken}[len(s.passengers)%2])
	s.passengers = append(s.passengers, passenger)
}

func (s *simulation) takeRide(passenger *testserver.Client) {
	request := testserver.NewOrderRequest(20 + s.random.IntN(150))
	request.UseBonus = new(s.random.IntN(4) > 0)
	if s.random.IntN(3) > 0 {
		request.PaymentMethod = api.PaymentMethodCard
	}
	order := s.server.AssignOrder(passenger, s.driver, request)
	if s.random.IntN(6) == 0 {
		passenger.Post(testserver.GetOrderPath(order, "/cancel"), api.CancelRequest{}).RequireSuccess()
		s.recordOutcome("cancelled", true)
		return
	}

	s.driver.AdvanceTrip(order, api.TripStatusCompleted)
	s.server.RunJobs()
	order = passenger.GetOrder(order.ID)
	if *order.PaymentStatus == api.OrderPaymentStatusDue {
		order = testserver.Decode[api.Order](passenger.PayOrder(order, api.PaymentRequest{PaymentMethod: api.PaymentMethodCash}))
	}
	s.checkCredit(order)
	s.checkPayment(order)
}

func (s *simulation) checkCredit(order api.Order) {
	credit := s.expectedCredits[order.PassengerID]
	require.Equal(s.t, *order.FinalPrice, *order.AmountDue+order.Discount+order.BonusSpent)
	require.Equal(s.t, min(credit.AvailableDiscount, *order.FinalPrice), order.Discount)
	require.LessOrEqual(s.t, 2*order.BonusSpent, *order.FinalPrice)

	credit.BonusBalance -= order.BonusSpent
	require.GreaterOrEqual(s.t, credit.BonusBalance, 0)
	if credit.AvailableDiscount > 0 {
		credit.AvailableDiscount = 0
		s.expectedCredits[s.inviterIDs[order.PassengerID]].BonusBalance += 50
	}
	s.recordOutcome("discount", order.Discount > 0)
	s.recordOutcome("bonus", order.BonusSpent > 0)
}

func (s *simulation) checkPayment(order api.Order) {
	var cashAmount, chargedAmount int
	if order.PaymentMethod == api.PaymentMethodCash {
		cashAmount = *order.AmountDue
	}
	for _, charge := range s.server.Bank.ListCharges(order.Number) {
		chargedAmount += charge.Amount
	}
	require.Equal(s.t, *order.AmountDue, cashAmount+chargedAmount)

	s.fareSum += *order.FinalPrice
	s.cashSum += cashAmount
	s.recordOutcome("charged", chargedAmount > 0)
	s.recordOutcome("switched", order.IsSwitchedToCash)
	s.recordOutcome("free", *order.AmountDue == 0)
}

func (s *simulation) recordOutcome(outcome string, hasOccurred bool) {
	s.hasOccurredByOutcome[outcome] = s.hasOccurredByOutcome[outcome] || hasOccurred
}
