package account_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/account"
	"uptower/internal/apitest"
	"uptower/internal/database"
	"uptower/internal/mail"
)

func (s testSite) issueAccessCode(user *apitest.Client) *apitest.Response {
	return s.supervisor.Post(buildUserPath(user.ID)+"/access-code", nil)
}

func (s testSite) resetTOTP(user *apitest.Client) *apitest.Response {
	return s.supervisor.Delete(buildUserPath(user.ID) + "/2fa")
}

func TestResetAfterALostAuthenticatorForcesEnrolmentAndEndsSessions(t *testing.T) {
	site := createTestSite(t)
	lostPhone, unfinishedSignIn := site.technician, site.technician.PassPasswordStep()

	site.resetTOTP(site.technician).RequireStatus(http.StatusOK)

	lostPhone.Get("/sites").RequireStatus(http.StatusUnauthorized)
	unfinishedSignIn.Post("/auth/2fa/enrol", nil).RequireStatus(http.StatusUnauthorized)
	newPhone := site.technician.PassPasswordStep()
	newPhone.VerifyTOTP(site.Clock.Now()).RequireProblem(http.StatusUnauthorized, "invalid_code")
	newPhone.CompleteEnrolment(site.Clock.Now()).Get("/sites").RequireStatus(http.StatusOK)
}

func TestTOTPResetSendsANotice(t *testing.T) {
	site := createTestSite(t)

	site.resetTOTP(site.technician).RequireStatus(http.StatusOK)
	site.RunJobs()

	messages := site.mailRecorder.ListMessages()
	require.Len(t, messages, 1)
	require.Equal(t, site.technician.Email, messages[0].Recipient)
	require.Contains(t, messages[0].Subject, "two-factor authentication was reset")
}

func TestTOTPResetIsRefusedAfterARedeemedPasswordResetCode(t *testing.T) {
	site := createTestSite(t)
	accessCode := apitest.Decode[api.AccessCode](site.issueAccessCode(site.technician), http.StatusOK)
	site.NewClient("").RedeemAccessCode(accessCode.Code, newPassword)

	site.resetTOTP(site.technician).RequireFieldError("id", "sign_in_required")
}

func TestPasswordResetCodeIsRefusedAfterATOTPReset(t *testing.T) {
	site := createTestSite(t)
	site.resetTOTP(site.technician).RequireStatus(http.StatusOK)

	site.issueAccessCode(site.technician).RequireFieldError("id", "sign_in_required")
}

func TestTOTPResetIsRefusedAfterAPasswordResetByMail(t *testing.T) {
	site := createTestSite(t)
	site.technician.RequestPasswordReset()
	site.RunJobs()
	site.NewClient("").RedeemAccessCode(site.mailRecorder.ListAccessCodes()[0], newPassword)

	site.resetTOTP(site.technician).RequireFieldError("id", "sign_in_required")
}

func TestPasswordResetByMailSendsNoCodeAfterATOTPReset(t *testing.T) {
	site := createTestSite(t)
	site.resetTOTP(site.technician).RequireStatus(http.StatusOK)

	site.technician.RequestPasswordReset()
	site.RunJobs()

	require.Empty(t, site.mailRecorder.ListAccessCodes())
}

func TestFullSignInRevokesTheCodeAndAllowsTheOtherReset(t *testing.T) {
	site := createTestSite(t)
	accessCode := apitest.Decode[api.AccessCode](site.issueAccessCode(site.technician), http.StatusOK)

	site.technician.PassPasswordStep().VerifyTOTP(site.Clock.Now()).RequireStatus(http.StatusOK)

	site.requireCodeRefused(accessCode.Code)
	site.resetTOTP(site.technician).RequireStatus(http.StatusOK)
}

func TestNewAccessCodeRevokesThePreviousOne(t *testing.T) {
	site := createTestSite(t)
	invitation := site.inviteUser(site.buildInvitation())

	response := site.supervisor.Post(buildUserPath(invitation.UserID)+"/access-code", nil)

	require.Equal(t, api.AccessCodePurposeInvitation, apitest.Decode[api.AccessCode](response, http.StatusOK).Purpose)
	site.requireCodeRefused(invitation.Code)
}

func TestSupervisorCannotResetTheirOwnFactorsWithoutReauthentication(t *testing.T) {
	site := createTestSite(t)

	site.resetTOTP(site.supervisor).RequireFieldError("id", "own_account")
	site.issueAccessCode(site.supervisor).RequireFieldError("id", "own_account")
}

func TestSupervisorEndsAnAccountsSessions(t *testing.T) {
	site := createTestSite(t)

	response := site.supervisor.Delete(buildUserPath(site.technician.ID) + "/sessions")

	require.Zero(t, apitest.Decode[api.Account](response, http.StatusOK).SessionCount)
	site.technician.Get("/sites").RequireStatus(http.StatusUnauthorized)
}

func TestRecoverResetsBothFactorsAndTheLock(t *testing.T) {
	site := createTestSite(t)
	for range 5 {
		site.supervisor.LogIn("incorrect")
	}

	accessCode, err := database.Transact(t.Context(), site.Pool, func(tx pgx.Tx) (api.AccessCode, error) {
		return account.Recover(t.Context(), tx, &mail.Queue{}, site.supervisor.Email, site.Clock.Now())
	})

	require.NoError(t, err)
	site.supervisor.LogIn(site.supervisor.Password).RequireStatus(http.StatusUnauthorized)
	recoveredClient := site.supervisor.RedeemAccessCode(accessCode.Code, newPassword).CompleteEnrolment(site.Clock.Now())
	recoveredClient.Get("/users").RequireStatus(http.StatusOK)
}
