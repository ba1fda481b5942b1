// Package tableimport creates and updates turbines, error codes and checklist items from a CSV or
// xlsx file. An import never deletes, an empty cell never erases a stored value, and repeating an
// import changes nothing.
package tableimport

import (
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/problem"
	"uptower/internal/tablereader"
)

// Upload is the part of a request that every importer takes.
type Upload struct {
	File io.Reader
	// ColumnMapping is nil to apply the suggested mapping.
	ColumnMapping tablereader.Mapping
	IsDryRun      bool
}

// field is a value that an importer takes from each row, with the limits of openapi.yaml.
type field struct {
	tablereader.Field
	// label names the field in the messages that users read.
	label      string
	isRequired bool
	maxLength  int
}

// source is an uploaded table after its columns are mapped.
type source struct {
	table   tablereader.Table
	mapping tablereader.Mapping
	// rows is empty while missingFields is not.
	rows          []*row
	missingFields []string
}

var fileErrorCodes = map[error]string{
	tablereader.ErrTooManyRows:       "too_many_rows",
	tablereader.ErrTooManyColumns:    "too_many_columns",
	tablereader.ErrUnsupportedFormat: "unsupported_format",
	tablereader.ErrMalformedFile:     "malformed",
	tablereader.ErrNoRows:            "no_rows",
}

func readSource(caller access.Caller, upload Upload, fields []field) (*source, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return nil, err
	}
	readerFields := make([]tablereader.Field, len(fields))
	for index, field := range fields {
		readerFields[index] = field.Field
	}
	table, err := tablereader.Read(upload.File, readerFields)
	if err != nil {
		return nil, translateReadError(err)
	}
	mapping := maps.Clone(upload.ColumnMapping)
	if mapping == nil {
		mapping = table.SuggestMapping(readerFields)
	}
	maps.DeleteFunc(mapping, func(_, header string) bool { return header == "" })
	return mapSource(table, mapping, fields)
}

func mapSource(table tablereader.Table, mapping tablereader.Mapping, fields []field) (*source, error) {
	for fieldName := range mapping {
		if !slices.ContainsFunc(fields, func(field field) bool { return field.Name == fieldName }) {
			return nil, problem.Invalid("column_mapping", "unknown_field")
		}
	}
	records, err := table.MapRecords(mapping)
	if err != nil {
		return nil, buildFieldProblem("column_mapping", "unknown_column", err)
	}
	mapped := &source{table: table, mapping: mapping, rows: make([]*row, len(records)), missingFields: []string{}}
	for index, record := range records {
		mapped.rows[index] = &row{Record: record}
	}
	for _, field := range fields {
		if field.isRequired && !mapped.hasColumn(field) {
			mapped.addMissingField(field)
		}
	}
	return mapped, nil
}

func (s *source) hasColumn(field field) bool {
	return s.mapping[field.Name] != ""
}

func (s *source) addMissingField(field field) {
	s.missingFields, s.rows = append(s.missingFields, field.Name), nil
}

// validateFields returns a 422 for missing fields. A dry run lists them in its result instead.
func (s *source) validateFields(isDryRun bool) error {
	if isDryRun {
		return nil
	}
	var fieldErrors problem.FieldErrors
	for _, fieldName := range s.missingFields {
		fieldErrors.Add(fieldName, "required")
	}
	return fieldErrors.Err()
}

func translateReadError(err error) error {
	if errors.Is(err, tablereader.ErrFileTooLarge) {
		return problem.TooLarge(err.Error())
	}
	for sentinel, code := range fileErrorCodes {
		if errors.Is(err, sentinel) {
			return buildFieldProblem("file", code, err)
		}
	}
	return err
}

// buildFieldProblem is a 422 whose detail keeps the line, worksheet or header that cause names.
func buildFieldProblem(fieldName, code string, cause error) error {
	return &problem.Error{
		Status: http.StatusUnprocessableEntity,
		Code:   "validation_failed",
		Detail: cause.Error(),
		Fields: []api.FieldError{{Field: fieldName, Code: code}},
	}
}
