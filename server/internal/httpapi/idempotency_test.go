package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
)

func renameUser(client *testserver.Client, name, key string) testserver.Response {
	return client.Send(apiclient.Request{
		Method: http.MethodPatch, Path: "/me", Body: api.UserUpdate{Name: &name}, Header: apiclient.NewIdempotencyHeader(key),
	})
}

func getUserName(client *testserver.Client) string {
	return testserver.Decode[api.User](client.Get("/me")).Name
}

func TestRepeatedRequestReturnsTheFirstResponseAndChangesNothing(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	expected := renameUser(passenger, "Анна", "first")
	renameUser(passenger, "Вера", "second").RequireSuccess()

	actual := renameUser(passenger, "Анна", "first")

	assert.Equal(t, string(expected.Body), string(actual.Body))
	assert.Equal(t, "Вера", getUserName(passenger))
}

func TestConcurrentRepetitionsGetOneResponse(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())
	request := apiclient.Request{
		Method: http.MethodPost, Path: "/me", Header: apiclient.NewIdempotencyHeader("key"),
		Body: api.SignUpRequest{Name: "Анна", Role: api.RolePassenger, CityID: testserver.CityID},
	}

	responses := make([]testserver.Response, 4)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = guest.Send(request) })
	}
	group.Wait()

	for _, actual := range responses {
		assert.Equal(t, http.StatusCreated, actual.Status)
		assert.Equal(t, string(responses[0].Body), string(actual.Body))
	}
}

func TestKeyOfAnotherRequestIsRefused(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	renameUser(passenger, "Анна", "key").RequireSuccess()

	renameUser(passenger, "Вера", "key").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeIdempotencyKeyReused)

	assert.Equal(t, "Анна", getUserName(passenger))
}

func TestKeysOfDifferentUsersAreIndependent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	renameUser(server.CreatePassenger(), "Анна", "key").RequireSuccess()
	other := server.CreatePassenger()

	actual := testserver.Decode[api.User](renameUser(other, "Анна", "key"))

	assert.Equal(t, other.User.ID, actual.ID)
}

func TestRefusedRequestDoesNotUseUpItsKey(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	renameUser(passenger, " ", "key").RequireFieldError("name", api.FieldErrorCodeRequired)

	renameUser(passenger, "Анна", "key").RequireSuccess()
}

func TestKeyIsForgottenAfterADay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	renameUser(passenger, "Анна", "key").RequireSuccess()

	server.AdvanceClock(25 * time.Hour)

	renameUser(passenger, "Вера", "key").RequireSuccess()
}

func TestOverlongKeyIsRefused(t *testing.T) {
	t.Parallel()

	response := renameUser(testserver.Start(t).CreatePassenger(), "Анна", strings.Repeat("k", 101))

	response.RequireFieldError("Idempotency-Key", api.FieldErrorCodeInvalid)
}
