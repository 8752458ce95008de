package referral_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func validateCode(client *testserver.Client, code string) testserver.Response {
	return client.Post("/referrals/validation", api.ReferralCodeRequest{ReferralCode: code})
}

// requireCodeRefused checks that validation and sign-up refuse code for the same reason, and that no user is created.
func requireCodeRefused(guest *testserver.Client, code string, expected api.FieldErrorCode) {
	validateCode(guest, code).RequireFieldError("referralCode", expected)
	guest.Post("/me", testserver.NewInviteeRequest(code)).RequireFieldError("referralCode", expected)
	guest.Get("/me").RequireError(http.StatusForbidden, api.ErrorCodeSignUpRequired)
}

func TestConcurrentFirstRequestsGetOneCode(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreatePassenger()

	codes := make([]string, 4)
	var requests sync.WaitGroup
	for index := range codes {
		requests.Go(func() { codes[index] = user.GetReferrals().Code })
	}
	requests.Wait()

	expected := user.GetReferrals().Code
	assert.Equal(t, []string{expected, expected, expected, expected}, codes)
}

func TestSummaryNamesWhereAFriendGetsTheApp(t *testing.T) {
	t.Parallel()

	summary := testserver.Start(t).CreatePassenger().GetReferrals()

	assert.Equal(t, "https://porukam.example/app", summary.DownloadURL)
}

func TestGuestValidatesAWholePastedInvitation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	summary := server.CreatePassenger().GetReferrals()
	invitation := "В такси «По рукам» цену называешь ты. Введи мой код " + summary.Code + " при регистрации и получи скидку 50 ₽ на первую поездку.\n" +
		"Скачать приложение: " + summary.DownloadURL + "\nЕсли оно уже есть: " + summary.Link

	actual := testserver.Decode[api.ReferralCode](validateCode(server.SignIn(testserver.NewPhone()), invitation))

	assert.Equal(t, summary.Code, actual.Code)
}

func TestGuestValidatesAnInviteLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	summary := server.CreatePassenger().GetReferrals()

	actual := testserver.Decode[api.ReferralCode](validateCode(server.SignIn(testserver.NewPhone()), summary.Link))

	assert.Equal(t, api.ReferralCode{Code: summary.Code, Discount: 50}, actual)
}

func TestSignUpWithALowerCaseCodeGivesTheDiscount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	invitee := server.SignUp(testserver.NewInviteeRequest(strings.ToLower(server.CreatePassenger().GetReferrals().Code)))

	assert.Equal(t, 50, invitee.GetReferrals().AvailableDiscount)
}

func TestSignUpWithABlankCodeGivesNoDiscount(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).SignUp(testserver.NewInviteeRequest("  "))

	assert.Zero(t, user.GetReferrals().AvailableDiscount)
}

func TestInviterSeesTheFriendJoinWithNoRewardYet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	inviter := server.CreatePassenger()
	socket := inviter.OpenSocket()

	invitee := server.CreateInvitee(inviter)

	assert.Equal(t, api.AccountResourceReferrals, testserver.WaitForEvent[api.AccountChangedEvent](socket, event.AccountChanged).Resource)
	assert.Equal(t, []api.PushKind{api.PushKindReferralJoined}, server.ListPushKinds(inviter))
	actual := inviter.GetReferrals()
	require.Len(t, actual.Invitees, 1)
	assert.Equal(t, invitee.User.Name, actual.Invitees[0].Name)
	assert.Equal(t, api.ReferralStatusJoined, actual.Invitees[0].Status)
	assert.Zero(t, actual.BonusBalance)
}

func TestUnknownCodeIsRefused(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())

	for _, code := range []string{"K7M3PX", "?!", "porukam://invite/"} {
		requireCodeRefused(guest, code, api.FieldErrorCodeUnknownReferralCode)
	}
}

func TestOwnCodeIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreatePassenger()

	validateCode(user, user.GetReferrals().Code).RequireFieldError("referralCode", api.FieldErrorCodeOwnReferralCode)
}

func TestCodeOfOwnDeletedAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreatePassenger()
	code := user.GetReferrals().Code

	user.Delete("/me").RequireSuccess()

	requireCodeRefused(server.SignIn(user.User.Phone), code, api.FieldErrorCodeOwnReferralCode)
}

func TestCodeOfADeletedInviterIsUnknown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	inviter := server.CreatePassenger()
	code := inviter.GetReferrals().Code

	inviter.Delete("/me").RequireSuccess()

	requireCodeRefused(server.SignIn(testserver.NewPhone()), code, api.FieldErrorCodeUnknownReferralCode)
}

func TestSigningUpAgainAfterDeletionGivesNoDiscount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	inviter := server.CreatePassenger()
	invitee := server.CreateInvitee(inviter)
	invitee.Delete("/me").RequireSuccess()
	returning := server.SignIn(invitee.User.Phone)

	requireCodeRefused(returning, inviter.GetReferrals().Code, api.FieldErrorCodePhoneAlreadyUsed)
	returning.Post("/me", testserver.NewInviteeRequest("")).RequireSuccess()

	assert.Zero(t, returning.GetReferrals().AvailableDiscount)
}
