package history_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/fieldtest"
)

// Search text is tokenised in SQL and becomes a tsquery in Go, so this goes through the database.
func FuzzSearchTextBecomesAValidQuery(f *testing.F) {
	site := fieldtest.NewSite(f)
	for _, text := range []string{"gear box L/H 24V", `o'ring \ & | ! :* <->`, "100% _", "ŉ ǅ ß ﬁ ½ ²", "the of"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		response := site.Technician.WithTest(t).Get("/history?search_text=" + url.QueryEscape(text))

		require.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.Status)
	})
}
