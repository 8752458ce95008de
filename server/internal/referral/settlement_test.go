package referral_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
	"porukam/server/internal/referral"
)

// invitation is an inviter, a friend who has just joined, and a driver.
type invitation struct {
	server  *testserver.Server
	inviter *testserver.Client
	invitee *testserver.Client
	driver  *testserver.Client
}

func startWithInvitation(t *testing.T) invitation {
	t.Helper()
	server := testserver.Start(t)
	inviter := server.CreatePassenger()
	return invitation{server: server, inviter: inviter, invitee: server.CreateInvitee(inviter), driver: server.CreateApprovedDriver()}
}

func (i invitation) completeInviteeRide() api.Order {
	return i.server.CompleteRide(i.invitee, i.driver, testserver.NewOrderRequest(300))
}

func newBonusOrderRequest(price int) api.OrderRequest {
	request := testserver.NewOrderRequest(price)
	request.UseBonus = new(true)
	return request
}

func getSplit(order api.Order) referral.PriceSplit {
	return referral.PriceSplit{Discount: order.Discount, BonusSpent: order.BonusSpent, AmountDue: *order.AmountDue}
}

// listLedger reads the ledger in pages of two entries.
func listLedger(user *testserver.Client) []string {
	var lines []string
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.BonusEntryPage](user.Get("/bonuses?limit=2&cursor=" + *cursor))
		for _, entry := range page.Items {
			lines = append(lines, fmt.Sprintf("%s %+d", entry.Reason, entry.Amount))
		}
		cursor = page.NextCursor
	}
	return lines
}

func TestOnlyTheFirstRideIsDiscounted(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)

	first, second := invitation.completeInviteeRide(), invitation.completeInviteeRide()

	assert.Equal(t, referral.PriceSplit{Discount: 50, AmountDue: 250}, getSplit(first))
	assert.Equal(t, referral.PriceSplit{AmountDue: 300}, getSplit(second))
}

func TestOnlyTheFirstRideRewardsTheInviter(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)

	invitation.completeInviteeRide()
	invitation.completeInviteeRide()

	actual := invitation.inviter.GetReferrals()
	assert.Equal(t, 50, actual.BonusBalance)
	assert.Equal(t, api.ReferralStatusFirstRideDone, actual.Invitees[0].Status)
	assert.True(t, actual.Invitees[0].RewardPaid)
}

func TestInviterLearnsOfTheRewardLive(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	socket := invitation.inviter.OpenSocket()

	invitation.completeInviteeRide()

	assert.Equal(t, api.AccountResourceReferrals, testserver.WaitForEvent[api.AccountChangedEvent](socket, event.AccountChanged).Resource)
	assert.Equal(t, api.PushKindReferralReward, testserver.WaitForEvent[api.PushMessage](socket, event.PushMessage).Data.Kind)
}

func TestCancelledFirstOrderKeepsTheDiscount(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	order := invitation.server.AssignOrder(invitation.invitee, invitation.driver, testserver.NewOrderRequest(300))

	invitation.invitee.Post(testserver.GetOrderPath(order, "/cancel"), api.CancelRequest{}).RequireSuccess()

	assert.Zero(t, invitation.inviter.GetReferrals().BonusBalance)
	assert.Equal(t, 50, invitation.completeInviteeRide().Discount)
}

func TestExpiredFirstOrderKeepsTheDiscount(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	order := invitation.invitee.CreateOrder(testserver.NewOrderRequest(300))

	invitation.server.AdvanceClock(6 * time.Minute)

	require.Equal(t, api.OrderStatusExpired, invitation.invitee.GetOrder(order.ID).Status)
	assert.Equal(t, 50, invitation.completeInviteeRide().Discount)
}

func TestConcurrentAndRepeatedCompletionRewardsOnce(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	order := invitation.server.StartRide(invitation.invitee, invitation.driver, testserver.NewOrderRequest(300))
	complete := func() int {
		return invitation.driver.Post(testserver.GetOrderPath(order, "/status"), api.StatusRequest{Status: api.TripStatusCompleted}).Status
	}

	statuses := make([]int, 3)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = complete() })
	}
	requests.Wait()
	statuses = append(statuses, complete())

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
	assert.Equal(t, []string{"referral_reward +50"}, listLedger(invitation.inviter))
}

func TestDeletedInviterEarnsNothingAndTheFriendKeepsTheDiscount(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	invitation.inviter.Delete("/me").RequireSuccess()

	order := invitation.completeInviteeRide()

	assert.Equal(t, 50, order.Discount)
	credit, err := invitation.server.Referrals.GetCredit(invitation.server.DB.WithContext(t.Context()), invitation.inviter.User.ID)
	require.NoError(t, err)
	assert.Zero(t, credit.BonusBalance)
}

func TestBonusIsSpentOnlyOnRequest(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	invitation.completeInviteeRide()

	withoutBonus := invitation.server.CompleteRide(invitation.inviter, invitation.driver, testserver.NewOrderRequest(300))
	withBonus := invitation.server.CompleteRide(invitation.inviter, invitation.driver, newBonusOrderRequest(300))

	assert.Equal(t, referral.PriceSplit{AmountDue: 300}, getSplit(withoutBonus))
	assert.Equal(t, referral.PriceSplit{BonusSpent: 50, AmountDue: 250}, getSplit(withBonus))
	assert.Zero(t, invitation.inviter.GetReferrals().BonusBalance)
}

func TestLedgerListsEveryMovementNewestFirst(t *testing.T) {
	t.Parallel()
	invitation := startWithInvitation(t)
	server, user := invitation.server, invitation.invitee
	for range 2 {
		server.CompleteRide(server.CreateInvitee(user), invitation.driver, testserver.NewOrderRequest(300))
	}

	server.CompleteRide(user, invitation.driver, newBonusOrderRequest(151))

	expected := []string{"spent -75", "spent -50", "first_ride_discount +50", "referral_reward +50", "referral_reward +50"}
	assert.Equal(t, expected, listLedger(user))
}
