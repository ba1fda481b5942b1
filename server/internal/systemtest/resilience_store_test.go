//go:build load

package systemtest

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"flag"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/loadtest"
)

// multipartObjectBytes is large enough for an S3 multipart upload.
const multipartObjectBytes = 20 << 20

var mediaStoreURL = flag.String("media-store", "", "MEDIA_STORE of a disposable S3-compatible bucket")

func TestResilienceOfAttachmentsAcrossReplicas(t *testing.T) {
	if *mediaStoreURL == "" {
		t.Skip("-media-store is not set")
	}
	// Static credentials keep the S3 client from asking a metadata service for some.
	settings := []string{"MEDIA_STORE=" + *mediaStoreURL, "AWS_EC2_METADATA_DISABLED=true"}
	for _, name := range []string{"AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"} {
		require.NotEmpty(t, os.Getenv(name), "%s is required with -media-store", name)
		settings = append(settings, name+"="+os.Getenv(name))
	}
	fleet := loadtest.StartCluster(t, "").OpenFleet(0)
	replicas := serverPair{loadtest.StartServer(t, fleet, settings...), loadtest.StartServer(t, fleet, settings...)}
	site := createScenario(t, attachTestServer(t, replicas[0]))

	for index, replica := range replicas {
		content := bytes.Repeat([]byte(rand.Text()), multipartObjectBytes/len(rand.Text()))
		uploader := attachTestServer(t, replica).SignIn(site.technician.User)
		response := uploader.PostMultipart("/attachments", site.buildAttachmentFields(), "log.txt", content)
		path := "/attachments/" + apitest.Decode[api.Attachment](response, http.StatusCreated).ID.String()
		replica.Kill()

		downloader := attachTestServer(t, replicas[1-index]).SignIn(site.technician.User)
		require.Equal(t, sha256.Sum256(content), sha256.Sum256(downloader.Get(path).Body))
		require.Equal(t, content[6_000_000:6_000_100], downloader.WithHeader("Range", "bytes=6000000-6000099").Get(path).Body)
		replica.Start()
	}
}
