package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/database"
	"uptower/internal/fieldtest"
	"uptower/internal/history"
)

func listItems(client *apitest.Client, query string) []api.HistoryItem {
	return fieldtest.ListAll[api.HistoryItem](client, "/history?"+query)
}

func listIDs(client *apitest.Client, query string) []uuid.UUID {
	return history.ListIDs(listItems(client, query))
}

func TestFiltersEntries(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherTurbine := site.CreateTurbine("T-02")
	task := site.CreateTask()
	linkedReport := site.CreateReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })
	inspection := site.CreateInspection(site.CreateTemplate(), func(input *api.InspectionCreate) { input.StartedAt = input.StartedAt.Add(-2 * time.Hour) })
	dayLogEntry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID = &site.Turbine.ID })
	shortCodeID := site.CreateRepair(fieldtest.Repair{DaysAgo: 1, Code: "10", Turbine: otherTurbine})
	longCodeID := site.CreateRepair(fieldtest.Repair{DaysAgo: 2, Code: "100070"})
	site.Exec(`UPDATE reports SET review = '{}' WHERE id <> $1`, longCodeID)
	site.CreateDayLogEntry()
	site.CreateDraftReport()
	site.CreateDraftInspection(nil)

	for name, testCase := range map[string]struct {
		query    string
		expected []uuid.UUID
	}{
		"newest first without drafts": {"", []uuid.UUID{task.ID, linkedReport.ID, inspection.ID, shortCodeID, longCodeID}},
		"turbine":                     {"turbine_id=" + otherTurbine.ID.String(), []uuid.UUID{shortCodeID}},
		"exact code":                  {"error_code=10", []uuid.UUID{shortCodeID}},
		"code in lower case":          {"error_code=e-104", []uuid.UUID{linkedReport.ID}},
		"type":                        {"type=inspection", []uuid.UUID{inspection.ID}},
		"task":                        {"task_id=" + task.ID.String(), []uuid.UUID{linkedReport.ID}},
		"awaiting review":             {"awaiting_review=true", []uuid.UUID{inspection.ID, longCodeID}},
		"day logs with a turbine":     {"include_day_logs=true&start_date=2026-06-15", []uuid.UUID{task.ID, linkedReport.ID, inspection.ID, dayLogEntry.ID}},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, listIDs(site.Technician.WithTest(t), testCase.query))
		})
	}
}

func TestPagesEntriesWithTheSameTimeOnce(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	var expectedIDs []uuid.UUID
	for range 5 {
		expectedIDs = append(expectedIDs, site.CreateReport().ID)
	}

	require.ElementsMatch(t, expectedIDs, listIDs(site.Technician, "limit=2"))
}

func TestRefusesCursorWithNegativeOffset(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cursor, err := database.EncodeCursor(map[string]int{"offset": -1})
	require.NoError(t, err)

	site.Technician.Get("/history?search_text=oil&cursor="+cursor).RequireFieldError("cursor", "invalid")
}

func TestDatesAreInTheTimezoneOfEachSite(t *testing.T) {
	t.Parallel()
	auckland := fieldtest.NewSite(t)
	losAngeles := auckland.CreateOtherSite()
	auckland.SetTimezone("Pacific/Auckland")
	losAngeles.SetTimezone("America/Los_Angeles")
	startAt := func(day, hour int) func(*api.ReportCreate) {
		return func(input *api.ReportCreate) {
			input.StartedAt = time.Date(2026, time.June, day, hour, 30, 0, 0, time.UTC)
		}
	}
	auckland.CreateReport(startAt(9, 11))
	firstHour := auckland.CreateReport(startAt(9, 12))
	lastHour := losAngeles.CreateReport(startAt(11, 6))
	losAngeles.CreateReport(startAt(11, 7))

	actualIDs := listIDs(auckland.CreateSupervisor(auckland.ID, losAngeles.ID), "start_date=2026-06-10&end_date=2026-06-10")

	require.Equal(t, []uuid.UUID{lastHour.ID, firstHour.ID}, actualIDs)
}

func TestHidesOtherSites(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	report := otherSite.CreateReport()

	for _, query := range []string{"", "site_id=" + otherSite.ID.String(), "turbine_id=" + report.TurbineID.String(), "search_text=battery", "search_text=" + report.ReferenceNumber} {
		require.Len(t, listIDs(otherSite.Technician, query), 1, query)
		require.Empty(t, listIDs(site.Supervisor, query), query)
	}
}

func TestShowsDayLogEntryOnlyToAuthorAndSupervisor(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID = &site.Turbine.ID })

	require.Len(t, listIDs(site.Technician, "type=day_log"), 1)
	require.Len(t, listIDs(site.Supervisor, "type=day_log"), 1)
	require.Empty(t, listIDs(site.Colleague, "type=day_log"))
}

func TestFollowsChangesToRecords(t *testing.T) {
	t.Parallel()
	sharedSite := fieldtest.NewSite(t)
	updateReport := func(site *fieldtest.Site, report api.Report, solution string) {
		report.Solution, report.Status = solution, api.SubmissionStatusSubmitted
		site.Technician.Put("/reports/"+report.ID.String(), report).RequireStatus(http.StatusOK)
	}

	t.Run("a submitted draft appears", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		draft := site.CreateDraftReport()
		updateReport(site, draft, "Cleaned the slipring")
		require.Equal(t, []uuid.UUID{draft.ID}, listIDs(site.Colleague, "search_text=slipring"))
	})
	t.Run("an amendment replaces the text", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		report := site.CreateReport(func(input *api.ReportCreate) { input.Solution = "New encoder" })
		updateReport(site, report, "New rectifier")
		require.Empty(t, listIDs(site.Technician, "search_text=encoder"))
		require.Equal(t, new(2), listItems(site.Technician, "search_text=rectifer")[0].Revision)
	})
	t.Run("a task shows its current status", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		fieldtest.TransitionTask(site.Technician, site.CreateTask(), api.TaskStatusAccepted)
		require.Equal(t, new(api.TaskStatusAccepted), listItems(site.Technician, "type=task")[0].TaskStatus)
	})
	t.Run("a deleted day log entry disappears", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		entry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID = &site.Turbine.ID })
		site.Technician.Delete("/day-logs/" + entry.ID.String()).RequireStatus(http.StatusOK)
		require.Empty(t, listIDs(site.Technician, "type=day_log"))
	})
	t.Run("a renamed turbine is found by its new tag", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		turbine := site.CreateTurbine("T-09")
		reportID := site.CreateRepair(fieldtest.Repair{Turbine: turbine})
		site.Supervisor.Put("/turbines/"+turbine.ID.String(), api.TurbineUpdate{Tag: "W-44"}).RequireStatus(http.StatusOK)
		require.Equal(t, []uuid.UUID{reportID}, listIDs(site.Technician, "search_text=w-44"))
	})
	t.Run("another record cannot take an entry's id", func(t *testing.T) {
		site := sharedSite.WithTest(t)
		task := site.BuildTask()
		task.ID = site.CreateReport().ID
		site.Supervisor.Post("/tasks", task).RequireProblem(http.StatusConflict, "duplicate_id")
	})
}

func TestSummarisesInspectionByItsFailedItems(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateFailedInspection()

	item := listItems(site.Technician, "search_text=yaw+bolts")[0]

	require.Equal(t, "6-month service", item.Title)
	require.Equal(t, "Yaw bolts are tight", item.Summary)
	require.Equal(t, new(1), item.FailedItemCount)
}
