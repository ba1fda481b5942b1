package retrieval

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/history"
)

func (r *retriever) collectTextMatches(ctx context.Context) error {
	subject := &r.evidence.Subject
	query, matches, err := r.searchText(ctx, r.filter)
	if err != nil {
		return err
	}
	if subject.Intent == question.IntentLastOccurrence && !matches.IsPartial {
		slices.SortStableFunc(matches.Items, func(a, b history.Match) int { return b.OccurredAt.Compare(a.OccurredAt) })
	}
	r.evidence.Matches = TextMatches{Text: query.Text, IDs: listMatchIDs(matches), IsPartial: matches.IsPartial}

	switch subject.Intent {
	case question.IntentRecurringFaults:
		if len(matches.Items) == 0 {
			r.evidence.UnmatchedText, subject.Topic = subject.Topic.Text, question.Topic{}
			return r.collectRecurringFaults(ctx)
		}
		subject.Intent = question.IntentCount
		return r.collectTurbineCounts(ctx, r.filter, query)
	case question.IntentCount, question.IntentTurbineRanking:
		return r.collectTurbineCounts(ctx, r.filter, query)
	case question.IntentLastOccurrence:
		return r.collectChecks(ctx)
	default:
		if len(matches.Items) == 0 {
			if err := r.collectChecks(ctx); err != nil {
				return err
			}
		}
		return r.collectMatchesElsewhere(ctx)
	}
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
