package provider

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/assistant/retrieval"
)

const (
	maxFaultNameBytes  = 100
	quotedFixCount     = 2
	listedTurbineCount = 5
)

func (c *composition) describeRecurringFaults() {
	if c.UnmatchedText != "" {
		c.addParagraph("No record mentions %s, so this covers all faults.", quoteText(c.UnmatchedText))
	}
	if len(c.RecentIDs) == 0 {
		c.setHeading("No fault is on record %s", c.formatScope())
		c.addParagraph("I count submitted reports, and there are none.")
		return
	}
	if len(c.Faults) == 0 || c.Faults[0].Reports.Count < 2 {
		c.setHeading("No fault has repeated %s", c.formatScope())
		c.addRecordList("The latest reports:", c.RecentIDs)
		return
	}

	topFault := c.Faults[0]
	c.heading = c.summarizeFault(topFault)
	if topFault.Code == "" {
		c.addRecordList("They have no error code, and share these words.", topFault.Reports.NewestIDs)
	} else {
		c.quoteLatestFixes(topFault.Reports.NewestIDs)
	}
	c.addFaultList("Next most reported:", c.Faults[1:])
}

func (c *composition) addFaultList(introduction string, faults []retrieval.Fault) {
	var lines []string
	for _, fault := range faults {
		for _, id := range fault.Reports.NewestIDs {
			c.citeRecord(id)
		}
		lines = append(lines, c.formatFaultName(fault)+": "+formatCount(fault.Reports.Count, "report"))
	}
	c.addList(introduction, lines)
}

func (c *composition) quoteLatestFixes(reportIDs []uuid.UUID) {
	formats := [quotedFixCount]string{"The latest fix, on %s, was %s.", "Before that, on %s: %s."}
	var sentences []string
	for index, id := range reportIDs[:min(len(reportIDs), quotedFixCount)] {
		record := c.citeRecord(id)
		sentences = append(sentences, fmt.Sprintf(formats[index], c.formatOccasion(record), quoteText(record.Body)))
	}
	c.addParagraph("%s", strings.Join(sentences, " "))
}

func (c *composition) describeNamedCodes() {
	for index, fault := range c.Faults {
		summary := c.summarizeFault(fault)
		if c.Subject.Intent == question.IntentCodeMeaning {
			summary = formatMeaning(fault)
		}
		if index == 0 {
			c.heading = summary
		} else {
			c.addParagraph("%s.", summary)
		}
		c.describeCodeHistory(fault)
	}
}

func (c *composition) describeCodeHistory(fault retrieval.Fault) {
	if c.Subject.Intent == question.IntentCodeMeaning {
		if !fault.IsCatalogued && fault.Description != "" {
			c.addParagraph("Its latest report describes it as %s.", quoteText(fault.Description))
		}
		c.addParagraph("It has %s %s.", formatCount(fault.Reports.Count, "report"), c.formatScope())
	}
	switch {
	case fault.Reports.Count+fault.SameModelReports.Count == 0:
		c.addParagraph("No fix is on record. Look the code up in the manufacturer’s manual.")
	case c.Subject.Intent == question.IntentPastFixes, c.Subject.Intent == question.IntentSearch, fault.Reports.Count == 0:
		c.addList("What fixed it, newest first:", c.listDistinctFixes(fault.Reports.NewestIDs))
		introduction := fmt.Sprintf("Other turbines of this model have %s:", formatCount(fault.SameModelReports.Count, "report"))
		c.addList(introduction, c.listDistinctFixes(fault.SameModelReports.NewestIDs))
	default:
		c.quoteLatestFixes(fault.Reports.NewestIDs)
	}
}

// listDistinctFixes skips a report whose solution the answer already quotes.
func (c *composition) listDistinctFixes(reportIDs []uuid.UUID) []string {
	var lines []string
	for _, id := range reportIDs {
		if !slices.ContainsFunc(c.citedIDs, func(citedID uuid.UUID) bool { return c.Records[citedID].Body == c.Records[id].Body }) {
			record := c.citeRecord(id)
			lines = append(lines, c.formatOccasion(record)+": "+quoteText(record.Body)+"."+formatField("Parts", record.Parts))
		}
	}
	return lines
}

func (c *composition) describeTurbineRanking() {
	topic := ""
	if len(c.Faults) > 0 {
		topic = " with " + c.Faults[0].Code
	} else if c.Matches.Text != "" {
		topic = " matching " + quoteText(c.Matches.Text)
	}
	c.setHeading("%s%s %s", capitalizeText(formatCount(c.sumReportCounts(), "report")), topic, c.formatScope())
	c.addTurbineCounts()
	if len(c.Faults) > 0 {
		c.quoteLatestFixes(c.Faults[0].Reports.NewestIDs)
	}
	c.addRecordList("Best matches:", c.Matches.IDs)
}

func (c *composition) addTurbineCounts() {
	var lines []string
	for _, count := range c.TurbineCounts[:min(len(c.TurbineCounts), listedTurbineCount)] {
		lines = append(lines, count.TurbineName+": "+formatCount(count.ReportCount, "report"))
	}
	c.addList("The turbines with the most:", lines)
}

func (c *composition) sumReportCounts() int {
	total := 0
	for _, count := range c.TurbineCounts {
		total += count.ReportCount
	}
	return total
}

func (c *composition) summarizeFault(fault retrieval.Fault) string {
	return c.formatFaultName(fault) + ": " + formatCount(fault.Reports.Count, "report") + " " + c.formatScope()
}

// formatFaultName adds the model when the answer has the same code for another model.
func (c *composition) formatFaultName(fault retrieval.Fault) string {
	description := strings.TrimSuffix(shortenText(fault.Description, maxFaultNameBytes), ".")
	if fault.Code == "" {
		return capitalizeText(description)
	}
	code := fault.Code
	if slices.ContainsFunc(c.Faults, func(other retrieval.Fault) bool {
		return other.Code == code && formatModel(other) != formatModel(fault)
	}) {
		code += " on " + formatModel(fault)
	}
	if description == "" {
		return "Code " + code
	}
	return description + " (" + code + ")"
}

func formatMeaning(fault retrieval.Fault) string {
	if !fault.IsCatalogued {
		return "Code " + fault.Code + " is not in the catalogue"
	}
	return fmt.Sprintf("On %s, code %s means %s", formatModel(fault), fault.Code, quoteText(fault.Description))
}

func formatModel(fault retrieval.Fault) string {
	if fault.Model == nil {
		return ""
	}
	return cmp.Or(*fault.Model, "an unknown model")
}
