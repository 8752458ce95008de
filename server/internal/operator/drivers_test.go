package operator_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func TestDriverSearchAcceptsInputAsTyped(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.CreatePendingDriver()
	driver := c.SignIn("+79205551122")
	driver.User = testserver.Decode[api.User](driver.Post("/me", api.SignUpRequest{Name: "Пётр Семенов", Role: api.RoleDriver, CityID: testserver.CityID}))
	profile := testserver.NewDriverProfileRequest()
	profile.Plate = "К456МН134"
	driver.Put("/driver/profile", profile).RequireSuccess()

	for _, query := range []string{
		"петр", "СЕМЁНОВ", " семенов  пётр ",
		"8 (920) 555-11-22", "+7 920 555 11 22", "9205551122", "8 920 555", "+7 (920) 5", "555-11-22",
		"k456mh134", "К 456 МН 134 RUS", "456 mh",
	} {
		assert.Equal(t, listUserIDs(driver), c.listDriverIDs("query="+url.QueryEscape(query)), query)
	}
}

func TestPatternCharactersInASearchAreText(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.CreatePendingDriver()
	driver := c.createNamedDriver(`%_.*([\'?{-`)

	for _, query := range []string{"%", "_", ".*", "([", `\`, "'", "?", "{", "-"} {
		assert.Equal(t, listUserIDs(driver), c.listDriverIDs("query="+url.QueryEscape(query)), query)
	}
}

func TestSearchKeepsTheOtherFilters(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	query := "query=" + url.QueryEscape(c.CreateApprovedDriver().User.Phone)

	assert.Len(t, c.listDriverIDs(query+"&cityId=ryazan&filter=approved"), 1)
	assert.Empty(t, c.listDriverIDs(query+"&cityId=obninsk"))
	assert.Empty(t, c.listDriverIDs(query+"&filter=suspended"))
}

func TestEachFilterSelectsItsDrivers(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.CreatePendingDriver()
	applicant, rejected, suspended := c.createApplicant(), c.createApplicant(), c.CreateApprovedDriver()
	c.reject(rejected, testReason.Reason).RequireSuccess()
	c.operator.Post(getDriverPath(suspended, "/suspend"), testReason).RequireSuccess()
	stale := c.CreateOnlineDriver()
	c.Clock.Advance(time.Minute)
	online := c.CreateOnlineDriver()

	assert.Equal(t, listUserIDs(applicant), c.listDriverIDs("filter=application"))
	assert.Equal(t, listUserIDs(rejected), c.listDriverIDs("filter=rejected"))
	assert.Equal(t, listUserIDs(suspended), c.listDriverIDs("filter=suspended"))
	assert.Equal(t, listUserIDs(online, stale), c.listDriverIDs("filter=approved"))
	assert.Equal(t, listUserIDs(online), c.listDriverIDs("filter=online"))
}

func TestOnlyApplicationsThatAwaitReviewAreCounted(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.CreatePendingDriver()
	c.reject(c.createApplicant(), testReason.Reason).RequireSuccess()
	c.createApplicant()

	assert.Equal(t, 1, c.getCounters().ApplicationCount)
}

func TestFlaggedDriverIsQueuedUntilSuspension(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()
	require.NoError(t, c.DB.WithContext(t.Context()).Exec("UPDATE driver_profiles SET rating_count = 19").Error)
	c.rateNewRide(driver, api.RatingRequest{Stars: 3})
	assert.Equal(t, listUserIDs(driver), c.listDriverIDs("filter=flagged"))
	assert.Equal(t, 1, c.getCounters().FlaggedDriverCount)

	c.operator.Post(getDriverPath(driver, "/suspend"), testReason).RequireSuccess()

	assert.Empty(t, c.listDriverIDs("filter=flagged"))
	assert.Zero(t, c.getCounters().FlaggedDriverCount)
}

func TestApplicationsArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.createApplicant()
	second, third := c.createApplicant(), c.createApplicant()

	cursor := c.getCursorAfterFirstItem("/operator/drivers?filter=application")

	assert.Equal(t, listUserIDs(second, third), c.listDriverIDs("filter=application&cursor="+cursor))
}

func TestDriversArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	first, second := c.createApplicant(), c.createApplicant()
	c.createApplicant()

	cursor := c.getCursorAfterFirstItem("/operator/drivers?cityId=ryazan")

	assert.Equal(t, listUserIDs(second, first), c.listDriverIDs("cityId=ryazan&cursor="+cursor))
}

func TestDeletedDriverIsUnlistedAndStillHasAPage(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()

	driver.Delete("/me").RequireSuccess()

	assert.Empty(t, c.listDriverIDs(""))
	assert.True(t, c.getDriver(driver).Driver.Deleted)
}

func TestFormerDriverIsStillListed(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()

	driver.Patch("/me", api.UserUpdate{Role: new(api.RolePassenger)}).RequireSuccess()

	assert.Equal(t, listUserIDs(driver), c.listDriverIDs(""))
}

func TestLicencePhotoIsServedAsAnImage(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	response := c.operator.Get(getDriverPath(c.createApplicant(), "/licence-photo"))

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, licencePhoto, response.Body)
}

func TestDriverPageCountsStarsAndRides(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()
	for _, stars := range []int{5, 2, 5} {
		c.rateNewRide(driver, api.RatingRequest{Stars: stars})
	}

	actual := c.getDriver(driver)

	assert.Equal(t, []int{0, 1, 0, 0, 2}, actual.StarCounts)
	assert.Equal(t, 3, actual.RideCount)
}
