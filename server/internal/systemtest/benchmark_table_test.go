//go:build load

package systemtest

import (
	"fmt"
	"os"
	"strings"
	"text/tabwriter"
)

// table aligns columns on standard output.
type table struct{ writer *tabwriter.Writer }

func newTable(columnNames ...string) table {
	result := table{tabwriter.NewWriter(os.Stdout, 0, 0, 3, ' ', 0)}
	result.addRow("%s", strings.Join(columnNames, "\t"))
	return result
}

// addRow takes a format that separates the cells by tabs.
func (t table) addRow(format string, values ...any) {
	fmt.Fprintf(t.writer, format+"\n", values...)
}

func (t table) print() {
	fmt.Println()
	t.writer.Flush()
	fmt.Println()
}

// targetTable compares figures with their targets. A miss fails nothing, because timings are noisy.
type targetTable struct{ table }

func newTargetTable() targetTable {
	return targetTable{newTable("Measure", "Result", "Target", "Met")}
}

func (t targetTable) addMinimum(measure string, value, minimum float64, format string) {
	t.addRow("%s\t"+format+"\tat least "+format+"\t%t", measure, value, minimum, value >= minimum)
}

func (t targetTable) addMaximum(measure string, value, maximum float64, format string) {
	t.addRow("%s\t"+format+"\tat most "+format+"\t%t", measure, value, maximum, value <= maximum)
}
