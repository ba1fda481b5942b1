package main

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"os"

	"uptower/internal/application"
	"uptower/internal/assistant/provider"
	"uptower/internal/config"
	"uptower/internal/mediastore"
)

func runServe(ctx context.Context, arguments []string) (err error) {
	if err := parseRequiredFlags(newFlagSet(), arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Server](os.Environ())
	if err != nil {
		return err
	}
	options, err := openBaseOptions(ctx, settings.Base)
	if err != nil {
		return err
	}
	defer options.Pool.Close()
	if options.MediaStore, err = mediastore.Open(ctx, settings.MediaStore); err != nil {
		return fmt.Errorf("open MEDIA_STORE: %w", err)
	}
	defer func() { err = errors.Join(err, options.MediaStore.Close()) }()
	if settings.AssistantURL != "" || settings.AssistantModel != "" {
		options.AssistantProvider, err = provider.NewChatClient(settings.AssistantURL, settings.AssistantModel, settings.AssistantAPIKey)
		if err != nil {
			return fmt.Errorf("check ASSISTANT_URL and ASSISTANT_MODEL: %w", err)
		}
	}
	options.TrustedProxies = settings.TrustedProxies
	options.AddressRequestLimit = cmp.Or(settings.AddressRequestLimit, options.AddressRequestLimit)

	app, err := application.New(options)
	if err != nil {
		return err
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	options.Logger.Info("server started", "address", listener.Addr().String(),
		"tls_enabled", settings.TLSCertificateFile != "", "mail_enabled", options.MailSender != nil)
	defer options.Logger.Info("server stopped")
	return app.Run(ctx, listener)
}

func openListener(settings config.Server) (net.Listener, error) {
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return nil, fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	if settings.TLSCertificateFile == "" {
		return listener, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertificateFile, settings.TLSKeyFile)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err), listener.Close())
	}
	return tls.NewListener(listener, &tls.Config{
		Certificates: []tls.Certificate{certificate},
		MinVersion:   tls.VersionTLS12,
		NextProtos:   []string{"h2", "http/1.1"},
	}), nil
}
