package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/problem"
	"uptower/internal/tableimport"
	"uptower/internal/tablereader"
)

// The extra bytes are for the other fields and the multipart framing.
const maximumImportBodyBytes = tablereader.MaxFileBytes + 64<<10

// ImportTurbines implements POST /turbines/import.
func (h *Handlers) ImportTurbines(c *gin.Context) {
	result, err := runImport(c, func(form *importForm, upload tableimport.Upload) (api.ImportResult, error) {
		siteID, windFarm := form.readID("site_id"), form.readText("wind_farm", 200)
		if err := form.fieldErrors.Err(); err != nil {
			return api.ImportResult{}, err
		}
		return tableimport.ImportTurbines(c.Request.Context(), h.Pool, getCaller(c), siteID, windFarm, upload)
	})
	respond(c, http.StatusOK, result, err)
}

// ImportErrorCodes implements POST /error-codes/import.
func (h *Handlers) ImportErrorCodes(c *gin.Context) {
	result, err := runImport(c, func(form *importForm, upload tableimport.Upload) (api.ImportResult, error) {
		model := form.readRequiredText("model", 120)
		if err := form.fieldErrors.Err(); err != nil {
			return api.ImportResult{}, err
		}
		return tableimport.ImportErrorCodes(c.Request.Context(), h.Pool, getCaller(c), model, upload)
	})
	respond(c, http.StatusOK, result, err)
}

// ImportChecklistItems implements POST /templates/import.
func (h *Handlers) ImportChecklistItems(c *gin.Context) {
	result, err := runImport(c, func(form *importForm, upload tableimport.Upload) (api.ImportResult, error) {
		versionID := form.readID("template_version_id")
		if err := form.fieldErrors.Err(); err != nil {
			return api.ImportResult{}, err
		}
		return tableimport.ImportChecklistItems(c.Request.Context(), h.Pool, getCaller(c), versionID, upload, h.Now())
	})
	respond(c, http.StatusOK, result, err)
}

// runImport parses the multipart body, and keeps its file open while importFile runs.
func runImport(c *gin.Context, importFile func(*importForm, tableimport.Upload) (api.ImportResult, error)) (result api.ImportResult, err error) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maximumImportBodyBytes)
	file, _, err := c.Request.FormFile("file")
	if err != nil {
		return api.ImportResult{}, translateFormFileError(err)
	}
	defer func() { err = errors.Join(err, file.Close(), c.Request.MultipartForm.RemoveAll()) }()

	form := &importForm{context: c}
	return importFile(form, tableimport.Upload{File: file, ColumnMapping: form.readColumnMapping(), IsDryRun: form.readBoolean("dry_run")})
}

// importForm reads the text fields of a multipart body, which the middleware does not validate.
type importForm struct {
	context     *gin.Context
	fieldErrors problem.FieldErrors
}

func (f *importForm) readText(field string, maxLength int) string {
	text := strings.TrimSpace(f.context.PostForm(field))
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		f.fieldErrors.Add(field, "invalid")
	} else if utf8.RuneCountInString(text) > maxLength {
		f.fieldErrors.Add(field, "too_long")
	}
	return text
}

func (f *importForm) readRequiredText(field string, maxLength int) string {
	text := f.readText(field, maxLength)
	if text == "" {
		f.fieldErrors.Add(field, "required")
	}
	return text
}

func (f *importForm) readID(field string) uuid.UUID {
	text := f.readRequiredText(field, len(uuid.Nil.String()))
	id, err := uuid.Parse(text)
	if text != "" && err != nil {
		f.fieldErrors.Add(field, "invalid")
	}
	return id
}

func (f *importForm) readBoolean(field string) bool {
	value, err := strconv.ParseBool(f.context.DefaultPostForm(field, "false"))
	if err != nil {
		f.fieldErrors.Add(field, "invalid")
	}
	return value
}

func (f *importForm) readColumnMapping() (mapping tablereader.Mapping) {
	text := f.readText("column_mapping", 4000)
	if text != "" && json.Unmarshal([]byte(text), &mapping) != nil {
		f.fieldErrors.Add("column_mapping", "invalid")
	}
	return mapping
}
