package inspection_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/fieldtest"
)

func TestSubmittedReadingReachesDevicesWithItsTurbine(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate()
	site.CreateInspection(template, addReading(170))
	cursor := site.PullChanges(site.Colleague, "").Cursor
	site.Clock.Advance(time.Hour)

	site.CreateInspection(template, addReading(181.5))

	expected := api.LatestReading{TemplateID: template.TemplateID, ItemKey: "pressure", Value: 181.5, Unit: "bar", RecordedAt: site.Clock.Now()}
	require.Equal(t, []api.LatestReading{expected}, site.PullChanges(site.Colleague, cursor).Turbines[0].LatestReadings)
}

func TestDraftsAndLateArrivalsDoNotReplaceTheLatestReading(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate()
	site.CreateInspection(template, addReading(170))

	site.CreateInspection(template, addReading(180), func(input *api.InspectionCreate) { input.Status = api.SubmissionStatusDraft })
	site.CreateInspection(template, addReading(190), func(input *api.InspectionCreate) { input.OccurredAt = new(site.Clock.Now().Add(-time.Hour)) })

	turbine := fieldtest.GetRecord[api.Turbine](site.Colleague, "/turbines", site.Turbine.ID)
	require.InDelta(t, 170, turbine.LatestReadings[0].Value, 0)
}

func addReading(value float64) func(*api.InspectionCreate) {
	return func(input *api.InspectionCreate) {
		result := fieldtest.BuildResult("pressure", api.ItemResultPass)
		result.Reading = &value
		input.Results = append(input.Results, result)
	}
}
