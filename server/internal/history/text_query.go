package history

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
)

// These limits bound the cost of one search.
const (
	maxTermCount    = 12
	maxVariantCount = 30
)

// TextQuery is search text in which each word has been expanded to its stored variants.
type TextQuery struct {
	Text string
	// RankingText is compared with the titles of matches to order them. It defaults to Text.
	RankingText string
	terms       []term
}

// term maps each word that satisfies one query word to its weight.
type term map[string]float64

type queryWord struct {
	Word       string
	IsStopWord bool
	// Initials are those of the two and three words that start here, if a record contains them.
	Initials     []string
	SimilarWords []similarWord
}

// A word with a digit is a code, a tag or a reference, and has no variants.
const expandWordsSQL = `
	SELECT typed AS word, typed_stem IS NULL AS is_stop_word,
		ARRAY(
			SELECT word FROM search_words
			WHERE word IN (left(initials, 2), initials) AND length(word) > 1 AND stem IS NOT NULL
		) AS initials,
		(
			SELECT json_agg(json_build_object('word', word, 'has_same_stem', stem = typed_stem,
				'edit_distance', levenshtein_less_equal(word, typed, 2)))
			FROM (
				SELECT word, stem FROM search_words
				WHERE word >= left(typed, 1) AND word < left(typed, 1) || chr(1114111)
					AND (stem = typed_stem OR word LIKE typed_pattern OR typed LIKE subsequence_pattern
						OR levenshtein_less_equal(word, typed, 2) <= 2)
				UNION
				SELECT word, stem FROM search_words WHERE word % typed
			) candidates
			WHERE stem IS NOT NULL AND typed_stem IS NOT NULL AND typed !~ '[0-9]'
		) AS similar_words
	FROM (
		SELECT typed, word_index, (ts_lexize('english_stem', typed))[1] AS typed_stem,
			regexp_replace(typed, '', '%', 'g') AS typed_pattern,
			string_agg(left(typed, 1), '') OVER (ORDER BY word_index ROWS BETWEEN CURRENT ROW AND 2 FOLLOWING) AS initials
		FROM unnest((split_search_words(@text))[1:@word_limit]) WITH ORDINALITY AS words (typed, word_index)
	) query_words
	ORDER BY word_index`

// ParseText expands text against the vocabulary of all indexed words. The vocabulary spans every
// site, but it only adds alternatives to the query and is never returned to the caller.
func (r Reader) ParseText(ctx context.Context, text string) (TextQuery, error) {
	words, err := queryRows[queryWord](ctx, r, "expand search words", expandWordsSQL,
		pgx.NamedArgs{"text": text, "word_limit": 2 * maxTermCount})
	return TextQuery{Text: text, RankingText: text, terms: buildTerms(words)}, err
}

func buildTerms(words []queryWord) []term {
	terms := make([]term, len(words))
	for index, word := range words {
		terms[index] = buildTerm(word)
	}
	// One stored word can stand for several query words: gearbox or gbox for "gear box",
	// and lh for "left hand".
	addSharedVariant := func(sharingTerms []term, variant string, weight float64) {
		for _, sharingTerm := range sharingTerms {
			sharingTerm[variant] = max(sharingTerm[variant], weight)
		}
	}
	var significantTerms []term
	for index, word := range words {
		if index+1 < len(words) {
			addSharedVariant(terms[index:index+2], word.Word+words[index+1].Word, exactWeight)
			addSharedVariant(terms[index:index+2], string([]rune(word.Word)[0])+words[index+1].Word, initialsWeight)
		}
		for _, initials := range word.Initials {
			addSharedVariant(terms[index:index+len([]rune(initials))], initials, initialsWeight)
		}
		if !word.IsStopWord {
			significantTerms = append(significantTerms, terms[index])
		}
	}
	if len(significantTerms) > 0 {
		terms = significantTerms
	}
	return terms[:min(len(terms), maxTermCount)]
}

func buildTerm(word queryWord) term {
	slices.SortFunc(word.SimilarWords, func(a, b similarWord) int {
		return cmp.Or(
			cmp.Compare(calculateWeight(word.Word, b), calculateWeight(word.Word, a)),
			cmp.Compare(len(a.Word), len(b.Word)),
			cmp.Compare(a.Word, b.Word))
	})
	variants := term{word.Word: exactWeight}
	for _, candidate := range word.SimilarWords {
		if weight := calculateWeight(word.Word, candidate); weight > 0 && len(variants) < maxVariantCount {
			variants[candidate.Word] = weight
		}
	}
	return variants
}

// formatTerms returns one tsquery for each term. Words are alphanumeric, so quoting is sufficient.
func (q TextQuery) formatTerms() []string {
	queries := make([]string, len(q.terms))
	for index, variants := range q.terms {
		queries[index] = "('" + strings.Join(slices.Sorted(maps.Keys(variants)), "' | '") + "')"
	}
	return queries
}

// formatConjunction returns the tsquery that requires every term.
func (q TextQuery) formatConjunction() string {
	return strings.Join(q.formatTerms(), " & ")
}

// calculateCoverage returns the mean weight with which words satisfy the terms, from 0 to 1.
func (q TextQuery) calculateCoverage(words []string) float64 {
	totalWeight := 0.0
	for _, variants := range q.terms {
		bestWeight := 0.0
		for _, word := range words {
			bestWeight = max(bestWeight, variants[word])
		}
		totalWeight += bestWeight
	}
	return totalWeight / float64(len(q.terms))
}
