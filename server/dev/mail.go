package main

import (
	"context"
	"fmt"

	"uptower/internal/mail"
)

// logMailSender prints each message, so that a developer can read invitation and reset codes.
type logMailSender struct{}

func (logMailSender) Send(_ context.Context, message mail.Message) error {
	_, err := fmt.Printf("To: %s\nSubject: %s\n\n%s\n", message.Recipient, message.Subject, message.Body)
	return err
}
