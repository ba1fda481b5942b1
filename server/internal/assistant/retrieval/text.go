package retrieval

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/history"
)

var countingIntents = []question.Intent{question.IntentRecurringFaults, question.IntentCount, question.IntentTurbineRanking}

func (r *retriever) collectTextMatches(ctx context.Context) error {
	query, matches, err := r.searchText(ctx, r.filter)
	if err != nil {
		return err
	}
	subject := &r.evidence.Subject
	isCounting := slices.Contains(countingIntents, subject.Intent)
	if isCounting || !hasCompleteMatch(matches) {
		code, err := r.findEquivalentCode(ctx, query, matches)
		if err != nil {
			return err
		}
		if code != "" {
			subject.Topic = question.Topic{ErrorCodes: []string{code}}
			return r.collectNamedCodes(ctx)
		}
	}

	r.evidence.Matches = TextMatches{Text: query.Text, IDs: listMatchIDs(matches), IsPartial: matches.IsPartial}
	switch {
	case isCounting:
		return r.collectMatchCounts(ctx, query)
	case subject.Intent == question.IntentLastOccurrence:
		return r.collectLastOccurrence(ctx, matches)
	case !hasCompleteMatch(matches):
		if err := r.collectChecks(ctx); err != nil {
			return err
		}
	}
	if err := r.collectMatchesElsewhere(ctx); err != nil {
		return err
	}
	// Without a cue or a match, the words may be an unknown way to ask what is wrong with a turbine.
	if subject.Intent == question.IntentSearch && len(subject.Scope.TurbineIDs) > 0 && len(matches.Items)+len(r.evidence.Checks) == 0 {
		return r.collectRecurringFaults(ctx)
	}
	return nil
}

// findEquivalentCode returns the one catalogued code that the search words describe, unless the
// words find more records than the code does. Reports word the same coded fault in many ways.
func (r *retriever) findEquivalentCode(ctx context.Context, query history.TextQuery, matches history.Matches) (string, error) {
	if len(strings.Fields(query.Text)) < 2 {
		return "", nil
	}
	codes, err := r.reader.FindCataloguedCodes(ctx, query, r.fleet.listModels(r.evidence.Subject.Scope))
	if err != nil || len(codes) != 1 {
		return "", err
	}
	reports, err := r.reader.CountReports(ctx, r.buildFaultFilter(Fault{Code: codes[0]}), 0)
	if err != nil || (hasCompleteMatch(matches) && reports.Count < len(matches.Items)) {
		return "", err
	}
	return codes[0], nil
}

func (r *retriever) collectMatchCounts(ctx context.Context, query history.TextQuery) error {
	subject := &r.evidence.Subject
	if subject.Intent == question.IntentRecurringFaults {
		// Words that match nothing may be phrasing. With a digit, they are an unknown tag or code.
		if len(r.evidence.Matches.IDs) == 0 && !strings.ContainsFunc(subject.Topic.Text, unicode.IsDigit) {
			r.evidence.UnmatchedText, subject.Topic = subject.Topic.Text, question.Topic{}
			return r.collectRecurringFaults(ctx)
		}
		subject.Intent = question.IntentCount
	}
	return r.collectTurbineCounts(ctx, r.filter, query)
}

// collectLastOccurrence orders complete matches by date, and adds the checks that are newer still.
func (r *retriever) collectLastOccurrence(ctx context.Context, matches history.Matches) error {
	if err := r.collectChecks(ctx); err != nil || !hasCompleteMatch(matches) {
		return err
	}
	slices.SortStableFunc(matches.Items, func(a, b history.Match) int { return b.OccurredAt.Compare(a.OccurredAt) })
	r.evidence.Matches.IDs = listMatchIDs(matches)
	r.evidence.Checks = slices.DeleteFunc(r.evidence.Checks, func(check history.Check) bool {
		return !check.OccurredAt.After(matches.Items[0].OccurredAt)
	})
	return nil
}

// searchText drops the action words when no record has all the words, because a question can say
// "changed" where the report says "replaced".
func (r *retriever) searchText(ctx context.Context, filter history.Filter) (history.TextQuery, history.Matches, error) {
	text := r.evidence.Subject.Topic.Text
	query, matches, err := r.findMatches(ctx, filter, text)
	shorterText := question.RemoveActionWords(text)
	if err != nil || hasCompleteMatch(matches) || shorterText == text {
		return query, matches, err
	}
	shorterQuery, shorterMatches, err := r.findMatches(ctx, filter, shorterText)
	if err != nil || hasCompleteMatch(shorterMatches) {
		return shorterQuery, shorterMatches, err
	}
	return query, matches, nil
}

func (r *retriever) findMatches(ctx context.Context, filter history.Filter, text string) (history.TextQuery, history.Matches, error) {
	query, err := r.reader.ParseText(ctx, text)
	if err != nil {
		return query, history.Matches{}, err
	}
	query.RankingText = r.questionText
	matches, err := r.reader.FindMatches(ctx, filter, query)
	return query, matches, err
}

func (r *retriever) collectChecks(ctx context.Context) error {
	query, err := r.reader.ParseText(ctx, question.RemoveActionWords(r.evidence.Subject.Topic.Text))
	if err != nil {
		return err
	}
	r.evidence.Checks, err = r.reader.FindChecks(ctx, r.filter, query, listLength)
	return err
}

func (r *retriever) collectMatchesElsewhere(ctx context.Context) error {
	if len(r.filter.TurbineIDs) == 0 || r.filter.SameModel {
		return nil
	}
	filter := r.filter
	filter.TurbineIDs = nil
	_, matches, err := r.searchText(ctx, filter)
	if !matches.IsPartial {
		matches.Items = slices.DeleteFunc(matches.Items, func(match history.Match) bool {
			return slices.Contains(r.filter.TurbineIDs, match.TurbineID)
		})
		r.evidence.Matches.ElsewhereIDs = listMatchIDs(matches)
	}
	return err
}

func hasCompleteMatch(matches history.Matches) bool {
	return len(matches.Items) > 0 && !matches.IsPartial
}

func listMatchIDs(matches history.Matches) []uuid.UUID {
	var ids []uuid.UUID
	for _, match := range truncateList(matches.Items, listLength) {
		ids = append(ids, match.ID)
	}
	return ids
}
