package seed

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/inspection"
	"uptower/internal/report"
)

func (j *job) addReport(status api.SubmissionStatus, errorCodes []string, repair repair, start, end time.Time) api.ReportCreate {
	input := api.ReportCreate{
		ID: uuid.New(), TurbineID: j.site.turbineIDs[j.turbineNumber], TaskID: j.taskID, Status: status,
		ErrorCodes: errorCodes, NoErrorCode: len(errorCodes) == 0, StartedAt: start, EndedAt: end,
		Problem: repair.Problem, Solution: repair.Solution, Parts: repair.Parts,
	}
	j.site.addStep(end, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return report.Create(ctx, tx, j.technician, input, end)
	})
	return input
}

func (j *job) amendReport(original api.ReportCreate, addition string, at time.Time) {
	input := api.ReportUpdate{
		Revision: 1, TurbineID: original.TurbineID, TaskID: original.TaskID, Status: original.Status,
		ErrorCodes: original.ErrorCodes, NoErrorCode: original.NoErrorCode, StartedAt: original.StartedAt, EndedAt: original.EndedAt,
		Problem: original.Problem, Solution: original.Solution + " " + addition, Parts: original.Parts,
	}
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return report.Update(ctx, tx, j.technician, original.ID, input, at)
	})
}

func (j *job) reviewReport(reportID uuid.UUID, input api.ReportReviewInput, at time.Time) {
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return report.Review(ctx, tx, j.site.supervisor, reportID, input, at)
	})
}

func (j *job) addInspection(status api.SubmissionStatus, checklist checklist, results []api.InspectionResultInput, start, end time.Time) uuid.UUID {
	input := api.InspectionCreate{
		ID: uuid.New(), TurbineID: j.site.turbineIDs[j.turbineNumber], TaskID: j.taskID, Status: status,
		TemplateVersionID: checklist.versionID, StartedAt: start, Results: results,
	}
	j.site.addStep(end, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return inspection.Create(ctx, tx, j.technician, input, end)
	})
	return input.ID
}

func (j *job) reviewInspection(inspectionID uuid.UUID, at time.Time) {
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return inspection.Review(ctx, tx, j.site.supervisor, inspectionID, api.TimedAction{}, at)
	})
}

// answerItems fails each item that has a finding with the given probability.
func (j *job) answerItems(items []checklistItem, at time.Time, failureProbability float64) []api.InspectionResultInput {
	results := make([]api.InspectionResultInput, len(items))
	for index, item := range items {
		result := api.InspectionResultInput{ID: uuid.New(), ItemKey: item.Key, Result: new(api.ItemResultPass)}
		switch {
		case item.Reading != nil:
			result.Reading = new(j.simulateReading(item, at))
		case item.Finding != "" && j.site.random.Float64() < failureProbability:
			result.Result, result.Note = new(api.ItemResultFail), &item.Finding
		case !item.Required && j.turbineNumber%2 == 0:
			result.Result = new(api.ItemResultNa)
		}
		results[index] = result
	}
	return results
}

// simulateReading follows the item's trend, at a rate that differs between turbines.
func (j *job) simulateReading(item checklistItem, at time.Time) float64 {
	const hoursPerYear = 24 * 365
	years := at.Sub(j.site.getShiftStart(historyDayCount)).Hours() / hoursPerYear
	rate := 0.5 + float64(j.turbineNumber%4)/5
	noise := (j.site.random.Float64() - 0.5) / 4
	return math.Round(10*(item.InitialValue+item.AnnualChange*(years*rate+noise))) / 10
}
