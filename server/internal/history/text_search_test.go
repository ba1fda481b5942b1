package history_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/internal/fieldtest"
)

func TestMatchesText(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	longWord := strings.Repeat("x", 8000)
	for _, problem := range []string{
		"Gen brg temp high", "Hydraulic pump leaking", "Anemometr frozen", "L/H hatch hinge bent", "G/box breather wet",
		"500hr service", "Lüfter defekt", "Pitch motor hums", "Blade patch loose", "Alarm E-104", "Alarm E-105", longWord,
	} {
		site.CreateRepair(fieldtest.Repair{Problem: problem})
	}

	for _, testCase := range []struct {
		name, text     string
		expectedTitles []string
	}{
		{"abbreviations in the record", "generator bearing temperature", []string{"Gen brg temp high"}},
		{"abbreviations in the query", "hyd pmp", []string{"Hydraulic pump leaking"}},
		{"a typo in the record", "anemometer", []string{"Anemometr frozen"}},
		{"swapped letters in the query", "pmup", []string{"Hydraulic pump leaking"}},
		{"a wrong first letter", "jydraulic", []string{"Hydraulic pump leaking"}},
		{"an inflection and a stop word", "the leaks", []string{"Hydraulic pump leaking"}},
		{"initials", "left hand", []string{"L/H hatch hinge bent"}},
		{"a slashed abbreviation", "gearbox", []string{"G/box breather wet"}},
		{"a unit joined to its number", "500 hour", []string{"500hr service"}},
		{"no accents", "lufter", []string{"Lüfter defekt"}},
		{"the exact word before a similar one", "pitch", []string{"Pitch motor hums", "Blade patch loose"}},
		{"a code exactly", "e104", []string{"Alarm E-104"}},
		{"most words when no record has all", "hydraulic pump seized", []string{"Hydraulic pump leaking"}},
		{"a very long word", longWord[:200], []string{longWord[:200]}},
		{"more words than are used", "hatch" + strings.Repeat(" left hand", 15), []string{"L/H hatch hinge bent"}},
		{"not one word of two", "transformer pump", nil},
		{"nothing for operators alone", `'&|!:*%\`, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			var actualTitles []string
			for _, item := range listItems(site.Technician.WithTest(t), "search_text="+url.QueryEscape(testCase.text)) {
				actualTitles = append(actualTitles, item.Title)
			}
			require.Equal(t, testCase.expectedTitles, actualTitles)
		})
	}
}

func TestFindsRecordByReference(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateReport()
	report := site.CreateReport()

	for _, text := range []string{"RPT-2", "rpt2", "rpt+2"} {
		require.Equal(t, []uuid.UUID{report.ID}, listIDs(site.Technician, "search_text="+text), text)
	}
}

func TestPagesEveryMatchAcrossRankedBatches(t *testing.T) {
	t.Parallel()
	const reportCount = 450
	site := fieldtest.NewSite(t)
	site.Exec(`
		INSERT INTO reports (id, site_id, turbine_id, author_id, error_codes, started_at, ended_at, problem, solution,
			status, revision, created_at, updated_at, change_number)
		SELECT gen_random_uuid(), $1, $2, $3, '{}', now() - number * interval '1 hour', now(),
			'Oil leak' || repeat(' again', number % 2), 'Wiped', 'submitted', 1, now(), now(), number
		FROM generate_series(1, $4::integer) number`, site.ID, site.Turbine.ID, site.Technician.ID, reportCount)

	ids := listIDs(site.Technician, "search_text=oil&limit=70")

	distinctIDs := map[uuid.UUID]bool{}
	for _, id := range ids {
		distinctIDs[id] = true
	}
	require.Len(t, ids, reportCount)
	require.Len(t, distinctIDs, reportCount)
}
