package retrieval

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"uptower/internal/assistant/question"
	"uptower/internal/errorcode"
	"uptower/internal/history"
)

func (r *retriever) collectRecurringFaults(ctx context.Context) error {
	codeCounts, err := r.reader.CountCodes(ctx, r.filter, listLength)
	if err != nil {
		return err
	}
	var symptoms []history.Symptom
	// No symptom can displace a code that has more reports than FindSymptoms reads.
	if len(codeCounts) < listLength || codeCounts[listLength-1].ReportCount < history.SymptomReportCount {
		if symptoms, err = r.reader.FindSymptoms(ctx, r.filter, question.ListGenericWords(), listLength); err != nil {
			return err
		}
	}

	faults := convertCodeCounts(codeCounts)
	for _, symptom := range symptoms {
		reports := history.ReportCount{Count: len(symptom.ReportIDs), NewestIDs: truncateList(symptom.ReportIDs, listLength)}
		faults = append(faults, Fault{Description: symptom.Phrase, Reports: reports})
	}
	slices.SortStableFunc(faults, func(a, b Fault) int { return cmp.Compare(b.Reports.Count, a.Reports.Count) })
	r.evidence.Faults = truncateList(faults, listLength)
	if len(faults) > 0 && faults[0].Code != "" {
		faults[0].Reports, err = r.reader.CountReports(ctx, r.buildFaultFilter(faults[0]), listLength)
	}
	return err
}

func (r *retriever) collectNamedCodes(ctx context.Context) error {
	subject := r.evidence.Subject
	for _, code := range subject.Topic.ErrorCodes {
		faults, err := r.listMeanings(ctx, code)
		if err != nil {
			return err
		}
		for _, fault := range faults {
			filter := r.buildFaultFilter(fault)
			if fault.Reports, err = r.reader.CountReports(ctx, filter, listLength); err != nil {
				return err
			}
			if len(filter.TurbineIDs) > 0 && !filter.SameModel {
				filter.SameModel = true
				if fault.SameModelReports, err = r.reader.CountReports(ctx, filter, listLength); err != nil {
					return err
				}
			}
			r.evidence.Faults = append(r.evidence.Faults, fault)
		}
	}
	if subject.Intent == question.IntentTurbineRanking {
		return r.collectTurbineCounts(ctx, r.buildFaultFilter(r.evidence.Faults[0]), history.TextQuery{})
	}
	return nil
}

// listMeanings returns one fault for each model in scope that reports or catalogues the code, or
// a single fault without a description when none does.
func (r *retriever) listMeanings(ctx context.Context, code string) ([]Fault, error) {
	codeCounts, err := r.reader.CountCodes(ctx, r.buildFaultFilter(Fault{Code: code}), listLength)
	if err != nil {
		return nil, err
	}
	definitions, err := errorcode.FindDefinitions(ctx, r.tx, code, r.fleet.listModels(r.evidence.Subject.Scope))
	if err != nil {
		return nil, err
	}

	faults := convertCodeCounts(codeCounts)
	for _, definition := range definitions {
		catalogued := Fault{Code: code, Model: &definition.Model, Description: definition.Description, IsCatalogued: true}
		if index := slices.IndexFunc(faults, func(fault Fault) bool { return strings.EqualFold(*fault.Model, definition.Model) }); index >= 0 {
			faults[index] = catalogued
		} else {
			faults = append(faults, catalogued)
		}
	}
	if len(faults) == 0 {
		return []Fault{{Code: code}}, nil
	}
	return truncateList(faults, listLength), nil
}

func (r *retriever) buildFaultFilter(fault Fault) history.Filter {
	filter := r.filter
	filter.ErrorCode, filter.Model = fault.Code, fault.Model
	return filter
}

func convertCodeCounts(counts []history.CodeCount) []Fault {
	faults := make([]Fault, len(counts))
	for index, count := range counts {
		faults[index] = Fault{
			Code: count.Code, Model: &count.Model, Description: count.Description,
			Reports: history.ReportCount{Count: count.ReportCount, NewestIDs: []uuid.UUID{count.NewestReportID}},
		}
	}
	return faults
}

func truncateList[Item any](items []Item, length int) []Item {
	return items[:min(len(items), length)]
}
