package seed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/planning"
)

var harrowFellLayout = siteLayout{
	name: "Harrow Fell", timezone: "Europe/London", model: "MM92", tagFormat: "T-%02d",
	turbineCount: 18, firstSerial: 41196, crewNames: []string{"North crew", "South crew"},
}

// featuredTurbineNumber has the longest history, a recurring fault and today's service.
const featuredTurbineNumber = 7

func planHarrowFell(s *site) {
	s.addTurbines()
	planHarrowFellHistory(s)
	planServiceDay(s, s.technicians[0])
	planConverterDay(s, s.technicians[1])
	planBladeDay(s, s.technicians[2])
	planSensorDay(s, s.technicians[3])
	planDispatchBacklog(s)
	planRecurringService(s)

	holdStart := addMinutes(s.getShiftStart(4), 540)
	holdID := s.addNotice(api.NoticeKindWeatherHold, "Lightning within 30 km. Leave the towers and wait in the vans.", holdStart, s.technicians)
	s.clearNotice(holdID, addMinutes(holdStart, 85))
	s.addNotice(api.NoticeKindUpdate, "The track between T-13 and T-16 is closed for culvert repairs. Use the south gate.", s.getTimeToday(225), s.technicians[:3])
}

func planHarrowFellHistory(s *site) {
	lastServiceDaysAgo := []int{49, 96, 143, 19, 66, 2, 180, 36, 83, 146, 6, 53, 101, 147, 24, 70, 117, 149}
	for number := 1; number <= s.turbineCount; number++ {
		serviceCount := 3
		if number == featuredTurbineNumber {
			serviceCount = 5
		}
		s.addInspections(number, s.content.service, lastServiceDaysAgo[number-1], serviceCount)
		switch number % 3 {
		case 0:
			s.addInspections(number, s.content.bladeInspection, 20*number, 1)
		case 1:
			s.addInspections(number, s.content.safetyCheck, 350-21*number, 1)
		}
	}
	s.addPastInspection(featuredTurbineNumber, s.content.bladeInspection, 100, 0.35)

	oilPressure, pitchBattery := s.getFault("E-311"), s.getFault("E-104")
	for index, daysAgo := range []int{23, 126, 201, 268, 331} {
		s.addRepair(featuredTurbineNumber, daysAgo, oilPressure, index%len(oilPressure.Repairs))
	}
	s.addRepair(featuredTurbineNumber, 75, pitchBattery, 2)
	s.addRepair(featuredTurbineNumber, 296, pitchBattery, 1)
	s.addRepair(4, 68, pitchBattery, 0)
	s.addRandomRepairs(7, featuredTurbineNumber)
	s.addIdleDayLogs()
}

func planServiceDay(s *site, technician access.Caller) {
	s.addDayLogEntry(technician, s.getTimeToday(232), s.getTimeToday(192), api.DayLogCategoryTravel, 0, "Compound to T-09 by the north gate")
	s.addDayLogEntry(technician, s.getTimeToday(192), s.getTimeToday(127), api.DayLogCategoryWork, 9, "Set up for the oil sample and freed the hoist chain")
	s.addDayLogEntry(technician, s.getTimeToday(127), s.getTimeToday(72), api.DayLogCategoryWeatherHold, 9, "Gusts over the limit on the ridge, moved down to T-07")

	s.newJob(9, technician).
		assignTask(describeTask(api.TaskPriorityNormal, "Gearbox oil sample", "The lab wants a repeat sample. Take it warm, from the port before the filter."), s.getShiftStart(1), 2).
		startTask(s.getTimeToday(235), s.getTimeToday(192)).
		moveTask(api.TaskStatusPaused, s.getTimeToday(127), "Weather hold")
	s.newJob(9, technician).addReport(api.SubmissionStatusDraft, []string{},
		repair{Problem: "Hoist chain jams about 20 m below the hatch."}, s.getTimeToday(170), s.getTimeToday(140))

	service := s.newJob(featuredTurbineNumber, technician).
		assignTask(describeChecklistTask(s.content.service), s.getShiftStart(5), 5).
		startTask(s.getShiftStart(4), s.getTimeToday(72))
	items := s.content.service.listItems()
	results := slices.Concat(service.answerItems(items[:41], s.now, 0), service.answerItems(items[41:42], s.now, 1))
	service.addInspection(api.SubmissionStatusDraft, s.content.service, results, s.getTimeToday(70), s.getTimeToday(3))
	s.setTurbineStatus(featuredTurbineNumber, api.TurbineStatusMaintenance, s.getTimeToday(72))

	s.newJob(12, technician).
		assignTask(describeTask(api.TaskPriorityUrgent, "Pitch battery fault, blade B", "Tripped twice overnight and remote reset failed. Check the charger and battery pack in the hub.", "E-104"), s.getTimeToday(18), 0).
		addComment(s.supervisor, "Spare packs are in container 2", s.getTimeToday(12))
	s.setTurbineStatus(12, api.TurbineStatusStopped, s.getTimeToday(20))

	s.newJob(3, technician).
		assignTask(describeTask(api.TaskPriorityHigh, "Replace yaw brake pads", "Judders when yawing in high wind. Pads are on the shelf in container 1.", "E-205"), s.getTimeToday(55), 2)
}

