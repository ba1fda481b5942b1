package history

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"uptower/api"
)

const (
	// SymptomReportCount bounds the reports whose text one query tokenises.
	SymptomReportCount = 2000
	// symptomCandidateCount leaves room for the phrases that overlap a higher-ranked one.
	symptomCandidateCount = 100
)

// Symptom is a word or a pair of words that the problems of several reports without a code share.
type Symptom struct {
	Phrase string
	// ReportIDs are newest first.
	ReportIDs []uuid.UUID
}

// FindSymptoms returns what recurs in the reports that have no error code. A phrase never contains
// a stop word or an inflection of ignoredWords.
func (r Reader) FindSymptoms(ctx context.Context, filter Filter, ignoredWords []string, limit int) ([]Symptom, error) {
	condition, args := filter.WithTypes(api.HistoryTypeReport).buildCondition(r.caller)
	args["ignored_words"], args["report_limit"], args["limit"] = ignoredWords, SymptomReportCount, symptomCandidateCount
	// A pair is more specific than either of its words, so it outranks them unless it is much rarer.
	// IS TRUE hides the condition from the code index, where it matches a third of all entries.
	candidates, err := queryRows[Symptom](ctx, r, "find recurring symptoms", `
		WITH words AS (
			SELECT id, occurred_at, word, word_index, stem COLLATE "C"
			FROM (
				SELECT id, occurred_at, title FROM history_entries entry
				WHERE `+condition+` AND (error_codes = '{}') IS TRUE`+newestFirst+` LIMIT @report_limit
			) entry,
				unnest(split_search_words(title)) WITH ORDINALITY AS words (word, word_index),
				unnest(ts_lexize('english_stem', word)) stem
			WHERE length(word) > 2 AND word !~ '^[0-9]' AND stem NOT IN (
				SELECT unnest(ts_lexize('english_stem', ignored)) FROM unnest(@ignored_words::text[]) ignored)
		), phrases AS (
			SELECT id, occurred_at, word AS phrase, stem AS key, 1 AS weight FROM words
			UNION ALL
			SELECT id, occurred_at, word || ' ' || lead(word) OVER text_order,
				CASE WHEN lead(word_index) OVER text_order = word_index + 1 THEN stem || ' ' || lead(stem) OVER text_order END, 1.6
			FROM words WINDOW text_order AS (PARTITION BY id ORDER BY word_index)
		)
		SELECT min(phrase) AS phrase, array_agg(id ORDER BY occurred_at DESC, id DESC) AS report_ids
		FROM (SELECT DISTINCT ON (key, id) * FROM phrases WHERE key IS NOT NULL) occurrences
		GROUP BY key, weight HAVING count(*) > 1
		ORDER BY count(*) * weight DESC, max(occurred_at) DESC, key LIMIT @limit`, args)
	return selectDistinctSymptoms(candidates, limit), err
}

// selectDistinctSymptoms drops a phrase when most of its reports belong to a higher-ranked one.
func selectDistinctSymptoms(candidates []Symptom, limit int) []Symptom {
	var symptoms []Symptom
	isCovered := map[uuid.UUID]bool{}
	for _, symptom := range candidates {
		uncoveredIDs := slices.DeleteFunc(slices.Clone(symptom.ReportIDs), func(id uuid.UUID) bool { return isCovered[id] })
		if len(symptoms) < limit && 2*len(uncoveredIDs) > len(symptom.ReportIDs) {
			symptoms = append(symptoms, symptom)
			for _, id := range uncoveredIDs {
				isCovered[id] = true
			}
		}
	}
	return symptoms
}
