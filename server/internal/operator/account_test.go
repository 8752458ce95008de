package operator_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func TestNewPasswordEndsSessionsAndReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()
	client := server.SignInOperator(credentials)

	require.NoError(t, server.Operators.SetPassword(t.Context(), credentials.Login, "новый длинный пароль"))

	client.Get(sessionPath).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	trySignIn(server, credentials.Login, credentials.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	trySignIn(server, credentials.Login, "новый длинный пароль").RequireSuccess()
}

func TestDisabledOperatorHasNoAccess(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()
	client := server.SignInOperator(credentials)

	require.NoError(t, server.Operators.DisableOperator(t.Context(), credentials.Login))

	client.Get(sessionPath).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	trySignIn(server, credentials.Login, credentials.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestInvalidAccountIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	existing := server.CreateOperatorAccount()

	for _, testCase := range []struct{ login, name, password, expectedError string }{
		{strings.ToUpper(existing.Login), "Анна", existing.Password, "already exists"},
		{"анна", "Анна", existing.Password, "Latin letters"},
		{"anna", " ", existing.Password, "name must not be blank"},
		{"anna", "Анна", "одиннадцать", "at least 12 characters"},
		{"anna", "Анна", strings.Repeat("я", 37), "at most 72 bytes"},
	} {
		assert.ErrorContains(t, server.Operators.CreateOperator(t.Context(), testCase.login, testCase.name, testCase.password), testCase.expectedError)
	}
}
