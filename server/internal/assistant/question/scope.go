package question

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
)

// maxNameTokenCount is the longest tag or site name that is recognised, in words.
const maxNameTokenCount = 6

// Turbine is a turbine that a question can name.
type Turbine struct {
	ID       uuid.UUID
	Tag      string
	Model    string
	SiteID   uuid.UUID
	SiteName string
	Timezone string
}

// Scope is where a question looks. The zero value is all of the caller's sites.
type Scope struct {
	SiteID     *uuid.UUID  `json:"site_id,omitempty"`
	TurbineIDs []uuid.UUID `json:"turbine_ids,omitempty"`
	// Elsewhere selects the other turbines of the same model as TurbineIDs.
	Elsewhere bool `json:"elsewhere,omitempty"`
}

func (s Scope) isEmpty() bool {
	return s.SiteID == nil && len(s.TurbineIDs) == 0
}

var (
	namePartPattern      = regexp.MustCompile(`\pL+|\d+`)
	turbineNumberPattern = regexp.MustCompile(`\b(?:turbine|wtg|unit|machine) (?:number |no )?0*(\d+)\b`)
	tagNumberPattern     = regexp.MustCompile(`0*(\d+)$`)
	followUpPattern      = compileWords(`^(and|also|what about|how about)|it|its|that one|there$|same`)
	herePattern          = compileWords(`here|this (turbine|one|machine|unit)`)
	elsewherePattern     = compileWords(`elsewhere|(anywhere|anyone|somewhere) else|(other|another) (turbines?|machines?|units?)`)
	everywherePattern    = compileWords(`fleet|everywhere|(the|whole|entire) (site|wind farm)|(all|any|every) (the |my |our )?(turbines?|sites?)`)
)

// normalizeName makes "T-07", "t 7" and "T7" equal, and "Süd-07" equal to "sud 7". A separator
// follows each number, so that "1-11" and "11-1" stay different.
func normalizeName(name string) string {
	var key strings.Builder
	for _, part := range namePartPattern.FindAllString(norm.NFD.String(strings.ToLower(name)), -1) {
		if hasDigit(part) {
			part = strings.TrimLeft(part, "0") + "."
		}
		key.WriteString(part)
	}
	return key.String()
}

// extractScope finds the turbines and the site that the tokens name, longest name first.
func extractScope(tokens []string, context Context) (Scope, []string) {
	turbinesByTag, siteIDsByName := indexNames(context.Turbines)
	var scope Scope
	var namedTurbines []Turbine
	var otherTokens []string
	for len(tokens) > 0 {
		length := min(len(tokens), maxNameTokenCount)
		for ; length > 0; length-- {
			typedName := strings.Join(tokens[:length], " ")
			name := normalizeName(typedName)
			if turbines, isTag := turbinesByTag[name]; isTag {
				namedTurbines = append(namedTurbines, preferTurbines(turbines, func(turbine Turbine) bool { return strings.EqualFold(turbine.Tag, typedName) })...)
				break
			}
			if siteID, isSite := siteIDsByName[name]; isSite {
				scope.SiteID = &siteID
				break
			}
		}
		if length == 0 {
			otherTokens = append(otherTokens, tokens[0])
		}
		tokens = tokens[max(length, 1):]
	}

	numberedTurbines, otherTokens := extractNumberedTurbines(otherTokens, context.Turbines)
	scope.TurbineIDs = selectTurbineIDs(append(namedTurbines, numberedTurbines...), scope.SiteID, context.SelectedTurbine)
	if len(scope.TurbineIDs) > 0 {
		scope.SiteID = nil
	}
	return scope, otherTokens
}

// indexNames leaves out a tag such as "7" or "A", which would match ordinary text.
func indexNames(turbines []Turbine) (map[string][]Turbine, map[string]uuid.UUID) {
	turbinesByTag, siteNames := map[string][]Turbine{}, map[uuid.UUID]string{}
	for _, turbine := range turbines {
		if len(turbine.Tag) > 1 && !numberPattern.MatchString(turbine.Tag) {
			tag := normalizeName(turbine.Tag)
			turbinesByTag[tag] = append(turbinesByTag[tag], turbine)
		}
		siteNames[turbine.SiteID] = turbine.SiteName
	}
	siteIDsByName := map[string]uuid.UUID{}
	for siteID, name := range siteNames {
		siteIDsByName[normalizeName(name)] = siteID
	}
	return turbinesByTag, siteIDsByName
}

// extractNumberedTurbines reads "turbine 7" as the turbines whose tag ends in that number.
func extractNumberedTurbines(tokens []string, turbines []Turbine) ([]Turbine, []string) {
	matches, otherTokens := removeMatches(tokens, turbineNumberPattern)
	var numberedTurbines []Turbine
	for _, match := range matches {
		for _, turbine := range turbines {
			if number := tagNumberPattern.FindStringSubmatch(turbine.Tag); number != nil && number[1] == match[1] {
				numberedTurbines = append(numberedTurbines, turbine)
			}
		}
	}
	if len(numberedTurbines) == 0 {
		return nil, tokens
	}
	return numberedTurbines, otherTokens
}

// selectTurbineIDs prefers the named site, then the selected turbine's, because sites reuse tags.
func selectTurbineIDs(turbines []Turbine, siteID *uuid.UUID, selected *Turbine) []uuid.UUID {
	if siteID == nil && selected != nil {
		siteID = &selected.SiteID
	}
	isAtSite := func(turbine Turbine) bool { return siteID != nil && turbine.SiteID == *siteID }
	var turbineIDs []uuid.UUID
	for _, turbine := range preferTurbines(turbines, isAtSite) {
		if !slices.Contains(turbineIDs, turbine.ID) {
			turbineIDs = append(turbineIDs, turbine.ID)
		}
	}
	return turbineIDs
}

// preferTurbines returns the preferred turbines, or all of them when none is.
func preferTurbines(turbines []Turbine, isPreferred func(Turbine) bool) []Turbine {
	if !slices.ContainsFunc(turbines, isPreferred) {
		return turbines
	}
	return slices.DeleteFunc(slices.Clone(turbines), func(turbine Turbine) bool { return !isPreferred(turbine) })
}

// resolveScope completes the scope of a question that names neither a turbine nor a site. In a
// conversation about one turbine, only a question that inherits its topic stays on another one.
func resolveScope(subject Subject, phrasing string, hasOwnTopic bool, context Context) Scope {
	scope := subject.Scope
	inheritsTopic := !hasOwnTopic && !subject.Topic.IsEmpty()
	switch {
	case !scope.isEmpty():
	case everywherePattern.MatchString(phrasing) || subject.Intent == IntentTurbineRanking:
		return Scope{}
	case context.SelectedTurbine != nil && (!inheritsTopic || herePattern.MatchString(phrasing)):
		scope.TurbineIDs = []uuid.UUID{context.SelectedTurbine.ID}
	case !hasOwnTopic || followUpPattern.MatchString(phrasing):
		scope = context.Previous.Scope
	}
	scope.Elsewhere = len(scope.TurbineIDs) > 0 && (elsewherePattern.MatchString(phrasing) || (scope.Elsewhere && inheritsTopic))
	return scope
}
