package jobs

import (
	"time"

	"uptower/internal/auth"
	"uptower/internal/mail"
)

// ListJobs returns every periodic job of the server.
func ListJobs(mailQueue *mail.Queue) []Job {
	return []Job{
		{Name: "deliver_mail", Interval: 10 * time.Second, Run: mailQueue.DeliverDue},
		{Name: "delete_expired_sign_in_rows", Interval: time.Hour, Run: auth.DeleteExpiredRows},
	}
}
