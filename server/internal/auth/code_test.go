package auth_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
)

const phone = "+79000000001"

func tryRequestCode(server *testserver.Server, phoneInput string) testserver.Response {
	return server.NewClient("").Post("/auth/code", api.SignInCodeRequest{Phone: phoneInput})
}

// requestCode returns the code that the SMS gateway received.
func requestCode(server *testserver.Server, phoneInput string) string {
	sent := testserver.Decode[api.SignInCode](tryRequestCode(server, phoneInput))
	message, _ := server.SMS.FindLastSMS(sent.Phone)
	return message.Code
}

func verifyCode(server *testserver.Server, phoneInput, code string) testserver.Response {
	return server.NewClient("").Post("/auth/verify", api.VerifyRequest{Phone: phoneInput, Code: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countOutcomes sends requests concurrently and counts them by field error code, or else by status text.
func countOutcomes(requestCount int, send func() testserver.Response) map[string]int {
	outcomes := make(chan string, requestCount)
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() { outcomes <- describeOutcome(send().Response) })
	}
	group.Wait()
	close(outcomes)

	counts := map[string]int{}
	for outcome := range outcomes {
		counts[outcome]++
	}
	return counts
}

func describeOutcome(response apiclient.Response) string {
	_, err := apiclient.Decode[any](response)
	if refusal, isRefusal := errors.AsType[*apiclient.StatusError](err); isRefusal && refusal.Body.Fields != nil {
		return string((*refusal.Body.Fields)["code"].Code)
	}
	return http.StatusText(response.Status)
}

func TestNewPhoneGetsASessionWithoutAUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	session := testserver.Decode[api.Session](verifyCode(server, phone, requestCode(server, phone)))

	assert.Nil(t, session.User)
	server.NewClient(session.Token).Get("/cities").RequireSuccess()
}

func TestEverySpellingOfAPhoneOpensOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signUp := api.SignUpRequest{Name: "Ольга", Role: api.RolePassenger, CityID: testserver.CityID}
	expected := testserver.Decode[api.User](server.SignIn(phone).Post("/me", signUp))

	for _, input := range []string{"8 (900) 000-00-01", "+79000000001", "79000000001", "9000000001"} {
		session := testserver.Decode[api.Session](verifyCode(server, input, requestCode(server, input)))

		require.NotNil(t, session.User, input)
		assert.Equal(t, expected.ID, session.User.ID, input)
	}
}

func TestNoSMSGoesToANumberThatIsNotMobile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	tryRequestCode(server, "+7 800 000-00-01").RequireFieldError("phone", api.FieldErrorCodeNotMobilePhone)

	assert.Empty(t, server.SMS.ListMessages())
}

func TestRussianTextFitsOneSMS(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requestCode(server, phone)

	text := server.SMS.ListMessages()[0].Text
	assert.Regexp(t, `^\d{6} — код для входа`, text)
	assert.LessOrEqual(t, len(utf16.Encode([]rune(text))), 70)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	code := requestCode(server, phone)

	var codeHash []byte
	require.NoError(t, server.DB.Pool.QueryRow("SELECT code_hash FROM sign_in_codes").Scan(&codeHash))
	assert.NoError(t, bcrypt.CompareHashAndPassword(codeHash, []byte(code)))
}

func TestCodeMayBeTypedWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)

	verifyCode(server, phone, " "+code[:3]+" "+code[3:]+"\n").RequireSuccess()
}

func TestCodeOpensOnlyItsOwnPhone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	verifyCode(server, "+79000000002", requestCode(server, phone)).RequireFieldError("code", api.FieldErrorCodeCodeExpired)
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	const otherPhone = "+79000000002"
	code, otherCode := requestCode(server, phone), requestCode(server, otherPhone)

	server.Clock.Advance(5*time.Minute - time.Second)
	verifyCode(server, otherPhone, otherCode).RequireSuccess()
	server.Clock.Advance(time.Second)
	verifyCode(server, phone, code).RequireFieldError("code", api.FieldErrorCodeCodeExpired)
}

func TestCodeIsSingleUseUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)

	actual := countOutcomes(5, func() testserver.Response { return verifyCode(server, phone, code) })

	assert.Equal(t, map[string]int{"OK": 1, "code_expired": 4}, actual)
}

func TestFifthAttemptMayBeCorrect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)

	for _, expectedAttemptsLeft := range []float64{4, 3, 2, 1} {
		params := verifyCode(server, phone, getWrongCode(code)).RequireFieldError("code", api.FieldErrorCodeWrongCode)
		assert.Equal(t, expectedAttemptsLeft, params["attemptsLeft"])
	}

	verifyCode(server, phone, code).RequireSuccess()
}

func TestSixthAttemptIsRefusedUntilANewCodeIsSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)
	for range 5 {
		verifyCode(server, phone, getWrongCode(code))
	}

	verifyCode(server, phone, code).RequireFieldError("code", api.FieldErrorCodeTooManyAttempts)

	server.Clock.Advance(time.Minute)
	verifyCode(server, phone, requestCode(server, phone)).RequireSuccess()
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wrongCode := getWrongCode(requestCode(server, phone))

	actual := countOutcomes(20, func() testserver.Response { return verifyCode(server, phone, wrongCode) })

	assert.Equal(t, map[string]int{"wrong_code": 4, "too_many_attempts": 16}, actual)
}

func TestMalformedCodeUsesNoAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)

	for _, malformed := range []string{"12345", "1234567", "12345a", " ", "код"} {
		verifyCode(server, phone, malformed).RequireFieldError("code", api.FieldErrorCodeInvalid)
	}

	verifyCode(server, phone, code).RequireSuccess()
}
