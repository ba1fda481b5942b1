// Package retrieval finds the records and counts that answer a question. It reads records only
// through history.Reader, which has neither drafts nor other sites.
package retrieval

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/assistant/question"
	"uptower/internal/history"
	"uptower/internal/problem"
)

// listLength is the most entries in each list of the evidence.
const listLength = 5

// Input is one question in its conversation.
type Input struct {
	Question  string
	TurbineID *uuid.UUID
	Previous  question.Subject
	Now       time.Time
}

type retriever struct {
	tx           pgx.Tx
	reader       history.Reader
	fleet        fleet
	questionText string
	// filter selects the reports and inspections within the subject's scope and period.
	filter   history.Filter
	evidence Evidence
}

// Retrieve analyses the question and collects its evidence. tx must have one snapshot, so that
// the counts and the records agree.
func Retrieve(ctx context.Context, tx pgx.Tx, caller access.Caller, input Input) (Evidence, error) {
	fleet, err := loadFleet(ctx, tx, caller)
	if err != nil {
		return Evidence{}, err
	}
	r := &retriever{tx: tx, reader: history.NewReader(tx, caller), fleet: fleet, questionText: input.Question}
	if err := r.analyzeQuestion(ctx, input); err != nil {
		return Evidence{}, err
	}
	for _, collect := range []func(context.Context) error{r.collectForSubject, r.collectRecentWork, r.loadRecords} {
		if err := collect(ctx); err != nil {
			return Evidence{}, err
		}
	}
	return r.evidence, nil
}

func (r *retriever) analyzeQuestion(ctx context.Context, input Input) (err error) {
	questionContext := question.Context{Turbines: r.fleet.turbines, Previous: input.Previous}
	if input.TurbineID != nil {
		if questionContext.SelectedTurbine = r.fleet.turbinesByID[*input.TurbineID]; questionContext.SelectedTurbine == nil {
			return problem.NotFound("turbine")
		}
	}
	if questionContext.Now, err = r.fleet.convertToSiteTime(input.Now, questionContext.SelectedTurbine); err != nil {
		return err
	}
	if questionContext.KnownCodes, err = r.reader.ListKnownCodes(ctx, question.ListCodeCandidates(input.Question)); err != nil {
		return err
	}

	subject := question.Analyze(input.Question, questionContext)
	r.evidence = Evidence{Subject: subject, Location: r.fleet.formatLocation(subject.Scope), Now: questionContext.Now}
	r.filter = history.Filter{
		SiteID: subject.Scope.SiteID, TurbineIDs: subject.Scope.TurbineIDs, SameModel: subject.Scope.Elsewhere,
		StartDate: subject.Period.StartDate, EndDate: subject.Period.EndDate,
		Types: []api.HistoryType{api.HistoryTypeReport, api.HistoryTypeInspection},
	}
	return nil
}

func (r *retriever) collectForSubject(ctx context.Context) error {
	subject := r.evidence.Subject
	switch {
	case len(subject.Topic.References) > 0:
		return r.collectReferences(ctx)
	case subject.Intent == question.IntentOpenFindings:
		return r.collectOpenWork(ctx)
	case len(subject.Topic.ErrorCodes) > 0:
		return r.collectNamedCodes(ctx)
	case subject.Topic.Text != "":
		return r.collectTextMatches(ctx)
	case subject.Intent == question.IntentTurbineRanking:
		return r.collectTurbineCounts(ctx, r.filter, history.TextQuery{})
	case subject.Intent == question.IntentRecurringFaults:
		return r.collectRecurringFaults(ctx)
	default:
		return nil
	}
}

func (r *retriever) collectReferences(ctx context.Context) error {
	for _, reference := range r.evidence.Subject.Topic.References {
		ids, err := r.reader.FindReference(ctx, reference)
		if err != nil {
			return err
		}
		r.evidence.ReferencedIDs = append(r.evidence.ReferencedIDs, ids...)
	}
	return nil
}

func (r *retriever) collectOpenWork(ctx context.Context) (err error) {
	if r.evidence.Findings, err = r.reader.ListOpenFindings(ctx, r.filter, listLength); err != nil {
		return err
	}
	taskFilter := r.filter.WithTypes(api.HistoryTypeTask)
	taskFilter.Unfinished = true
	counts, err := r.reader.CountByTurbine(ctx, taskFilter, history.TextQuery{})
	if err != nil {
		return err
	}
	tasks, err := r.reader.ListNewest(ctx, taskFilter, listLength)
	r.evidence.OpenTaskIDs, r.evidence.OpenTaskCount = history.ListIDs(tasks), history.SumEntryCounts(counts)
	return err
}

func (r *retriever) collectTurbineCounts(ctx context.Context, filter history.Filter, query history.TextQuery) error {
	counts, err := r.reader.CountByTurbine(ctx, filter.WithTypes(api.HistoryTypeReport), query)
	for _, count := range counts {
		r.evidence.TurbineCounts = append(r.evidence.TurbineCounts,
			TurbineCount{TurbineName: r.fleet.formatTurbineName(count.TurbineID), ReportCount: count.EntryCount})
	}
	return err
}

func (r *retriever) collectRecentWork(ctx context.Context) error {
	filter := r.filter
	switch r.evidence.Subject.Intent {
	case question.IntentRecurringFaults:
		filter = filter.WithTypes(api.HistoryTypeReport)
	case question.IntentRecentInspections:
		filter = filter.WithTypes(api.HistoryTypeInspection)
	default:
	}
	items, err := r.reader.ListNewest(ctx, filter, listLength)
	r.evidence.RecentIDs = history.ListIDs(items)
	return err
}

func (r *retriever) loadRecords(ctx context.Context) error {
	details, err := r.reader.GetDetails(ctx, r.evidence.ListRecordIDs())
	if err != nil {
		return err
	}
	r.evidence.Records = make(map[uuid.UUID]Record, len(details))
	for id, detail := range details {
		turbine := r.fleet.turbinesByID[detail.TurbineID]
		localTime, err := r.fleet.convertToSiteTime(detail.OccurredAt, turbine)
		if err != nil {
			return err
		}
		r.evidence.Records[id] = Record{Detail: detail, TurbineName: r.fleet.formatTurbineName(turbine.ID), Model: turbine.Model, LocalTime: localTime}
	}
	return nil
}
