package seed

import (
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"

	"uptower/api"
)

//go:embed data/*.json
var dataFiles embed.FS

type content struct {
	accounts        []account
	faults          []fault
	service         checklist
	bladeInspection checklist
	safetyCheck     checklist
}

type account struct {
	Email       string   `json:"email"`
	Password    string   `json:"password"`
	DisplayName string   `json:"display_name"`
	Role        api.Role `json:"role"`
	SiteNames   []string `json:"site_names"`
	TOTPSecret  string   `json:"totp_secret"`
}

type fault struct {
	// Codes maps a turbine model to its invented code for this fault.
	Codes       map[string]string `json:"codes"`
	Meaning     string            `json:"meaning"`
	Title       string            `json:"title"`
	Description string            `json:"description"`
	Priority    api.TaskPriority  `json:"priority"`
	Repairs     []repair          `json:"repairs"`
}

type repair struct {
	Problem         string  `json:"problem"`
	Solution        string  `json:"solution"`
	Parts           *string `json:"parts"`
	DurationMinutes int     `json:"duration_minutes"`
}

type checklist struct {
	versionID       uuid.UUID
	Name            string `json:"name"`
	Description     string `json:"description"`
	IntervalDays    int    `json:"interval_days"`
	DurationMinutes int    `json:"duration_minutes"`
	Sections        []struct {
		Title string          `json:"title"`
		Items []checklistItem `json:"items"`
	} `json:"sections"`
}

type checklistItem struct {
	api.ChecklistItem
	// Finding is the note when the item fails. An item without one always passes.
	Finding string `json:"finding"`
	// InitialValue and AnnualChange give the trend of a reading from the start of the history.
	InitialValue float64 `json:"initial_value"`
	AnnualChange float64 `json:"annual_change"`
}

func readContent(accountsPath string) (*content, error) {
	var result content
	err := errors.Join(
		decodeFile(os.ReadFile, accountsPath, &result.accounts),
		decodeFile(dataFiles.ReadFile, "data/faults.json", &result.faults),
		decodeFile(dataFiles.ReadFile, "data/service.json", &result.service),
		decodeFile(dataFiles.ReadFile, "data/blade_inspection.json", &result.bladeInspection),
		decodeFile(dataFiles.ReadFile, "data/safety_check.json", &result.safetyCheck),
	)
	return &result, err
}

func decodeFile(readFile func(path string) ([]byte, error), path string, target any) error {
	fileContent, err := readFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(fileContent, target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

func (c checklist) buildTemplate() api.TemplateCreate {
	template := api.TemplateCreate{ID: c.versionID, Name: c.Name, Published: true}
	for _, section := range c.Sections {
		items := make([]api.ChecklistItem, len(section.Items))
		for index, item := range section.Items {
			items[index] = item.ChecklistItem
		}
		template.Sections = append(template.Sections, api.ChecklistSection{Title: section.Title, Items: items})
	}
	return template
}

func (c checklist) listItems() []checklistItem {
	var items []checklistItem
	for _, section := range c.Sections {
		items = append(items, section.Items...)
	}
	return items
}
