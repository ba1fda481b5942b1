package identity

import (
	"fmt"
	"time"

	"uptower/api"
	"uptower/internal/mail"
)

const invitationText = `You have been invited to Uptower.

Open the app and enter this invitation code to choose your password:

%s

The code works once, for %.0f days. You will also need an authenticator app.`

const passwordResetText = `Enter this code in the Uptower app to choose a new password:

%s

The code works once, for %.0f minutes. You will still need your authenticator app to sign in.

If you did not ask for it, tell your supervisor. Your password has not changed.`

const lockText = `Your Uptower account is locked for %.0f minutes after too many incorrect passwords or codes.

If this was not you, change your password and tell your supervisor.`

const totpResetText = `Two-factor authentication was reset for your Uptower account, and you were signed out on every phone. You will set it up again at your next sign-in. Until then, your password cannot be reset by email.

If you did not expect this, tell your supervisor now.`

// ComposeLockMail returns the notice that an account is locked.
func ComposeLockMail(user api.User, lockDuration time.Duration) mail.Message {
	return composeMail(user, "Your Uptower account is locked", fmt.Sprintf(lockText, lockDuration.Minutes()))
}

func composeInvitationMail(user api.User, code string) mail.Message {
	return composeMail(user, "Your invitation to Uptower", fmt.Sprintf(invitationText, code, invitationLifetime.Hours()/24))
}

func composePasswordResetMail(user api.User, code string) mail.Message {
	return composeMail(user, "Reset your Uptower password", fmt.Sprintf(passwordResetText, code, passwordResetLifetime.Minutes()))
}

func composeTOTPResetMail(user api.User) mail.Message {
	return composeMail(user, "Your Uptower two-factor authentication was reset", totpResetText)
}

func composeMail(user api.User, subject, text string) mail.Message {
	return mail.Message{
		Recipient: user.Email,
		Subject:   subject,
		Body:      fmt.Sprintf("Hello %s,\n\n%s\n", user.DisplayName, text),
	}
}
