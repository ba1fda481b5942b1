//go:build load

package systemtest

// readKind selects the target of a readCase.
type readKind int

const (
	// listRead must not slow down as the history grows.
	listRead readKind = iota
	// searchRead must stay under a fixed latency.
	searchRead
	// aggregateRead has no target, because its result covers a whole history.
	aggregateRead
)

// callerScope is the number of sites that the caller has.
type callerScope string

const (
	oneSite  callerScope = "1 site"
	allSites callerScope = "100 sites"
)

var (
	oneSiteOnly = []callerScope{oneSite}
	bothScopes  = []callerScope{oneSite, allSites}
)

// readCase is a request on the generated sites. Each placeholder gets a random value.
type readCase struct {
	kind   readKind
	scopes []callerScope
	// template is a path, or else a question for the assistant.
	template string
}

var readCases = []readCase{
	{listRead, bothScopes, "/history"},
	{listRead, bothScopes, "/history?turbine_id={turbine}&limit=20"},
	{listRead, bothScopes, "/history?type=report"},
	{listRead, bothScopes, "/history?type=task"},
	{listRead, bothScopes, "/history?type=inspection&limit=20"},
	{listRead, bothScopes, "/history?awaiting_review=true"},
	{listRead, bothScopes, "/history?end_date={date}"},
	{listRead, bothScopes, "/history?error_code=E-100"},
	{listRead, bothScopes, "/history?error_code={code}"},
	{listRead, bothScopes, "/tasks"},
	{listRead, bothScopes, "/tasks?status=in_progress"},
	{listRead, bothScopes, "/turbines"},
	{listRead, bothScopes, "/users"},
	{listRead, bothScopes, "/reference-data"},
	{listRead, oneSiteOnly, "/day-logs?user_id={technician}&date={date}"},
	{listRead, oneSiteOnly, "/sync/changes?site_id={site}"},
	{listRead, oneSiteOnly, "/sync/changes?site_id={site}&cursor={earlier_cursor}"},
	{listRead, oneSiteOnly, "/sync/changes?site_id={site}&cursor={current_cursor}"},

	{searchRead, bothScopes, "/history?search_text={words}"},
	{searchRead, bothScopes, "/history?search_text=gbox+oil+presure"},
	{searchRead, bothScopes, "{words}"},
	{searchRead, bothScopes, "What fixed E-100?"},
	{searchRead, bothScopes, "What fixed {code} on T-007?"},
	{searchRead, bothScopes, "What keeps failing on T-007?"},
	{searchRead, bothScopes, "What keeps failing across the fleet?"},
	{searchRead, bothScopes, "What kept failing across the fleet last year?"},
	{searchRead, bothScopes, "Which turbines have the most faults?"},
	{searchRead, bothScopes, "How often has the fleet had {words}?"},
	{searchRead, bothScopes, "How often has the fleet had pitch battery?"},
	{searchRead, bothScopes, "What is still open across the fleet?"},

	{aggregateRead, bothScopes, "/turbines/{turbine}/statistics"},
	{aggregateRead, bothScopes, "/turbines/{turbine}/past-fixes?error_code=E-100"},
	{aggregateRead, oneSiteOnly, "/history/csv"},
}
