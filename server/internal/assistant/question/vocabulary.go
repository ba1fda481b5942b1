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
		again always appear appeared appearing appears ask attention backlog biggest came cause caused
		causes causing chronic come comes coming common commonest commonly constantly count counts cure
		cured define definition describe detail details done expect explain find finding findings fix
		fixed fixes fixing fleet follow follow-up follow-ups followup found frequent frequently get gets
		getting give given gives giving go goes going gone got happen happened happening happens hello
		help hey hi history keep keeps kept know known last lately latest list logged look looking mean
		meaning means mostly need needed needs newest number occur occurred occurrence occurrences
		occurring occurs ok okay outstanding overdue overview part parts past pattern patterns pending
		persistent previous previously prone rank ranked reason reasons recent recently recorded recur
		recurred recurrent recurring recurs regular regularly reliability reliable reoccur reoccurring
		repeat repeated repeatedly repeating repeats reported resolve resolved say said see seeing seem
		seems seen show showing shows site sites solution solutions solve solved stand stands summarise
		summarize summary tally tell tend tends thank thanks time times total trend trends tried
		troubleshoot try turbine turbines machine machines typical typically unfinished unreliable
		unresolved use used usual usually want went worked worst wtg`))

	faultWords = wordList(strings.Fields(`
		alarm alarms break breakdown breakdowns breaking breaks code codes defect defects downtime error
		errors fail failed failing fails failure failures fault faulted faulting faults issue issues
		outage outages problem problems shutdown shutdowns stop stoppage stoppages stopped stopping stops
		trip tripped tripping trips trouble troubles wrong`))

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
		`)|(?:still|anything|is) open|should (?:i|we) check|left to do|how long|weak (?:spots?|points?)|failed checks?|by frequency|wind farm|(?:this|which|other) units?)\b`)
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
