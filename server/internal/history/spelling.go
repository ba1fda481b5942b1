package history

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// The weight of a stored word as a match for a query word.
const (
	exactWeight        = 1.0
	inflectionWeight   = 0.95
	typoWeight         = 0.75
	abbreviationWeight = 0.75
	initialsWeight     = 0.6
)

// similarWord is a vocabulary word that passed the coarse SQL test for one query word.
type similarWord struct {
	Word         string `json:"word"`
	HasSameStem  bool   `json:"has_same_stem"`
	EditDistance int    `json:"edit_distance"`
}

// calculateWeight returns 0 when candidate is not a variant of queryWord. The rules describe how
// words are mistyped and shortened, so there is no dictionary to maintain.
func calculateWeight(queryWord string, candidate similarWord) float64 {
	switch {
	case candidate.Word == queryWord:
		return exactWeight
	case candidate.HasSameStem:
		return inflectionWeight
	case isTypo(queryWord, candidate.Word, candidate.EditDistance):
		return typoWeight
	case isAbbreviation(queryWord, candidate.Word), isAbbreviation(candidate.Word, queryWord):
		return abbreviationWeight
	default:
		return 0
	}
}

// isTypo allows swapped letters from 3 letters, one edit from 5 and two from 8. In a shorter word,
// one edit usually gives a different word.
func isTypo(first, second string, editDistance int) bool {
	length := max(utf8.RuneCountInString(first), utf8.RuneCountInString(second))
	switch editDistance {
	case 1:
		return length >= 5
	case 2:
		return length >= 8 || (length >= 3 && slices.Equal(sortLetters(first), sortLetters(second)))
	default:
		return false
	}
}

// isAbbreviation recognises a truncation (hyd), a contraction without inner vowels (brg), an
// initial followed by the word's ending (gbox), and the outer letters of a short word (hr).
func isAbbreviation(short, long string) bool {
	shortLetters, longLetters := []rune(short), []rune(long)
	length := len(shortLetters)
	if length < 2 || length >= len(longLetters) || shortLetters[0] != longLetters[0] {
		return false
	}
	sharesEnding := strings.HasSuffix(long, string(shortLetters[1:]))
	if length == 2 {
		return sharesEnding && len(longLetters) == 4
	}
	return strings.HasPrefix(long, short) || (length > 3 && sharesEnding) ||
		(!strings.ContainsAny(string(shortLetters[1:length-1]), "aeiou") && isSubsequence(shortLetters, longLetters))
}

func isSubsequence(short, long []rune) bool {
	for _, letter := range long {
		if len(short) > 0 && short[0] == letter {
			short = short[1:]
		}
	}
	return len(short) == 0
}

func sortLetters(word string) []rune {
	return slices.Sorted(slices.Values([]rune(word)))
}
