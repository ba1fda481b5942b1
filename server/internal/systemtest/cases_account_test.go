package systemtest

import (
	"net/http"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
)

const newPassword = "a different password"

func prepareEmptyRequest(*scenario) request {
	return request{}
}

// prepareRecordRequest returns a prepare function that sends body to a record from createRecord.
func prepareRecordRequest(createRecord func(*scenario) uuid.UUID, body any) func(*scenario) request {
	return func(s *scenario) request { return request{id: createRecord(s), body: body} }
}

func prepareAccountRequest(s *scenario) request {
	return request{id: s.technician.ID}
}

var accountCases = map[string]operationCase{
	"getHealth": {token: noToken, site: notSiteScoped, prepare: prepareEmptyRequest},
	"logIn": {token: noToken, site: notSiteScoped, prepare: func(s *scenario) request {
		return request{body: api.LoginInput{Email: s.technician.Email, Password: s.technician.Password}}
	}},
	"requestPasswordReset": {token: noToken, site: notSiteScoped, prepare: func(s *scenario) request {
		return request{body: api.PasswordResetInput{Email: s.technician.Email}}
	}},
	"redeemAccessCode": {token: noToken, site: notSiteScoped, prepare: func(s *scenario) request {
		response := s.supervisor.Post("/users/"+s.technician.ID.String()+"/access-code", nil)
		return request{body: api.AccessCodeInput{Code: apitest.Decode[api.AccessCode](response, http.StatusOK).Code, NewPassword: newPassword}}
	}},
	"enrolTotp": {token: passwordToken, site: notSiteScoped, prepare: func(s *scenario) request {
		s.supervisor.Delete("/users/" + s.technician.ID.String() + "/2fa").RequireStatus(http.StatusOK)
		s.technician.RenewSession()
		return request{client: s.technician.PassPasswordStep()}
	}},
	"verifyTotp": {token: passwordToken, site: notSiteScoped, prepare: func(s *scenario) request {
		return request{client: s.technician.PassPasswordStep(), body: api.TotpInput{Code: s.technician.GenerateTOTPCode(s.Clock.Now())}}
	}},
	"resetOwnTotp": {site: notSiteScoped, prepare: func(s *scenario) request {
		return request{body: api.TotpResetInput{Password: s.technician.Password, Code: s.technician.GenerateTOTPCode(s.Clock.Now())}}
	}},
	"changePassword": {site: notSiteScoped, prepare: func(s *scenario) request {
		return request{body: api.PasswordChangeInput{CurrentPassword: s.technician.Password, NewPassword: newPassword}}
	}},
	"refreshSession":   {site: filtered, prepare: prepareEmptyRequest},
	"logOut":           {site: notSiteScoped, prepare: prepareEmptyRequest},
	"getReferenceData": {site: filtered, prepare: prepareEmptyRequest},

	"listSites": {site: filtered, prepare: prepareEmptyRequest},
	"createSite": {role: supervisorOnly, site: notSiteScoped, prepare: func(*scenario) request {
		return request{body: api.Site{ID: uuid.New(), Name: "Coyote Bluff", Timezone: "America/Chicago"}}
	}},
	"updateSite": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{id: s.siteID, body: api.SiteUpdate{Name: "Coyote Bluff", Timezone: "America/Chicago"}}
	}},
	"createCrew": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{body: api.Crew{ID: uuid.New(), SiteID: s.siteID, Name: "Blades"}}
	}},
	"updateCrew": {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createCrew, api.CrewUpdate{Name: "Blades"})},
	"deleteCrew": {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createCrew, nil)},

	"listAccounts": {role: supervisorOnly, site: filtered, prepare: prepareEmptyRequest},
	"inviteUser": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{body: api.UserCreate{
			ID: uuid.New(), Email: uuid.NewString() + "@example.com", DisplayName: "Ana Reyes", Role: api.RoleTechnician, SiteIds: s.technician.SiteIDs,
		}}
	}},
	"updateUser": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{id: s.technician.ID, body: api.UserUpdate{
			Email: s.technician.Email, DisplayName: "Ana Reyes", Role: api.RoleSupervisor, SiteIds: s.technician.SiteIDs, Active: true,
		}}
	}},
	"getAccount":         {role: supervisorOnly, prepare: prepareAccountRequest},
	"listAccountEvents":  {role: supervisorOnly, prepare: prepareAccountRequest},
	"issueAccessCode":    {role: supervisorOnly, prepare: prepareAccountRequest},
	"resetUserTotp":      {role: supervisorOnly, prepare: prepareAccountRequest},
	"revokeUserSessions": {role: supervisorOnly, prepare: prepareAccountRequest},
}
