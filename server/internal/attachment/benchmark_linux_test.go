package attachment_test

import (
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// BenchmarkConcurrentVideoUploads reports the peak resident memory of this process. That includes
// the eight clients, so it is an upper bound for the server. It needs 3.2 GB of temporary disk.
func BenchmarkConcurrentVideoUploads(b *testing.B) {
	const (
		uploadCount              = 8
		videoSizeBytes           = 200 * megabyte
		maximumResidentMegabytes = 150
	)
	site := newTestSite(b)
	b.SetBytes(uploadCount * videoSizeBytes)

	for b.Loop() {
		video := site.buildReportPhoto("draft")
		video.kind, video.content = "video", videoHeader
		var group sync.WaitGroup
		for range uploadCount {
			group.Go(func() {
				assert.Equal(b, http.StatusCreated, streamUpload(b, site.Technician, video.withNewID(), videoSizeBytes).Status)
			})
		}
		group.Wait()
	}

	var usage syscall.Rusage
	require.NoError(b, syscall.Getrusage(syscall.RUSAGE_SELF, &usage))
	residentMegabytes := float64(usage.Maxrss) / 1024
	b.ReportMetric(residentMegabytes, "peak-resident-MB")
	assert.Less(b, residentMegabytes, float64(maximumResidentMegabytes))
}
