package planning_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"uptower/api"
	"uptower/internal/fieldtest"
	"uptower/internal/planning"
)

func TestTasksAppear14DaysAheadAtTheSitesMidnight(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.SetTimezone("Pacific/Auckland")
	createPlan(site, buildPlan(site, "2026-07-15", monthly))
	siteMidnight := time.Date(2026, time.June, 30, 12, 0, 0, 0, time.UTC)

	site.Clock.Set(siteMidnight.Add(-time.Minute))
	site.RunJobs()
	require.Zero(t, site.CountRows("tasks"))

	site.Clock.Set(siteMidnight)
	site.RunJobs()
	require.Equal(t, 1, site.CountRows("tasks"))
}

func TestConcurrentJobRunsIssueAnOccurrenceOnce(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	createPlan(site, buildPlan(site, "2026-07-15", monthly))

	var runs errgroup.Group
	for range 4 {
		runs.Go(func() error { return planning.IssueDueTasks(t.Context(), site.Pool, parseDate("2026-07-10").Time) })
	}

	require.NoError(t, runs.Wait())
	require.Equal(t, []string{"2026-07-15"}, listDueDates(site))
}

func TestJobCatchesUpAfterDowntimeWithOneNotification(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	createPlan(site, buildPlan(site, "2026-10-05", &api.Recurrence{Interval: 3, Unit: api.RecurrenceUnitWeek}))

	runJobsOn(site, "2026-11-10")

	require.Equal(t, []string{"2026-10-05", "2026-10-26", "2026-11-16"}, listDueDates(site))
	require.Len(t, site.ListNotificationKinds(site.Technician), 1)
}

func TestMonthlyPlanReturnsToThe31stAfterShorterMonths(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	createPlan(site, buildPlan(site, "2027-12-31", monthly))

	runJobsOn(site, "2028-04-30")

	require.Equal(t, []string{"2027-12-31", "2028-01-31", "2028-02-29", "2028-03-31", "2028-04-30"}, listDueDates(site))
}

func TestEditDuringAShorterMonthKeepsThePlannedDay(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	createPlan(site, buildPlan(site, "2027-01-31", monthly))
	runJobsOn(site, "2027-01-31")
	plan := fieldtest.ListAll[api.ServicePlan](site.Supervisor, "/service-plans?limit=1")[0]

	site.Supervisor.Put(buildPath(plan), plan).RequireStatus(http.StatusOK)
	runJobsOn(site, "2027-03-31")

	require.Equal(t, []string{"2027-01-31", "2027-02-28", "2027-03-31"}, listDueDates(site))
}

func TestLaterOccurrenceUsesTheNewestPublishedTemplateVersion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	first, plan := site.CreateTemplate(), buildPlan(site, "2026-07-15", monthly)
	plan.TemplateVersionID = &first.ID
	createPlan(site, plan)
	second := site.CreateTemplate(func(input *api.TemplateCreate) { input.TemplateID = &first.TemplateID })
	site.CreateTemplate(func(input *api.TemplateCreate) { input.TemplateID, input.Published = &first.TemplateID, false })

	runJobsOn(site, "2026-07-10")

	require.Equal(t, &second.ID, site.PullChanges(site.Supervisor, "").Tasks[0].TemplateVersionID)
}

func TestOccurrenceIsUnassignedOnceItsAssigneeHasLeft(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	plan := buildPlan(site, "2026-07-15", monthly)
	plan.AssigneeID = &site.CreateTechnician(site.ID).ID
	createPlan(site, plan)
	site.Exec("UPDATE users SET active = false WHERE id = $1", plan.AssigneeID)

	runJobsOn(site, "2026-07-10")

	require.Equal(t, api.TaskStatusNew, site.PullChanges(site.Supervisor, "").Tasks[0].Status)
}

func runJobsOn(site *fieldtest.Site, date string) {
	site.SetTime(parseDate(date).Add(12 * time.Hour))
	site.RunJobs()
}

func listDueDates(site *fieldtest.Site) []string {
	var dueDates []string
	for _, task := range site.PullChanges(site.Supervisor, "").Tasks {
		dueDates = append(dueDates, task.DueDate.String())
	}
	return dueDates
}
