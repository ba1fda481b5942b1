package systemtest

import (
	"net/http"

	"github.com/google/uuid"

	"uptower/api"
)

var catalogueAndSearchCases = map[string]operationCase{
	"listTemplates": {site: notSiteScoped, prepare: prepareEmptyRequest},
	"getTemplate":   {site: notSiteScoped, prepare: prepareRecordRequest((*scenario).createTemplate, nil)},
	"createTemplate": {role: supervisorOnly, site: notSiteScoped, prepare: func(*scenario) request {
		return request{body: buildTemplate(true)}
	}},
	"updateTemplate": {
		role: supervisorOnly, site: notSiteScoped,
		prepare: prepareRecordRequest((*scenario).createUnpublishedTemplate, buildTemplate(true)),
	},
	"deleteTemplate": {role: supervisorOnly, site: notSiteScoped, prepare: prepareRecordRequest((*scenario).createUnpublishedTemplate, nil)},
	"setTemplateArchived": {
		role: supervisorOnly, site: notSiteScoped,
		prepare: prepareRecordRequest((*scenario).createTemplate, api.TemplateArchiveInput{Archived: true}),
	},
	"importChecklistItems": {role: supervisorOnly, site: notSiteScoped, prepare: func(s *scenario) request {
		return request{
			formFields:  map[string]string{"template_version_id": s.createUnpublishedTemplate().String()},
			fileContent: "section,text\nTower,Check the ladder\n",
		}
	}},

	"createErrorCodeDefinition": {role: supervisorOnly, site: notSiteScoped, prepare: func(*scenario) request {
		return request{body: buildErrorCodeDefinition()}
	}},
	"updateErrorCodeDefinition": {role: supervisorOnly, site: notSiteScoped, prepare: func(s *scenario) request {
		return request{id: s.createErrorCodeDefinition(), body: buildErrorCodeDefinition()}
	}},
	"deleteErrorCodeDefinition": {
		role: supervisorOnly, site: notSiteScoped,
		prepare: prepareRecordRequest((*scenario).createErrorCodeDefinition, nil),
	},
	"importErrorCodes": {role: supervisorOnly, site: notSiteScoped, prepare: func(*scenario) request {
		return request{formFields: map[string]string{"model": uuid.NewString()}, fileContent: "code,description\nE-104,Pitch battery fault\n"}
	}},

	"searchHistory":    {site: filtered, prepare: prepareRecordRequest((*scenario).createReport, nil)},
	"exportHistoryCsv": {site: filtered, prepare: prepareRecordRequest((*scenario).createReport, nil)},
	"exportHoursCsv": {prepare: func(s *scenario) request {
		s.createDayLogEntry()
		today := s.getToday().String()
		return request{query: map[string]string{"site_id": s.siteID.String(), "start_date": today, "end_date": today}}
	}},

	"askAssistant": {site: filtered, prepare: func(s *scenario) request { return request{body: s.buildQuestion()} }},
	"listAssistantMessages": {site: filtered, prepare: func(s *scenario) request {
		s.technician.Post("/assistant/ask", s.buildQuestion()).RequireStatus(http.StatusOK)
		return request{}
	}},
}
