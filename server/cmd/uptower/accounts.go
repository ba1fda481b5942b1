package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/account"
	"uptower/internal/config"
	"uptower/internal/database"
	"uptower/internal/mail"
	"uptower/internal/site"
)

var codeLabelsByPurpose = map[api.AccessCodePurpose]string{
	api.AccessCodePurposeInvitation:    "Invitation code",
	api.AccessCodePurposePasswordReset: "Password reset code",
}

func runCreateSite(ctx context.Context, arguments []string) error {
	newSite := api.Site{ID: uuid.New()}
	supervisor := api.UserCreate{ID: uuid.New(), Role: api.RoleSupervisor, SiteIds: []uuid.UUID{newSite.ID}}
	flags := newFlagSet()
	flags.StringVar(&newSite.Name, "name", "", "name of the site")
	flags.StringVar(&newSite.Timezone, "timezone", "", "IANA timezone of the site, such as Europe/London")
	flags.StringVar(&supervisor.DisplayName, "supervisor-name", "", "full name of the supervisor")
	flags.StringVar(&supervisor.Email, "supervisor-email", "", "email address of the supervisor")
	if err := parseRequiredFlags(flags, arguments); err != nil {
		return err
	}
	return issueAndPrintCode(ctx, func(tx pgx.Tx, mailQueue *mail.Queue, now time.Time) (api.AccessCode, error) {
		if _, err := site.CreateAsOperator(ctx, tx, newSite); err != nil {
			return api.AccessCode{}, err
		}
		return account.InviteAsOperator(ctx, tx, mailQueue, supervisor, now)
	})
}

func runRecoverAccount(ctx context.Context, arguments []string) error {
	flags := newFlagSet()
	email := flags.String("email", "", "email address of the account")
	if err := parseRequiredFlags(flags, arguments); err != nil {
		return err
	}
	return issueAndPrintCode(ctx, func(tx pgx.Tx, mailQueue *mail.Queue, now time.Time) (api.AccessCode, error) {
		return account.Recover(ctx, tx, mailQueue, *email, now)
	})
}

func issueAndPrintCode(ctx context.Context, issueCode func(pgx.Tx, *mail.Queue, time.Time) (api.AccessCode, error)) error {
	settings, err := config.Load[config.Base](os.Environ())
	if err != nil {
		return err
	}
	options, err := openBaseOptions(ctx, settings)
	if err != nil {
		return err
	}
	defer options.Pool.Close()
	mailQueue := mail.NewQueue(options.MailSender, options.Keys, options.Logger)
	accessCode, err := database.Transact(ctx, options.Pool, func(tx pgx.Tx) (api.AccessCode, error) {
		return issueCode(tx, mailQueue, options.Now())
	})
	if err != nil {
		return err
	}
	fmt.Printf("%s: %s\nEnter it in the app before %s.\n",
		codeLabelsByPurpose[accessCode.Purpose], accessCode.Code, accessCode.ExpiresAt.Format("2006-01-02 15:04 MST"))
	return nil
}
