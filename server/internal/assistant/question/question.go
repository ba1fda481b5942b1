// Package question works out what an English question asks for. It does no I/O.
package question

import (
	"regexp"
	"strings"
	"time"
)

// Subject is what a question is about. It is stored with the answer, so that a follow-up question
// can inherit the parts that it leaves out.
type Subject struct {
	Intent Intent `json:"intent"`
	Scope  Scope  `json:"scope"`
	Topic  Topic  `json:"topic"`
	Period Period `json:"period"`
}

// Topic is the fault, work or record that a question names.
type Topic struct {
	References []string `json:"references,omitempty"`
	ErrorCodes []string `json:"error_codes,omitempty"`
	// Text is the search words: the question without its phrasing.
	Text string `json:"text,omitempty"`
}

// IsEmpty reports whether the question names nothing to look for.
func (t Topic) IsEmpty() bool {
	return len(t.References) == 0 && len(t.ErrorCodes) == 0 && t.Text == ""
}

// Context is what the words of a question can refer to.
type Context struct {
	// Turbines are all that the caller may read.
	Turbines []Turbine
	// SelectedTurbine is the conversation's turbine, if it has one.
	SelectedTurbine *Turbine
	// KnownCodes are the results of ListCodeCandidates that a catalogue or a report contains.
	KnownCodes []string
	Previous   Subject
	// Now is in the timezone in which "today" is meant.
	Now time.Time
}

var (
	contractionPattern = regexp.MustCompile(`['’](s|t|d|m|ll|re|ve)\b`)
	tokenPattern       = regexp.MustCompile(`[\pL\pN]+(?:[-_/:.][\pL\pN]+)*`)
)

// Analyze returns the subject of text. Each step removes the tokens that it recognises, so the 7
// of "turbine 7" or "last 7 days" is never taken for an error code.
func Analyze(text string, context Context) Subject {
	tokens := splitTokens(text)
	var subject Subject
	subject.Topic.References, tokens = extractReferences(tokens)
	subject.Scope, tokens = extractScope(tokens, context)
	subject.Period, tokens = extractPeriod(tokens, context.Now)
	subject.Topic.ErrorCodes, tokens = extractCodes(tokens, context.KnownCodes)
	subject.Topic.Text = strings.Join(selectSearchWords(tokens), " ")

	phrasing := strings.Join(tokens, " ")
	hasOwnTopic := !subject.Topic.IsEmpty()
	subject = resolveIntent(subject, phrasing, context.Previous)
	subject.Scope = resolveScope(subject, phrasing, hasOwnTopic, context)
	return subject
}

func splitTokens(text string) []string {
	tokens := tokenPattern.FindAllString(contractionPattern.ReplaceAllString(strings.ToLower(text), ""), -1)
	for index, token := range tokens {
		tokens[index] = correctPhrasing(token)
	}
	return tokens
}

// removeMatches returns the submatches of pattern in the joined tokens, and the other tokens.
func removeMatches(tokens []string, pattern *regexp.Regexp) ([][]string, []string) {
	text := strings.Join(tokens, " ")
	return pattern.FindAllStringSubmatch(text, -1), strings.Fields(pattern.ReplaceAllString(text, " "))
}
