package mail

import (
	"context"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"
)

// SMTPSettings are the SMTP_* settings.
type SMTPSettings struct {
	Host string `env:"SMTP_HOST"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Security is a key of securityOptions.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender sends each message over a new SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates the settings. It does not connect.
func NewSMTPSender(settings SMTPSettings) (*SMTPSender, error) {
	securityOption, isKnown := securityOptions[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM is %q, expected an email address: %w", settings.From, err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.Recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	// An error after the server has accepted the message must not cause a second delivery.
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send over SMTP: %w", err)
	}
	return nil
}
