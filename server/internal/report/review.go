package report

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/notification"
	"uptower/internal/problem"
)

// Review marks the current revision reviewed, or asks its author for changes.
func Review(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.ReportReviewInput, now time.Time) (api.Report, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Report{}, err
	}
	report, err := lockReport(ctx, tx, caller, id)
	if err != nil {
		return api.Report{}, err
	}
	if report.Status != api.SubmissionStatusSubmitted {
		return api.Report{}, problem.Invalid("status", "not_submitted")
	}
	if err := requireRevision(report, input.Revision); err != nil {
		return api.Report{}, err
	}
	note := fieldrecord.OmitBlank(input.Note)
	if input.Decision == api.ReviewDecisionChangesRequested && note == nil {
		return api.Report{}, problem.Invalid("note", "required")
	}

	report.Review = &api.Review{
		Decision: input.Decision,
		Note:     note,
		ByUser:   caller.UserID,
		At:       changetracking.ResolveOccurredAt(input.OccurredAt, now),
	}
	report.ChangeNumber = tx.NextChangeNumber()
	tx.Queue("UPDATE reports SET review = $2, change_number = $3 WHERE id = $1", id, report.Review, report.ChangeNumber)
	if input.Decision == api.ReviewDecisionReviewed {
		return report, nil
	}
	audience := notification.Audience{UserIDs: []uuid.UUID{report.AuthorID}, ExcludedUserIDs: []uuid.UUID{caller.UserID}}
	return report, notification.Send(ctx, tx, audience, api.NotificationContent{
		Kind:     api.NotificationKindChangesRequested,
		Title:    "Changes requested · " + report.ReferenceNumber,
		Body:     *note,
		ReportID: &id,
	}, now)
}
