package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

// callerFactories create a client for each value of x-roles.
var callerFactories = map[string]func(*testserver.Server) *testserver.Client{
	"public":    func(server *testserver.Server) *testserver.Client { return server.NewClient("") },
	"guest":     func(server *testserver.Server) *testserver.Client { return server.SignIn(testserver.NewPhone()) },
	"passenger": (*testserver.Server).CreatePassenger,
	"driver":    (*testserver.Server).CreateOnlineDriver,
	"operator":  (*testserver.Server).CreateOperator,
}

func TestEveryOperationRefusesEachRoleThatMayNotCallIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for role, createCaller := range callerFactories {
		caller := createCaller(server)
		for _, operation := range listOperations() {
			allowedRoles := operation.listRoles()
			if slices.Contains(allowedRoles, "public") || slices.Contains(allowedRoles, role) {
				continue
			}
			actual := caller.Send(operation.newRequest()).Status
			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, actual, "%s as %s", operation.OperationID, role)
		}
	}
}

func TestOnlyKnownOperationsAreOpenBeforeSignUp(t *testing.T) {
	t.Parallel()
	expected := map[string][]string{
		"public": {"checkHealth", "getServiceConfig", "requestSignInCode", "verifySignInCode", "signInOperator"},
		"guest":  {"listCities", "signOut", "signUp", "getUser", "validateReferralCode"},
	}

	actual := map[string][]string{}
	for _, operation := range listOperations() {
		for _, role := range operation.listRoles() {
			actual[role] = append(actual[role], operation.OperationID)
		}
	}

	assert.ElementsMatch(t, expected["public"], actual["public"])
	assert.ElementsMatch(t, expected["guest"], actual["guest"])
}

func TestConsoleOperationsAreForOperatorsOnly(t *testing.T) {
	t.Parallel()
	for _, operation := range listOperations() {
		if strings.HasPrefix(operation.pathPattern, "/operator/") && operation.OperationID != "signInOperator" {
			assert.Equal(t, []string{"operator"}, operation.listRoles(), operation.OperationID)
		}
	}
}

func TestSessionTokenInTheOperatorCookieOpensNothing(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	request := specOperation{method: http.MethodGet, pathPattern: "/operator/orders"}.newRequest()
	request.Header = http.Header{"Cookie": {"porukam_operator=" + passenger.API.Token}}

	passenger.Send(request).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
