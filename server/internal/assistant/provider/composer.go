package provider

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/assistant/retrieval"
)

// RecordComposer is the default provider. It fills fixed sentences with counts and quotations
// from the evidence, so it needs no language model and cannot invent a fact.
type RecordComposer struct{}

// Answer implements AssistantProvider.
func (RecordComposer) Answer(_ context.Context, request Request) (Answer, error) {
	return composeAnswer(request.Evidence), nil
}

// composition accumulates one answer.
type composition struct {
	retrieval.Evidence
	heading    string
	paragraphs []string
	citedIDs   []uuid.UUID
}

func composeAnswer(evidence retrieval.Evidence) Answer {
	c := &composition{Evidence: evidence}
	intent, topic := evidence.Subject.Intent, evidence.Subject.Topic
	switch {
	case len(topic.References) > 0:
		c.describeReferences()
	case intent == question.IntentHelp:
		c.describeAbilities()
	case intent == question.IntentOpenFindings:
		c.describeOpenWork()
	case intent == question.IntentTurbineRanking && len(evidence.TurbineCounts) > 0:
		c.describeTurbineRanking()
	case len(topic.ErrorCodes) > 0:
		c.describeNamedCodes()
	case topic.Text != "":
		c.describeTextMatches()
	case intent == question.IntentRecurringFaults:
		c.describeRecurringFaults()
	default:
		c.describeRecentWork()
	}
	return Answer{Text: strings.Join(append([]string{c.heading}, c.paragraphs...), "\n\n"), CitedIDs: c.citedIDs}
}

func (c *composition) setHeading(format string, args ...any) {
	c.heading = fmt.Sprintf(format, args...)
}

func (c *composition) addParagraph(format string, args ...any) {
	c.paragraphs = append(c.paragraphs, fmt.Sprintf(format, args...))
}

// addList adds nothing when there are no lines. introduction may be empty.
func (c *composition) addList(introduction string, lines []string) {
	if len(lines) > 0 {
		c.paragraphs = append(c.paragraphs, strings.TrimSpace(introduction+"\n• "+strings.Join(lines, "\n• ")))
	}
}

func (c *composition) addRecordList(introduction string, ids []uuid.UUID) {
	lines := make([]string, len(ids))
	for index, id := range ids {
		lines[index] = c.summarizeRecord(id)
	}
	c.addList(introduction, lines)
}

// citeRecord returns a record for quoting, so that nothing is quoted without its citation.
func (c *composition) citeRecord(id uuid.UUID) retrieval.Record {
	if !slices.Contains(c.citedIDs, id) {
		c.citedIDs = append(c.citedIDs, id)
	}
	return c.Records[id]
}

func (c *composition) describeAbilities() {
	c.setHeading("I answer from your sites’ reports and inspections")
	c.addList("You can ask:", []string{
		"What keeps failing", "What fixed a code or a symptom", "What a code means",
		"When work was last done", "Which findings are still open",
	})
}
