package tbank_test

import (
	"encoding/json"
	"encoding/pem"
	"io"
	"log"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/tbankmock"
	"porukam/server/internal/payment"
	"porukam/server/internal/tbank"
)

func newInvoice() payment.Invoice {
	return payment.Invoice{ID: uuid.New(), OrderNumber: 1001, Amount: price, Phone: "+79000000001"}
}

func TestRequestTokenMatchesTheBanksExample(t *testing.T) {
	t.Parallel()
	request := tbank.Message{
		"TerminalKey": "MerchantTerminalKey", "Amount": 19200, "OrderId": "21090", "Description": "Подарочная карта на 1000 рублей",
		"DATA": tbank.Message{"Email": "a@test.com"},
	}

	request.Sign("usaf8fw8fsw21g")

	assert.Equal(t, "0024a00af7c350a3a67ca168ce06502aa72772456662e38696d48b56ee9c97d9", request["Token"])
}

func TestNotificationTokenMatchesTheBanksExample(t *testing.T) {
	t.Parallel()
	var notification tbank.Message
	require.NoError(t, tbank.DecodeJSON(strings.NewReader(`{
		"TerminalKey": "1321054611234DEMO", "OrderId": "201709", "Success": true, "Status": "AUTHORIZED", "PaymentId": 8742591,
		"ErrorCode": "0", "Amount": 9855, "CardId": 322264, "Pan": "430000******0777", "ExpDate": "1122", "RebillId": "101709",
		"Token": "b906d28e76c6428e37b25fcf86c0adc52c63d503013fdd632e300593d165766b"
	}`), &notification))

	assert.True(t, notification.IsSignedWith("Dfsfh56dgKl"))
}

func TestInvalidConfigNamesTheVariable(t *testing.T) {
	t.Parallel()
	valid := tbankmock.Start(t).GetConfig()

	for variable, change := range map[string]func(*tbank.Config){
		"TBANK_URL":              func(config *tbank.Config) { config.URL = "" },
		"TBANK_TERMINAL_KEY":     func(config *tbank.Config) { config.TerminalKey = "" },
		"TBANK_PASSWORD":         func(config *tbank.Config) { config.Password = "" },
		"TBANK_TIMEOUT":          func(config *tbank.Config) { config.Timeout = 0 },
		"TBANK_ROOT_CA_FILE":     func(config *tbank.Config) { config.RootCAFile = "tbank.go" },
		"TBANK_RECEIPT_TAXATION": func(config *tbank.Config) { config.ReceiptVAT = "none" },
		"TBANK_RECEIPT_VAT":      func(config *tbank.Config) { config.ReceiptTaxation = "osn" },
	} {
		config := valid
		change(&config)
		_, err := tbank.New(config)
		assert.ErrorContains(t, err, variable)
	}
}

func TestRootCAIsTrustedOnlyByTheClientThatNamesIt(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	tlsServer := httptest.NewUnstartedServer(bank)
	tlsServer.Config.ErrorLog = log.New(io.Discard, "", 0)
	tlsServer.StartTLS()
	defer tlsServer.Close()
	withoutCA := bank.GetConfig()
	withoutCA.URL = tlsServer.URL
	withCA := withoutCA
	withCA.RootCAFile = filepath.Join(t.TempDir(), "root.pem")
	require.NoError(t, os.WriteFile(withCA.RootCAFile, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: tlsServer.Certificate().Raw}), 0o600))

	_, errorWithCA := newGateway(t, withCA).CreatePayment(t.Context(), newInvoice())
	_, errorWithoutCA := newGateway(t, withoutCA).CreatePayment(t.Context(), newInvoice())

	assert.NoError(t, errorWithCA)
	assert.ErrorContains(t, errorWithoutCA, "certificate")
}

func TestWrongPasswordIsReportedWithTheBanksCode(t *testing.T) {
	t.Parallel()
	config := tbankmock.Start(t).GetConfig()
	config.Password = "wrong"

	_, err := newGateway(t, config).CreatePayment(t.Context(), newInvoice())

	assert.ErrorContains(t, err, "ErrorCode 204")
}

func TestInitNamesWhoStartedThePayment(t *testing.T) {
	t.Parallel()
	for isManual, expected := range map[bool]string{false: "R", true: "2"} {
		bank, invoice := tbankmock.Start(t), newInvoice()
		invoice.IsManual = isManual

		_, err := newGateway(t, bank.GetConfig()).CreatePayment(t.Context(), invoice)

		require.NoError(t, err)
		assert.Equal(t, map[string]any{"OperationInitiatorType": expected}, bank.ListRequests("Init")[0]["DATA"])
	}
}

func TestInitCarriesAReceiptOnlyWhenConfigured(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	withReceipts := bank.GetConfig()
	withReceipts.ReceiptTaxation, withReceipts.ReceiptVAT = "osn", "vat22"

	for _, config := range []tbank.Config{bank.GetConfig(), withReceipts} {
		_, err := newGateway(t, config).CreatePayment(t.Context(), newInvoice())
		require.NoError(t, err)
	}

	assert.NotContains(t, bank.ListRequests("Init")[0], "Receipt")
	actual, err := json.Marshal(bank.ListRequests("Init")[1]["Receipt"])
	require.NoError(t, err)
	assert.JSONEq(t, `{"FfdVersion": "1.2", "Taxation": "osn", "Phone": "+79000000001", "Items": [{
		"Name": "Поездка по заказу № 1001", "Price": 30000, "Quantity": 1, "Amount": 30000, "Tax": "vat22",
		"PaymentMethod": "full_payment", "PaymentObject": "service", "MeasurementUnit": "шт"
	}]}`, string(actual))
}

func chargeCard(t *testing.T, gateway *tbank.Gateway, card payment.Card) payment.ChargeResult {
	t.Helper()
	paymentRef, err := gateway.CreatePayment(t.Context(), newInvoice())
	require.NoError(t, err)
	result, err := gateway.Charge(t.Context(), card.Token, price, paymentRef)
	require.NoError(t, err)
	return result
}

func TestDeclineCarriesItsReason(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())

	for errorCode, expected := range map[string]api.PaymentFailure{
		"1051": api.PaymentFailureInsufficientFunds, "1054": api.PaymentFailureCardExpired, "1005": api.PaymentFailureDeclined,
	} {
		card := linkCard(t, bank, gateway, tbankmock.Card{ChargeStatus: "REJECTED", ErrorCode: errorCode})
		assert.Equal(t, payment.ChargeResult{Status: payment.ChargeDeclined, Failure: expected}, chargeCard(t, gateway, card))
	}
}

func TestCardThatTheBankNoLongerKnowsIsDeclined(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())
	card := linkCard(t, bank, gateway, tbankmock.ApprovedCard)
	require.NoError(t, gateway.RemoveCard(t.Context(), card.Token))

	assert.Equal(t, payment.ChargeDeclined, chargeCard(t, gateway, card).Status)
}

func TestRefusalOfAPaymentThatIsAlreadyConfirmedIsNotADecline(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())
	card := linkCard(t, bank, gateway, tbankmock.ApprovedCard)
	bank.RefuseNext("Charge", tbankmock.AfterExecution, "104")

	assert.Equal(t, payment.ChargePaid, chargeCard(t, gateway, card).Status)
}
