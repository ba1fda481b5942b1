package export_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os/exec"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

// renderedPDF inspects a document with Poppler, which shares no code with the writer.
type renderedPDF struct {
	t       *testing.T
	content []byte
}

func downloadPDF(t *testing.T, site *fieldtest.Site, collectionPath string, id uuid.UUID) renderedPDF {
	t.Helper()
	response := site.Supervisor.Get(collectionPath + "/" + id.String() + "/pdf")
	response.RequireStatus(http.StatusOK)
	return renderedPDF{t: t, content: response.Body}
}

func (p renderedPDF) runTool(name string, args ...string) string {
	p.t.Helper()
	var warnings bytes.Buffer
	command := exec.CommandContext(p.t.Context(), name, args...)
	command.Stdin, command.Stderr = bytes.NewReader(p.content), &warnings
	output, err := command.Output()
	require.NoError(p.t, err, "%s is part of poppler-utils", name)
	require.Empty(p.t, warnings.String())
	return string(output)
}

// extractText returns the words in drawing order, separated by single spaces.
func (p renderedPDF) extractText() string {
	return strings.Join(strings.Fields(p.runTool("pdftotext", "-raw", "-", "-")), " ")
}

// listImageSizes returns "640x480" for each drawn image.
func (p renderedPDF) listImageSizes() []string {
	var sizes []string
	for _, match := range regexp.MustCompile(`image +(\d+) +(\d+)`).FindAllStringSubmatch(p.runTool("pdfimages", "-list", "-"), -1) {
		sizes = append(sizes, match[1]+"x"+match[2])
	}
	return sizes
}

// listWordBounds returns the bounding box, in points, of each word on each page.
func (p renderedPDF) listWordBounds() [][]image.Rectangle {
	wordPattern := regexp.MustCompile(`xMin="(-?\d+)\S+ yMin="(-?\d+)\S+ xMax="(-?\d+)\S+ yMax="(-?\d+)`)
	var pages [][]image.Rectangle
	for _, page := range strings.Split(p.runTool("pdftotext", "-bbox", "-", "-"), "<page ")[1:] {
		var bounds []image.Rectangle
		for _, match := range wordPattern.FindAllStringSubmatch(page, -1) {
			var coordinates [4]int
			for index := range coordinates {
				var err error
				coordinates[index], err = strconv.Atoi(match[index+1])
				require.NoError(p.t, err)
			}
			bounds = append(bounds, image.Rect(coordinates[0], coordinates[1], coordinates[2], coordinates[3]))
		}
		pages = append(pages, bounds)
	}
	return pages
}

// requireLegibleLayout fails if a word leaves the printable area or overlaps another.
func (p renderedPDF) requireLegibleLayout() {
	p.t.Helper()
	printableArea := image.Rect(50, 30, 546, 815)
	for pageIndex, words := range p.listWordBounds() {
		require.NotEmpty(p.t, words)
		for wordIndex, word := range words {
			require.True(p.t, word.In(printableArea), "page %d: word at %v is outside the margins", pageIndex+1, word)
			for _, otherWord := range words[:wordIndex] {
				if word.Inset(1).Overlaps(otherWord) {
					p.t.Fatalf("page %d: words at %v and %v overlap", pageIndex+1, word, otherWord)
				}
			}
		}
	}
}

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

type testAttachment struct {
	kind     api.AttachmentKind
	fileName string
	content  []byte
}

func uploadAttachment(site *fieldtest.Site, ownerType api.AttachmentOwnerType, ownerID uuid.UUID, attachment testAttachment) api.Attachment {
	fields := map[string]string{"id": uuid.NewString(), "owner_type": string(ownerType), "owner_id": ownerID.String(), "kind": string(attachment.kind)}
	response := site.Technician.PostMultipart("/attachments", fields, attachment.fileName, attachment.content)
	return apitest.Decode[api.Attachment](response, http.StatusCreated)
}

func renameUser(site *fieldtest.Site, user *apitest.Client, displayName string) {
	site.Exec("UPDATE users SET display_name = $2 WHERE id = $1", user.ID, displayName)
}
