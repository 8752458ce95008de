package httpapi_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/seed"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
)

const signUpsPerMinute = 20

func exhaustSignUpLimit(client *testserver.Client) {
	for range signUpsPerMinute {
		client.Post("/me", struct{}{}).RequireFieldError("name", api.FieldErrorCodeRequired)
	}
}

func TestRequestAboveTheRateLimitSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())
	exhaustSignUpLimit(guest)

	response := guest.Post("/me", struct{}{})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "3", response.Header.Get("Retry-After"))
}

func TestRateLimitRefills(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	guest := server.SignIn(testserver.NewPhone())
	exhaustSignUpLimit(guest)

	server.AdvanceClock(time.Minute)

	exhaustSignUpLimit(guest)
}

func TestRateLimitIsPerAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	exhaustSignUpLimit(server.SignIn(testserver.NewPhone()))

	exhaustSignUpLimit(server.SignIn(testserver.NewPhone()))
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).NewClient("").Post("/auth/code", api.SignInCodeRequest{Phone: strings.Repeat("9", 20_000)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestOverlongTextNamesTheFieldAndTheLimit(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreatePassenger().Patch("/me", api.UserUpdate{Name: new(strings.Repeat("я", 61))})

	assert.Equal(t, map[string]any{"max": 60.0}, response.RequireFieldError("name", api.FieldErrorCodeTooLong))
}

func TestEveryInvalidFieldIsNamedByItsPath(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreatePassenger().Post("/quotes", map[string]any{"pickup": api.Place{Label: "А", Lat: 91}})

	response.RequireFieldError("pickup.lat", api.FieldErrorCodeTooHigh)
	response.RequireFieldError("dropoff", api.FieldErrorCodeRequired)
}

func TestNullCharacterIsRefused(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreatePassenger().Patch("/me", api.UserUpdate{Name: new("Анна\x00")})

	response.RequireFieldError("name", api.FieldErrorCodeInvalid)
}

func TestUnexpectedErrorIsNotShownToTheClient(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t, func(options *app.Options) { options.UploadDirectory = os.DevNull }).CreatePendingDriver()

	actual := driver.UploadLicencePhoto(seed.DrawLicence("6212345678")).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.Equal(t, "internal error", actual.Message)
}

func TestFieldNameInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	actual := testserver.Decode[api.User](passenger.Patch("/me", map[string]any{"Name": strings.Repeat("я", 61)}))

	assert.Equal(t, passenger.User.Name, actual.Name)
}

func TestEmptyQueryParameterCausesNoServerError(t *testing.T) {
	t.Parallel()
	operator := testserver.Start(t).CreateOperator()

	for _, path := range []string{"/operator/orders?limit=", "/operator/orders?flag=&status=&driverId=", "/operator/overview?dayCount=", "/operator/ratings?stars="} {
		assert.Less(t, operator.Get(path).Status, http.StatusInternalServerError, path)
	}
}
