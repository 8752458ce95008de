package testserver

import (
	"fmt"

	"github.com/stretchr/testify/require"

	"porukam/server/api"
)

// OperatorName is the name of every operator that a test creates.
const OperatorName = "Марина"

// CreateOperatorAccount returns the credentials of a new operator.
func (s *Server) CreateOperatorAccount() api.OperatorCredentials {
	s.T.Helper()
	credentials := api.OperatorCredentials{Login: fmt.Sprintf("operator%d", accountSequence.Add(1)), Password: "test operator password"}
	require.NoError(s.T, s.Operators.CreateOperator(s.T.Context(), credentials.Login, OperatorName, credentials.Password))
	return credentials
}

// SignInOperator returns a client that holds the cookie of a new session.
func (s *Server) SignInOperator(credentials api.OperatorCredentials) *Client {
	s.T.Helper()
	client := s.NewClient("")
	client.Post("/operator/session", credentials).RequireSuccess()
	return client
}

// CreateOperator returns the client of a new, signed-in operator.
func (s *Server) CreateOperator() *Client {
	s.T.Helper()
	return s.SignInOperator(s.CreateOperatorAccount())
}
