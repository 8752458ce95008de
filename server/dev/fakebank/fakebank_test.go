package fakebank_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
)

func TestFormIsLabelledAsATestInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for language, expected := range map[api.Language]string{api.LanguageRu: "Тестовая форма", api.LanguageEn: "Test form"} {
		user := server.SignUp(api.SignUpRequest{Name: "Ольга", Role: api.RolePassenger, CityID: testserver.CityID, Language: &language})
		response, err := http.Get(user.CreateCardSession().FormURL)
		require.NoError(t, err)
		page, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Contains(t, string(page), expected)
	}
}

func TestLinkedCardIsChargedAfterARestart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	passenger.LinkCard(fakebank.ApproveToken)
	order := server.CompleteRide(passenger, server.CreateApprovedDriver(), testserver.NewCardOrderRequest(300))

	server.StartPeer().RunJobs()

	assert.Equal(t, api.OrderPaymentStatusPaid, *passenger.GetOrder(order.ID).PaymentStatus)
}
