// Package smtpserver runs a real SMTP listener on loopback for a test.
package smtpserver

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/smtp"
)

// Message is a received message, with Subject and Body decoded.
type Message struct {
	From    string
	To      []string
	Header  netmail.Header
	Subject string
	Body    string
}

// Server keeps the messages that it receives.
type Server struct {
	// Config makes an smtp.Sender deliver to this server.
	Config smtp.Config

	mutex    sync.Mutex
	messages []Message
}

// Start starts a server that stops with the test. With TLS, it requires authentication.
func Start(t testing.TB, security smtp.Security) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Config: smtp.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security,
		From: "server@porukam.example", To: []string{"operators@porukam.example"},
	}}

	protocolServer := gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) {
		return &session{server: server}, nil
	}))
	protocolServer.ErrorLog = log.New(io.Discard, "", 0)
	if security != smtp.SecurityNone {
		server.Config.Username, server.Config.Password = "porukam", "smtp-password"
		protocolServer.TLSConfig, server.Config.RootCAs = createLoopbackCertificate()
	}
	if security == smtp.SecurityTLS {
		listener = tls.NewListener(listener, protocolServer.TLSConfig)
	}

	go protocolServer.Serve(listener) //nolint:errcheck // It returns when the listener is closed.
	t.Cleanup(func() {
		protocolServer.Close()
		listener.Close() // In case Serve has not registered it yet.
	})
	return server
}

// ListMessages returns the received messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

func (s *Server) addMessage(message Message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
}

// createLoopbackCertificate uses httptest's certificate for 127.0.0.1.
func createLoopbackCertificate() (*tls.Config, *x509.CertPool) {
	source := httptest.NewTLSServer(http.NotFoundHandler())
	defer source.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(source.Certificate())
	return &tls.Config{Certificates: source.TLS.Certificates}, rootCAs
}
