package mail_test

import (
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/databasetest"
	"uptower/internal/mail"
	"uptower/internal/secret"
)

func requestResetMail(t *testing.T, sender mail.Sender) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t, func(options *application.Options) { options.MailSender = sender })
	technician := server.CreateTechnician(server.CreateSite("Harrow Fell", "Europe/London").ID)
	server.Exec(`UPDATE users SET display_name = 'Søren'`)
	technician.RequestPasswordReset()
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

func TestConcurrentDeliveriesSendEachMessageOnce(t *testing.T) {
	inbox, sender := startSMTPServer(t, "none")
	pool, now := databasetest.NewPool(t), time.Now()
	keys, err := secret.DeriveKeys(strings.Repeat("k", secret.MinimumKeyLength))
	require.NoError(t, err)
	queue := mail.NewQueue(sender, keys, slog.Default())
	for range 10 {
		require.NoError(t, queue.Enqueue(t.Context(), pool, testMessage, now))
	}

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, queue.DeliverDue(t.Context(), pool, now)) })
	}
	group.Wait()

	require.Len(t, inbox.messages, 10)
}
