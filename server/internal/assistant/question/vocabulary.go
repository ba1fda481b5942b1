package question

import (
	"regexp"
	"slices"
	"strings"
)

type wordList []string

func (w wordList) contains(word string) bool {
	return slices.Contains(w, word)
}

// These lists hold only the phrasing of questions. Parts and symptoms come from the records.
var (
	pronouns = wordList(strings.Fields(`it that this them those these else`))

	// A particle is a search word only after another one, as in "change out".
	particles = wordList(strings.Fields(`up down out off over back`))

	functionWords = wordList(strings.Fields(`
		a about across after ago all already also am an and another any anybody anyone anything anywhere
		are aren around as at be because been before being between both but by can could did didn do does
		doesn doing don during each earlier either elsewhere ever every everything far few for from had
		has have haven having he her here him his how i if in into is isn its just kind kinds least like
		lot lots many may me might more most much must my no not now of often on once one ones only or
		other others our own please really same she should since so some someone something sort sorts
		still such than the their then there they thing things through to too type types until us very
		was wasn we were what whats when where whether which while who whom whose why will with won would
		yet you your`))

	requestWords = wordList(strings.Fields(`
		affect affecting affects again always appear appeared appearing appears area areas ask attention
		aware backlog behind biggest called came cause caused causes causing chronic come comes coming
		common commonest commonly component components constantly continually continuously count counts
		crop cropping crops cure cured deal dealing define definition describe detail details done
		encounter encountered expect experience experienced explain find finding findings fix fixed
		fixes fixing fleet follow follow-up follow-ups followup forever found frequency frequent
		frequently generally get gets getting give given gives giving go goes going gone got happen
		happened happening happens having hello help hey hi highest history keep keeps kept know known
		largest last lately latest list logged look looking machine machines mean meaning means mostly
		multiple need needed needs newest normally number occur occurred occurrence occurrences
		occurring occurs ok okay outstanding overdue overview part particular parts past pattern
		patterns pending persistent pop popping pops previous previously prone rank ranked ranking
		reason reasons recent recently recorded recur recurred recurrent recurring recurs regular
		regularly reliability reliable reoccur reoccurring repeat repeated repeatedly repeating repeats
		reported resolve resolved said say see seeing seem seems seen several show showing shows site
		sites solution solutions solve solved stand stands statistics stats suffer suffered suffering suffers summarise
		summarize summary tally tell tend tends thank thanks throw throwing throws time times total
		trend trends tried triggered troubleshoot try turbine turbines twice typical typically
		unfinished unreliable unresolved use used usual usually want watch weakness weaknesses went
		worked worst wtg`))

	faultWords = wordList(strings.Fields(`
		alarm alarms break breakdown breakdowns breaking breaks call-outs callouts code codes culprit
		culprits defect defects downtime error errors fail failed failing fails failure failures fault
		faulted faulting faults gremlins grief headache headaches incident incidents issue issues
		offender offenders outage outages problem problematic problems shutdown shutdowns stop stoppage
		stoppages stopped stopping stops suspects trip tripped tripping trips trouble troubles
		troublesome wrong`))

	recordWords = wordList(strings.Fields(`
		activity event events item items job jobs record records repairs report reports status task tasks
		visit visits work`))

	// Records name the same work by different verbs, and a verb does not say what was at fault.
	actionWords = wordList(strings.Fields(`
		change changed changing check checked checking exchange exchanged fit fitted install installed
		measured renew renewed repair repaired repairing replace replaced replacement replacing swap
		swapped take taken test tested`))

	// Alone, these ask for any inspection, whatever its checklist is called.
	inspectionWords = wordList(strings.Fields(`inspect inspected inspection inspections`))

	conditionWords = wordList(strings.Fields(`bad broken damaged faulty high low new`))

	// These words are phrasing only in these combinations: "main bearing" and "open circuit" are not.
	phrasePattern = regexp.MustCompile(`\b(?:top (?:\d+|three|five|ten)|(?:top|main|major|open|leading|whole|entire) (?:` +
		strings.Join(slices.Concat(faultWords, recordWords, requestWords), "|") +
		`)|(?:still|anything|is) open|should (?:i|we) check|left to do|how long|weak\w* (?:spots?|points?|links?)|failed checks?|by frequency|wind farm|(?:this|which|other) units?)\b`)
)

func selectSearchWords(tokens []string) []string {
	_, tokens = removeMatches(tokens, phrasePattern)
	var searchWords []string
	followsSearchWord := false
	for _, token := range tokens {
		isPhrasing := pronouns.contains(token) || functionWords.contains(token) || requestWords.contains(token) ||
			faultWords.contains(token) || recordWords.contains(token) || (particles.contains(token) && !followsSearchWord)
		if !isPhrasing {
			searchWords = append(searchWords, token)
		}
		followsSearchWord = !isPhrasing
	}
	return searchWords
}

// RemoveActionWords returns search words without verbs such as "changed" and "replaced".
func RemoveActionWords(text string) string {
	return strings.Join(selectSearchWords(slices.DeleteFunc(strings.Fields(text), actionWords.contains)), " ")
}

// ListGenericWords returns the words that reports share without sharing a symptom.
func ListGenericWords() []string {
	return slices.Concat(faultWords, recordWords, actionWords, conditionWords, requestWords)
}

// correctPhrasing repairs a wrongly doubled or undoubled letter in a phrasing word, as in
// "recuring". Other typos are left, because the name of a part is often one edit away.
func correctPhrasing(token string) string {
	const minLength = 5
	if len(token) < minLength {
		return token
	}
	letters := slices.Compact([]byte(token))
	for _, word := range requestWords {
		if word[0] == token[0] && len(word) >= minLength && slices.Equal(slices.Compact([]byte(word)), letters) {
			return word
		}
	}
	return token
}
