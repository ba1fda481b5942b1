package retrieval

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/history"
)

// Evidence is everything that an answer may draw on. Which lists are filled depends on the
// subject, and every ID in them is a key of Records.
type Evidence struct {
	// Subject has the intent that was answered, which can be more general than the one asked.
	Subject question.Subject
	// Location completes a sentence, as in "on T-07" or "at Harrow Fell".
	Location string
	// Now is in the timezone of the conversation's site.
	Now time.Time

	ReferencedIDs []uuid.UUID
	// Faults are the codes that the question names, or else the most reported faults.
	Faults        []Fault
	Matches       TextMatches
	Checks        []history.Check
	TurbineCounts []TurbineCount
	Findings      []history.Finding
	OpenTaskIDs   []uuid.UUID
	OpenTaskCount int
	RecentIDs     []uuid.UUID
	// UnmatchedText is search text that was dropped because no record has it.
	UnmatchedText string

	Records map[uuid.UUID]Record
}

// Record is a task, a submitted report or a submitted inspection.
type Record struct {
	history.Detail
	TurbineName string
	Model       string
	// LocalTime is OccurredAt in the site's timezone.
	LocalTime time.Time
}

// Fault is an error code on one model, or a symptom that reports without a code share.
type Fault struct {
	// Code is empty for a symptom.
	Code string
	// Model is nil for a symptom, and for a code that is neither catalogued nor reported in scope.
	Model       *string
	Description string
	// IsCatalogued is set only for a code that the question names.
	IsCatalogued bool
	Reports      history.ReportCount
	// SameModelReports are on the other turbines of the model, for a question about one turbine.
	SameModelReports history.ReportCount
}

// TextMatches are the records that match the search words.
type TextMatches struct {
	// Text is the words that were matched, which can be fewer than those of the question.
	Text string
	IDs  []uuid.UUID
	// IsPartial means that the records have only some of the words.
	IsPartial bool
	// ElsewhereIDs are matching records outside the question's turbines.
	ElsewhereIDs []uuid.UUID
}

// TurbineCount is the number of matching reports on one turbine.
type TurbineCount struct {
	TurbineName string
	ReportCount int
}

// ListRecordIDs returns each record once, most relevant first.
func (e Evidence) ListRecordIDs() []uuid.UUID {
	ids := slices.Concat(e.ReferencedIDs, e.Matches.IDs, e.Matches.ElsewhereIDs)
	for _, fault := range e.Faults {
		ids = slices.Concat(ids, fault.Reports.NewestIDs, fault.SameModelReports.NewestIDs)
	}
	for _, check := range e.Checks {
		ids = append(ids, check.InspectionID)
	}
	for _, finding := range e.Findings {
		ids = append(ids, finding.InspectionID)
		if finding.FollowUpTaskID != nil {
			ids = append(ids, *finding.FollowUpTaskID)
		}
	}
	var uniqueIDs []uuid.UUID
	for _, id := range slices.Concat(ids, e.OpenTaskIDs, e.RecentIDs) {
		if !slices.Contains(uniqueIDs, id) {
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	return uniqueIDs
}

// GetFollowUpSubject returns what the next question refers to. After a list of recurring faults,
// "it" is the first of them.
func (e Evidence) GetFollowUpSubject() question.Subject {
	subject := e.Subject
	if subject.Topic.IsEmpty() && len(e.Faults) > 0 {
		if fault := e.Faults[0]; fault.Code != "" {
			subject.Topic.ErrorCodes = []string{fault.Code}
		} else {
			subject.Topic.Text = fault.Description
		}
	}
	return subject
}
