package releasetest

import (
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/seed"
	"porukam/server/dev/smtpserver"
	"porukam/server/dev/tbankmock"
	"porukam/server/dev/testserver"
	"porukam/server/internal/database"
	"porukam/server/internal/smtp"
)

const operatorPassword = "release-test-password"

var codePattern = regexp.MustCompile(`\d{6}`)

// deployment is a database, the providers and the environment that points a process at them.
type deployment struct {
	t           *testing.T
	environment []string
	db          *database.DB
	bank        *tbankmock.Bank
	mail        *smtpserver.Server
	// codesByPhone holds what the SMS gateway was asked to send.
	codesByPhone sync.Map
}

func newDeployment(t *testing.T) *deployment {
	databaseURL := testserver.CreateDatabase(t)
	db, err := database.Open(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	d := &deployment{t: t, db: db, bank: tbankmock.Start(t), mail: smtpserver.Start(t, smtp.SecurityNone)}
	smsGateway := httptest.NewServer(http.HandlerFunc(d.receiveSMS))
	t.Cleanup(smsGateway.Close)

	d.environment = []string{
		"DATABASE_URL=" + databaseURL,
		"DATABASE_POOL_SIZE=3", "HTTP_ADDR=127.0.0.1:0",
		"GEODATA_DIR=" + filepath.Dir(binaryPath), "UPLOAD_DIR=" + t.TempDir(), "CONSOLE_DIR=" + t.TempDir(),
		"SESSION_SECRET=" + strings.Repeat("s", 32), "PHONE_HASH_SECRET=" + strings.Repeat("p", 32),
		"SUPPORT_EMAIL=support@porukam.example", "APP_DOWNLOAD_URL=https://porukam.example/app",
		"KANNEL_URL=" + smsGateway.URL, "KANNEL_USERNAME=porukam", "KANNEL_PASSWORD=kannel-password", "KANNEL_SENDER=Porukam",
		"SMTP_HOST=" + d.mail.Config.Host, "SMTP_PORT=" + strconv.Itoa(d.mail.Config.Port), "SMTP_SECURITY=none",
		"MAIL_FROM=server@porukam.example", "OPERATOR_EMAIL=operators@porukam.example",
		"TBANK_URL=" + d.bank.URL, "TBANK_TERMINAL_KEY=" + tbankmock.TerminalKey, "TBANK_PASSWORD=" + tbankmock.Password,
	}
	return d
}

func (d *deployment) receiveSMS(writer http.ResponseWriter, request *http.Request) {
	d.codesByPhone.Store(request.FormValue("to"), codePattern.FindString(request.FormValue("text")))
	writer.WriteHeader(http.StatusAccepted)
}

func (d *deployment) startProcess(overrides ...string) *process {
	return startProcess(d.t, slices.Concat(d.environment, overrides))
}

func (d *deployment) getCode(phone string) string {
	code, isSent := d.codesByPhone.Load(phone)
	require.True(d.t, isSent)
	return code.(string)
}

func (d *deployment) signUp(server *process, request api.SignUpRequest) *testserver.Client {
	phone, anonymous := testserver.NewPhone(), server.newClient("")
	anonymous.Post("/auth/code", api.SignInCodeRequest{Phone: phone}).RequireSuccess()
	session := testserver.Decode[api.Session](anonymous.Post("/auth/verify", api.VerifyRequest{Phone: phone, Code: d.getCode(phone)}))
	client := server.newClient(session.Token)
	client.User = testserver.Decode[api.User](client.Post("/me", request))
	return client
}

func (d *deployment) createPassenger(server *process) *testserver.Client {
	return d.signUp(server, api.SignUpRequest{Name: "Ольга", Role: api.RolePassenger, CityID: testserver.CityID})
}

// createOnlineDriver has the application approved by an operator whom the production command creates.
func (d *deployment) createOnlineDriver(server *process) *testserver.Client {
	driver := d.signUp(server, api.SignUpRequest{Name: "Сергей", Role: api.RoleDriver, CityID: testserver.CityID})
	application := testserver.NewDriverProfileRequest()
	driver.Put("/driver/profile", application).RequireSuccess()
	driver.UploadLicencePhoto(seed.DrawLicence(application.LicenceNo)).RequireSuccess()

	createOperator := newCommand(d.environment, "operator", "create", "--login", "operator", "--name", "Оператор")
	createOperator.Stdin = strings.NewReader(operatorPassword)
	output, err := createOperator.CombinedOutput()
	require.NoError(d.t, err, "%s", output)
	operator := server.newClient("")
	signIn := operator.Post("/operator/session", api.OperatorCredentials{Login: "operator", Password: operatorPassword})
	// A cookie jar would not send the Secure cookie over plain HTTP.
	cookie := http.Header{"Cookie": {strings.Split(signIn.Header.Get("Set-Cookie"), ";")[0]}}

	path := "/operator/drivers/" + driver.User.ID.String()
	detail := testserver.Decode[api.OperatorDriverDetail](operator.Send(apiclient.Request{Method: http.MethodGet, Path: path, Header: cookie}))
	approval := api.ApprovalRequest{SubmittedAt: detail.Driver.SubmittedAt}
	operator.Send(apiclient.Request{Method: http.MethodPost, Path: path + "/approve", Body: approval, Header: cookie}).RequireSuccess()

	driver.GoOnline(testserver.Pickup)
	return driver
}

func (d *deployment) waitUntilPaid(passenger *testserver.Client, order api.Order) {
	testserver.WaitUntil(d.t, "the order is paid", func() bool {
		return *passenger.GetOrder(order.ID).PaymentStatus == api.OrderPaymentStatusPaid
	})
}
