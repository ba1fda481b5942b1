package jobs

import (
	"time"

	"uptower/internal/attachment"
	"uptower/internal/auth"
	"uptower/internal/mail"
	"uptower/internal/mediastore"
)

// ListJobs returns every periodic job of the server.
func ListJobs(mailQueue *mail.Queue, mediaStore *mediastore.Store) []Job {
	return []Job{
		{Name: "deliver_mail", Interval: 10 * time.Second, Run: mailQueue.DeliverDue},
		{Name: "delete_expired_sign_in_rows", Interval: time.Hour, Run: auth.DeleteExpiredRows},
		{Name: "delete_unused_attachments", Interval: time.Hour, Run: attachment.Cleaner{Store: mediaStore}.DeleteUnused},
	}
}
