package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
)

const otherCityID = "kasimov"

// requireAccountChangesRefused tries a role change, a city change and deletion.
func requireAccountChangesRefused(client *testserver.Client, expectedCode api.ErrorCode) {
	otherRole := api.RoleDriver
	if client.User.Role == api.RoleDriver {
		otherRole = api.RolePassenger
	}
	client.Patch("/me", api.UserUpdate{Role: &otherRole}).RequireError(http.StatusConflict, expectedCode)
	client.Patch("/me", api.UserUpdate{CityID: new(otherCityID)}).RequireError(http.StatusConflict, expectedCode)
	client.Delete("/me").RequireError(http.StatusConflict, expectedCode)
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	expected := testserver.Decode[api.User](passenger.Get("/me"))
	expected.Name, expected.Language = "Анна", api.LanguageEn

	passenger.Patch("/me", api.UserUpdate{Name: new(" Анна "), Language: new(api.LanguageEn)}).RequireSuccess()

	assert.Equal(t, expected, testserver.Decode[api.User](passenger.Get("/me")))
}

func TestUpdateRefusesABlankNameAndAnUnknownCity(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	passenger.Patch("/me", api.UserUpdate{Name: new(" ")}).RequireFieldError("name", api.FieldErrorCodeRequired)
	passenger.Patch("/me", api.UserUpdate{CityID: new("moscow")}).RequireFieldError("cityId", api.FieldErrorCodeUnknownCity)
}

func TestDriverWhoSwitchesRoleAndBackIsApprovedAndOffline(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreateOnlineDriver()

	driver.Patch("/me", api.UserUpdate{Role: new(api.RolePassenger)}).RequireSuccess()
	driver.Get("/driver/profile").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	driver.Patch("/me", api.UserUpdate{Role: new(api.RoleDriver)}).RequireSuccess()

	actual := driver.GetDriverProfile()
	assert.Equal(t, api.DriverStatusApproved, actual.Status)
	assert.False(t, actual.Online)
}

func TestDriverWhoChangesCityGoesOffline(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreateOnlineDriver()

	driver.Patch("/me", api.UserUpdate{CityID: new(otherCityID)}).RequireSuccess()

	assert.False(t, driver.GetDriverProfile().Online)
}

func TestDriverWhoSignsOutGoesOffline(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateOnlineDriver()

	driver.Post("/auth/sign-out", nil).RequireSuccess()

	assert.False(t, server.SignIn(driver.User.Phone).GetDriverProfile().Online)
}

func TestActiveOrderBlocksAccountChangesOfBothParties(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()

	server.AssignOrder(passenger, driver, testserver.NewOrderRequest(200))

	requireAccountChangesRefused(passenger, api.ErrorCodeActiveOrderExists)
	requireAccountChangesRefused(driver, api.ErrorCodeActiveOrderExists)
}

func TestUnpaidOrderBlocksAccountChanges(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	passenger.LinkCard(fakebank.DeclineToken)

	server.CompleteRide(passenger, server.CreateApprovedDriver(), testserver.NewCardOrderRequest(200))

	requireAccountChangesRefused(passenger, api.ErrorCodePaymentPending)
	server.RunJobs()
	requireAccountChangesRefused(passenger, api.ErrorCodePaymentDue)
}

func TestNameMayChangeDuringAnOrder(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	passenger.CreateOrder(testserver.NewOrderRequest(200))

	update := api.UserUpdate{Name: new("Анна"), Role: &passenger.User.Role, CityID: &passenger.User.CityID}
	passenger.Patch("/me", update).RequireSuccess()
}
