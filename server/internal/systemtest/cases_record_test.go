package systemtest

import (
	"github.com/google/uuid"

	"uptower/api"
)

var recordCases = map[string]operationCase{
	"listChanges": {prepare: func(s *scenario) request {
		return request{query: map[string]string{"site_id": s.siteID.String()}}
	}},

	"listTurbines":  {site: filtered, prepare: prepareEmptyRequest},
	"createTurbine": {role: supervisorOnly, prepare: func(s *scenario) request { return request{body: s.buildTurbine("T-02")} }},
	"importTurbines": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{formFields: map[string]string{"site_id": s.siteID.String()}, fileContent: "tag,model\nT-02,MM92\n"}
	}},
	"getTurbine":           {prepare: func(s *scenario) request { return request{id: s.turbineID} }},
	"getTurbineStatistics": {prepare: func(s *scenario) request { return request{id: s.turbineID} }},
	"getPastFixes": {prepare: func(s *scenario) request {
		return request{id: s.turbineID, query: map[string]string{"error_code": "E-104"}}
	}},
	"updateTurbine": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{id: s.turbineID, body: api.TurbineUpdate{Tag: "T-02"}}
	}},
	"setTurbineStatus": {prepare: func(s *scenario) request {
		return request{id: s.turbineID, body: api.TurbineStatusUpdate{Status: api.TurbineStatusOperating}}
	}},

	"listTasks":  {site: filtered, prepare: prepareRecordRequest((*scenario).createTask, nil)},
	"createTask": {role: supervisorOnly, prepare: func(s *scenario) request { return request{body: s.buildTask()} }},
	"getTask":    {prepare: prepareRecordRequest((*scenario).createTask, nil)},
	"updateTask": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{id: s.createTask(), body: api.TaskUpdate{
			Version: 1, TurbineID: s.turbineID, Title: "Replace battery", Priority: api.TaskPriorityLow, DueDate: s.getToday(),
		}}
	}},
	"assignTask": {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createTask, api.TaskAssignment{Version: 1})},
	"transitionTask": {
		role:    ownerOnly,
		prepare: prepareRecordRequest((*scenario).createTask, api.TaskTransition{Version: 1, ToStatus: api.TaskStatusAccepted}),
	},
	"createTaskComment": {prepare: func(s *scenario) request {
		return request{id: s.createTask(), body: api.TaskCommentCreate{ID: uuid.New(), Text: "On my way"}}
	}},

	"listServicePlans":  {role: supervisorOnly, site: filtered, prepare: prepareRecordRequest((*scenario).createServicePlan, nil)},
	"createServicePlan": {role: supervisorOnly, prepare: func(s *scenario) request { return request{body: s.buildServicePlan()} }},
	"updateServicePlan": {role: supervisorOnly, prepare: func(s *scenario) request {
		return request{id: s.createServicePlan(), body: s.buildServicePlan()}
	}},
	"deleteServicePlan": {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createServicePlan, nil)},

	"createReport": {prepare: func(s *scenario) request { return request{body: s.buildReport(api.SubmissionStatusSubmitted)} }},
	"getReport":    {prepare: prepareRecordRequest((*scenario).createReport, nil)},
	"updateReport": {role: ownerOnly, prepare: func(s *scenario) request {
		return request{id: s.createReport(), body: api.ReportUpdate{
			Revision: 1, TurbineID: s.turbineID, ErrorCodes: []string{"E-311"}, Status: api.SubmissionStatusSubmitted,
			StartedAt: s.Clock.Now(), EndedAt: s.Clock.Now(), Solution: "Replaced the battery",
		}}
	}},
	"deleteReport":        {role: ownerOnly, prepare: prepareRecordRequest((*scenario).createDraftReport, nil)},
	"listReportRevisions": {prepare: prepareRecordRequest((*scenario).createReport, nil)},
	"reviewReport": {
		role:    supervisorOnly,
		prepare: prepareRecordRequest((*scenario).createReport, api.ReportReviewInput{Revision: 1, Decision: api.ReviewDecisionReviewed}),
	},
	"exportReportPdf": {prepare: prepareRecordRequest((*scenario).createReport, nil)},

	"listDayLogEntries": {site: filtered, prepare: func(s *scenario) request {
		s.createDayLogEntry()
		return request{query: map[string]string{"user_id": s.technician.ID.String(), "date": s.getToday().String()}}
	}},
	"createDayLogEntry": {prepare: func(s *scenario) request { return request{body: s.buildDayLogEntry()} }},
	"getDayLogEntry":    {prepare: prepareRecordRequest((*scenario).createDayLogEntry, nil)},
	"updateDayLogEntry": {role: ownerOnly, prepare: func(s *scenario) request {
		return request{id: s.createDayLogEntry(), body: s.buildDayLogEntry()}
	}},
	"deleteDayLogEntry": {role: ownerOnly, prepare: prepareRecordRequest((*scenario).createDayLogEntry, nil)},

	"createInspection": {prepare: func(s *scenario) request { return request{body: s.buildInspection(api.SubmissionStatusSubmitted)} }},
	"getInspection":    {prepare: prepareRecordRequest((*scenario).createInspection, nil)},
	"updateInspection": {role: ownerOnly, prepare: func(s *scenario) request {
		return request{id: s.createDraftInspection(), body: s.buildInspection(api.SubmissionStatusSubmitted)}
	}},
	"deleteInspection":    {role: ownerOnly, prepare: prepareRecordRequest((*scenario).createDraftInspection, nil)},
	"reviewInspection":    {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createInspection, api.TimedAction{})},
	"exportInspectionPdf": {prepare: prepareRecordRequest((*scenario).createInspection, nil)},

	"uploadAttachment": {role: ownerOnly, prepare: func(s *scenario) request {
		return request{formFields: s.buildAttachmentFields(), fileContent: privateText}
	}},
	"downloadAttachment": {prepare: prepareRecordRequest((*scenario).createAttachment, nil)},
	"deleteAttachment":   {role: ownerOnly, prepare: prepareRecordRequest((*scenario).createAttachment, nil)},

	"createNotice":         {role: supervisorOnly, prepare: func(s *scenario) request { return request{body: s.buildNotice()} }},
	"acknowledgeNotice":    {prepare: prepareRecordRequest((*scenario).createNotice, api.TimedAction{})},
	"clearNotice":          {role: supervisorOnly, prepare: prepareRecordRequest((*scenario).createNotice, api.TimedAction{})},
	"markNotificationRead": {role: ownerOnly, prepare: prepareRecordRequest((*scenario).createNotification, api.TimedAction{})},
}
