package seed

import (
	"slices"
	"time"

	"uptower/api"
)

const (
	// Older work has only its report or inspection, which keeps the seed fast.
	taskDayCount   = 130
	dayLogDayCount = 7
	// Newer records are still in the review queue.
	reviewDelayDays    = 3
	repairDayCount     = 420
	failureProbability = 0.03
)

var amendments = []string{
	"Checked the next morning: no alarms overnight.",
	"Also sent photos to the manufacturer's support desk.",
	"Ran for 30 minutes at full load before handing back.",
}

// pastJob is a job that took one shift of an earlier day.
type pastJob struct {
	*job
	start, end time.Time
}

// addPastJob adds the task and day log of a job, around the records that addRecords adds.
func (s *site) addPastJob(turbineNumber, daysAgo, durationMinutes int, input api.TaskCreate, addRecords func(pastJob)) {
	shiftStart := s.getShiftStart(daysAgo)
	technician := s.technicians[(daysAgo+s.jobCounts[daysAgo])%len(s.technicians)]
	s.jobCounts[daysAgo]++
	start := addMinutes(shiftStart, 65+5*s.random.IntN(8))
	work := pastJob{job: s.newJob(turbineNumber, technician), start: start, end: addMinutes(start, durationMinutes)}

	if daysAgo > taskDayCount {
		addRecords(work)
		return
	}
	work.assignTask(input, addMinutes(shiftStart, s.random.IntN(15)), 0).startTask(addMinutes(shiftStart, 22), start)
	addRecords(work)
	work.moveTask(api.TaskStatusCompleted, addMinutes(work.end, 4), "")
	if daysAgo <= dayLogDayCount {
		s.addDayLogEntry(technician, addMinutes(shiftStart, 25), start, api.DayLogCategoryTravel, 0, "Loaded the van and drove up")
		s.addDayLogEntry(technician, start, work.end, api.DayLogCategoryWork, turbineNumber, input.Title)
		s.addDayLogEntry(technician, work.end, addMinutes(work.end, 35), api.DayLogCategoryTravel, 0, "Back to the compound")
	}
}

func (s *site) addRepair(turbineNumber, daysAgo int, fault fault, repairIndex int) {
	repair, codes := fault.Repairs[repairIndex], s.listCodes(fault)
	input := describeTask(fault.Priority, fault.Title, fault.Description, codes...)
	s.addPastJob(turbineNumber, daysAgo, repair.DurationMinutes, input, func(work pastJob) {
		report := work.addReport(api.SubmissionStatusSubmitted, codes, repair, work.start, work.end)
		if daysAgo < reviewDelayDays {
			return
		}
		review := api.ReportReviewInput{Decision: api.ReviewDecisionReviewed, Revision: 1}
		if daysAgo%5 == 0 {
			work.amendReport(report, amendments[daysAgo%len(amendments)], work.start.AddDate(0, 0, 1))
			review.Revision++
		}
		work.reviewReport(report.ID, review, work.end.AddDate(0, 0, 1))
	})
}

// addRandomRepairs spreads repairs over the history, more densely in recent weeks. It leaves out
// the turbine whose faults the site's script chooses.
func (s *site) addRandomRepairs(meanIntervalDays, scriptedTurbineNumber int) {
	faults := s.content.faults
	faultIndexes := s.random.Perm(len(faults))
	for repairCount, daysAgo := 0, 1; daysAgo < repairDayCount; repairCount++ {
		fault := faults[faultIndexes[repairCount%len(faults)]]
		if turbineNumber := 1 + s.random.IntN(s.turbineCount); turbineNumber != scriptedTurbineNumber {
			s.addRepair(turbineNumber, daysAgo, fault, (1+repairCount/len(faults))%len(fault.Repairs))
		}
		daysAgo += 1 + s.random.IntN(min(1+daysAgo/5, 2*meanIntervalDays))
	}
}

// addInspections adds count runs of a checklist at its interval. The newest is daysAgo old.
func (s *site) addInspections(turbineNumber int, checklist checklist, daysAgo, count int) {
	for runIndex := range count {
		s.addPastInspection(turbineNumber, checklist, daysAgo+runIndex*checklist.IntervalDays, failureProbability)
	}
}

func (s *site) addPastInspection(turbineNumber int, checklist checklist, daysAgo int, failureProbability float64) {
	s.addPastJob(turbineNumber, daysAgo, checklist.DurationMinutes, describeChecklistTask(checklist), func(work pastJob) {
		items := checklist.listItems()
		results := work.answerItems(items, work.start, failureProbability)
		inspectionID := work.addInspection(api.SubmissionStatusSubmitted, checklist, results, work.start, work.end)
		if daysAgo < reviewDelayDays {
			return
		}
		reviewedAt := work.end.AddDate(0, 0, 1)
		work.reviewInspection(inspectionID, reviewedAt)

		const followUpDayCount = 30
		failedIndex := slices.IndexFunc(results, func(result api.InspectionResultInput) bool { return *result.Result == api.ItemResultFail })
		if failedIndex >= 0 && daysAgo < followUpDayCount {
			item := items[failedIndex]
			followUp := describeTask(api.TaskPriorityLow, item.Finding, "Failed check: "+item.Text+".")
			followUp.SourceInspectionID, followUp.SourceItemKey = &inspectionID, &item.Key
			s.newJob(turbineNumber, s.technicians[len(s.technicians)-1]).assignTask(followUp, reviewedAt, followUpDayCount)
		}
	})
}

// addIdleDayLogs fills the recent days of the technicians who had no job.
func (s *site) addIdleDayLogs() {
	activities := []struct {
		category api.DayLogCategory
		note     string
	}{
		{api.DayLogCategoryStandby, "On call at the compound"},
		{api.DayLogCategoryOther, "Stock count and tool calibration"},
		{api.DayLogCategorySafety, "Rescue drill and harness checks"},
	}
	for daysAgo := 1; daysAgo <= dayLogDayCount; daysAgo++ {
		start := addMinutes(s.getShiftStart(daysAgo), 30)
		for index := s.jobCounts[daysAgo]; index < len(s.technicians)-1; index++ {
			activity := activities[s.random.IntN(len(activities))]
			s.addDayLogEntry(s.technicians[(daysAgo+index)%len(s.technicians)], start, addMinutes(start, 240), activity.category, 0, activity.note)
		}
	}
}

func (s *site) getFault(code string) fault {
	return s.content.faults[slices.IndexFunc(s.content.faults, func(fault fault) bool { return fault.Codes[s.model] == code })]
}
