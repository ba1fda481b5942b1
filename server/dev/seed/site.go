package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/daylog"
	"uptower/internal/notice"
	"uptower/internal/sitetime"
	"uptower/internal/turbine"
)

const (
	historyDayCount = 930
	shiftStartHour  = 7
	// todayDuration is how far back the work of today reaches.
	todayDuration = 4 * time.Hour
)

type siteLayout struct {
	name, timezone, model, tagFormat string
	turbineCount, firstSerial        int
	crewNames                        []string
}

// site collects the steps of one wind farm. Turbines are identified by number, from 1.
type site struct {
	siteLayout
	id      uuid.UUID
	content *content
	// now is in the site's timezone.
	now         time.Time
	random      *rand.Rand
	crews       []api.Crew
	supervisor  access.Caller
	technicians []access.Caller
	turbineIDs  map[int]uuid.UUID
	// jobCounts maps a number of days ago to the number of technicians who had a job that day.
	jobCounts map[int]int
	steps     []step
}

func newSite(layout siteLayout, content *content, now time.Time) (*site, error) {
	location, err := time.LoadLocation(layout.timezone)
	if err != nil {
		return nil, err
	}
	s := &site{
		siteLayout: layout, id: uuid.New(), content: content, now: now.In(location),
		random:     rand.New(rand.NewPCG(uint64(layout.firstSerial), 0)),
		turbineIDs: map[int]uuid.UUID{}, jobCounts: map[int]int{},
	}
	for _, name := range layout.crewNames {
		s.crews = append(s.crews, api.Crew{ID: uuid.New(), Name: name, SiteID: s.id})
	}
	return s, nil
}

func (s *site) addStep(at time.Time, write writeFunc) {
	s.steps = append(s.steps, step{at: at, write: write})
}

func (s *site) getShiftStart(daysAgo int) time.Time {
	return time.Date(s.now.Year(), s.now.Month(), s.now.Day()-daysAgo, shiftStartHour, 0, 0, 0, s.now.Location())
}

// getTimeToday compresses minutesAgo soon after midnight, so that the result is always today.
func (s *site) getTimeToday(minutesAgo int) time.Time {
	midnight := time.Date(s.now.Year(), s.now.Month(), s.now.Day(), 0, 0, 0, 0, s.now.Location())
	scale := min(1, float64(s.now.Sub(midnight))/float64(todayDuration))
	return s.now.Add(-time.Duration(scale * float64(minutesAgo) * float64(time.Minute)))
}

func (s *site) getDate(at time.Time) api.CalendarDate {
	return api.CalendarDate{Time: sitetime.ConvertToDate(at, s.now.Location())}
}

func addMinutes(at time.Time, minutes int) time.Time {
	return at.Add(time.Duration(minutes) * time.Minute)
}

func (s *site) listCodes(fault fault) []string {
	if code, hasCode := fault.Codes[s.model]; hasCode {
		return []string{code}
	}
	return []string{}
}

func (s *site) addTurbines() {
	for number := 1; number <= s.turbineCount; number++ {
		s.turbineIDs[number] = uuid.New()
		input := api.TurbineCreate{
			ID: s.turbineIDs[number], SiteID: s.id, Tag: fmt.Sprintf(s.tagFormat, number),
			Model: s.model, Serial: strconv.Itoa(s.firstSerial + number - 1),
		}
		s.addStep(s.getShiftStart(historyDayCount), func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
			return turbine.Create(ctx, tx, s.supervisor, input)
		})
	}
}

func (s *site) setTurbineStatus(number int, status api.TurbineStatus, at time.Time) {
	s.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return turbine.SetStatus(ctx, tx, s.supervisor, s.turbineIDs[number], api.TurbineStatusUpdate{Status: status}, at)
	})
}

// addDayLogEntry takes 0 as turbineNumber for an entry without a turbine.
func (s *site) addDayLogEntry(author access.Caller, start, end time.Time, category api.DayLogCategory, turbineNumber int, note string) {
	input := api.DayLogEntryCreate{
		ID: uuid.New(), SiteID: s.id, Date: s.getDate(start), Time: start.Format("15:04"),
		EndTime: new(end.Format("15:04")), Category: category, Note: note,
	}
	if turbineNumber != 0 {
		input.TurbineID = new(s.turbineIDs[turbineNumber])
	}
	s.addStep(end, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return daylog.Create(ctx, tx, author, input, end)
	})
}

func (s *site) addNotice(kind api.NoticeKind, text string, at time.Time, readers []access.Caller) uuid.UUID {
	id := uuid.New()
	s.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return notice.Create(ctx, tx, s.supervisor, api.NoticeCreate{ID: id, SiteID: s.id, Kind: kind, Text: text}, at)
	})
	for _, reader := range readers {
		s.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
			return notice.Acknowledge(ctx, tx, reader, id, api.TimedAction{}, at)
		})
	}
	return id
}

func (s *site) clearNotice(id uuid.UUID, at time.Time) {
	s.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return notice.Clear(ctx, tx, s.supervisor, id, api.TimedAction{}, at)
	})
}
