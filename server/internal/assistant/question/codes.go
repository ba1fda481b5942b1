package question

import (
	"regexp"
	"slices"
	"strings"
)

// maxIdentifierCount bounds the codes, and the references, that one question looks up.
const maxIdentifierCount = 3

var (
	referencePattern = regexp.MustCompile(`\b(rpt|ins|tsk)[- ]?(\d{1,18})\b`)
	codePattern      = regexp.MustCompile(`^[A-Z0-9_-]{1,20}$`)
	prefixedPattern  = regexp.MustCompile(`^([A-Z]+)[-_]?(\d+)$`)
	numberPattern    = regexp.MustCompile(`^\d+$`)

	codeCues = wordList(strings.Fields(`code codes error alarm fault status`))
	units    = wordList(strings.Fields(`v a bar mm m c kw mw rpm hz nm litres degrees times hours minutes days weeks month months years most`))
)

func extractReferences(tokens []string) ([]string, []string) {
	matches, otherTokens := removeMatches(tokens, referencePattern)
	var references []string
	for _, match := range matches {
		references = appendIdentifier(references, strings.ToUpper(match[1])+"-"+match[2])
	}
	return references, otherTokens
}

// ListCodeCandidates returns every error code that a part of text could stand for.
func ListCodeCandidates(text string) []string {
	tokens := splitTokens(text)
	searchWords := selectSearchWords(tokens)
	var candidates []string
	for index, token := range tokens {
		if canBeCode(tokens, index, searchWords) {
			candidates = append(candidates, listSpellings(token)...)
		}
		candidates = append(candidates, listSplitSpellings(tokens[index:])...)
	}
	return slices.Compact(slices.Sorted(slices.Values(candidates)))
}

// extractCodes takes a known code wherever it stands, and an unknown one only beside a cue such as
// "error", because part numbers look like codes too.
func extractCodes(tokens, knownCodes []string) (codes, otherTokens []string) {
	searchWords := selectSearchWords(tokens)
	findKnown := func(spellings []string) string {
		if index := slices.IndexFunc(spellings, wordList(knownCodes).contains); index >= 0 {
			return spellings[index]
		}
		return ""
	}
	for index := 0; index < len(tokens); index++ {
		spellings := listSpellings(tokens[index])
		if code := findKnown(listSplitSpellings(tokens[index:])); code != "" {
			codes = appendIdentifier(codes, code)
			index++
		} else if code := findKnown(spellings); code != "" && canBeCode(tokens, index, searchWords) {
			codes = appendIdentifier(codes, code)
		} else if len(spellings) > 0 && hasCue(tokens, index) && hasDigit(tokens[index]) && !isQuantity(tokens, index) {
			codes = appendIdentifier(codes, spellings[0])
		} else {
			otherTokens = append(otherTokens, tokens[index])
		}
	}
	return codes, otherTokens
}

// listSpellings returns the token as the app would store it, then with and without a hyphen.
func listSpellings(token string) []string {
	code := strings.ReplaceAll(strings.ToUpper(token), ":", "-")
	if !codePattern.MatchString(code) {
		return nil
	}
	if parts := prefixedPattern.FindStringSubmatch(code); parts != nil {
		return []string{code, parts[1] + "-" + parts[2], parts[1] + parts[2]}
	}
	return []string{code}
}

// listSplitSpellings reads the first two tokens as one code, as in "E 104".
func listSplitSpellings(tokens []string) []string {
	if len(tokens) < 2 || len(tokens[0]) > 3 || hasDigit(tokens[0]) || !numberPattern.MatchString(tokens[1]) {
		return nil
	}
	return listSpellings(tokens[0] + tokens[1])
}

// canBeCode rejects a word or a short number among other search words, as in "yaw motor 2".
func canBeCode(tokens []string, index int, searchWords []string) bool {
	token := tokens[index]
	hasCodeShape := strings.ContainsAny(token, "-_") || (hasDigit(token) && (len(token) > 2 || !numberPattern.MatchString(token)))
	standsAlone := slices.Contains(searchWords, token) &&
		!slices.ContainsFunc(searchWords, func(word string) bool { return word != token && !hasDigit(word) })
	return !isQuantity(tokens, index) && (hasCodeShape || standsAlone || hasCue(tokens, index))
}

func hasCue(tokens []string, index int) bool {
	return (index > 0 && codeCues.contains(tokens[index-1])) || (index+1 < len(tokens) && tokens[index+1] == "mean")
}

func isQuantity(tokens []string, index int) bool {
	return numberPattern.MatchString(tokens[index]) &&
		((index > 0 && tokens[index-1] == "top") || (index+1 < len(tokens) && units.contains(tokens[index+1])))
}

func hasDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}

func appendIdentifier(identifiers []string, identifier string) []string {
	if len(identifiers) == maxIdentifierCount || slices.Contains(identifiers, identifier) {
		return identifiers
	}
	return append(identifiers, identifier)
}
