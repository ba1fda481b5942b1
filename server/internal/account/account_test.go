package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

const newPassword = "a different password"

type testSite struct {
	*apitest.Server
	siteID       uuid.UUID
	supervisor   *apitest.Client
	technician   *apitest.Client
	mailRecorder *apitest.MailRecorder
}

func createTestSite(t *testing.T) testSite {
	t.Helper()
	t.Parallel()
	mailRecorder := &apitest.MailRecorder{}
	server := apitest.NewServer(t, mailRecorder.Configure)
	siteID := server.CreateSite("Harrow Fell", "Europe/London").ID
	return testSite{server, siteID, server.CreateSupervisor(siteID), server.CreateTechnician(siteID), mailRecorder}
}

func (s testSite) buildInvitation() api.UserCreate {
	return api.UserCreate{
		ID: uuid.New(), Email: "ana@example.com", DisplayName: "Ana Reyes", Role: api.RoleTechnician, SiteIds: []uuid.UUID{s.siteID},
	}
}

func (s testSite) inviteUser(input api.UserCreate) api.AccessCode {
	return apitest.Decode[api.AccessCode](s.supervisor.Post("/users", input), http.StatusCreated)
}

func (s testSite) requireCodeRefused(code string) {
	s.NewClient("").Post("/auth/access-code", api.AccessCodeInput{Code: code, NewPassword: newPassword}).
		RequireFieldError("code", "invalid")
}

func buildUserPath(userID uuid.UUID) string {
	return "/users/" + userID.String()
}

func TestInvitedUserChoosesAPasswordAndEnrols(t *testing.T) {
	site := createTestSite(t)
	invitation := site.inviteUser(site.buildInvitation())

	site.NewClient("").RedeemAccessCode(invitation.Code, newPassword).CompleteEnrolment(site.Clock.Now())

	account := apitest.Decode[api.Account](site.supervisor.Get(buildUserPath(invitation.UserID)), http.StatusOK)
	require.False(t, account.InvitationPending)
	require.True(t, account.User.MfaEnrolled)
	require.Equal(t, 1, account.SessionCount)
	require.Equal(t, site.Clock.Now(), *account.LastSignedInAt)
}

func TestInvitationCodeIsMailedAndNeverStoredInPlainText(t *testing.T) {
	site := createTestSite(t)

	invitation := site.inviteUser(site.buildInvitation())

	var storedBytes []byte
	require.NoError(t, site.Pool.QueryRow(t.Context(), `SELECT code_hash || body FROM access_codes, mail_messages`).Scan(&storedBytes))
	require.NotContains(t, string(storedBytes), invitation.Code[:4])
	site.RunJobs()
	require.Contains(t, site.mailRecorder.ListMessages()[0].Body, invitation.Code)
}

func TestInvitationExpires(t *testing.T) {
	site := createTestSite(t)
	invitation := site.inviteUser(site.buildInvitation())

	site.Clock.Set(invitation.ExpiresAt)

	site.requireCodeRefused(invitation.Code)
}

func TestInviteRejectsInvalidFields(t *testing.T) {
	site := createTestSite(t)
	otherCrew := site.CreateCrew(site.CreateSite("Coyote Bluff", "America/Chicago").ID, "Blades")
	cases := []struct {
		name                        string
		change                      func(*api.UserCreate)
		expectedField, expectedCode string
	}{
		{"malformed email", func(input *api.UserCreate) { input.Email = "ana.example.com" }, "email", "invalid"},
		{"email with a header", func(input *api.UserCreate) { input.Email = "a@example.com\r\nBcc: b@example.com" }, "email", "invalid"},
		{"email in use", func(input *api.UserCreate) { input.Email = " " + site.technician.Email }, "email", "duplicate"},
		{"blank name", func(input *api.UserCreate) { input.DisplayName = " \n" }, "display_name", "required"},
		{"crew of another site", func(input *api.UserCreate) { input.CrewID = &otherCrew.ID }, "crew_id", "unavailable"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			input := site.buildInvitation()
			testCase.change(&input)

			site.supervisor.WithTest(t).Post("/users", input).RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
}

func TestListPagesAccountsByName(t *testing.T) {
	site := createTestSite(t)
	site.inviteUser(site.buildInvitation())

	firstPage := apitest.Decode[api.AccountList](site.supervisor.Get("/users?limit=2"), http.StatusOK)
	secondPage := apitest.Decode[api.AccountList](site.supervisor.Get("/users?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	require.Equal(t, "Ana Reyes", firstPage.Items[0].User.DisplayName)
	require.Len(t, secondPage.Items, 1)
	require.Equal(t, site.technician.ID, secondPage.Items[0].User.ID)
	require.Nil(t, secondPage.NextCursor)
}

func TestAccountWithAnotherSiteIsReadOnly(t *testing.T) {
	site := createTestSite(t)
	sharedTechnician := site.CreateTechnician(site.siteID, site.CreateSite("Coyote Bluff", "America/Chicago").ID)
	path := buildUserPath(sharedTechnician.ID)

	account := apitest.Decode[api.Account](site.supervisor.Get(path), http.StatusOK)

	require.False(t, account.Administrable)
	require.Equal(t, []uuid.UUID{site.siteID}, account.User.SiteIds)
	site.supervisor.Put(path, account.User).RequireStatus(http.StatusForbidden)
	site.supervisor.Post(path+"/access-code", nil).RequireStatus(http.StatusForbidden)
	site.supervisor.Delete(path + "/2fa").RequireStatus(http.StatusForbidden)
	site.supervisor.Delete(path + "/sessions").RequireStatus(http.StatusForbidden)
}
