package history_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func getStatistics(site *fieldtest.Site) api.TurbineStatistics {
	return apitest.Decode[api.TurbineStatistics](site.Technician.Get("/turbines/"+site.Turbine.ID.String()+"/statistics"), http.StatusOK)
}

func getPastFixes(site *fieldtest.Site, turbine api.Turbine) (int, []uuid.UUID) {
	fixes := apitest.Decode[api.PastFixes](site.Technician.Get("/turbines/"+turbine.ID.String()+"/past-fixes?error_code=e-104"), http.StatusOK)
	var reportIDs []uuid.UUID
	for _, report := range fixes.Items {
		reportIDs = append(reportIDs, report.ID)
	}
	return fixes.ReportCount, reportIDs
}

func TestCountsCodesOfTheLastTwelveMonths(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.DefineErrorCode("MM92", "E-311", "Gear oil pressure low")
	for _, repair := range []fieldtest.Repair{
		{Code: "E-311"}, {Code: "E-311", DaysAgo: 300}, {Code: "E-311", DaysAgo: 400},
		{Code: "E-311", Turbine: site.CreateTurbine("T-02")}, {Code: "77", Problem: "Door open"},
	} {
		site.CreateRepair(repair)
	}

	statistics := getStatistics(site)

	require.Equal(t, []api.ErrorCodeCount{
		{Code: "E-311", Description: "Gear oil pressure low", ReportCount: 2},
		{Code: "77", Description: "Door open", ReportCount: 1},
	}, statistics.ErrorCodeCounts)
	require.Equal(t, site.Clock.Now().AddDate(-1, 0, 0), *statistics.CountedSince)
	require.Equal(t, 4, statistics.HistoryCount)
}

func TestCountsAllTimeWhenTwelveMonthsHaveNoCode(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateRepair(fieldtest.Repair{Code: "710", Problem: "Battery test", DaysAgo: 2000})

	statistics := getStatistics(site)

	require.Equal(t, []api.ErrorCodeCount{{Code: "710", Description: "Battery test", ReportCount: 1}}, statistics.ErrorCodeCounts)
	require.Nil(t, statistics.CountedSince)
}

func TestPlotsReadingsOfEveryVersionThatHasTheNewestUnit(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	var templateID *uuid.UUID
	for index, unit := range []string{"psi", "bar", "bar"} {
		template := site.CreateTemplate(func(input *api.TemplateCreate) {
			input.TemplateID, input.Sections[0].Items[1].Reading.Unit = templateID, unit
		})
		templateID = &template.TemplateID
		result := fieldtest.BuildResult("pressure", api.ItemResultPass)
		result.Reading = new(180.5 - float64(index))
		site.Clock.Advance(time.Minute)
		site.CreateInspection(template, func(input *api.InspectionCreate) { input.Results = append(input.Results, result) })
	}

	series := getStatistics(site).ReadingSeries

	require.Len(t, series, 1)
	require.Equal(t, api.ReadingLimits{Unit: "bar", Minimum: new(160.0), Maximum: new(200.0)}, series[0].Limits)
	require.Len(t, series[0].Points, 2)
	require.Equal(t, []float64{179.5, 178.5}, []float64{series[0].Points[0].Value, series[0].Points[1].Value})
}

func TestListsFixesOnTheTurbineBeforeThoseOnItsModel(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	sameModelTurbine := site.CreateTurbineOfModel("T-02", "mm92")
	expectedIDs := []uuid.UUID{site.CreateRepair(fieldtest.Repair{Code: "E-104", DaysAgo: 500})}
	for daysAgo := range 5 {
		expectedIDs = append(expectedIDs, site.CreateRepair(fieldtest.Repair{Code: "E-104", DaysAgo: daysAgo, Turbine: sameModelTurbine}))
	}

	reportCount, actualIDs := getPastFixes(site, site.Turbine)

	require.Equal(t, 6, reportCount)
	require.Equal(t, expectedIDs[:5], actualIDs)
}

func TestPastFixesExcludeOtherModelsOtherSitesAndDrafts(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateRepair(fieldtest.Repair{Code: "E-104", Turbine: site.CreateTurbineOfModel("T-02", "V90")})
	site.CreateOtherSite().CreateReport()
	site.CreateDraftReport()

	reportCount, reportIDs := getPastFixes(site, site.Turbine)

	require.Zero(t, reportCount)
	require.Empty(t, reportIDs)
}

func TestTurbinesOfUnknownModelShareNoFixes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateRepair(fieldtest.Repair{Code: "E-104", Turbine: site.CreateTurbineOfModel("T-02", "")})

	_, reportIDs := getPastFixes(site, site.CreateTurbineOfModel("T-03", ""))

	require.Empty(t, reportIDs)
}
