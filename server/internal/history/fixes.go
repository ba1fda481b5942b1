package history

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/report"
	"uptower/internal/turbine"
)

const pastFixCount = 5

// GetPastFixes returns the newest reports with the code on the turbine, followed by those on other
// turbines of its model.
func GetPastFixes(ctx context.Context, querier database.Querier, caller access.Caller, turbineID uuid.UUID, errorCode string) (api.PastFixes, error) {
	var fixes api.PastFixes
	if _, err := turbine.Get(ctx, querier, caller, turbineID); err != nil {
		return fixes, err
	}
	reader := NewReader(querier, caller)
	var reportIDs []uuid.UUID
	for _, sameModel := range []bool{false, true} {
		filter := Filter{TurbineIDs: []uuid.UUID{turbineID}, SameModel: sameModel, ErrorCode: errorCode}
		reports, err := reader.CountReports(ctx, filter, pastFixCount-len(reportIDs))
		if err != nil {
			return fixes, err
		}
		fixes.ReportCount += reports.Count
		reportIDs = append(reportIDs, reports.NewestIDs...)
	}

	reports, err := report.ListByIDs(ctx, querier, reportIDs)
	slices.SortFunc(reports, func(a, b api.Report) int { return slices.Index(reportIDs, a.ID) - slices.Index(reportIDs, b.ID) })
	fixes.Items = reports
	return fixes, err
}
