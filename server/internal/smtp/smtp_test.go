package smtp_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/dev/smtpserver"
	"porukam/server/internal/smtp"
)

func sendMail(t *testing.T, config smtp.Config, subject, body string) error {
	t.Helper()
	sender, err := smtp.NewSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), subject, body)
}

func TestCyrillicMailReachesTheListener(t *testing.T) {
	for _, security := range []smtp.Security{smtp.SecuritySTARTTLS, smtp.SecurityTLS, smtp.SecurityNone} {
		t.Run(string(security), func(t *testing.T) {
			server := smtpserver.Start(t, security)

			require.NoError(t, sendMail(t, server.Config, "Новая заявка водителя: Рязань", "Город: Рязань\n"))

			require.Len(t, server.ListMessages(), 1)
			actual := server.ListMessages()[0]
			assert.Equal(t, server.Config.From, actual.From)
			assert.Equal(t, server.Config.To, actual.To)
			assert.Equal(t, "Новая заявка водителя: Рязань", actual.Subject)
			assert.Equal(t, "Город: Рязань\r\n", actual.Body)
		})
	}
}

func TestSubjectAndBodyStayText(t *testing.T) {
	server := smtpserver.Start(t, smtp.SecurityNone)
	expectedSubject, expectedBody := "Kia\r\nBcc: other@porukam.example", "<b>Rio</b>\r\n.\r\nQUIT\r\n"

	require.NoError(t, sendMail(t, server.Config, expectedSubject, expectedBody))

	actual := server.ListMessages()[0]
	assert.Equal(t, expectedSubject, actual.Subject)
	assert.Equal(t, expectedBody, actual.Body)
	assert.Empty(t, actual.Header.Get("Bcc"))
	assert.Equal(t, "text/plain; charset=UTF-8", actual.Header.Get("Content-Type"))
}

func TestDefaultConfigRefusesAServerWithoutTLS(t *testing.T) {
	server := smtpserver.Start(t, smtp.SecurityNone)
	config, err := env.ParseAsWithOptions[smtp.Config](env.Options{Environment: map[string]string{
		"SMTP_HOST": server.Config.Host, "MAIL_FROM": server.Config.From, "OPERATOR_EMAIL": server.Config.To[0],
	}})
	require.NoError(t, err)
	config.Port = server.Config.Port

	assert.ErrorContains(t, sendMail(t, config, "Subject", "Body"), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	config := smtpserver.Start(t, smtp.SecuritySTARTTLS).Config
	config.RootCAs = nil

	assert.ErrorContains(t, sendMail(t, config, "Subject", "Body"), "certificate")
}

func TestWrongPasswordIsReportedWithoutThePassword(t *testing.T) {
	config := smtpserver.Start(t, smtp.SecuritySTARTTLS).Config
	config.Password = "wrong-password"

	err := sendMail(t, config, "Subject", "Body")

	require.ErrorContains(t, err, "Authentication failed")
	assert.NotContains(t, err.Error(), config.Password)
}

func TestNewSenderNamesTheInvalidVariable(t *testing.T) {
	for expectedVariable, corrupt := range map[string]func(*smtp.Config){
		"SMTP_SECURITY":  func(config *smtp.Config) { config.Security = "ssl" },
		"SMTP_PORT":      func(config *smtp.Config) { config.Port = 70_000 },
		"MAIL_FROM":      func(config *smtp.Config) { config.From = "porukam" },
		"OPERATOR_EMAIL": func(config *smtp.Config) { config.To = []string{"operators"} },
	} {
		config := smtp.Config{Host: "127.0.0.1", Port: 587, Security: smtp.SecurityTLS, From: "a@porukam.example", To: []string{"b@porukam.example"}}
		corrupt(&config)

		_, err := smtp.NewSender(config)

		assert.ErrorContains(t, err, expectedVariable)
	}
}
