package httpapi

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"mime"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/attachment"
	"uptower/internal/changetracking"
	"uptower/internal/mediastore"
	"uptower/internal/problem"
)

// The extra megabyte is for the other fields and the multipart framing.
const maximumAttachmentBodyBytes = attachment.MaximumSizeBytes + 1<<20

// UploadAttachment implements POST /attachments.
func (h *Handlers) UploadAttachment(c *gin.Context) {
	stored, err := h.storeAttachment(c)
	respond(c, http.StatusCreated, stored, err)
}

func (h *Handlers) storeAttachment(c *gin.Context) (stored api.Attachment, err error) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maximumAttachmentBodyBytes)
	fileHeader, err := c.FormFile("file")
	if form := c.Request.MultipartForm; form != nil {
		defer func() { err = errors.Join(err, form.RemoveAll()) }()
	}
	if err != nil {
		return api.Attachment{}, translateFormFileError(err)
	}
	upload, err := parseAttachmentFields(c)
	if err != nil {
		return api.Attachment{}, err
	}
	file, err := fileHeader.Open()
	if err != nil {
		return api.Attachment{}, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	upload.FileName, upload.SizeBytes, upload.Content = fileHeader.Filename, fileHeader.Size, file
	return attachment.Create(c.Request.Context(), h.Pool, h.MediaStore, getCaller(c), upload, h.Now())
}

func translateFormFileError(err error) error {
	if errors.Is(err, http.ErrMissingFile) || errors.Is(err, http.ErrNotMultipart) {
		return problem.Invalid("file", "required")
	}
	// The body is buffered in a temporary file. Its failure is the server's, and worth a retry.
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return err
	}
	return translateBodyReadError(err)
}

func parseAttachmentFields(c *gin.Context) (attachment.Upload, error) {
	var fieldErrors problem.FieldErrors
	validateField := func(field string, isValid bool) {
		if c.PostForm(field) == "" {
			fieldErrors.Add(field, "required")
		} else if !isValid {
			fieldErrors.Add(field, "invalid")
		}
	}
	id, err := uuid.Parse(c.PostForm("id"))
	validateField("id", err == nil)
	ownerID, err := uuid.Parse(c.PostForm("owner_id"))
	validateField("owner_id", err == nil)
	ownerType := api.AttachmentOwnerType(c.PostForm("owner_type"))
	validateField("owner_type", ownerType.Valid())
	kind := api.AttachmentKind(c.PostForm("kind"))
	validateField("kind", kind.Valid())
	return attachment.Upload{ID: id, OwnerType: ownerType, OwnerID: ownerID, Kind: kind}, fieldErrors.Err()
}

// DownloadAttachment implements GET /attachments/{id}.
func (h *Handlers) DownloadAttachment(c *gin.Context, id api.RecordID, params api.DownloadAttachmentParams) {
	serveVariant := h.serveOriginal
	if params.Variant != nil && *params.Variant == api.DownloadAttachmentParamsVariantThumbnail {
		serveVariant = h.serveThumbnail
	}
	stored, err := attachment.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	if err == nil {
		err = serveVariant(c, stored)
	}
	if err != nil {
		respondError(c, err)
	}
}

func (h *Handlers) serveOriginal(c *gin.Context, stored api.Attachment) error {
	content, err := h.MediaStore.OpenReader(c.Request.Context(), stored.ObjectKey)
	if err != nil {
		return err
	}
	defer func() { _ = content.Close() }()
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": stored.FileName}))
	c.Header("ETag", `"`+stored.Sha256+`"`)
	serveUploadedContent(c, stored.Mime, content)
	return nil
}

func (h *Handlers) serveThumbnail(c *gin.Context, stored api.Attachment) error {
	thumbnail, err := attachment.ReadThumbnail(c.Request.Context(), h.MediaStore, stored)
	if err != nil {
		return err
	}
	serveUploadedContent(c, mediastore.ThumbnailMIMEType, bytes.NewReader(thumbnail))
	return nil
}

// serveUploadedContent answers Range requests, and stops a browser from running what it sends.
func serveUploadedContent(c *gin.Context, mimeType string, content io.ReadSeeker) {
	c.Header("Content-Type", mimeType)
	c.Header("Content-Security-Policy", "default-src 'none'; sandbox")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, content)
}

// DeleteAttachment implements DELETE /attachments/{id}.
func (h *Handlers) DeleteAttachment(c *gin.Context, id api.RecordID, params api.DeleteAttachmentParams) {
	ctx := c.Request.Context()
	occurredAt := changetracking.ResolveOccurredAt(params.OccurredAt, h.Now())
	deletion, err := changetracking.Transact(ctx, h.Pool, func(tx *changetracking.Transaction) (api.AttachmentDeletion, error) {
		return api.AttachmentDeletion{ID: id}, attachment.Delete(ctx, tx, getCaller(c), id, occurredAt)
	})
	respond(c, http.StatusOK, deletion, err)
}
