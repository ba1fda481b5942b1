package assistant_test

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

func sendQuestion(client *apitest.Client, turbineID *uuid.UUID, text string) *apitest.Response {
	return client.Post("/assistant/ask", api.AssistantQuestion{Question: text, TurbineID: turbineID})
}

// askQuestion asks as Technician, in the conversation about the site's turbine.
func askQuestion(site *fieldtest.Site, text string) api.AssistantMessage {
	return apitest.Decode[api.AssistantMessage](sendQuestion(site.Technician, &site.Turbine.ID, text), http.StatusOK)
}

func getHeading(answer api.AssistantMessage) string {
	heading, _, _ := strings.Cut(answer.Text, "\n")
	return heading
}

func TestAnswersFromRecords(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	sameModel, otherModel := site.CreateTurbine("T-02"), site.CreateTurbineOfModel("V-01", "V90")
	site.DefineErrorCode("MM92", "E-311", "Gear oil pressure low")
	site.DefineErrorCode("V90", "E-311", "Tower door open")
	filterID := site.CreateRepair(fieldtest.Repair{DaysAgo: 10, Code: "E-311", Problem: "Alarm at start", Solution: "Replaced the filter."})
	pumpID := site.CreateRepair(fieldtest.Repair{DaysAgo: 900, Code: "E-311", Problem: "Pump noisy", Solution: "Bled the pump"})
	vaneID := site.CreateRepair(fieldtest.Repair{DaysAgo: 20, Code: "88", Problem: "Wind vane stuk", Solution: "Freed it"})
	valveID := site.CreateRepair(fieldtest.Repair{DaysAgo: 30, Code: "E-311", Problem: "Relief valve sticks", Solution: "New spring", Turbine: sameModel})
	doorID := site.CreateRepair(fieldtest.Repair{DaysAgo: 5, Code: "E-311", Problem: "Door ajar", Solution: "Shut it", Turbine: otherModel})

	for _, testCase := range []struct {
		question, expectedText string
		expectedIDs            []uuid.UUID
	}{
		{"What keeps failing here?", "Gear oil pressure low (E-311): 2 reports on T-01\n\n" +
			"The latest fix, on 5 June, was “Replaced the filter”. Before that, on 28 December 2023: “Bled the pump”.\n\n" +
			"Next most reported:\n• Wind vane stuk (88): 1 report", []uuid.UUID{filterID, pumpID, vaneID}},
		{"Recurring faults this year", "No fault has repeated on T-01 this year", []uuid.UUID{filterID, vaneID}},
		{"Recurring transformer faults", "No record mentions “transformer”, so this covers all faults.", []uuid.UUID{filterID, pumpID, vaneID}},
		{"What fixed e311?", "Other turbines of this model have 1 report:\n• 16 May at T-02: “New spring”.", []uuid.UUID{filterID, pumpID, valveID}},
		{"What fixed E-311 elsewhere?", "1 report on other MM92 turbines", []uuid.UUID{valveID}},
		{"What does E-311 mean on V-01?", "On V90, code E-311 means “Tower door open”", []uuid.UUID{doorID}},
		{"What does 88 mean?", "not in the catalogue\n\nIts latest report describes it as “Wind vane stuk”.", []uuid.UUID{vaneID}},
		{"How many E-311 on all turbines?", "Tower door open (E-311 on V90): 1 report at North Ridge.", []uuid.UUID{filterID, valveID, doorID}},
		{"How often was the oil pressure low?", "(E-311): 2 reports on T-01", []uuid.UUID{filterID, pumpID}},
		{"How often was the pump noisy?", "1 report matching “pump noisy” on T-01", []uuid.UUID{pumpID}},
		{"Which turbines have had E-311?", "• T-01: 2 reports\n• T-02: 1 report\n", []uuid.UUID{filterID, valveID}},
		{"When was the filter last changed?", "Last record of “filter” on T-01\n\n5 June:", []uuid.UUID{filterID}},
		{"vane is stuck", "Fix: “Freed it”.", []uuid.UUID{vaneID}},
		{"What fixes a sticking relief valve?", "On other turbines:\n• 16 May at T-02:", []uuid.UUID{valveID}},
		{"Tell me about RPT-2 and RPT-99", "I can’t find RPT-99", []uuid.UUID{pumpID}},
		{"What was done in the last 15 days?", "Latest reports and inspections on T-01 in the last 15 days", []uuid.UUID{filterID}},
		{"What fixed error 9999?", "Code 9999: no reports on T-01", []uuid.UUID{}},
		{"What keeps failing on Z-99?", "No record on T-01 matches “z-99”", []uuid.UUID{}},
		{"Any quirks?", "matches “quirks”\n\nThe most reported faults on T-01:", []uuid.UUID{filterID, pumpID, vaneID}},
		{"How do I bake bread?", "No record on T-01 matches “bake bread”", []uuid.UUID{}},
	} {
		t.Run(testCase.question, func(t *testing.T) {
			answer := askQuestion(site.WithTest(t), testCase.question)

			require.Contains(t, answer.Text, testCase.expectedText)
			require.Equal(t, testCase.expectedIDs, answer.CitedIds)
			require.Contains(t, *answer.Disclaimer, "manufacturer’s procedures")
		})
	}
}

