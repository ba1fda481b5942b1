package daylog_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

type editabilityRules struct {
	Cases []struct {
		Name, Timezone        string
		CreatedAt, OccurredAt time.Time
		ExpectedEditable      bool
	}
}

func TestSharedEditabilityRules(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	for _, testCase := range fieldtest.ReadRules[editabilityRules](t, "dayLogEditability.json").Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			site := site.WithTest(t)
			site.SetTimezone(testCase.Timezone)
			// Every request arrives a day late, as from a device that was offline.
			site.SetTime(testCase.OccurredAt.Add(24 * time.Hour))
			entry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.OccurredAt = &testCase.CreatedAt })

			edit := editEntry(site.Technician, entry, &testCase.OccurredAt)
			deletion := site.Technician.Delete(buildPath(entry) + "?occurred_at=" + testCase.OccurredAt.Format(time.RFC3339))

			for _, response := range []*apitest.Response{edit, deletion} {
				if testCase.ExpectedEditable {
					response.RequireStatus(http.StatusOK)
				} else {
					response.RequireFieldError("occurred_at", "day_closed")
				}
			}
		})
	}
}

func TestEntryKeepsItsSiteLocalDateAndTimes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.SetTimezone("Pacific/Auckland")

	entry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.Time, input.EndTime = "22:30", new("01:15") })

	require.Equal(t, []string{"2026-06-15", "22:30", "01:15"}, []string{entry.Date.String(), entry.Time, *entry.EndTime})
}

func TestEntryInARepeatedHourStartsAtItsFirstOccurrence(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	endOfSummerTime := time.Date(2025, time.October, 26, 0, 0, 0, 0, time.UTC)

	site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) {
		input.TurbineID, input.Date.Time, input.Time = &site.Turbine.ID, endOfSummerTime, "01:30"
	})

	items := fieldtest.ListAll[api.HistoryItem](site.Technician, "/history?include_day_logs=true")
	require.Equal(t, endOfSummerTime.Add(30*time.Minute), items[0].OccurredAt)
}

func TestEveryCategoryIsAccepted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	for _, category := range []api.DayLogCategory{"travel", "work", "standby", "safety", "weather_hold", "other"} {
		entry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.Category = category })
		require.Equal(t, category, entry.Category)
	}
}

func TestNoteIsLimitedTo1000Characters(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	postNote := func(characterCount int) *apitest.Response {
		input := site.BuildDayLogEntry()
		input.Note = strings.Repeat("ü", characterCount)
		return site.Technician.Post("/day-logs", input)
	}

	postNote(1000).RequireStatus(http.StatusCreated)
	postNote(1001).RequireFieldError("note", "too_long")
}

func TestEditReplacesEveryField(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	entry := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID, input.EndTime = &site.Turbine.ID, new("08:00") })

	edited := apitest.Decode[api.DayLogEntry](editEntry(site.Technician, entry, nil), http.StatusOK)

	require.Equal(t, api.DayLogCategoryStandby, edited.Category)
	require.Equal(t, "Waited for the crane", edited.Note)
	require.Nil(t, edited.TurbineID)
	require.Nil(t, edited.EndTime)
}

func TestLateEditUpdatesTheTimeOfReceipt(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	entry := site.CreateDayLogEntry()
	site.SetTime(entry.CreatedAt.Add(18 * time.Hour))

	edited := apitest.Decode[api.DayLogEntry](editEntry(site.Technician, entry, &entry.CreatedAt), http.StatusOK)

	require.Equal(t, entry.CreatedAt, edited.CreatedAt)
	require.Equal(t, site.Clock.Now(), edited.ReceivedAt)
}

func TestEntryCannotReferToAnotherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	withOtherTurbine := site.BuildDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID = &otherSite.Turbine.ID })

	site.Technician.Post("/day-logs", otherSite.BuildDayLogEntry()).RequireStatus(http.StatusNotFound)
	site.Technician.Post("/day-logs", withOtherTurbine).RequireFieldError("turbine_id", "unavailable")
}

func TestSupervisorListsOnePersonsDayInTimeOrder(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	later := site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.Time = "13:00" })
	earlier := site.CreateDayLogEntry()
	site.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.Date.Time = input.Date.AddDate(0, 0, -1) })
	site.Colleague.Post("/day-logs", site.BuildDayLogEntry()).RequireStatus(http.StatusCreated)

	require.Equal(t, []api.DayLogEntry{earlier, later}, listEntriesOfToday(site.Supervisor, site.Technician.ID))
}

func TestColleagueCannotReadAnEntry(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	entry := site.CreateDayLogEntry()

	site.Colleague.Get(buildPath(entry)).RequireStatus(http.StatusNotFound)
	require.Empty(t, listEntriesOfToday(site.Colleague, site.Technician.ID))
}

func TestSupervisorCannotChangeAnEntry(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	entry := site.CreateDayLogEntry()

	editEntry(site.Supervisor, entry, nil).RequireStatus(http.StatusForbidden)
	site.Supervisor.Delete(buildPath(entry)).RequireStatus(http.StatusForbidden)
}

func buildPath(entry api.DayLogEntry) string {
	return "/day-logs/" + entry.ID.String()
}

func editEntry(client *apitest.Client, entry api.DayLogEntry, occurredAt *time.Time) *apitest.Response {
	return client.Put(buildPath(entry), api.DayLogEntryUpdate{
		Date: entry.Date, Time: entry.Time, Category: api.DayLogCategoryStandby, Note: "Waited for the crane", OccurredAt: occurredAt,
	})
}

func listEntriesOfToday(client *apitest.Client, userID uuid.UUID) []api.DayLogEntry {
	return fieldtest.ListAll[api.DayLogEntry](client, "/day-logs?limit=1&date=2026-06-15&user_id="+userID.String())
}
