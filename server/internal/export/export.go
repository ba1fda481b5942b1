// Package export writes records as files that leave Uptower: PDFs of reports and inspections, and
// CSV tables of history and hours. Times are in the site's timezone, as on screen.
package export

import (
	"fmt"
	"strings"
	"time"

	"uptower/api"
)

// File is a complete export. Nothing is streamed, so a failure never leaves a truncated file.
type File struct {
	Name     string
	MIMEType string
	Content  []byte
}

// The labels are those that the app shows.
var (
	categoryLabels = map[api.DayLogCategory]string{
		api.DayLogCategoryTravel:      "Travel",
		api.DayLogCategoryWork:        "Work",
		api.DayLogCategoryStandby:     "Standby",
		api.DayLogCategorySafety:      "Safety",
		api.DayLogCategoryWeatherHold: "Weather hold",
		api.DayLogCategoryOther:       "Other",
	}
	historyTypeLabels = map[api.HistoryType]string{
		api.HistoryTypeReport:     "Report",
		api.HistoryTypeInspection: "Inspection",
		api.HistoryTypeTask:       "Task",
		api.HistoryTypeDayLog:     "Day log",
	}
	taskStatusLabels = map[api.TaskStatus]string{
		api.TaskStatusNew:        "Unassigned",
		api.TaskStatusAssigned:   "Assigned",
		api.TaskStatusAccepted:   "Accepted",
		api.TaskStatusInProgress: "In progress",
		api.TaskStatusPaused:     "Paused",
		api.TaskStatusCompleted:  "Completed",
		api.TaskStatusDeclined:   "Declined",
		api.TaskStatusCancelled:  "Cancelled",
	}
	reviewDecisionLabels = map[api.ReviewDecision]string{
		api.ReviewDecisionReviewed:         "Reviewed",
		api.ReviewDecisionChangesRequested: "Changes requested",
	}
)

// countMinutes rounds down, as the app does.
func countMinutes(duration time.Duration) int {
	return max(0, int(duration/time.Minute))
}

// formatDuration returns "35 min", "2 h" or "1 h 12 min".
func formatDuration(duration time.Duration) string {
	hours, minutes := countMinutes(duration)/60, countMinutes(duration)%60
	switch {
	case hours == 0:
		return fmt.Sprintf("%d min", minutes)
	case minutes == 0:
		return fmt.Sprintf("%d h", hours)
	default:
		return fmt.Sprintf("%d h %d min", hours, minutes)
	}
}

// formatZone returns "BST", or "UTC-03:00" for a timezone that has no abbreviation.
func formatZone(localTime time.Time) string {
	abbreviation, _ := localTime.Zone()
	if strings.ContainsAny(abbreviation, "+-") {
		return "UTC" + localTime.Format("-07:00")
	}
	return abbreviation
}
