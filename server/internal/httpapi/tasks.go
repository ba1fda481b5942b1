package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/task"
)

// ListTasks implements GET /tasks.
func (h *Handlers) ListTasks(c *gin.Context, params api.ListTasksParams) {
	page, err := task.List(c.Request.Context(), h.Pool, getCaller(c), params)
	respond(c, http.StatusOK, page, err)
}

// GetTask implements GET /tasks/{id}.
func (h *Handlers) GetTask(c *gin.Context, id api.RecordID) {
	record, err := task.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// CreateTask implements POST /tasks.
func (h *Handlers) CreateTask(c *gin.Context, params api.CreateTaskParams) {
	createRecord(h, c, params.IdempotencyKey, task.Create)
}

// UpdateTask implements PUT /tasks/{id}.
func (h *Handlers) UpdateTask(c *gin.Context, id api.RecordID, params api.UpdateTaskParams) {
	updateRecord(h, c, id, params.IdempotencyKey, task.Update)
}

// AssignTask implements PUT /tasks/{id}/assignment.
func (h *Handlers) AssignTask(c *gin.Context, id api.RecordID, params api.AssignTaskParams) {
	updateRecord(h, c, id, params.IdempotencyKey, task.Assign)
}

// TransitionTask implements POST /tasks/{id}/events.
func (h *Handlers) TransitionTask(c *gin.Context, id api.RecordID, params api.TransitionTaskParams) {
	updateRecord(h, c, id, params.IdempotencyKey, task.Transition)
}

// CreateTaskComment implements POST /tasks/{id}/comments.
func (h *Handlers) CreateTaskComment(c *gin.Context, id api.RecordID, params api.CreateTaskCommentParams) {
	updateRecord(h, c, id, params.IdempotencyKey, task.AddComment)
}