func planConverterDay(s *site, technician access.Caller) {
	s.addDayLogEntry(technician, s.getTimeToday(230), s.getTimeToday(205), api.DayLogCategorySafety, 0, "Toolbox talk: ice throw and exclusion zones")
	s.addDayLogEntry(technician, s.getTimeToday(205), s.getTimeToday(60), api.DayLogCategoryStandby, 0, "Waited for the fan delivery")
	s.addDayLogEntry(technician, s.getTimeToday(60), s.getTimeToday(35), api.DayLogCategoryTravel, 0, "Compound to T-02")
	s.newJob(2, technician).
		assignTask(describeTask(api.TaskPriorityNormal, "Converter fan noise", "Grinding from the converter cabinet, and one temperature warning yesterday.", "E-507"), s.getTimeToday(228), 0).
		addComment(technician, "No fan in stock. The courier is due this morning.", s.getTimeToday(204)).
		startTask(s.getTimeToday(200), s.getTimeToday(35))
	s.newJob(14, technician).
		assignTask(describeChecklistTask(s.content.safetyCheck), s.getShiftStart(3), 4).
		moveTask(api.TaskStatusAccepted, s.getShiftStart(2), "")

	start := addMinutes(s.getShiftStart(2), 540)
	callOut := s.newJob(10, technician)
	report := callOut.addReport(api.SubmissionStatusSubmitted, []string{"E-603"},
		repair{Problem: "Hydraulic pressure dropping overnight.", Solution: "Tightened a fitting and topped up."}, start, addMinutes(start, 50))
	callOut.reviewReport(report.ID, api.ReportReviewInput{
		Decision: api.ReviewDecisionChangesRequested, Revision: 1, Note: new("Which fitting, and how much oil? The owner will ask."),
	}, s.getTimeToday(50))
}

func planBladeDay(s *site, technician access.Caller) {
	s.addDayLogEntry(technician, s.getTimeToday(220), s.getTimeToday(170), api.DayLogCategoryTravel, 0, "Round by the south gate to T-18")
	s.addDayLogEntry(technician, s.getTimeToday(170), s.getTimeToday(110), api.DayLogCategorySafety, 18, "Rigged the ropes and briefed the rescue plan")
	blades := s.newJob(18, technician).
		assignTask(describeChecklistTask(s.content.bladeInspection), s.getShiftStart(6), 7).
		startTask(s.getShiftStart(5), s.getTimeToday(110))
	results := blades.answerItems(s.content.bladeInspection.listItems()[:8], s.now, 0)
	blades.addInspection(api.SubmissionStatusDraft, s.content.bladeInspection, results, s.getTimeToday(108), s.getTimeToday(9))
	s.setTurbineStatus(18, api.TurbineStatusMaintenance, s.getTimeToday(110))
}

func planSensorDay(s *site, technician access.Caller) {
	fault := s.getFault("E-710")
	start, end := s.getTimeToday(180), s.getTimeToday(95)
	s.addDayLogEntry(technician, s.getTimeToday(210), start, api.DayLogCategoryTravel, 0, "Compound to T-05")
	s.addDayLogEntry(technician, start, end, api.DayLogCategoryWork, 5, "Changed the anemometer")
	sensor := s.newJob(5, technician).
		assignTask(describeTask(fault.Priority, fault.Title, fault.Description, s.listCodes(fault)...), s.getTimeToday(226), 0).
		startTask(s.getTimeToday(215), start)
	sensor.addReport(api.SubmissionStatusSubmitted, s.listCodes(fault), fault.Repairs[0], start, end)
	sensor.moveTask(api.TaskStatusCompleted, s.getTimeToday(92), "")

	s.newJob(11, technician).
		assignTask(describeTask(api.TaskPriorityNormal, "Transformer thermal scan", "Scan the terminations under load. Needs access to the high-voltage room."), s.getTimeToday(90), 3).
		moveTask(api.TaskStatusDeclined, s.getTimeToday(44), "My high-voltage authorisation lapsed last week")
}

func planDispatchBacklog(s *site) {
	var nobody access.Caller
	s.newJob(15, nobody).createTask(describeTask(api.TaskPriorityHigh, "Aviation light out", "Reported by the farmer at High Harrow. The airfield has been told.", "E-722"), s.getShiftStart(3), 2)
	s.newJob(16, nobody).createTask(describeTask(api.TaskPriorityLow, "Tower bolt torque check", "Check one bolt in ten on every flange. Book the hydraulic wrench."), s.getShiftStart(2), 9)

	crewTask := describeChecklistTask(s.content.safetyCheck)
	crewTask.CrewID = &s.crews[1].ID
	s.newJob(17, nobody).createTask(crewTask, s.getShiftStart(1), 6)

	s.newJob(1, s.technicians[2]).
		assignTask(describeTask(api.TaskPriorityNormal, "No signal from the turbine", "Missing from the control room since midnight."), s.getShiftStart(6), 0).
		moveTask(api.TaskStatusCancelled, addMinutes(s.getShiftStart(6), 40), "The fault was a network switch in the substation")
}

func planRecurringService(s *site) {
	at, checklist := s.getShiftStart(30), s.content.service
	plan := api.ServicePlan{
		ID: uuid.New(), SiteID: s.id, TurbineIds: []uuid.UUID{s.turbineIDs[3], s.turbineIDs[10], s.turbineIDs[14], s.turbineIDs[18]},
		Title: checklist.Name, Description: checklist.Description, Priority: api.TaskPriorityNormal,
		DueDate: s.getDate(s.now.AddDate(0, 0, 35)), CrewID: &s.crews[0].ID, TemplateVersionID: &checklist.versionID,
		Recurrence: &api.Recurrence{Interval: 6, Unit: api.RecurrenceUnitMonth},
	}
	s.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return planning.Create(ctx, tx, s.supervisor, plan, at)
	})
}
