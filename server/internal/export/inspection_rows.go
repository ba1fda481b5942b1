package export

import (
	"fmt"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/export/pdf"
	"uptower/internal/fieldrecord"
)

// noResult is the result of an optional item that was not answered.
const noResult api.ItemResult = ""

var resultBadges = map[api.ItemResult]pdf.Badge{
	api.ItemResultPass: {Label: "Pass", Tone: pdf.ToneSuccess},
	api.ItemResultFail: {Label: "Fail", Tone: pdf.ToneDanger},
	api.ItemResultNa:   {Label: "N/A"},
	noResult:           {Label: "Not answered"},
}

type answeredItem struct {
	api.ChecklistItem
	// number is "2.14" for the 14th item of the second section.
	number       string
	sectionTitle string
	// answer is the zero value if the inspection has none for the item.
	answer api.InspectionItemResult
}

// joinAnswers returns the items of each section with their answers.
func joinAnswers(sections []api.ChecklistSection, answers []api.InspectionItemResult) [][]answeredItem {
	answersByKey := make(map[string]api.InspectionItemResult, len(answers))
	for _, answer := range answers {
		answersByKey[answer.ItemKey] = answer
	}
	answeredSections := make([][]answeredItem, len(sections))
	for sectionIndex, section := range sections {
		for itemIndex, item := range section.Items {
			answeredSections[sectionIndex] = append(answeredSections[sectionIndex], answeredItem{
				ChecklistItem: item,
				number:        fmt.Sprintf("%d.%d", sectionIndex+1, itemIndex+1),
				sectionTitle:  section.Title,
				answer:        answersByKey[item.Key],
			})
		}
	}
	return answeredSections
}

func (i answeredItem) getResult() api.ItemResult {
	if i.answer.Result == nil {
		return noResult
	}
	return *i.answer.Result
}

func (i answeredItem) isFailed() bool {
	return i.getResult() == api.ItemResultFail
}

// buildSummaryRow has the item's text, reading and result.
func buildSummaryRow(item answeredItem) pdf.Row {
	row := pdf.Row{Number: item.number, Text: item.Text, Badge: resultBadges[item.getResult()], IsEmphasized: item.isFailed()}
	limits, reading := item.Reading, item.answer.Reading
	if limits == nil {
		return row
	}
	if reading == nil {
		row.ValueCaption = "No reading"
		return row
	}
	row.Value, row.ValueCaption = fieldrecord.FormatReading(*reading, limits.Unit), fieldrecord.FormatLimits(*limits)
	if (limits.Minimum != nil && *reading < *limits.Minimum) || (limits.Maximum != nil && *reading > *limits.Maximum) {
		row.ValueCaption, row.IsValueAlert = "Out of range: "+row.ValueCaption, true
	}
	return row
}

type itemRowBuilder struct {
	inspectorID uuid.UUID
	userNames   map[uuid.UUID]string
	photos      photoSet
	followUps   map[string][]string
}

// buildDetailedRow adds the note, follow-up tasks and attachments to the summary.
func (b itemRowBuilder) buildDetailedRow(item answeredItem) pdf.Row {
	row := buildSummaryRow(item)
	if item.answer.Note != nil {
		row.Note = *item.answer.Note
	}
	if item.getResult() != noResult && item.answer.AnsweredBy != b.inspectorID {
		row.Captions = append(row.Captions, "Answered by "+b.userNames[item.answer.AnsweredBy])
	}
	photos, omissions := b.photos.splitAttachments(item.answer.Attachments)
	row.Captions = append(append(row.Captions, b.followUps[item.Key]...), omissions...)
	for _, photo := range photos {
		// A photo can land on a later page than its item.
		photo.Caption = item.number + " · " + photo.Caption
		row.Photos = append(row.Photos, photo)
	}
	return row
}
