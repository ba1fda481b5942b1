// Package mail queues messages in PostgreSQL and delivers them later, so that a mail outage fails
// no request.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/database"
	"uptower/internal/secret"
)

const (
	initialRetryDelay = time.Minute
	maximumRetryDelay = 30 * time.Minute
	// With maximumRetryDelay, the last attempt is about three days after the first.
	maximumAttemptCount = 150
)

// Message is a plain-text email.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Queue stores messages, encrypted, until its sender has accepted them.
type Queue struct {
	sender Sender
	keys   *secret.Keys
	logger *slog.Logger
}

// NewQueue returns a queue. With a nil sender, mail is disabled and nothing is stored.
func NewQueue(sender Sender, keys *secret.Keys, logger *slog.Logger) *Queue {
	return &Queue{sender: sender, keys: keys, logger: logger}
}

// IsEnabled reports whether the server can send mail.
func (q *Queue) IsEnabled() bool {
	return q.sender != nil
}

// Enqueue stores the message. Inside a transaction, it is delivered only after the commit.
func (q *Queue) Enqueue(ctx context.Context, querier database.Querier, message Message, now time.Time) error {
	if !q.IsEnabled() {
		return nil
	}
	_, err := querier.Exec(ctx,
		`INSERT INTO mail_messages (recipient, subject, body, next_attempt_at) VALUES ($1, $2, $3, $4)`,
		message.Recipient, message.Subject, q.keys.Encrypt(message.Body, message.Recipient), now)
	if err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

// DeliverDue makes one attempt at every message that is due, and reschedules those that fail.
func (q *Queue) DeliverDue(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	if !q.IsEnabled() {
		return nil
	}
	for {
		err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error { return q.deliverNext(ctx, tx, now) })
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("deliver mail: %w", err)
		}
	}
}

type queuedMessage struct {
	ID           int64
	Recipient    string
	Subject      string
	Body         []byte
	AttemptCount int
}

// deliverNext holds the row lock while it sends, so that no other replica sends the same message.
func (q *Queue) deliverNext(ctx context.Context, tx pgx.Tx, now time.Time) error {
	message, err := database.QueryOne(ctx, tx, pgx.RowToStructByName[queuedMessage], `
		SELECT id, recipient, subject, body, attempt_count + 1 AS attempt_count
		FROM mail_messages WHERE next_attempt_at <= $1
		ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED`, now)
	if err != nil {
		return err
	}
	if sendErr := q.sendMessage(ctx, message); sendErr != nil {
		willRetry := message.AttemptCount < maximumAttemptCount
		q.logger.WarnContext(ctx, "mail delivery failed",
			"message_id", message.ID, "attempt_count", message.AttemptCount, "will_retry", willRetry, "error", sendErr)
		if willRetry {
			_, err = tx.Exec(ctx, `UPDATE mail_messages SET attempt_count = $2, next_attempt_at = $3 WHERE id = $1`,
				message.ID, message.AttemptCount, now.Add(calculateRetryDelay(message.AttemptCount)))
			return err
		}
	}
	_, err = tx.Exec(ctx, `DELETE FROM mail_messages WHERE id = $1`, message.ID)
	return err
}

func (q *Queue) sendMessage(ctx context.Context, message queuedMessage) error {
	body, err := q.keys.Decrypt(message.Body, message.Recipient)
	if err != nil {
		return err
	}
	return q.sender.Send(ctx, Message{Recipient: message.Recipient, Subject: message.Subject, Body: body})
}

func calculateRetryDelay(attemptCount int) time.Duration {
	return min(initialRetryDelay*time.Duration(attemptCount*attemptCount), maximumRetryDelay)
}
