package question

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"uptower/api"
)

// Period is the range of dates that a question names. The zero value is the whole history.
type Period struct {
	StartDate *api.CalendarDate `json:"start_date,omitempty"`
	EndDate   *api.CalendarDate `json:"end_date,omitempty"`
	// Label completes a sentence, as in "in the last 6 months".
	Label string `json:"label,omitempty"`
}

var (
	numberWords = strings.Fields(`one two three four five six seven eight nine ten eleven twelve`)
	monthNames  = strings.Fields(`january february march april may june july august september october november december`)

	periodParsers = []struct {
		pattern *regexp.Regexp
		parse   func(match []string, today time.Time) Period
	}{
		{compileWords(`(?:last|past) (\d{1,3}|` + strings.Join(numberWords, "|") + `) (day|week|month|year)s`), parseTrailingPeriod},
		{compileWords(`(?:the last|past) ()(day|week|month|year)`), parseTrailingPeriod},
		{compileWords(`(this|last) (week|month|year)`), parseCurrentPeriod},
		{compileWords(`today|yesterday`), parseDay},
		{compileWords(`(in|during|since) (` + strings.Join(monthNames, "|") + `)(?: (20\d\d))?`), parseMonth},
		{compileWords(`(in|during|since) (20\d\d)`), parseYear},
	}
)

func extractPeriod(tokens []string, now time.Time) (Period, []string) {
	today := createDate(now.Year(), now.Month(), now.Day())
	for _, parser := range periodParsers {
		if matches, otherTokens := removeMatches(tokens, parser.pattern); matches != nil {
			return parser.parse(matches[0], today), otherTokens
		}
	}
	return Period{}, tokens
}

func parseTrailingPeriod(match []string, today time.Time) Period {
	count, err := strconv.Atoi(match[1])
	if err != nil {
		count = max(slices.Index(numberWords, match[1])+1, 1)
	}
	label := "in the last " + match[2]
	if count != 1 {
		label = "in the last " + strconv.Itoa(count) + " " + match[2] + "s"
	}
	return Period{StartDate: &api.CalendarDate{Time: addUnits(today, match[2], -count)}, Label: label}
}

func parseCurrentPeriod(match []string, today time.Time) Period {
	daysSinceMonday := (int(today.Weekday()) + 6) % 7
	start := map[string]time.Time{
		"week":  today.AddDate(0, 0, -daysSinceMonday),
		"month": createDate(today.Year(), today.Month(), 1),
		"year":  createDate(today.Year(), time.January, 1),
	}[match[2]]
	if match[1] == "last" {
		start = addUnits(start, match[2], -1)
	}
	return createPeriod(start, match[2], match[0])
}

func parseDay(match []string, today time.Time) Period {
	if match[0] == "yesterday" {
		today = today.AddDate(0, 0, -1)
	}
	return createPeriod(today, "day", match[0])
}

// parseMonth takes a month without a year as the latest one that has started.
func parseMonth(match []string, today time.Time) Period {
	month := time.Month(slices.Index(monthNames, match[2]) + 1)
	start := createDate(today.Year(), month, 1)
	if year, err := strconv.Atoi(match[3]); err == nil {
		start = createDate(year, month, 1)
	} else if start.After(today) {
		start = start.AddDate(-1, 0, 0)
	}
	return createPeriod(start, "month", match[1]+" "+start.Format("January 2006"))
}

func parseYear(match []string, _ time.Time) Period {
	// The pattern admits only four digits.
	year, _ := strconv.Atoi(match[2])
	return createPeriod(createDate(year, time.January, 1), "year", match[0])
}

// createPeriod spans one unit from start, or has no end when label starts with "since".
func createPeriod(start time.Time, unit, label string) Period {
	period := Period{StartDate: &api.CalendarDate{Time: start}, Label: label}
	if !strings.HasPrefix(label, "since") {
		period.EndDate = &api.CalendarDate{Time: addUnits(start, unit, 1).AddDate(0, 0, -1)}
	}
	return period
}

func addUnits(date time.Time, unit string, count int) time.Time {
	switch unit {
	case "year":
		return date.AddDate(count, 0, 0)
	case "month":
		return date.AddDate(0, count, 0)
	case "week":
		return date.AddDate(0, 0, 7*count)
	default:
		return date.AddDate(0, 0, count)
	}
}

func createDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
