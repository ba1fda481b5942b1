package template_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestPublishingAddsAVersionAndKeepsThePreviousOne(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	first := site.CreateTemplate()
	draft := site.CreateTemplate(followVersion(first), leaveUnpublished)

	second := apitest.Decode[api.ChecklistTemplate](publishVersion(site.Supervisor, draft), http.StatusOK)

	require.Equal(t, 2, second.Version)
	require.Equal(t, []api.ChecklistTemplate{first, second}, fieldtest.ListAll[api.ChecklistTemplate](site.Technician, "/templates?limit=1"))
}

func TestPublishedVersionIsSharedByEverySite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()

	version := site.CreateTemplate()

	require.Equal(t, []api.ChecklistTemplate{version}, fieldtest.ListAll[api.ChecklistTemplate](otherSite.Technician, "/templates?limit=1"))
}

func TestPublishedVersionIsImmutable(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	version := site.CreateTemplate()

	publishVersion(site.Supervisor, version).RequireProblem(http.StatusConflict, "template_published")
	site.Supervisor.Delete(buildPath(version)).RequireProblem(http.StatusConflict, "template_published")
}

func TestConcurrentEditorsCreateOneUnpublishedVersion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	first := site.CreateTemplate()

	responses := fieldtest.SendConcurrently(3, func(int) *apitest.Response {
		return site.Supervisor.Post("/templates", fieldtest.BuildTemplate(followVersion(first), leaveUnpublished))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 2}, fieldtest.CountStatuses(responses))
}

func TestUnpublishedVersionCanBeDeleted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateTemplate(leaveUnpublished)

	site.Supervisor.Delete(buildPath(draft)).RequireStatus(http.StatusNoContent)

	site.Supervisor.Get(buildPath(draft)).RequireStatus(http.StatusNotFound)
}

func TestUnpublishedVersionIsHiddenFromTechnicians(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateTemplate(leaveUnpublished)

	site.Technician.Get(buildPath(draft)).RequireStatus(http.StatusNotFound)
	require.Empty(t, fieldtest.ListAll[api.ChecklistTemplate](site.Technician, "/templates?limit=10"))
}

func TestTechnicianCannotChangeTemplates(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	version := site.CreateTemplate()

	site.Technician.Post("/templates", fieldtest.BuildTemplate()).RequireStatus(http.StatusForbidden)
	publishVersion(site.Technician, version).RequireStatus(http.StatusForbidden)
	site.Technician.Put(buildPath(version)+"/archived", api.TemplateArchiveInput{Archived: true}).RequireStatus(http.StatusForbidden)
}

func TestArchivingAppliesToEveryVersionOfOneTemplate(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	first, unrelated := site.CreateTemplate(), site.CreateTemplate()
	second := site.CreateTemplate(followVersion(first))

	site.Supervisor.Put(buildPath(second)+"/archived", api.TemplateArchiveInput{Archived: true}).RequireStatus(http.StatusOK)

	require.True(t, fieldtest.GetRecord[api.ChecklistTemplate](site.Technician, "/templates", first.ID).Archived)
	require.False(t, fieldtest.GetRecord[api.ChecklistTemplate](site.Technician, "/templates", unrelated.ID).Archived)
}

func TestInvalidTemplateIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cases := []struct {
		expectedField, expectedCode string
		change                      func(*api.TemplateCreate)
	}{
		{"name", "required", func(input *api.TemplateCreate) { input.Name = " " }},
		{"template_id", "unavailable", func(input *api.TemplateCreate) { input.TemplateID = new(uuid.New()) }},
		{"sections", "required", func(input *api.TemplateCreate) { input.Sections = []api.ChecklistSection{} }},
		{"sections.0.items.0.text", "required", func(input *api.TemplateCreate) { input.Sections[0].Items[0].Text = " " }},
		{"sections.0.items.1.key", "duplicate", func(input *api.TemplateCreate) { input.Sections[0].Items[1].Key = "bolts" }},
		{"sections.0.items.1.reading.maximum", "below_minimum", func(input *api.TemplateCreate) {
			input.Sections[0].Items[1].Reading.Maximum = new(100.0)
		}},
		{"sections", "too_many", func(input *api.TemplateCreate) {
			input.Sections = append(input.Sections, api.ChecklistSection{Title: "Hub", Items: slices.Repeat(input.Sections[0].Items, 1000)})
		}},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedField+" "+testCase.expectedCode, func(t *testing.T) {
			response := site.Supervisor.WithTest(t).Post("/templates", fieldtest.BuildTemplate(testCase.change))

			response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
}

func buildPath(version api.ChecklistTemplate) string {
	return "/templates/" + version.ID.String()
}

func publishVersion(client *apitest.Client, version api.ChecklistTemplate) *apitest.Response {
	return client.Put(buildPath(version), api.TemplateFields{Name: "Annual service", Sections: version.Sections, Published: true})
}

func followVersion(previous api.ChecklistTemplate) func(*api.TemplateCreate) {
	return func(input *api.TemplateCreate) { input.TemplateID = &previous.TemplateID }
}

func leaveUnpublished(input *api.TemplateCreate) {
	input.Published = false
}
