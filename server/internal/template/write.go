package template

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// Create adds a template, or the next version of input.TemplateID.
func Create(ctx context.Context, tx pgx.Tx, caller access.Caller, input api.TemplateCreate, now time.Time) (api.ChecklistTemplate, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.ChecklistTemplate{}, err
	}
	if err := validateFields(api.TemplateFields{Name: input.Name, Sections: input.Sections, Published: input.Published}); err != nil {
		return api.ChecklistTemplate{}, err
	}
	if err := lockTemplates(ctx, tx); err != nil {
		return api.ChecklistTemplate{}, err
	}
	previous, err := getPreviousVersion(ctx, tx, input)
	if err != nil {
		return api.ChecklistTemplate{}, err
	}
	return saveVersion(ctx, tx, "INSERT INTO checklist_templates ("+columnsSQL+") VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
		input.ID, previous.TemplateID, previous.Version+1, strings.TrimSpace(input.Name), input.Sections,
		input.Published, previous.Archived, now)
}

// Update saves or publishes an unpublished version.
func Update(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID, input api.TemplateFields, now time.Time) (api.ChecklistTemplate, error) {
	if _, err := LockUnpublishedVersion(ctx, tx, caller, id); err != nil {
		return api.ChecklistTemplate{}, err
	}
	if err := validateFields(input); err != nil {
		return api.ChecklistTemplate{}, err
	}
	return saveVersion(ctx, tx, "UPDATE checklist_templates SET name = $2, sections = $3, published = $4, updated_at = $5 WHERE id = $1",
		id, strings.TrimSpace(input.Name), input.Sections, input.Published, now)
}

// Delete deletes an unpublished version.
func Delete(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID) error {
	if _, err := LockUnpublishedVersion(ctx, tx, caller, id); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, "DELETE FROM checklist_templates WHERE id = $1", id); err != nil {
		return fmt.Errorf("delete template version %s: %w", id, err)
	}
	return nil
}

// SetArchived archives or restores every version of the template that the version id belongs to.
func SetArchived(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID, archived bool) (api.ChecklistTemplate, error) {
	version, err := lockVersion(ctx, tx, caller, id)
	if err != nil {
		return api.ChecklistTemplate{}, err
	}
	_, err = tx.Exec(ctx, "UPDATE checklist_templates SET archived = $2 WHERE template_id = $1", version.TemplateID, archived)
	if err != nil {
		return api.ChecklistTemplate{}, fmt.Errorf("archive template %s: %w", version.TemplateID, err)
	}
	version.Archived = archived
	return version, changetracking.SignalReferenceChanged(ctx, tx)
}

// LockUnpublishedVersion returns a version that a supervisor may edit, or a 409 if it is published.
func LockUnpublishedVersion(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID) (api.ChecklistTemplate, error) {
	version, err := lockVersion(ctx, tx, caller, id)
	if err != nil {
		return api.ChecklistTemplate{}, err
	}
	if version.Published {
		return api.ChecklistTemplate{}, problem.Conflict("template_published", "a published version is immutable")
	}
	return version, nil
}

func lockVersion(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID) (api.ChecklistTemplate, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.ChecklistTemplate{}, err
	}
	if err := lockTemplates(ctx, tx); err != nil {
		return api.ChecklistTemplate{}, err
	}
	return Get(ctx, tx, caller, id)
}

// lockTemplates serialises template writes, which are rare and span several rows. It blocks
// neither reads nor foreign key checks.
func lockTemplates(ctx context.Context, tx pgx.Tx) error {
	if _, err := tx.Exec(ctx, "LOCK TABLE checklist_templates IN SHARE ROW EXCLUSIVE MODE"); err != nil {
		return fmt.Errorf("lock templates: %w", err)
	}
	return nil
}

// getPreviousVersion returns the version that input follows: version 0 for a new template.
func getPreviousVersion(ctx context.Context, tx pgx.Tx, input api.TemplateCreate) (api.ChecklistTemplate, error) {
	if input.TemplateID == nil {
		return api.ChecklistTemplate{TemplateID: input.ID}, nil
	}
	versions, err := fieldrecord.QueryAll[api.ChecklistTemplate](ctx, tx,
		selectTemplatesSQL+"WHERE template_id = $1 ORDER BY version DESC LIMIT 1", input.TemplateID)
	switch {
	case err != nil:
		return api.ChecklistTemplate{}, err
	case len(versions) == 0:
		return api.ChecklistTemplate{}, problem.Invalid("template_id", "unavailable")
	case !versions[0].Published:
		return api.ChecklistTemplate{}, problem.Invalid("template_id", "unpublished_version_exists")
	default:
		return versions[0], nil
	}
}

// saveVersion runs an INSERT or UPDATE of one version, and signals devices if it is now published.
func saveVersion(ctx context.Context, tx pgx.Tx, sql string, args ...any) (api.ChecklistTemplate, error) {
	version, err := queryVersion(ctx, tx, sql+" RETURNING "+columnsSQL, args...)
	if err != nil || !version.Published {
		return version, err
	}
	return version, changetracking.SignalReferenceChanged(ctx, tx)
}
