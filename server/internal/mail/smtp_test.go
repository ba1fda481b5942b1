package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/mail"
)

var encryptedSecurityModes = []string{"starttls", "tls"}

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	for _, security := range encryptedSecurityModes {
		t.Run(security, func(t *testing.T) {
			inbox, sender := startTrustedSMTPServer(t, security, smtpPassword)

			require.NoError(t, sender.Send(t.Context(), testMessage))

			require.True(t, inbox.isAuthenticated.Load())
			require.Len(t, inbox.messages, 1)
		})
	}
}

func TestIncorrectSMTPPasswordFailsTheDelivery(t *testing.T) {
	inbox, sender := startTrustedSMTPServer(t, "starttls", "incorrect")

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "535")

	require.Empty(t, inbox.messages)
}

func TestServerWithAnUntrustedCertificateGetsNoCredentials(t *testing.T) {
	for _, security := range encryptedSecurityModes {
		t.Run(security, func(t *testing.T) {
			tlsConfig, _ := getLoopbackCertificate()
			inbox, settings := serveInbox(t, security, tlsConfig)
			settings.Username, settings.Password = smtpUsername, smtpPassword

			require.ErrorContains(t, createSender(t, settings).Send(t.Context(), testMessage), "certificate")

			require.False(t, inbox.isAuthenticated.Load())
		})
	}
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	inbox, sender := startSMTPServer(t, "starttls")

	err := sender.Send(t.Context(), testMessage)

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, inbox.messages)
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
