package provider

import (
	"slices"
	"strings"

	"uptower/internal/assistant/question"
)

func (c *composition) describeReferences() {
	missingReferences := slices.Clone(c.Subject.Topic.References)
	var foundReferences []string
	for _, id := range c.ReferencedIDs {
		record := c.Records[id]
		reference := *record.ReferenceNumber
		foundReferences = append(foundReferences, reference)
		missingReferences = slices.DeleteFunc(missingReferences, func(other string) bool { return other == reference })
		c.addParagraph("%s%s", c.summarizeRecord(id), formatField("Parts", record.Parts))
	}

	c.heading = strings.Join(foundReferences, " and ")
	if len(foundReferences) == 0 {
		c.setHeading("No such record")
	}
	if len(missingReferences) > 0 {
		c.addParagraph("I can’t find %s among the tasks and submitted records of your sites.", strings.Join(missingReferences, " or "))
	}
}

func (c *composition) describeRecentWork() {
	recordNames := "reports and inspections"
	if c.Subject.Intent == question.IntentRecentInspections {
		recordNames = "inspections"
	}
	if len(c.RecentIDs) == 0 {
		c.setHeading("Nothing is on record %s", c.formatScope())
		c.addParagraph("I looked for submitted %s, and there are none.", recordNames)
		return
	}
	c.setHeading("Latest %s %s", recordNames, c.formatScope())
	c.addRecordList("", c.RecentIDs)
}

func (c *composition) describeOpenWork() {
	findingCount := 0
	var lines []string
	for _, finding := range c.Findings {
		findingCount = finding.TotalCount
		line := c.summarizeCheck(finding.Check)
		if finding.FollowUpTaskID == nil {
			line += " It has no follow-up task."
		} else {
			task := c.citeRecord(*finding.FollowUpTaskID)
			line += " Follow-up " + *task.ReferenceNumber + " is " + formatTaskStatus(*task.TaskStatus) + "."
		}
		lines = append(lines, line)
	}

	c.setHeading("%s and %s %s", capitalizeText(formatCount(findingCount, "open finding")), formatCount(c.OpenTaskCount, "unfinished task"), c.formatScope())
	if findingCount == 0 {
		c.addParagraph("No submitted inspection has a failed check that is still waiting for a fix.")
	}
	c.addList("Latest findings:", lines)
	c.addRecordList("Latest tasks:", c.OpenTaskIDs)
}

func (c *composition) describeTextMatches() {
	text, intent := quoteText(c.Matches.Text), c.Subject.Intent
	hasCompleteMatch := len(c.Matches.IDs) > 0 && !c.Matches.IsPartial
	switch {
	case intent == question.IntentLastOccurrence && hasCompleteMatch:
		c.setHeading("Last record of %s %s", text, c.formatScope())
		c.addParagraph("%s", c.summarizeRecord(c.Matches.IDs[0]))
		c.addRecordList("Before that:", c.Matches.IDs[1:])
	case intent == question.IntentCount && len(c.TurbineCounts) > 0:
		c.setHeading("%s matching %s %s", capitalizeText(formatCount(c.sumReportCounts(), "report")), text, c.formatScope())
		c.addRecordList("", c.Matches.IDs)
	case hasCompleteMatch:
		c.setHeading("Records matching %s %s", text, c.formatScope())
		c.addRecordList("", c.Matches.IDs)
	case len(c.Checks) > 0:
		c.setHeading("Last checks matching %s %s", text, c.formatScope())
	case len(c.Matches.IDs) > 0:
		c.setHeading("No record %s matches all of %s", c.formatScope(), text)
		c.addRecordList("These match part of it:", c.Matches.IDs)
	default:
		c.setHeading("No record %s matches %s", c.formatScope(), text)
	}

	lines := make([]string, len(c.Checks))
	for index, check := range c.Checks {
		lines[index] = c.summarizeCheck(check)
	}
	c.addList("From the checklists:", lines)
	c.addRecordList("On other turbines:", c.Matches.ElsewhereIDs)
	c.addFaultList("The most reported faults "+c.formatScope()+":", c.Faults)
	if len(c.paragraphs) == 0 {
		c.addParagraph("I answer only from submitted reports and inspections. Try other words, an error code or a turbine tag.")
	}
}
