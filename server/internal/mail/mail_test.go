package mail_test

import (
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/databasetest"
	"uptower/internal/mail"
	"uptower/internal/secret"
)

// smtpInbox is the session of every connection to a loopback SMTP server.
type smtpInbox struct {
	isUnavailable atomic.Bool
	messages      chan string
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

func startSMTPServer(t *testing.T, security string) (*smtpInbox, mail.Sender) {
	t.Helper()
	t.Parallel()
	inbox := &smtpInbox{messages: make(chan string, 100)}
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	sender, err := mail.NewSMTPSender(mail.SMTPSettings{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Uptower <uptower@example.com>",
	})
	require.NoError(t, err)
	return inbox, sender
}

func requestResetMail(t *testing.T, sender mail.Sender) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t, func(options *application.Options) { options.MailSender = sender })
	technician := server.CreateTechnician(server.CreateSite("Harrow Fell", "Europe/London").ID)
	server.Exec(`UPDATE users SET display_name = 'Søren'`)
	technician.Post("/auth/password-reset", api.PasswordResetInput{Email: technician.Email}).RequireStatus(http.StatusOK)
	return server, technician
}

func TestMailIsDeliveredOverSMTPInUTF8(t *testing.T) {
	inbox, sender := startSMTPServer(t, "none")
	server, technician := requestResetMail(t, sender)

	server.RunJobs()

	require.Len(t, inbox.messages, 1)
	message := <-inbox.messages
	require.Contains(t, message, "To: <"+technician.Email+">")
	require.Contains(t, message, "Subject: Reset your Uptower password")
	require.Contains(t, message, "Hello S=C3=B8ren,")
	require.Zero(t, server.CountRows("mail_messages"))
}

func TestMailIsRetriedAfterAnOutage(t *testing.T) {
	inbox, sender := startSMTPServer(t, "none")
	inbox.isUnavailable.Store(true)
	server, _ := requestResetMail(t, sender)
	server.RunJobs()
	require.Empty(t, inbox.messages)

	inbox.isUnavailable.Store(false)
	server.Clock.Advance(time.Minute)
	server.RunJobs()

	require.Len(t, inbox.messages, 1)
}

func TestMailIsDiscardedAfterItsLastAttempt(t *testing.T) {
	inbox, sender := startSMTPServer(t, "none")
	inbox.isUnavailable.Store(true)
	server, _ := requestResetMail(t, sender)
	server.Exec(`UPDATE mail_messages SET attempt_count = 149`)

	server.RunJobs()

	require.Zero(t, server.CountRows("mail_messages"))
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	inbox, sender := startSMTPServer(t, "starttls")

	err := sender.Send(t.Context(), mail.Message{Recipient: "ana@example.com", Subject: "Subject", Body: "Body"})

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, inbox.messages)
}

func TestConcurrentDeliveriesSendEachMessageOnce(t *testing.T) {
	inbox, sender := startSMTPServer(t, "none")
	pool, now := databasetest.NewPool(t), time.Now()
	keys, err := secret.DeriveKeys(strings.Repeat("k", secret.MinimumKeyLength))
	require.NoError(t, err)
	queue := mail.NewQueue(sender, keys, slog.Default())
	for range 10 {
		require.NoError(t, queue.Enqueue(t.Context(), pool, mail.Message{Recipient: "ana@example.com", Subject: "Subject", Body: "Body"}, now))
	}

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, queue.DeliverDue(t.Context(), pool, now)) })
	}
	group.Wait()

	require.Len(t, inbox.messages, 10)
}

func TestInvalidSMTPSettingsAreNamed(t *testing.T) {
	settingsByExpectedName := map[string]mail.SMTPSettings{
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, Security: "ssl", From: "uptower@example.com"},
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, Security: "tls"},
		"SMTP_PORT":     {Host: "127.0.0.1", Port: 70000, Security: "tls", From: "uptower@example.com"},
	}
	for expectedName, settings := range settingsByExpectedName {
		_, err := mail.NewSMTPSender(settings)
		require.ErrorContains(t, err, expectedName)
	}
}
