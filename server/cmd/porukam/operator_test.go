package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func runOperatorCommand(t *testing.T, input string, arguments ...string) error {
	command := newOperatorCommand()
	command.Reader, command.Writer = strings.NewReader(input), io.Discard
	return command.Run(t.Context(), append([]string{"operator"}, arguments...))
}

func TestOperatorCreateReadsThePasswordFromStandardInput(t *testing.T) {
	server := testserver.Start(t)
	t.Setenv("DATABASE_URL", server.DatabaseURL)

	require.NoError(t, runOperatorCommand(t, "a long pass phrase\r\n", "create", "--login", "Marina", "--name", "Марина Орлова"))

	client := server.SignInOperator(api.OperatorCredentials{Login: "marina", Password: "a long pass phrase"})
	assert.Equal(t, "Марина Орлова", testserver.Decode[api.Operator](client.Get("/operator/session")).Name)
}

func TestOperatorCreateRefusesAPasswordArgument(t *testing.T) {
	err := runOperatorCommand(t, "", "create", "--login", "marina", "--name", "Марина", "a long pass phrase")

	assert.ErrorContains(t, err, "standard input")
}
