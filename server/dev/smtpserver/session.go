package smtpserver

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"

	"github.com/emersion/go-sasl"
	gosmtp "github.com/emersion/go-smtp"
)

// session implements gosmtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	message         Message
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.server.Config.Username || password != s.server.Config.Password {
			return gosmtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(from string, _ *gosmtp.MailOptions) error {
	if s.server.Config.Username != "" && !s.isAuthenticated {
		return gosmtp.ErrAuthRequired
	}
	s.message.From = from
	return nil
}

func (s *session) Rcpt(to string, _ *gosmtp.RcptOptions) error {
	s.message.To = append(s.message.To, to)
	return nil
}

func (s *session) Data(content io.Reader) error {
	parsed, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.message.Header, s.message.Subject, s.message.Body = parsed.Header, subject, string(body)
	s.server.addMessage(s.message)
	return nil
}

func (s *session) Reset() {
	s.message = Message{}
}

func (s *session) Logout() error {
	return nil
}
