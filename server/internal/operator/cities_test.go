package operator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func (c console) listCities() api.OperatorCityList {
	return testserver.Decode[api.OperatorCityList](c.operator.Get("/operator/cities"))
}

func (c console) setMinFare(cityID string, minFare int) {
	c.operator.Patch("/operator/cities/"+cityID, api.CityUpdate{MinFare: minFare}).RequireSuccess()
}

func TestOnlyOpenCitiesHaveADatasetStatus(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	cities := c.listCities().Items

	require.Len(t, cities, 10)
	for _, item := range cities {
		assert.Equal(t, item.City.ID == testserver.CityID, item.Dataset != nil, item.City.ID)
	}
}

func TestNewMinimumFareAppliesToOrders(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	c.setMinFare(testserver.CityID, 150)

	c.CreatePassenger().Post("/orders", testserver.NewOrderRequest(149)).RequireFieldError("offeredPrice", api.FieldErrorCodeTooLow)
}

func TestCityAuditLogListsOnlyFareChangesNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.setMinFare("ryazan", 150)
	c.setMinFare("obninsk", 140)
	c.approve(c.createApplicant()).RequireSuccess()

	actual := c.listCities().AuditLog

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"obninsk", "ryazan"}, []string{actual[0].SubjectID, actual[1].SubjectID})
	assert.Equal(t, new(140), actual[0].Amount)
	assert.Equal(t, testserver.OperatorName, actual[0].OperatorName)
}
