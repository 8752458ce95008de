package earnings_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
	"porukam/server/internal/apperror"
	"porukam/server/internal/earnings"
	"porukam/server/internal/pagination"
)

const day = 24 * time.Hour

func completeCashRide(server *testserver.Server, driver *testserver.Client, price int) {
	server.CompleteRide(server.CreatePassenger(), driver, testserver.NewOrderRequest(price))
}

// completeFirstRideByCard completes a ride for 300 roubles, of which 50 are a discount, and runs the charge.
func completeFirstRideByCard(server *testserver.Server, driver *testserver.Client, token string) {
	invitee := server.CreateInvitee(server.CreatePassenger())
	invitee.LinkCard(token)
	server.CompleteRide(invitee, driver, testserver.NewCardOrderRequest(300))
	server.RunJobs()
}

func createDriverWithBalance(server *testserver.Server, owedAmount int) *testserver.Client {
	driver := server.CreateApprovedDriver()
	require.NoError(server.T, earnings.AddOwedAmount(server.DB.WithContext(server.T.Context()), driver.User.ID, owedAmount))
	return driver
}

func recordPayout(server *testserver.Server, driver *testserver.Client, request api.PayoutRequest) error {
	return server.DB.Transact(server.T.Context(), func(tx *gorm.DB) error { return server.Earnings.RecordPayout(tx, driver.User.ID, request) })
}

func TestDriverWithoutAProfileGetsEveryDayWithZeros(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).SignUp(api.SignUpRequest{Name: "Сергей", Role: api.RoleDriver, CityID: testserver.CityID})

	actual := driver.GetStatistics()

	require.Len(t, actual.Week.Days, 7)
	require.Len(t, actual.Month.Days, 30)
	assert.Equal(t, "2027-02-09", actual.Month.Days[0].Date.String())
	assert.Equal(t, "2027-03-10", actual.Week.Days[6].Date.String())
	assert.Zero(t, actual.Month.RideCount)
}

func TestEarningsAreSplitByWhoPays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	completeCashRide(server, driver, 200)
	completeFirstRideByCard(server, driver, fakebank.ApproveToken)

	actual := driver.GetStatistics()

	expected := api.EarningsPeriod{Earnings: 500, RideCount: 2, CashAmount: 200, CardAmount: 250, SubsidyAmount: 50, Days: actual.Week.Days}
	assert.Equal(t, expected, actual.Week)
	assert.Equal(t, 300, actual.OwedAmount)
}

func TestDeclinedCardFareIsNotOwed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()

	completeFirstRideByCard(server, driver, fakebank.DeclineToken)

	assert.Equal(t, 50, driver.GetStatistics().OwedAmount)
}

func TestCancelledOrderEarnsNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	order := server.AssignOrder(server.CreatePassenger(), driver, testserver.NewOrderRequest(200))

	driver.Post(testserver.GetOrderPath(order, "/cancel"), api.CancelRequest{}).RequireSuccess()

	actual := driver.GetStatistics()
	assert.Zero(t, actual.Month.Earnings)
	assert.Zero(t, actual.TotalRideCount)
}

func TestDayEndsAtMidnightInTheCity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	server.AdvanceClock(12*time.Hour - time.Second)
	completeCashRide(server, driver, 200)
	server.AdvanceClock(time.Second)
	completeCashRide(server, driver, 300)

	actual := driver.GetStatistics().Week.Days

	assert.Equal(t, "2027-03-11", actual[6].Date.String())
	assert.Equal(t, []int{200, 300}, []int{actual[5].Earnings, actual[6].Earnings})
}

func TestPeriodsCoverTodayAndTheDaysBefore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	// The rides end up 30, 29, 7 and 6 days old.
	for _, interval := range []time.Duration{day, 22 * day, day, 6 * day} {
		completeCashRide(server, driver, 200)
		server.AdvanceClock(interval)
	}

	actual := driver.GetStatistics()

	assert.Equal(t, []int{1, 3, 4}, []int{actual.Week.RideCount, actual.Month.RideCount, actual.TotalRideCount})
}

func TestPayoutReducesTheOwedAmount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := createDriverWithBalance(server, 500)

	require.NoError(t, recordPayout(server, driver, api.PayoutRequest{Amount: 200, OwedAmount: 500}))

	assert.Equal(t, 300, driver.GetStatistics().OwedAmount)
}

func TestPayoutAboveTheBalanceIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	err := recordPayout(server, createDriverWithBalance(server, 500), api.PayoutRequest{Amount: 501, OwedAmount: 500})

	assert.ErrorContains(t, err, "amount must be at most 500")
}

func TestConcurrentIdenticalPayoutsAreRecordedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := createDriverWithBalance(server, 500)

	isRefused := make([]bool, 3)
	var payouts sync.WaitGroup
	for index := range isRefused {
		payouts.Go(func() {
			err := recordPayout(server, driver, api.PayoutRequest{Amount: 100, OwedAmount: 500})
			isRefused[index] = apperror.HasCode(err, api.ErrorCodeBalanceChanged)
		})
	}
	payouts.Wait()

	assert.ElementsMatch(t, []bool{false, true, true}, isRefused)
	assert.Equal(t, 400, driver.GetStatistics().OwedAmount)
}

func TestReportPagesThroughEqualBalancesLargestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, owedAmount := range []int{200, 100, 300, 200} {
		createDriverWithBalance(server, owedAmount)
	}

	var actualAmounts []int
	for cursor := new(""); cursor != nil; {
		request, err := pagination.ParseRequest[earnings.BalanceKey](cursor, new(2))
		require.NoError(t, err)
		page, err := server.Earnings.ListBalances(t.Context(), new(testserver.CityID), request)
		require.NoError(t, err)
		require.Equal(t, 800, page.TotalOwedAmount)
		for _, balance := range page.Items {
			actualAmounts = append(actualAmounts, balance.OwedAmount)
		}
		cursor = page.NextCursor
	}

	assert.Equal(t, []int{300, 200, 200, 100}, actualAmounts)
}

func TestReportOmitsSettledAndDeletedDrivers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, recordPayout(server, createDriverWithBalance(server, 500), api.PayoutRequest{Amount: 500, OwedAmount: 500}))
	createDriverWithBalance(server, 500).Delete("/me").RequireSuccess()

	actual, err := server.Earnings.ListAllBalances(t.Context(), nil)

	require.NoError(t, err)
	assert.Equal(t, []api.DriverBalance{}, actual)
}
