package question

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var (
	northSiteID, southSiteID = uuid.New(), uuid.New()

	north7  = Turbine{ID: uuid.New(), Tag: "T-07", SiteID: northSiteID, SiteName: "North Ridge"}
	north17 = Turbine{ID: uuid.New(), Tag: "T-17", SiteID: northSiteID, SiteName: "North Ridge"}
	south7  = Turbine{ID: uuid.New(), Tag: "T-07", SiteID: southSiteID, SiteName: "Süd"}
	south12 = Turbine{ID: uuid.New(), Tag: "Süd 12", SiteID: southSiteID, SiteName: "Süd"}
)

// analyzeConversation returns the subject of the last question.
func analyzeConversation(selectedTurbine *Turbine, questions ...string) Subject {
	context := Context{
		Turbines: []Turbine{north7, north17, south7, south12}, SelectedTurbine: selectedTurbine,
		KnownCodes: []string{"E-104", "3", "2-1", "710"}, Now: time.Date(2026, time.June, 17, 12, 0, 0, 0, time.UTC),
	}
	for _, text := range questions {
		context.Previous = Analyze(text, context)
	}
	return context.Previous
}

func TestRecognisesIntent(t *testing.T) {
	for text, expectedIntent := range map[string]Intent{
		"What keeps failing here?":                IntentRecurringFaults,
		"recuring fault":                          IntentRecurringFaults,
		"Which alarms are the most annoying?":     IntentRecurringFaults,
		"Recent faults":                           IntentRecentWork,
		"main problems":                           IntentRecurringFaults,
		"How many faults has it had?":             IntentRecurringFaults,
		"yaw motor trips":                         IntentSearch,
		"How do I reset the yaw motor?":           IntentPastFixes,
		"What does E-104 mean?":                   IntentCodeMeaning,
		"When was the filter last changed?":       IntentLastOccurrence,
		"How often has the gearbox overheated?":   IntentCount,
		"Which turbines fail most?":               IntentTurbineRanking,
		"Anything still open?":                    IntentOpenFindings,
		"Findings from the last inspection":       IntentOpenFindings,
		"When was it last inspected?":             IntentRecentInspections,
		"What was the last job?":                  IntentRecentWork,
		"What's been going on in the past month?": IntentRecentWork,
		"Hello!": IntentHelp,
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expectedIntent, analyzeConversation(nil, text).Intent)
		})
	}
}

func TestRecognisesTopic(t *testing.T) {
	for text, expectedTopic := range map[string]Topic{
		"What fixed e104?":                     {ErrorCodes: []string{"E-104"}},
		"seen E 104 or 710 before?":            {ErrorCodes: []string{"E-104", "710"}},
		"what is 2:1":                          {ErrorCodes: []string{"2-1"}},
		"what fixed 3":                         {ErrorCodes: []string{"3"}},
		"error 9999":                           {ErrorCodes: []string{"9999"}},
		"top 3 faults":                         {},
		"yaw motor 3 trips":                    {Text: "yaw motor 3"},
		"Any problems with the main bearing?":  {Text: "main bearing"},
		"who did the change out of the PT100?": {Text: "change out pt100"},
		"Show RPT-871 and ins 12":              {References: []string{"RPT-871", "INS-12"}},
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expectedTopic, analyzeConversation(nil, text).Topic)
		})
	}
}

func TestRecognisesScope(t *testing.T) {
	for _, testCase := range []struct {
		text     string
		selected *Turbine
		expected Scope
	}{
		{"faults", nil, Scope{}},
		{"faults here", &north7, Scope{TurbineIDs: []uuid.UUID{north7.ID}}},
		{"t17's faults", &north7, Scope{TurbineIDs: []uuid.UUID{north17.ID}}},
		{"faults on sud-12", nil, Scope{TurbineIDs: []uuid.UUID{south12.ID}}},
		{"faults on T7", nil, Scope{TurbineIDs: []uuid.UUID{north7.ID, south7.ID}}},
		{"faults on T-07 at Süd", nil, Scope{TurbineIDs: []uuid.UUID{south7.ID}}},
		{"faults on turbine 7", &north17, Scope{TurbineIDs: []uuid.UUID{north7.ID}}},
		{"faults at North Ridge", &south7, Scope{SiteID: &northSiteID}},
		{"faults on all turbines", &north7, Scope{}},
		{"E-104 elsewhere", &north7, Scope{TurbineIDs: []uuid.UUID{north7.ID}, Elsewhere: true}},
	} {
		t.Run(testCase.text, func(t *testing.T) {
			require.Equal(t, testCase.expected, analyzeConversation(testCase.selected, testCase.text).Scope)
		})
	}
}

func TestRecognisesPeriod(t *testing.T) {
	for text, expectedRange := range map[string]string{
		"in the last 3 months": "2026-03-17..",
		"past two weeks":       "2026-06-03..",
		"in the last year":     "2025-06-17..",
		"last year":            "2025-01-01..2025-12-31",
		"last week":            "2026-06-08..2026-06-14",
		"this month":           "2026-06-01..2026-06-30",
		"yesterday":            "2026-06-16..2026-06-16",
		"in November":          "2025-11-01..2025-11-30",
		"since March 2024":     "2024-03-01..",
		"during 2020":          "2020-01-01..2020-12-31",
	} {
		t.Run(text, func(t *testing.T) {
			period := analyzeConversation(nil, "faults "+text).Period
			actualRange := period.StartDate.String() + ".."
			if period.EndDate != nil {
				actualRange += period.EndDate.String()
			}
			require.Equal(t, expectedRange, actualRange)
		})
	}
}

func TestFollowUpInheritsWhatItLeavesOut(t *testing.T) {
	code, turbine := Topic{ErrorCodes: []string{"E-104"}}, Scope{TurbineIDs: []uuid.UUID{north17.ID}}
	for text, expected := range map[string]Subject{
		"What fixed it?":       {Intent: IntentPastFixes, Topic: code, Scope: turbine},
		"When was that?":       {Intent: IntentLastOccurrence, Topic: code, Scope: turbine},
		"And on Süd 12?":       {Intent: IntentCount, Topic: code, Scope: Scope{TurbineIDs: []uuid.UUID{south12.ID}}},
		"Where else?":          {Intent: IntentTurbineRanking, Topic: code},
		"What about the pump?": {Intent: IntentSearch, Topic: Topic{Text: "pump"}, Scope: turbine},
		"Converter fan noise":  {Intent: IntentSearch, Topic: Topic{Text: "converter fan noise"}},
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expected, analyzeConversation(nil, "How often has T-17 had E-104?", text))
		})
	}
}

func FuzzAnalyzeAlwaysFindsAnIntent(f *testing.F) {
	for _, text := range []string{"", "???", "turbine 0", "error", "last 0 days", "RPT-", "since may 2099 E 104 top 3"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.NotEmpty(t, analyzeConversation(&north7, text, text).Intent)
	})
}
