package operator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/earnings"
)

func (c console) createOwedDriver(name string, owedAmount int) *testserver.Client {
	driver := c.createNamedDriver(name)
	require.NoError(c.T, c.DB.Transact(c.T.Context(), func(tx *gorm.DB) error { return earnings.AddOwedAmount(tx, driver.User.ID, owedAmount) }))
	return driver
}

func TestPayoutLowersTheBalanceAndIsAudited(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createOwedDriver("Сергей", 500)

	c.operator.Post(getDriverPath(driver, "/payouts"), api.PayoutRequest{Amount: 300, OwedAmount: 500, Reason: new("п/п 17")}).RequireSuccess()

	assert.Equal(t, 200, testserver.Decode[api.DriverBalancePage](c.operator.Get("/operator/payouts")).TotalOwedAmount)
	entry := c.getDriver(driver).AuditLog[0]
	assert.Equal(t, new(300), entry.Amount)
	assert.Equal(t, new("п/п 17"), entry.Reason)
}

func TestRepeatedPayoutIsRecordedOnce(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createOwedDriver("Сергей", 500)
	request := api.PayoutRequest{Amount: 200, OwedAmount: 500, Reason: new(" ")}
	c.operator.Post(getDriverPath(driver, "/payouts"), request).RequireSuccess()

	c.operator.Post(getDriverPath(driver, "/payouts"), request).RequireError(http.StatusConflict, api.ErrorCodeBalanceChanged)

	assert.Len(t, c.getDriver(driver).AuditLog, 1)
}

func TestDeletedDriverIsOwedNothing(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createOwedDriver("Сергей", 500)

	driver.Delete("/me").RequireSuccess()

	assert.Zero(t, c.getDriver(driver).OwedAmount)
}
