package account_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

func updateUser(supervisor, user *apitest.Client, change func(*api.UserUpdate)) *apitest.Response {
	input := api.UserUpdate{Email: user.Email, DisplayName: user.DisplayName, Role: user.Role, SiteIds: user.SiteIDs, Active: true}
	change(&input)
	return supervisor.Put(buildUserPath(user.ID), input)
}

func deactivateUser(input *api.UserUpdate) { input.Active = false }

func demoteUser(input *api.UserUpdate) { input.Role = api.RoleTechnician }

func promoteUser(input *api.UserUpdate) { input.Role = api.RoleSupervisor }

func TestRoleChangeAppliesToAnExistingSession(t *testing.T) {
	site := createTestSite(t)

	updateUser(site.supervisor, site.technician, promoteUser).RequireStatus(http.StatusOK)

	site.technician.Get("/users").RequireStatus(http.StatusOK)
}

func TestDeactivationEndsSessionsAndBlocksSignIn(t *testing.T) {
	site := createTestSite(t)

	updateUser(site.supervisor, site.technician, deactivateUser).RequireStatus(http.StatusOK)

	site.technician.Get("/sites").RequireStatus(http.StatusUnauthorized)
	site.technician.LogIn(site.technician.Password).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestReactivationAllowsSignInWithoutRestoringSessions(t *testing.T) {
	site := createTestSite(t)
	updateUser(site.supervisor, site.technician, deactivateUser).RequireStatus(http.StatusOK)

	updateUser(site.supervisor, site.technician, func(input *api.UserUpdate) { input.Active = true }).RequireStatus(http.StatusOK)

	site.technician.Get("/sites").RequireStatus(http.StatusUnauthorized)
	site.technician.LogIn(site.technician.Password).RequireStatus(http.StatusOK)
}

func TestSupervisorGrantsOnlyTheirOwnSites(t *testing.T) {
	site := createTestSite(t)
	otherSiteID := site.CreateSite("Coyote Bluff", "America/Chicago").ID

	response := updateUser(site.supervisor, site.supervisor, func(input *api.UserUpdate) {
		input.SiteIds = []uuid.UUID{site.siteID, otherSiteID}
	})

	response.RequireStatus(http.StatusNotFound)
}

func TestAccountKeepsAtLeastOneSite(t *testing.T) {
	site := createTestSite(t)

	response := updateUser(site.supervisor, site.technician, func(input *api.UserUpdate) { input.SiteIds = []uuid.UUID{} })

	response.RequireFieldError("site_ids", "too_few")
}

func TestSiteKeepsItsLastSupervisor(t *testing.T) {
	site := createTestSite(t)
	supervisor := site.CreateSupervisor(site.siteID, site.CreateSite("Coyote Bluff", "America/Chicago").ID)
	changesByField := map[string]func(*api.UserUpdate){
		"active":   deactivateUser,
		"role":     demoteUser,
		"site_ids": func(input *api.UserUpdate) { input.SiteIds = []uuid.UUID{site.siteID} },
	}

	for field, change := range changesByField {
		updateUser(supervisor, supervisor, change).RequireFieldError(field, "last_supervisor")
	}
}

func TestInvitedSupervisorDoesNotReplaceTheLastOne(t *testing.T) {
	site := createTestSite(t)
	invitation := site.buildInvitation()
	invitation.Role = api.RoleSupervisor
	site.inviteUser(invitation)

	updateUser(site.supervisor, site.supervisor, demoteUser).RequireFieldError("role", "last_supervisor")
}

func TestTwoSupervisorsCannotBothStepDownConcurrently(t *testing.T) {
	site := createTestSite(t)
	statuses := make([]int, 2)

	var group sync.WaitGroup
	for index, supervisor := range []*apitest.Client{site.supervisor, site.CreateSupervisor(site.siteID)} {
		group.Go(func() { statuses[index] = updateUser(supervisor, supervisor, demoteUser).Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestEmailIsImmutableAfterTheInvitationIsAccepted(t *testing.T) {
	site := createTestSite(t)

	response := updateUser(site.supervisor, site.technician, func(input *api.UserUpdate) { input.Email = "new@example.com" })

	response.RequireFieldError("email", "immutable")
}

func TestCorrectingAnInvitedEmailRevokesItsCode(t *testing.T) {
	site := createTestSite(t)
	invitation := site.inviteUser(site.buildInvitation())
	user := apitest.Decode[api.Account](site.supervisor.Get(buildUserPath(invitation.UserID)), http.StatusOK).User
	user.Email = "ana.reyes@example.com"

	site.supervisor.Put(buildUserPath(user.ID), user).RequireStatus(http.StatusOK)

	site.requireCodeRefused(invitation.Code)
}

func TestEventsNameWhoChangedAnAccountNewestFirst(t *testing.T) {
	site := createTestSite(t)
	crew := site.CreateCrew(site.siteID, "Blades")
	updateUser(site.supervisor, site.technician, func(input *api.UserUpdate) {
		input.Role, input.CrewID = api.RoleSupervisor, &crew.ID
	}).RequireStatus(http.StatusOK)
	path := buildUserPath(site.technician.ID) + "/events?limit=1"

	firstPage := apitest.Decode[api.AccountEventList](site.supervisor.Get(path), http.StatusOK)
	secondPage := apitest.Decode[api.AccountEventList](site.supervisor.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	require.Equal(t, api.AccountEventKindCrewChanged, firstPage.Items[0].Kind)
	require.Equal(t, site.supervisor.DisplayName, *firstPage.Items[0].ByUserName)
	require.Equal(t, api.AccountEventKindRoleChanged, secondPage.Items[0].Kind)
	require.Nil(t, secondPage.NextCursor)
}

func TestDeactivatingASupervisorRevokesTheirPendingInvitations(t *testing.T) {
	site := createTestSite(t)
	invitation := site.inviteUser(site.buildInvitation())

	updateUser(site.CreateSupervisor(site.siteID), site.supervisor, deactivateUser).RequireStatus(http.StatusOK)

	site.requireCodeRefused(invitation.Code)
}

func TestGrantingASiteThatTheInviterLacksRevokesTheInvitation(t *testing.T) {
	site := createTestSite(t)
	input := site.buildInvitation()
	invitation := site.inviteUser(input)
	regionalSupervisor := site.CreateSupervisor(site.siteID, site.CreateSite("Coyote Bluff", "America/Chicago").ID)

	grantOwnSites(regionalSupervisor, input)

	site.requireCodeRefused(invitation.Code)
}

func TestGrantingASiteThatTheInviterHasKeepsTheInvitation(t *testing.T) {
	site := createTestSite(t)
	site.supervisor = site.CreateSupervisor(site.siteID, site.CreateSite("Coyote Bluff", "America/Chicago").ID)
	input := site.buildInvitation()
	invitation := site.inviteUser(input)

	grantOwnSites(site.supervisor, input)

	require.NotEmpty(t, site.NewClient("").RedeemAccessCode(invitation.Code, newPassword).Token)
}

func grantOwnSites(supervisor *apitest.Client, invitee api.UserCreate) {
	input := api.UserUpdate{Email: invitee.Email, DisplayName: invitee.DisplayName, Role: invitee.Role, SiteIds: supervisor.SiteIDs, Active: true}
	supervisor.Put(buildUserPath(invitee.ID), input).RequireStatus(http.StatusOK)
}
