package main

import (
	"context"
	"log/slog"
	"os"

	"uptower/internal/application"
	"uptower/internal/auth"
	"uptower/internal/config"
	"uptower/internal/database"
	"uptower/internal/mail"
	"uptower/internal/secret"
	"uptower/migrations"
)

// openBaseOptions connects to a database that must be migrated and match SECRET_KEY. The caller
// closes the pool.
func openBaseOptions(ctx context.Context, settings config.Base) (options application.Options, err error) {
	keys, err := secret.DeriveKeys(settings.SecretKey)
	if err != nil {
		return options, err
	}
	var mailSender mail.Sender
	if settings.SMTP.Host != "" {
		if mailSender, err = mail.NewSMTPSender(settings.SMTP); err != nil {
			return options, err
		}
	}
	if err := migrations.RequireApplied(settings.DatabaseURL); err != nil {
		return options, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return options, err
	}
	if err := auth.VerifyKeys(ctx, pool, keys); err != nil {
		pool.Close()
		return options, err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	options = application.NewOptions(pool, keys, logger)
	options.MailSender = mailSender
	return options, nil
}