func TestFindsRecurringSymptomWithoutCodes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	var expectedIDs []uuid.UUID
	for daysAgo, problem := range []string{"Slip rings replaced", "High wear on slip ring", "Slip ring damaged"} {
		expectedIDs = append(expectedIDs, site.CreateRepair(fieldtest.Repair{DaysAgo: daysAgo, Problem: problem}))
	}
	for _, problem := range []string{"Hatch replaced", "Lamp replaced", "Hoist replaced", "Door replaced"} {
		site.CreateRepair(fieldtest.Repair{Problem: problem})
	}

	answer := askQuestion(site, "Any recurring problems?")

	require.Equal(t, "Slip ring: 3 reports on T-01", getHeading(answer))
	require.Equal(t, expectedIDs, answer.CitedIds)
}

func TestFollowUpRefersToTheTopFault(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateReport()
	site.CreateReport()
	elsewhereID := site.CreateRepair(fieldtest.Repair{Code: "E-104", Turbine: site.CreateTurbine("T-02")})
	askQuestion(site, "What keeps failing?")

	answer := askQuestion(site, "What fixed it elsewhere?")

	require.Equal(t, []uuid.UUID{elsewhereID}, answer.CitedIds)
}

func TestQuotesTheLastReadingFromAChecklist(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	result := fieldtest.BuildResult("pressure", api.ItemResultPass)
	result.Reading = new(172.5)
	site.CreateInspection(site.CreateTemplate(), func(input *api.InspectionCreate) { input.Results = append(input.Results, result) })

	answer := askQuestion(site, "When was the hydraulic pressure last checked?")

	require.Contains(t, answer.Text, "15 June: “Hydraulic pressure” passed at 172.5 bar.")
}

func TestFindingIsOpenUntilItsFollowUpIsCompleted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()
	task := site.CreateTask(func(input *api.TaskCreate) {
		input.SourceInspectionID, input.SourceItemKey = &inspection.ID, new("bolts")
	})

	answerBefore := askQuestion(site, "Open findings")
	site.CreateReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })
	fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted, api.TaskStatusInProgress, api.TaskStatusCompleted)
	answerAfter := askQuestion(site, "Open findings")

	require.Contains(t, answerBefore.Text, "“Yaw bolts are tight” failed. Note: “Needs repair”. Follow-up TSK-1 is assigned.")
	require.Equal(t, []uuid.UUID{inspection.ID, task.ID}, answerBefore.CitedIds)
	require.Equal(t, "No open findings and no unfinished tasks on T-01", getHeading(answerAfter))
}

func TestLaterPassClosesFinding(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()
	site.Clock.Advance(time.Hour)
	site.CreateInspection(api.ChecklistTemplate{ID: inspection.TemplateVersionID})

	require.Empty(t, askQuestion(site, "Open findings").CitedIds)
}

func TestRefusesBlankQuestion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	sendQuestion(site.Technician, nil, " \n").RequireFieldError("question", "required")
}

func TestAnswersAtSiteWithoutTurbines(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	technician := server.CreateTechnician(server.CreateSite("Empty", "UTC").ID)

	answer := apitest.Decode[api.AssistantMessage](sendQuestion(technician, nil, "What keeps failing?"), http.StatusOK)

	require.Equal(t, "No fault is on record at your sites", getHeading(answer))
}
