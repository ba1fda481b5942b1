package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"uptower/internal/mail"
)

const (
	smtpUsername = "uptower"
	smtpPassword = "mail server password"
)

var testMessage = mail.Message{Recipient: "ana@example.com", Subject: "Subject", Body: "Body"}

// smtpInbox is the session of every connection to a loopback SMTP server.
type smtpInbox struct {
	isUnavailable   atomic.Bool
	isAuthenticated atomic.Bool
	messages        chan string
}

func (*smtpInbox) AuthMechanisms() []string { return []string{sasl.Plain} }

func (i *smtpInbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		i.isAuthenticated.Store(true)
		return nil
	}), nil
}

func (i *smtpInbox) Mail(string, *smtp.MailOptions) error {
	if i.isUnavailable.Load() {
		return errors.New("mail server is unavailable")
	}
	return nil
}

func (i *smtpInbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	i.messages <- string(content)
	return err
}

func (*smtpInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*smtpInbox) Reset()                               {}
func (*smtpInbox) Logout() error                        { return nil }

// serveInbox returns the settings that reach the inbox. With a nil tlsConfig, the server offers
// neither TLS nor authentication.
func serveInbox(t *testing.T, security string, tlsConfig *tls.Config) (*smtpInbox, mail.SMTPSettings) {
	t.Helper()
	t.Parallel()
	inbox := &smtpInbox{messages: make(chan string, 100)}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if security == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	server.TLSConfig = tlsConfig
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	port := listener.Addr().(*net.TCPAddr).Port
	return inbox, mail.SMTPSettings{Host: "127.0.0.1", Port: port, Security: security, From: "Uptower <uptower@example.com>"}
}

func startSMTPServer(t *testing.T, security string) (*smtpInbox, mail.Sender) {
	t.Helper()
	inbox, settings := serveInbox(t, security, nil)
	return inbox, createSender(t, settings)
}

// startTrustedSMTPServer returns a sender that trusts the server's certificate and sends password.
func startTrustedSMTPServer(t *testing.T, security, password string) (*smtpInbox, mail.Sender) {
	t.Helper()
	tlsConfig, certificate := getLoopbackCertificate()
	inbox, settings := serveInbox(t, security, tlsConfig)
	settings.Username, settings.Password = smtpUsername, password
	sender := createSender(t, settings)
	require.NoError(t, sender.TrustCertificate(certificate, settings.Host))
	return inbox, sender
}

func createSender(t *testing.T, settings mail.SMTPSettings) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender
}

// getLoopbackCertificate returns httptest's self-signed certificate for 127.0.0.1.
func getLoopbackCertificate() (*tls.Config, *x509.Certificate) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	return &tls.Config{Certificates: server.TLS.Certificates}, server.Certificate()
}
