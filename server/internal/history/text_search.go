package history

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"uptower/api"
	"uptower/internal/database"
)

const (
	// Matches are ranked in batches of this size, newest batch first, so the cost of a page does
	// not grow with the number of matches.
	matchBatchSize = 200
	// recentEntryCount is the number of newest entries that are read without the text index.
	recentEntryCount = 10_000
	// titleSimilarityWeight favours an entry whose title is about the query and little else.
	titleSimilarityWeight = 0.5
)

// Match is an entry that satisfies a TextQuery.
type Match struct {
	api.HistoryItem
	// Coverage is 1 when the entry has every query word as typed, and less for variants and gaps.
	Coverage float64
	score    float64
}

// Matches is one ranked batch of text matches.
type Matches struct {
	Items []Match
	// IsPartial means that no entry has every word, and that Items have at least half of them.
	IsPartial bool
	nextBatch *sortKey
}

type candidate struct {
	api.HistoryItem
	Words           []string
	TitleSimilarity float64
}

// FindMatches returns the newest batch of matches, best first.
func (r Reader) FindMatches(ctx context.Context, filter Filter, query TextQuery) (Matches, error) {
	return r.findMatchesBefore(ctx, filter, query, nil)
}

func (r Reader) findMatchesBefore(ctx context.Context, filter Filter, query TextQuery, before *sortKey) (Matches, error) {
	if len(query.terms) == 0 {
		return Matches{}, nil
	}
	condition, args := filter.buildCondition(r.caller)
	filteredEntries := `SELECT id, occurred_at, search_vector FROM history_entries entry WHERE ` + condition + buildKeysetCondition(args, before)
	recentEntries := `(` + filteredEntries + newestFirst + ` LIMIT @recent_count) entry`
	args["text"], args["terms"], args["all_terms"] = query.RankingText, query.formatTerms(), query.formatConjunction()
	args["recent_count"], args["limit"] = recentEntryCount, matchBatchSize+1
	listCandidates := func(source string) ([]candidate, error) {
		return queryRows[candidate](ctx, r, "search history text", `
			SELECT `+itemColumns+`, tsvector_to_array(search_vector) AS words, similarity(title, @text) AS title_similarity
			FROM history_entries entry
			WHERE id = ANY(ARRAY(SELECT id FROM `+source+` LIMIT @limit))`+newestFirst, args)
	}

	// Common words fill a batch from the recent entries. Rare words need the text index, which
	// OFFSET 0 enforces: left to choose, the planner can read the whole history in time order for
	// words that are common separately and rare together.
	const hasAllTerms = `search_vector @@ @all_terms::tsquery`
	candidates, err := listCandidates(recentEntries + ` WHERE ` + hasAllTerms + newestFirst)
	if err == nil && len(candidates) <= matchBatchSize {
		candidates, err = listCandidates(`(` + filteredEntries + ` AND ` + hasAllTerms + ` OFFSET 0) entry` + newestFirst)
	}
	if err != nil || len(candidates) > 0 || before != nil || len(query.terms) <= 2 {
		return rankCandidates(query, candidates), err
	}

	args["any_term"], args["minimum_term_count"] = strings.Join(query.formatTerms(), " | "), (len(query.terms)+1)/2
	args["limit"] = matchBatchSize
	candidates, err = listCandidates(recentEntries + `,
		LATERAL (SELECT count(*) AS term_count FROM unnest(@terms::tsquery[]) term WHERE search_vector @@ term) matched
		WHERE search_vector @@ @any_term::tsquery AND term_count >= @minimum_term_count
		ORDER BY term_count DESC, occurred_at DESC, id DESC`)
	matches := rankCandidates(query, candidates)
	matches.IsPartial = true
	return matches, err
}

// rankCandidates takes candidates newest first, which the stable sort keeps for equal scores.
func rankCandidates(query TextQuery, candidates []candidate) Matches {
	var matches Matches
	if len(candidates) > matchBatchSize {
		candidates = candidates[:matchBatchSize]
		matches.nextBatch = getSortKey(candidates[matchBatchSize-1].HistoryItem)
	}
	for _, entry := range candidates {
		coverage := query.calculateCoverage(entry.Words)
		score := coverage + titleSimilarityWeight*entry.TitleSimilarity
		matches.Items = append(matches.Items, Match{HistoryItem: entry.HistoryItem, Coverage: coverage, score: score})
	}
	slices.SortStableFunc(matches.Items, func(a, b Match) int { return cmp.Compare(b.score, a.score) })
	return matches
}

func (r Reader) pageMatches(ctx context.Context, filter Filter, text string, cursor searchCursor, limit int) (database.Page[api.HistoryItem], error) {
	page := database.Page[api.HistoryItem]{Items: []api.HistoryItem{}}
	query, err := r.ParseText(ctx, text)
	if err != nil {
		return page, err
	}
	matches, err := r.findMatchesBefore(ctx, filter, query, cursor.Before)
	if err != nil {
		return page, err
	}

	startIndex := min(cursor.Offset, len(matches.Items))
	endIndex := min(startIndex+limit, len(matches.Items))
	for _, match := range matches.Items[startIndex:endIndex] {
		page.Items = append(page.Items, match.HistoryItem)
	}
	switch {
	case endIndex < len(matches.Items):
		cursor.Offset = endIndex
	case matches.nextBatch != nil:
		cursor = searchCursor{Before: matches.nextBatch}
	default:
		return page, nil
	}
	nextCursor, err := database.EncodeCursor(cursor)
	page.NextCursor = &nextCursor
	return page, err
}
