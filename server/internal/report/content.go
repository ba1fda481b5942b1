package report

import (
	"time"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// clockTolerance is how far ended_at may be ahead of the server's clock.
const clockTolerance = 5 * time.Minute

// prepareContent validates fields and returns them as they are stored.
func prepareContent(fields api.ReportFields, now time.Time) (api.ReportContent, error) {
	var fieldErrors problem.FieldErrors
	if fields.Status == api.SubmissionStatusSubmitted {
		validateSubmission(&fieldErrors, fields, now)
	}
	return api.ReportContent{
		TurbineID:   fields.TurbineID,
		TaskID:      fields.TaskID,
		ErrorCodes:  fieldrecord.NormalizeErrorCodes(fields.ErrorCodes),
		NoErrorCode: fields.NoErrorCode,
		StartedAt:   changetracking.NormalizeInstant(fields.StartedAt),
		EndedAt:     changetracking.NormalizeInstant(fields.EndedAt),
		Problem:     fields.Problem,
		Solution:    fields.Solution,
		Parts:       fieldrecord.OmitBlank(fields.Parts),
		UpdatedAt:   changetracking.ResolveOccurredAt(fields.OccurredAt, now),
	}, fieldErrors.Err()
}

func validateSubmission(fieldErrors *problem.FieldErrors, fields api.ReportFields, now time.Time) {
	if len(fields.ErrorCodes) == 0 && !fields.NoErrorCode {
		fieldErrors.Add("error_codes", "required")
	}
	if len(fields.ErrorCodes) > 0 && fields.NoErrorCode {
		fieldErrors.Add("error_codes", "conflicts_with_no_code")
	}
	if fields.EndedAt.Before(fields.StartedAt) {
		fieldErrors.Add("ended_at", "before_start")
	}
	if fields.EndedAt.After(now.Add(clockTolerance)) {
		fieldErrors.Add("ended_at", "in_future")
	}
	fieldrecord.ValidateRequiredText(fieldErrors, "solution", fields.Solution)
}
