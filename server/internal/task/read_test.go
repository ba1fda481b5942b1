package task_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/fieldtest"
)

func TestListPagesSeveralSitesNewestFirst(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	var expected []api.Task
	for _, taskSite := range []*fieldtest.Site{site, otherSite, site, site, otherSite} {
		site.Clock.Advance(time.Minute)
		expected = slices.Insert(expected, 0, taskSite.CreateTask())
	}

	actual := fieldtest.ListAll[api.Task](site.CreateSupervisor(site.ID, otherSite.ID), "/tasks?limit=2")

	require.Equal(t, expected, actual)
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	otherSite.CreateTask(removeAssignee)
	assigned, unassigned := site.CreateTask(), site.CreateTask(removeAssignee)
	cases := []struct {
		name, query string
		expected    []api.Task
	}{
		{"pages of tasks created at one instant", "limit=1", []api.Task{assigned, unassigned}},
		{"status", "status=new", []api.Task{unassigned}},
		{"assignee", "assignee_id=" + site.Technician.ID.String(), []api.Task{assigned}},
		{"another site", "site_id=" + otherSite.ID.String(), nil},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			require.ElementsMatch(t, testCase.expected, fieldtest.ListAll[api.Task](site.Colleague.WithTest(t), "/tasks?"+testCase.query))
		})
	}
}
