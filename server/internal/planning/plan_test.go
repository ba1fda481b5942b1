package planning_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestServiceFor100TurbinesSendsEachAssigneeOneNotification(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	crew := site.CreateCrew(site.ID, "Alpha", site.Technician, site.Colleague)
	plan := buildPlan(site, "2026-12-01", nil)
	plan.AssigneeID, plan.CrewID = nil, &crew.ID
	for number := 2; number <= 100; number++ {
		plan.TurbineIds = append(plan.TurbineIds, site.CreateTurbine(fmt.Sprint("T-", number)).ID)
	}

	receipt := createPlan(site, plan)

	require.Equal(t, 100, receipt.CreatedTaskCount)
	require.Len(t, fieldtest.ListAll[api.Task](site.Technician, "/tasks?status=assigned"), 100)
	for _, member := range []*apitest.Client{site.Technician, site.Colleague} {
		require.Equal(t, []api.NotificationKind{api.NotificationKindServicePlanned}, site.ListNotificationKinds(member))
	}
}

func TestConcurrentRepeatsOfOnePlanCreateItsTasksOnce(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	plan := buildPlan(site, "2026-12-01", nil)

	responses := fieldtest.SendConcurrently(3, func(int) *apitest.Response { return site.Supervisor.Post("/service-plans", plan) })

	for _, response := range responses {
		require.Equal(t, 1, apitest.Decode[api.ServicePlanReceipt](response, http.StatusCreated).CreatedTaskCount)
	}
	require.Equal(t, 1, site.CountRows("tasks"))
}

func TestInvalidPlanIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	cases := []struct {
		name, expectedField, expectedCode string
		change                            func(*api.ServicePlan)
	}{
		{"past date", "due_date", "in_past", func(plan *api.ServicePlan) { plan.DueDate = parseDate("2026-06-14") }},
		{"another site's turbine", "turbine_ids", "unavailable", func(plan *api.ServicePlan) { plan.TurbineIds[0] = otherSite.Turbine.ID }},
		{"repeated turbine", "turbine_ids", "unavailable", func(plan *api.ServicePlan) { plan.TurbineIds = slices.Repeat(plan.TurbineIds, 2) }},
		{"another site's assignee", "assignee_id", "unavailable", func(plan *api.ServicePlan) { plan.AssigneeID = &otherSite.Technician.ID }},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			plan := buildPlan(site, "2026-06-15", nil)
			testCase.change(&plan)

			site.Supervisor.WithTest(t).Post("/service-plans", plan).RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
}

func TestListPagesOnlyTheCallersRepeatingServices(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	createPlan(otherSite, buildPlan(otherSite, "2026-09-01", monthly))
	createPlan(site, buildPlan(site, "2026-09-01", nil))
	later, earlier := createPlan(site, buildPlan(site, "2026-10-01", monthly)), createPlan(site, buildPlan(site, "2026-09-01", monthly))

	plans := fieldtest.ListAll[api.ServicePlan](site.Supervisor, "/service-plans?limit=1")

	require.Equal(t, []api.ServicePlan{earlier.Plan, later.Plan}, plans)
}

func TestOnlyTheSitesSupervisorsChangeAPlan(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	plan := createPlan(site, buildPlan(site, "2026-09-01", monthly)).Plan

	for client, expectedStatus := range map[*apitest.Client]int{site.Technician: http.StatusForbidden, site.CreateOtherSite().Supervisor: http.StatusNotFound} {
		client.Post("/service-plans", plan).RequireStatus(expectedStatus)
		client.Put(buildPath(plan), plan).RequireStatus(expectedStatus)
		client.Delete(buildPath(plan)).RequireStatus(expectedStatus)
	}
}

func TestEditAppliesOnlyToFutureOccurrences(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	plan := createPlan(site, buildPlan(site, "2026-06-20", monthly)).Plan
	plan.Title = "Lift inspection"

	site.Supervisor.Put(buildPath(plan), plan).RequireStatus(http.StatusOK)
	runJobsOn(site, "2026-07-10")

	tasks := site.PullChanges(site.Supervisor, "").Tasks
	require.Equal(t, []string{"Grease main bearing", "Lift inspection"}, []string{tasks[0].Title, tasks[1].Title})
}

func TestEditCannotRepeatAnOccurrenceThatHasTasks(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	stalePlan := createPlan(site, buildPlan(site, "2026-07-20", monthly)).Plan
	runJobsOn(site, "2026-07-10")

	site.Supervisor.Put(buildPath(stalePlan), stalePlan).RequireFieldError("due_date", "already_planned")
}

func TestStoppedPlanKeepsItsTasksAndCreatesNoMore(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	plan := createPlan(site, buildPlan(site, "2026-06-20", monthly)).Plan

	site.Supervisor.Delete(buildPath(plan)).RequireStatus(http.StatusNoContent)
	runJobsOn(site, "2026-08-20")

	require.Equal(t, []string{"2026-06-20"}, listDueDates(site))
}

var monthly = &api.Recurrence{Interval: 1, Unit: api.RecurrenceUnitMonth}

func buildPlan(site *fieldtest.Site, dueDate string, recurrence *api.Recurrence) api.ServicePlan {
	return api.ServicePlan{
		ID: uuid.New(), SiteID: site.ID, TurbineIds: []uuid.UUID{site.Turbine.ID}, Title: "Grease main bearing",
		Priority: api.TaskPriorityNormal, DueDate: parseDate(dueDate), AssigneeID: &site.Technician.ID, Recurrence: recurrence,
	}
}

func createPlan(site *fieldtest.Site, plan api.ServicePlan) api.ServicePlanReceipt {
	return apitest.Decode[api.ServicePlanReceipt](site.Supervisor.Post("/service-plans", plan), http.StatusCreated)
}

func buildPath(plan api.ServicePlan) string {
	return "/service-plans/" + plan.ID.String()
}

func parseDate(text string) api.CalendarDate {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return api.CalendarDate{Time: date}
}
