package attachment_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

// buildStreamedBody pads the upload's content with zeros to sizeBytes, without holding it in memory.
func buildStreamedBody(t testing.TB, upload testUpload, sizeBytes int64) (contentType string, body io.Reader) {
	t.Helper()
	var framing bytes.Buffer
	writer := multipart.NewWriter(&framing)
	for name, value := range upload.buildFields() {
		require.NoError(t, writer.WriteField(name, value))
	}
	_, err := writer.CreateFormFile("file", upload.fileName)
	require.NoError(t, err)
	headerLength := framing.Len()
	require.NoError(t, writer.Close())

	content := io.LimitReader(io.MultiReader(bytes.NewReader(upload.content), zeroReader{}), sizeBytes)
	return writer.FormDataContentType(), io.MultiReader(bytes.NewReader(framing.Next(headerLength)), content, &framing)
}

func streamUpload(t testing.TB, client *apitest.Client, upload testUpload, sizeBytes int64) *apitest.Response {
	t.Helper()
	contentType, body := buildStreamedBody(t, upload, sizeBytes)
	return client.SendContent(http.MethodPost, "/attachments", contentType, body)
}
