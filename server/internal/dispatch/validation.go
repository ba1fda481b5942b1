package dispatch

import (
	"context"

	"github.com/google/uuid"

	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// ValidateTaskFields checks the rules for a task's content that openapi.yaml cannot express. An
// archived template is valid, because it may have been chosen offline before it was archived.
func ValidateTaskFields(ctx context.Context, tx *changetracking.Transaction, title string, templateVersionID *uuid.UUID) error {
	if fieldrecord.IsBlank(title) {
		return problem.Invalid("title", "required")
	}
	if templateVersionID == nil {
		return nil
	}
	return tx.RequireRow(ctx, problem.Invalid("template_version_id", "unavailable"),
		"SELECT FROM checklist_templates WHERE id = $1 AND published", templateVersionID)
}
