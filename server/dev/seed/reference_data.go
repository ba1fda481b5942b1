package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/errorcode"
	"uptower/internal/fixture"
	"uptower/internal/secret"
	"uptower/internal/template"
)

const crewSize = 2

func createReferenceData(ctx context.Context, tx pgx.Tx, keys *secret.Keys, content *content, sites []*site) error {
	var batch pgx.Batch
	// A fleet that has run for years does not start at TSK-1.
	batch.Queue(`SELECT setval('task_reference_numbers', 900), setval('report_reference_numbers', 780),
		setval('inspection_reference_numbers', 120)`)
	for _, site := range sites {
		batch.Queue(`INSERT INTO sites (id, name, timezone) VALUES ($1, $2, $3)`, site.id, site.name, site.timezone)
		for _, crew := range site.crews {
			batch.Queue(`INSERT INTO crews (id, site_id, name) VALUES ($1, $2, $3)`, crew.ID, site.id, crew.Name)
		}
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return err
	}
	for _, account := range content.accounts {
		if err := createAccount(ctx, tx, keys, account, sites); err != nil {
			return err
		}
	}
	for _, site := range sites {
		if technicianCount := crewSize * len(site.crews); !site.supervisor.IsSupervisor() || len(site.technicians) < technicianCount {
			return fmt.Errorf("site %s needs a supervisor and %d enrolled technicians in the accounts file", site.name, technicianCount)
		}
		if err := createCatalogue(ctx, tx, site); err != nil {
			return err
		}
	}
	for _, checklist := range []*checklist{&content.service, &content.bladeInspection, &content.safetyCheck} {
		checklist.versionID = uuid.New()
		if _, err := template.Create(ctx, tx, sites[0].supervisor, checklist.buildTemplate(), sites[0].getShiftStart(historyDayCount)); err != nil {
			return err
		}
	}
	return nil
}

// createAccount also gives an enrolled account its part in the sites' history.
func createAccount(ctx context.Context, tx pgx.Tx, keys *secret.Keys, account account, sites []*site) error {
	ownSites := slices.DeleteFunc(slices.Clone(sites), func(site *site) bool { return !slices.Contains(account.SiteNames, site.name) })
	if len(ownSites) == 0 {
		return fmt.Errorf("account %s has no seeded site in site_names %q", account.Email, account.SiteNames)
	}
	caller := access.Caller{UserID: uuid.New(), DisplayName: account.DisplayName, Role: account.Role}
	for _, site := range ownSites {
		caller.SiteIDs = append(caller.SiteIDs, site.id)
		if caller.IsSupervisor() && !site.supervisor.IsSupervisor() {
			site.supervisor = caller
		}
	}
	if site := ownSites[0]; !caller.IsSupervisor() && account.TOTPSecret != "" {
		caller.CrewID = &site.crews[len(site.technicians)/crewSize%len(site.crews)].ID
		site.technicians = append(site.technicians, caller)
	}
	return fixture.CreateUser(ctx, tx, keys, fixture.User{
		ID: caller.UserID, Email: account.Email, DisplayName: account.DisplayName, Role: account.Role,
		CrewID: caller.CrewID, SiteIDs: caller.SiteIDs, Password: account.Password, TOTPSecret: account.TOTPSecret,
	})
}

func createCatalogue(ctx context.Context, tx pgx.Tx, site *site) error {
	for _, fault := range site.content.faults {
		for _, code := range site.listCodes(fault) {
			definition := api.ErrorCodeDefinition{ID: uuid.New(), Model: site.model, Code: code, Description: fault.Meaning}
			if _, err := errorcode.CreateDefinition(ctx, tx, site.supervisor, definition); err != nil {
				return err
			}
		}
	}
	return nil
}
