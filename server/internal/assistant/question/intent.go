package question

import (
	"regexp"
	"slices"
	"strings"
)

// Intent is the kind of answer that a question asks for.
type Intent string

// The intents, each with a question that has it.
const (
	IntentHelp              Intent = "help"               // What can you do?
	IntentRecurringFaults   Intent = "recurring_faults"   // What keeps failing?
	IntentPastFixes         Intent = "past_fixes"         // What fixed E-104?
	IntentSearch            Intent = "search"             // Yaw motor hums
	IntentCodeMeaning       Intent = "code_meaning"       // What does E-104 mean?
	IntentLastOccurrence    Intent = "last_occurrence"    // When was the filter last changed?
	IntentCount             Intent = "count"              // How often has the yaw motor tripped?
	IntentTurbineRanking    Intent = "turbine_ranking"    // Which turbines have had E-104?
	IntentOpenFindings      Intent = "open_findings"      // What is still open?
	IntentRecentWork        Intent = "recent_work"        // What was done lately?
	IntentRecentInspections Intent = "recent_inspections" // When was it last inspected?
)

// intentPatterns are in order of precedence.
var intentPatterns = []struct {
	intent  Intent
	pattern *regexp.Regexp
}{
	{IntentHelp, regexp.MustCompile(`^(hi|hello|hey|help|thanks|thank you|ok|okay|what can (you do|i ask( you)?)|who are you)$`)},
	{IntentCodeMeaning, compileWords(`means?|meaning|stands? for|definition|define`)},
	{IntentTurbineRanking, compileWords(`(which|what|worst) (other )?(turbines?|machines?|units?)|where else`)},
	{IntentOpenFindings, compileWords(`findings?|outstanding|unresolved|unfinished|backlog|pending|overdue|follow.?ups?|left to do|` +
		`still (open|needs?|to)|needs? (doing|attention|fixing)|(anything|what|what is) open|failed (items?|checks?)|` +
		`open (tasks?|items?|issues?|work|jobs?|defects?|faults?|points?|actions?)`)},
	{IntentRecurringFaults, compileWords(`re-?(oc)?cur\w*|repeat\w*|keeps?|kept|again|over and over|(comes?|coming) back|` +
		`common\w*|frequent|regular\w*|usual\w*|typical\w*|always|constantly|chronic|persistent\w*|patterns?|trends?|tends?|prone|` +
		`top \d+|worst|biggest|weak\w* (spots?|points?|links?)|weakness\w*|(un)?reliab\w*|rank\w*|forever|continual\w*|` +
		`more than once|(several|multiple) times|all the time|(so|too) much|a lot`)},
	{IntentCount, compileWords(`how (many|often|frequently)|number of|counts?|frequency|tally`)},
	{IntentLastOccurrence, compileWords(`when (was|were|did|has|have)|^(and )?when$|how long (ago|since)|last|latest|newest|most recent(ly)?`)},
	{IntentPastFixes, compileWords(`fix\w*|(re)?solv\w*|solutions?|cured?|troubleshoot\w*|how (to|do|did|should|can)|what (do|did|should|can) \w+ (do|check|try)`)},
	// The remaining cues are weak, so they apply only when no other does.
	{IntentRecentWork, compileWords(`recent\w*|lately`)},
	{IntentRecurringFaults, compileWords(`most(ly)?|often|frequently|normally|generally|downtime|trouble|` +
		`(alarm|breakdown|code|error|failure|fault|issue|outage|problem|shutdown|stoppage)s`)},
	{IntentRecentWork, compileWords(`history|happen\w*|summar\w*|overview|going on|work(ed)?|done|reports?|status`)},
}

func compileWords(alternatives string) *regexp.Regexp {
	return regexp.MustCompile(`\b(?:` + alternatives + `)\b`)
}

// matchIntent returns "" when the phrasing has no cue.
func matchIntent(phrasing string) Intent {
	for _, candidate := range intentPatterns {
		if candidate.pattern.MatchString(phrasing) {
			return candidate.intent
		}
	}
	return ""
}

// resolveIntent sets the intent, and takes from previous what a follow-up question leaves out.
func resolveIntent(subject Subject, phrasing string, previous Subject) Subject {
	subject.Intent = matchIntent(phrasing)
	if inspectionWords.contains(subject.Topic.Text) {
		subject.Topic.Text = ""
		if subject.Intent != IntentOpenFindings {
			subject.Intent = IntentRecentInspections
		}
	}
	if !subject.Topic.IsEmpty() {
		if subject.Intent == "" {
			subject.Intent = IntentSearch
		}
		return subject
	}

	words := strings.Fields(phrasing)
	mentionsFaults := slices.ContainsFunc(words, faultWords.contains)
	refersBack := !previous.Topic.IsEmpty() && slices.ContainsFunc(words, pronouns.contains)
	isGeneral := !refersBack && (mentionsFaults || slices.ContainsFunc(words, recordWords.contains) || previous.Topic.IsEmpty())
	switch subject.Intent {
	case IntentHelp, IntentRecurringFaults, IntentOpenFindings, IntentRecentWork, IntentRecentInspections:
	case IntentPastFixes, IntentCodeMeaning, IntentCount, IntentLastOccurrence, IntentTurbineRanking:
		if isGeneral {
			subject.Intent = generalIntents[subject.Intent]
		} else {
			subject.Topic = previous.Topic
		}
	default:
		return resolveMissingIntent(subject, mentionsFaults, previous)
	}
	return subject
}

// generalIntents gives the nearest answer to a question that needs a topic and has none.
var generalIntents = map[Intent]Intent{
	IntentPastFixes:      IntentRecentWork,
	IntentLastOccurrence: IntentRecentWork,
	IntentCodeMeaning:    IntentRecurringFaults,
	IntentCount:          IntentRecurringFaults,
	IntentTurbineRanking: IntentTurbineRanking,
}

func resolveMissingIntent(subject Subject, mentionsFaults bool, previous Subject) Subject {
	changesFilter := !subject.Scope.isEmpty() || subject.Period.Label != ""
	switch {
	case mentionsFaults:
		subject.Intent = IntentRecurringFaults
	case changesFilter && previous.Intent == IntentRecurringFaults:
		// Its stored topic is the top fault of the answer, which was not part of the question.
		subject.Intent = IntentRecurringFaults
	case changesFilter && previous.Intent != "" && previous.Intent != IntentHelp && len(previous.Topic.References) == 0:
		subject.Intent, subject.Topic = previous.Intent, previous.Topic
	case !changesFilter && !previous.Topic.IsEmpty():
		subject.Intent, subject.Topic = IntentPastFixes, previous.Topic
	default:
		subject.Intent = IntentRecentWork
	}
	return subject
}
