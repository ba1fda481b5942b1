package tableimport

import (
	"cmp"
	"slices"

	"uptower/internal/problem"
)

type windFarmSelection struct {
	// listedNames are the file's wind farms, in the order of their first rows.
	listedNames []string
	// selectedName is nil when the file lists none, or when the user has yet to choose.
	selectedName *string
}

// selectWindFarm removes the rows of other wind farms from source. If the file lists several and
// neither requestedName nor siteName selects one, the wind farm becomes a missing field.
func selectWindFarm(source *source, requestedName, siteName string) (windFarmSelection, error) {
	names := listWindFarms(source.rows)
	selectedKey := foldText(cmp.Or(requestedName, siteName))
	selectedIndex := slices.IndexFunc(names, func(name string) bool { return foldText(name) == selectedKey })

	selection := windFarmSelection{listedNames: names}
	switch {
	case len(names) == 0:
	case selectedIndex < 0 && requestedName != "":
		return selection, problem.Invalid(windFarmField.Name, "unavailable")
	case len(names) == 1:
		selection.selectedName = &names[0]
	case selectedIndex < 0:
		source.addMissingField(windFarmField)
	default:
		selection.selectedName = &names[selectedIndex]
		source.rows = filterByWindFarm(source.rows, selectedKey)
	}
	return selection, nil
}

func listWindFarms(rows []*row) []string {
	names := []string{}
	isListed := map[string]bool{}
	for _, row := range rows {
		name := row.getText(windFarmField)
		if key := foldText(name); key != "" && !isListed[key] {
			names, isListed[key] = append(names, name), true
		}
	}
	return names
}

// filterByWindFarm keeps a row without a wind farm as a rejection, because it could belong to any.
func filterByWindFarm(rows []*row, selectedKey string) []*row {
	var selectedRows []*row
	for _, row := range rows {
		key := foldText(row.getText(windFarmField))
		if key == "" {
			row.reject(windFarmField, "required", "The file lists several wind farms, and this row names none.")
		}
		if key == "" || key == selectedKey {
			selectedRows = append(selectedRows, row)
		}
	}
	return selectedRows
}
