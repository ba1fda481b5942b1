package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/fieldtest"
)

func requireTableEqualsView(t *testing.T, site *fieldtest.Site, tableName, viewName string) {
	t.Helper()
	listRows := func(relationName string) []string {
		rows, err := database.QueryAll(t.Context(), site.Pool, pgx.RowTo[string], "SELECT relation::text FROM "+relationName+" relation")
		require.NoError(t, err)
		require.NotEmpty(t, rows)
		return rows
	}
	require.ElementsMatch(t, listRows(viewName), listRows(tableName))
}

func TestSummariesFollowAnAmendment(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherTurbine := site.CreateTurbine("T-02")
	site.CreateRepair(fieldtest.Repair{DaysAgo: 1, Code: "E-104"})

	for name, amend := range map[string]func(*api.ReportUpdate){
		"other codes":   func(input *api.ReportUpdate) { input.ErrorCodes = []string{"E-104", "E-311"} },
		"no code":       func(input *api.ReportUpdate) { input.ErrorCodes, input.NoErrorCode = []string{}, true },
		"other turbine": func(input *api.ReportUpdate) { input.TurbineID = otherTurbine.ID },
		"earlier start": func(input *api.ReportUpdate) { input.StartedAt = input.StartedAt.AddDate(0, 0, -2) },
	} {
		t.Run(name, func(t *testing.T) {
			site := site.WithTest(t)
			report := site.CreateReport()
			input := api.ReportUpdate{
				Revision: report.Revision, Status: report.Status, TurbineID: report.TurbineID, ErrorCodes: report.ErrorCodes,
				StartedAt: report.StartedAt, EndedAt: report.EndedAt, Solution: report.Solution,
			}
			amend(&input)

			site.Technician.Put("/reports/"+report.ID.String(), input).RequireStatus(http.StatusOK)

			requireTableEqualsView(t, site, "report_totals", "report_total_sources")
			requireTableEqualsView(t, site, "history_codes", "history_code_sources")
		})
	}
}

func TestLatestFailuresFollowInspectionsThatArriveOutOfOrder(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate()

	for _, age := range []time.Duration{2 * time.Hour, time.Hour, 3 * time.Hour} {
		site.CreateInspection(template, func(input *api.InspectionCreate) {
			input.StartedAt = input.StartedAt.Add(-age)
			input.Results = []api.InspectionResultInput{fieldtest.BuildResult("bolts", api.ItemResultFail)}
		})
	}

	require.Equal(t, 1, site.CountRows("latest_failures"))
	requireTableEqualsView(t, site, "latest_failures", "latest_failure_sources")
}

func TestCodeSearchPagesAndAppliesTheOtherFilters(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask(func(input *api.TaskCreate) { input.ErrorCodes = []string{"E-104"} })
	site.CreateOtherSite().CreateRepair(fieldtest.Repair{DaysAgo: 1, Code: "E-104"})
	var reportIDs []uuid.UUID
	for _, daysAgo := range []int{1, 2, 3} {
		reportIDs = append(reportIDs, site.CreateRepair(fieldtest.Repair{DaysAgo: daysAgo, Code: "E-104"}))
	}

	require.Equal(t, reportIDs[:2], listIDs(site.Technician, "error_code=E-104&type=report&start_date=2026-06-13"))
}
