package tablereader_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/internal/tablereader"
)

func TestSuggestMapping(t *testing.T) {
	testCases := map[string]struct {
		header   string
		expected tablereader.Mapping
	}{
		"prefers the earlier synonym": {"Name,Tag", tablereader.Mapping{"tag": "Tag"}},
		"prefers an exact header":     {"Old tag,Name", tablereader.Mapping{"tag": "Name"}},
		"matches whole words only":    {"Voltage,Serial", tablereader.Mapping{"serial": "Serial"}},
		"assigns a column once":       {"Tag or serial,Height", tablereader.Mapping{"tag": "Tag or serial"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			table := readTable(t, testCase.header+"\n1,2\n")

			assert.Equal(t, testCase.expected, table.SuggestMapping(turbineFields))
		})
	}
}

func TestMapRecordsOmitsFieldMappedToEmptyHeader(t *testing.T) {
	table := readTable(t, "tag,serial\nT-01,41\n")

	records, err := table.MapRecords(tablereader.Mapping{"tag": "serial", "serial": ""})

	require.NoError(t, err)
	assert.Equal(t, []tablereader.Record{{RowNumber: 2, Values: map[string]string{"tag": "41"}}}, records)
}

func TestMapRecordsRejectsUnknownColumn(t *testing.T) {
	_, err := readTable(t, "tag\nT-01\n").MapRecords(tablereader.Mapping{"serial": "Identity"})

	assert.Equal(t, &tablereader.UnknownColumnError{FieldName: "serial", Header: "Identity"}, err)
}

func TestSampleValuesSkipsEmptyAndRepeatedValues(t *testing.T) {
	table := readTable(t, "tag,model\n1,\n2,MM92\n3,MM92\n4,MM82\n5,V90\n")

	assert.Equal(t, []string{"MM92", "MM82"}, table.SampleValues(1, 2))
}
