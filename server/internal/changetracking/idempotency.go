package changetracking

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/database"
	"uptower/internal/problem"
)

// IdempotencyKey identifies one request across its retries.
type IdempotencyKey struct {
	UserID uuid.UUID
	Value  string
	// RequestHash distinguishes a retry from another request that reuses Value.
	RequestHash []byte
}

// TransactOnce is Transact with the result encoded as JSON. It stores that response under key in
// the same transaction, and returns it for a repeat. A failed write stores nothing, and a nil key
// makes every call a new write.
func TransactOnce[Result any](
	ctx context.Context, pool *pgxpool.Pool, key *IdempotencyKey, now time.Time, write func(tx *Transaction) (Result, error),
) ([]byte, error) {
	writeAndEncode := func(tx *Transaction) ([]byte, error) {
		result, err := write(tx)
		if err != nil {
			return nil, err
		}
		return json.Marshal(result)
	}
	if key == nil {
		return Transact(ctx, pool, writeAndEncode)
	}

	response, err := Transact(ctx, pool, func(tx *Transaction) ([]byte, error) {
		// A concurrent retry waits here, and violates the primary key once the first one commits.
		tx.Queue("INSERT INTO idempotency_keys (user_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)",
			key.UserID, key.Value, key.RequestHash, now)
		response, err := writeAndEncode(tx)
		if err != nil {
			return nil, err
		}
		tx.Queue("UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND key = $2",
			key.UserID, key.Value, response)
		return response, nil
	})
	if err != nil {
		return replayResponse(ctx, pool, *key, err)
	}
	return response, nil
}

// replayResponse returns the response stored under key, or else writeErr. It follows any failure,
// because a repeat can be refused before it sends a statement, as after a change of role.
func replayResponse(ctx context.Context, querier database.Querier, key IdempotencyKey, writeErr error) ([]byte, error) {
	var requestHash, response []byte
	err := querier.QueryRow(ctx, "SELECT request_hash, response FROM idempotency_keys WHERE user_id = $1 AND key = $2",
		key.UserID, key.Value).Scan(&requestHash, &response)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil, writeErr
	case err != nil:
		// writeErr is not wrapped: a refusal would fail an outbox item that may have succeeded.
		return nil, fmt.Errorf("read stored response after %q: %w", writeErr.Error(), err)
	case !bytes.Equal(requestHash, key.RequestHash):
		return nil, problem.Invalid("Idempotency-Key", "reused")
	default:
		return response, nil
	}
}
