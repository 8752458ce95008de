package user_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
	"porukam/server/internal/apperror"
)

func previewDeletion(client *testserver.Client) api.DeletionPreview {
	return testserver.Decode[api.DeletionPreview](client.Get("/me/deletion-preview"))
}

func TestPreviewNamesTheBonusAndTheUnpaidEarnings(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	inviter, driver := server.CreatePassenger(), server.CreateApprovedDriver()

	server.CompleteRide(server.CreateInvitee(inviter), driver, testserver.NewOrderRequest(300))

	assert.Equal(t, api.DeletionPreview{BonusBalance: 50}, previewDeletion(inviter))
	assert.Equal(t, api.DeletionPreview{UnpaidEarnings: 50}, previewDeletion(driver))
}

func TestPreviewIncludesACardFareThatIsNotChargedYet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()
	passenger.LinkCard(fakebank.DeclineToken)

	server.CompleteRide(passenger, driver, testserver.NewCardOrderRequest(300))

	assert.Equal(t, 300, previewDeletion(driver).UnpaidEarnings, "pending")
	server.RunJobs()
	assert.Equal(t, 300, previewDeletion(driver).UnpaidEarnings, "due")
}

func TestDeletionRefusesEveryTokenAndSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	secondDevice := server.SignIn(passenger.User.Phone)
	socketsByClient := map[*testserver.Client]*testserver.Socket{passenger: passenger.OpenSocket(), secondDevice: secondDevice.OpenSocket()}

	passenger.Delete("/me").RequireSuccess()

	for client, socket := range socketsByClient {
		socket.WaitForDisconnect()
		client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		_, err := client.TryOpenSocket()
		assert.ErrorContains(t, err, "unauthorized")
	}
}

func TestAnonymizedOrderStillAddsUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreateInvitee(server.CreatePassenger()), server.CreateApprovedDriver()
	passenger.LinkCard(fakebank.ApproveToken)
	order := server.CompleteRide(passenger, driver, testserver.NewCardOrderRequest(300))
	server.RunJobs()
	expectedStatistics := driver.GetStatistics()

	passenger.Delete("/me").RequireSuccess()

	actual := driver.GetOrder(order.ID)
	assert.Empty(t, actual.Passenger.Name)
	assert.Equal(t, []int{300, 50, 250}, []int{*actual.FinalPrice, actual.Discount, *actual.AmountDue})
	assert.Equal(t, expectedStatistics, driver.GetStatistics())
	assert.Equal(t, 300, expectedStatistics.OwedAmount)
}

func TestDeletedDriversOrderStaysInThePassengersHistory(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()
	order := server.CompleteRide(passenger, driver, testserver.NewOrderRequest(300))

	driver.Delete("/me").RequireSuccess()

	actual := passenger.GetOrder(order.ID)
	assert.Equal(t, testserver.Dropoff, actual.Dropoff)
	assert.Empty(t, actual.Driver.Name)
	assert.Empty(t, actual.Driver.Plate)
}

func TestDeletionRemovesCardsAtTheProvider(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	passenger.LinkCard(fakebank.ApproveToken)

	passenger.Delete("/me").RequireSuccess()
	server.RunJobs()

	assert.Equal(t, []string{fakebank.ApproveToken}, server.Bank.ListRemovedTokens())
}

func TestDeletionKeepsOtherUsersData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver, deletedDriver := server.CreatePassenger(), server.CreatePendingDriver(), server.CreatePendingDriver()
	passenger.Put("/places/saved/home", testserver.Pickup).RequireSuccess()
	expectedProfile := testserver.Decode[api.DriverProfile](driver.UploadLicencePhoto(licencePhoto))

	deletedDriver.Delete("/me").RequireSuccess()

	assert.Len(t, listSavedPlaces(passenger), 1)
	assert.Equal(t, expectedProfile, driver.GetDriverProfile())
	assert.Len(t, server.ListUploads(), 1)
}

func TestRepeatSignUpStartsAnEmptyAccountWithoutASecondDiscount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	inviter := server.CreatePassenger()
	deleted := server.CreateInvitee(inviter)
	server.CompleteRide(deleted, server.CreateApprovedDriver(), testserver.NewOrderRequest(300))
	deleted.Delete("/me").RequireSuccess()
	returning := server.SignIn(deleted.User.Phone)

	returning.Post("/me", testserver.NewInviteeRequest(inviter.GetReferrals().Code)).
		RequireFieldError("referralCode", api.FieldErrorCodePhoneAlreadyUsed)
	actual := testserver.Decode[api.User](returning.Post("/me", newSignUpRequest("Денис")))

	require.NotEqual(t, deleted.User.ID, actual.ID)
	assert.Empty(t, listRecentPlaces(returning))
}

func TestOnlyOneOfAConcurrentDeletionAndOrderSucceeds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		passenger := server.CreatePassenger()
		var deletion, creation testserver.Response

		var group sync.WaitGroup
		group.Go(func() { deletion = passenger.Delete("/me") })
		group.Go(func() { creation = passenger.Post("/orders", testserver.NewOrderRequest(200)) })
		group.Wait()

		if deletion.Status == http.StatusNoContent {
			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, creation.Status)
		} else {
			deletion.RequireError(http.StatusConflict, api.ErrorCodeActiveOrderExists)
			creation.RequireSuccess()
		}
	}
}

func TestRequestAuthenticatedBeforeDeletionStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	passenger.Delete("/me").RequireSuccess()

	_, updateErr := server.Users.UpdateUser(t.Context(), passenger.User.ID, api.UserUpdate{Name: new("Анна")})
	_, placeErr := server.Users.SavePlace(t.Context(), passenger.User.ID, api.SavedPlaceKindHome, testserver.Pickup)
	_, profileErr := server.Drivers.SaveProfile(t.Context(), passenger.User.ID, testserver.NewDriverProfileRequest())

	for _, err := range []error{updateErr, placeErr, profileErr} {
		assert.True(t, apperror.HasCode(err, api.ErrorCodeUnauthorized), "%v", err)
	}
}
