package provider

import (
	"fmt"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/assistant/retrieval"
	"uptower/internal/history"
)

const maxQuotationBytes = 300

// formatScope returns the location and the period, as in "on T-07 in the last 6 months".
func (c *composition) formatScope() string {
	return strings.TrimSpace(c.Location + " " + c.Subject.Period.Label)
}

// formatOccasion returns a record's date, with its turbine unless the question is about only that one.
func (c *composition) formatOccasion(record retrieval.Record) string {
	date := record.LocalTime.Format("2 January 2006")
	if record.LocalTime.Year() == c.Now.Year() {
		date = record.LocalTime.Format("2 January")
	}
	if turbineIDs := c.Subject.Scope.TurbineIDs; len(turbineIDs) == 1 && turbineIDs[0] == record.TurbineID {
		return date
	}
	return date + " at " + record.TurbineName
}

func (c *composition) summarizeRecord(id uuid.UUID) string {
	record := c.citeRecord(id)
	return c.formatOccasion(record) + ": " + summarizeContent(record)
}

func summarizeContent(record retrieval.Record) string {
	switch {
	case record.Type == api.HistoryTypeTask:
		return quoteText(record.Title) + ", " + formatTaskStatus(*record.TaskStatus) + "."
	case record.Type == api.HistoryTypeInspection && *record.FailedItemCount == 0:
		return record.Title + ", nothing failed." + formatField("Notes", record.Body)
	case record.Type == api.HistoryTypeInspection:
		return record.Title + ", " + formatCount(*record.FailedItemCount, "failed check") + "." + formatField("Notes", record.Body)
	case strings.TrimSpace(record.Title) == "":
		return strings.TrimSpace(formatField("Fix", record.Body))
	default:
		return quoteText(record.Title) + "." + formatField("Fix", record.Body)
	}
}

func (c *composition) summarizeCheck(check history.Check) string {
	outcome := "passed"
	if check.Result == api.ItemResultFail {
		outcome = "failed"
	}
	if check.Reading != nil && check.Item.Reading != nil {
		outcome = strings.TrimSpace(outcome + " at " + strconv.FormatFloat(*check.Reading, 'f', -1, 64) + " " + check.Item.Reading.Unit)
	}
	occasion := c.formatOccasion(c.citeRecord(check.InspectionID))
	return occasion + ": " + quoteText(check.Item.Text) + " " + outcome + "." + formatField("Note", check.Note)
}

// formatField returns a sentence with a leading space, or "" when text is blank.
func formatField(label, text string) string {
	if strings.TrimSpace(text) == "" {
		return ""
	}
	return " " + label + ": " + quoteText(text) + "."
}

func formatTaskStatus(status api.TaskStatus) string {
	if status == api.TaskStatusNew {
		return "unassigned"
	}
	return strings.ReplaceAll(string(status), "_", " ")
}

func formatCount(count int, noun string) string {
	switch count {
	case 0:
		return "no " + noun + "s"
	case 1:
		return "1 " + noun
	default:
		return fmt.Sprintf("%d %ss", count, noun)
	}
}

func quoteText(text string) string {
	return "“" + strings.TrimSuffix(shortenText(text, maxQuotationBytes), ".") + "”"
}

// shortenText returns text on one line, with an ellipsis in place of what exceeds maxBytes.
func shortenText(text string, maxBytes int) string {
	text = strings.Join(strings.Fields(text), " ")
	if len(text) <= maxBytes {
		return text
	}
	return strings.ToValidUTF8(text[:maxBytes], "") + "…"
}

func capitalizeText(text string) string {
	letter, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(letter)) + text[size:]
}
