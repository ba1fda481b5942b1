package export_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/fieldtest"
)

const testDate = "2026-06-15"

func buildHoursPath(site *fieldtest.Site, startDate, endDate string) string {
	return fmt.Sprintf("/hours/csv?site_id=%s&start_date=%s&end_date=%s", site.ID, startDate, endDate)
}

func withTimes(startTime, endTime string) func(*api.DayLogEntryCreate) {
	return func(input *api.DayLogEntryCreate) { input.Time, input.EndTime = startTime, &endTime }
}

func TestHoursCSVTotalsEachCategoryOfDay(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateDayLogEntry(withTimes("07:00", "07:45"))
	site.CreateDayLogEntry(withTimes("12:00", "12:30"))
	site.CreateDayLogEntry()
	site.CreateDayLogEntry(withTimes("08:00", "12:00"), func(input *api.DayLogEntryCreate) { input.Category = api.DayLogCategoryWeatherHold })

	rows := downloadCSV(t, site.Supervisor, buildHoursPath(site, testDate, testDate))

	assert.Equal(t, []string{"Travel", "Weather hold"}, listCells(rows, "Category"))
	assert.Equal(t, csvRow{
		"Site": "North Ridge", "Person": site.Technician.DisplayName, "Date": testDate, "Category": "Travel", "Hours": "1.25", "Minutes": "75",
		"Entries": "3", "Entries without end time": "1", "Entries received late": "0", "Last received": "2026-06-15 13:00",
	}, rows[0])
}

func TestHoursCSVFollowsSharedDurationRules(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	rules := fieldtest.ReadRules[struct {
		Description string
		Cases       []struct {
			Name, Timezone, Time, EndTime string
			Date                          api.CalendarDate
			ExpectedMinutes               int
		}
	}](t, "dayLogDuration.json")

	for _, testCase := range rules.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			site := site.WithTest(t)
			site.SetTimezone(testCase.Timezone)
			site.CreateDayLogEntry(withTimes(testCase.Time, testCase.EndTime), func(input *api.DayLogEntryCreate) { input.Date = testCase.Date })

			rows := downloadCSV(t, site.Supervisor, buildHoursPath(site, testCase.Date.String(), testCase.Date.String()))

			assert.Equal(t, []string{strconv.Itoa(testCase.ExpectedMinutes)}, listCells(rows, "Minutes"))
		})
	}
}

func TestHoursCSVMarksEntriesReceivedAfterTheirDay(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	date := api.CalendarDate{Time: site.Clock.Now()}
	siteMidnight := time.Date(2026, 6, 15, 23, 0, 0, 0, time.UTC)
	testCases := map[string]struct {
		endTime           string
		receivedAt        time.Time
		expectedLateCount string
	}{
		"before midnight at the site":        {"22:00", siteMidnight.Add(-time.Minute), "0"},
		"at midnight at the site":            {"22:00", siteMidnight, "1"},
		"overnight, on the day that it ends": {"02:00", siteMidnight.Add(3 * time.Hour), "0"},
		"overnight, a day after it ends":     {"02:00", siteMidnight.Add(27 * time.Hour), "1"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			site := site.WithTest(t).CreateOtherSite()
			site.SetTime(testCase.receivedAt)
			site.CreateDayLogEntry(withTimes("20:00", testCase.endTime), func(input *api.DayLogEntryCreate) { input.Date = date })

			rows := downloadCSV(t, site.Supervisor, buildHoursPath(site, testDate, testDate))

			assert.Equal(t, []string{testCase.expectedLateCount}, listCells(rows, "Entries received late"))
		})
	}
}

func TestHoursCSVGivesTechnicianOnlyTheirOwnHours(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateDayLogEntry()

	assert.Len(t, downloadCSV(t, site.Technician, buildHoursPath(site, testDate, testDate)), 1)
	assert.Empty(t, downloadCSV(t, site.Colleague, buildHoursPath(site, testDate, testDate)))
}

func TestHoursCSVHidesOtherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.CreateOtherSite().Supervisor.Get(buildHoursPath(site, testDate, testDate)).RequireStatus(http.StatusNotFound)
}

func TestHoursCSVValidatesPeriod(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.Supervisor.Get(buildHoursPath(site, "2024-01-01", "2024-12-31")).RequireStatus(http.StatusOK)
	site.Supervisor.Get(buildHoursPath(site, "2024-01-01", "2025-01-01")).RequireFieldError("end_date", "out_of_range")
	site.Supervisor.Get(buildHoursPath(site, "2024-01-02", "2024-01-01")).RequireFieldError("end_date", "before_start")
}
