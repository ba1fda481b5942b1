package fieldtest

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
)

// Repair describes a submitted report by what searches and counts look at.
type Repair struct {
	// Turbine defaults to the site's.
	Turbine api.Turbine
	DaysAgo int
	// Code is empty for a report without one.
	Code     string
	Problem  string
	Solution string
}

// CreateRepair submits the report as Technician, and returns its ID.
func (s *Site) CreateRepair(repair Repair) uuid.UUID {
	s.t.Helper()
	return s.CreateReport(func(input *api.ReportCreate) {
		input.TurbineID = cmp.Or(repair.Turbine.ID, s.Turbine.ID)
		input.StartedAt = s.Clock.Now().AddDate(0, 0, -repair.DaysAgo)
		input.Problem, input.Solution = repair.Problem, cmp.Or(repair.Solution, "Reset")
		input.ErrorCodes = []string{repair.Code}
		if repair.Code == "" {
			input.ErrorCodes, input.NoErrorCode = []string{}, true
		}
	}).ID
}

// CreateTurbineOfModel is CreateTurbine for another model than the default.
func (s *Site) CreateTurbineOfModel(tag, model string) api.Turbine {
	s.t.Helper()
	input := api.TurbineCreate{ID: uuid.New(), SiteID: s.ID, Tag: tag, Model: model}
	return apitest.Decode[api.Turbine](s.Supervisor.Post("/turbines", input), http.StatusCreated)
}

// DefineErrorCode adds a catalogue entry as Supervisor.
func (s *Site) DefineErrorCode(model, code, description string) api.ErrorCodeDefinition {
	s.t.Helper()
	input := api.ErrorCodeDefinition{ID: uuid.New(), Model: model, Code: code, Description: description}
	return apitest.Decode[api.ErrorCodeDefinition](s.Supervisor.Post("/error-codes", input), http.StatusCreated)
}
