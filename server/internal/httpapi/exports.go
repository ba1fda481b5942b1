package httpapi

import (
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/export"
)

// ExportReportPdf implements GET /reports/{id}/pdf.
func (h *Handlers) ExportReportPdf(c *gin.Context, id api.RecordID) {
	file, err := h.PDFExporter.ExportReport(c.Request.Context(), getCaller(c), id, h.Now())
	respondWithFile(c, file, err)
}

// ExportInspectionPdf implements GET /inspections/{id}/pdf.
func (h *Handlers) ExportInspectionPdf(c *gin.Context, id api.RecordID) {
	file, err := h.PDFExporter.ExportInspection(c.Request.Context(), getCaller(c), id, h.Now())
	respondWithFile(c, file, err)
}

// ExportHistoryCsv implements GET /history/csv.
func (h *Handlers) ExportHistoryCsv(c *gin.Context, params api.ExportHistoryCsvParams) {
	file, err := export.BuildHistoryCSV(c.Request.Context(), h.Pool, getCaller(c), params)
	respondWithFile(c, file, err)
}

// ExportHoursCsv implements GET /hours/csv.
func (h *Handlers) ExportHoursCsv(c *gin.Context, params api.ExportHoursCsvParams) {
	file, err := export.BuildHoursCSV(c.Request.Context(), h.Pool, getCaller(c), params)
	respondWithFile(c, file, err)
}

func respondWithFile(c *gin.Context, file export.File, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	c.Data(http.StatusOK, file.MIMEType, file.Content)
}
