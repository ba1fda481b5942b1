// Package auth signs users in with a password and a TOTP code, and authenticates their requests.
//
// A transaction that locks both takes the sign_in_failures row before the users row.
package auth

import (
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/mail"
	"uptower/internal/problem"
	"uptower/internal/secret"
)

var (
	errUnauthorized       = problem.New(http.StatusUnauthorized, "unauthorized", "the bearer token is missing, expired or revoked")
	errInvalidCredentials = problem.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")
	errInvalidTOTPCode    = problem.New(http.StatusUnauthorized, "invalid_code", "code is incorrect or was already used")
	errAlreadyEnrolled    = problem.Conflict("already_enrolled", "the account already has a second factor")
)

// Service implements the /auth endpoints. Every field is required.
type Service struct {
	Pool      *pgxpool.Pool
	Keys      *secret.Keys
	MailQueue *mail.Queue
	Now       func() time.Time
	// PasswordHashCost is the bcrypt cost of new passwords.
	PasswordHashCost int
	// AddressRequestLimit is the number of sign-in requests that one address may make in 10 minutes.
	AddressRequestLimit int
}
