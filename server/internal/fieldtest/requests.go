package fieldtest

import (
	"net/http"
	"sync"

	"uptower/internal/apitest"
	"uptower/internal/database"
)

// SendConcurrently calls send from requestCount goroutines, and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) *apitest.Response) []*apitest.Response {
	responses := make([]*apitest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each HTTP status.
func CountStatuses(responses []*apitest.Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

// ListAll follows a list's cursors to its end. path must have a query string.
func ListAll[Item any](client *apitest.Client, path string) []Item {
	var items []Item
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[database.Page[Item]](client.Get(path+"&cursor="+*cursor), http.StatusOK)
		items, cursor = append(items, page.Items...), page.NextCursor
	}
	return items
}
