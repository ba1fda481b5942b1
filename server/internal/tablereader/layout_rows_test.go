package tablereader_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReadSkipsLayoutRows(t *testing.T) {
	testCases := map[string]string{
		"units":           "Tag,Serial,Power\n,-,(kW)\nT-01,41,2050\n",
		"repeated header": "Tag,Serial\nT-01,41\nTag,Serial\n",
		"separator":       "Tag,Serial\n---,---\nT-01,41\n",
		"total":           "Tag,Serial,Power\nT-01,41,2050\nTotal:,,2050\n",
	}
	for name, content := range testCases {
		t.Run(name, func(t *testing.T) {
			records := readRecords(t, content)

			require.Len(t, records, 1)
			assert.Equal(t, "T-01", records[0].Values["tag"])
		})
	}
}

func TestReadKeepsRowOfOwnerNamedTotal(t *testing.T) {
	assert.Len(t, readRecords(t, "Owner,Tag\nTotal,T-01\n"), 1)
}

func TestReadUnwrapsTextFormula(t *testing.T) {
	records := readRecords(t, "Tag,Serial\nT-01,=\"0041\"\n")

	assert.Equal(t, "0041", records[0].Values["serial"])
}
