package apitest

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"uptower/internal/application"
	"uptower/internal/mail"
)

var accessCodePattern = regexp.MustCompile(`[A-Z2-7]{4}(-[A-Z2-7]{4}){3}`)

// MailRecorder is a mail.Sender that keeps its messages. Server.RunJobs delivers to it.
type MailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Configure makes the recorder a server's sender. Pass it to NewServer.
func (r *MailRecorder) Configure(options *application.Options) {
	options.MailSender = r
}

// Send implements mail.Sender.
func (r *MailRecorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the delivered messages, oldest first.
func (r *MailRecorder) ListMessages() []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// ListAccessCodes returns the invitation and password reset codes in the delivered messages.
func (r *MailRecorder) ListAccessCodes() []string {
	var codes []string
	for _, message := range r.ListMessages() {
		codes = append(codes, accessCodePattern.FindAllString(message.Body, -1)...)
	}
	return codes
}
