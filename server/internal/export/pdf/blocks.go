package pdf

import (
	"slices"
	"strconv"
)

const columnGap = 4.0

type heading struct {
	spaceAbove float64
	height     float64
	draw       func(top float64)
}

// WriteHeading titles the blocks that follow.
func (d *Document) WriteHeading(text string) {
	block := d.wrapText(text, headingStyle, contentWidth)
	d.pendingHeadings = append(d.pendingHeadings, heading{spaceAbove: 6, height: block.getHeight() + 1, draw: func(top float64) {
		d.drawText(block, contentLeft, top, alignLeft)
	}})
}

// WriteSubheading titles the rows that follow, in a tinted band.
func (d *Document) WriteSubheading(text string) {
	const padding = 1.5
	colors := toneColors[TonePrimary]
	block := d.wrapText(text, subheadingStyle.withColor(colors.text), contentWidth-2*rowInset)
	height := block.getHeight() + 2*padding
	d.pendingHeadings = append(d.pendingHeadings, heading{spaceAbove: 3, height: height, draw: func(top float64) {
		d.fillRoundedRectangle(contentLeft, top, contentWidth, height, 2, colors.fill)
		d.drawText(block, contentLeft+rowInset, top+padding, alignLeft)
	}})
}

// WriteParagraph writes body text of any length, keeping its line breaks.
func (d *Document) WriteParagraph(text string) {
	d.writeText(d.wrapParagraphs(text, bodyStyle, contentWidth), contentLeft)
}

// WriteDefinition writes term in a badge, with description beside it.
func (d *Document) WriteDefinition(term, description string) {
	d.reserveHeight(badgeHeight)
	top := d.cursorY
	indent := d.drawBadge(Badge{Label: term, Tone: TonePrimary}, contentLeft, top, alignLeft) + 3
	block := d.wrapText(description, bodyStyle, contentWidth-indent)
	d.writeText(block, contentLeft+indent)
	d.cursorY += max(0, badgeHeight-block.getHeight()) + 1.5
}

// Fact is a labelled value.
type Fact struct {
	Label string
	Value string
}

// WriteFacts writes the facts that have a value, in rows of three.
func (d *Document) WriteFacts(facts ...Fact) {
	const columnCount, padding = 3, 2.5
	const columnWidth = (contentWidth + columnGap) / columnCount
	facts = slices.DeleteFunc(facts, func(fact Fact) bool { return fact.Value == "" })
	for rowFacts := range slices.Chunk(facts, columnCount) {
		values := make([]textBlock, len(rowFacts))
		height := 0.0
		for index, fact := range rowFacts {
			width := columnWidth - columnGap
			if index == len(rowFacts)-1 {
				width = contentWidth - float64(index)*columnWidth
			}
			values[index] = d.wrapText(fact.Value, strongStyle, width)
			height = max(height, labelStyle.getLineHeight()+values[index].getHeight()+2*padding)
		}
		d.reserveHeight(height)
		for index, fact := range rowFacts {
			left, top := contentLeft+float64(index)*columnWidth, d.cursorY+padding
			d.drawText(d.wrapText(fact.Label, labelStyle, columnWidth), left, top, alignLeft)
			d.drawText(values[index], left, top+labelStyle.getLineHeight(), alignLeft)
		}
		d.cursorY += height
		d.drawDivider(d.cursorY)
	}
}

// Count is a figure in a tinted tile.
type Count struct {
	Label string
	Value int
	Tone  Tone
}

// WriteCounts writes one row of tiles.
func (d *Document) WriteCounts(counts ...Count) {
	const spaceAbove, padding = 5.0, 2.5
	height := countStyle.getLineHeight() + strongRowStyle.getLineHeight() + 2*padding
	width := (contentWidth+columnGap)/float64(len(counts)) - columnGap
	d.reserveHeight(spaceAbove + height)
	top := d.cursorY + spaceAbove
	for index, count := range counts {
		left, colors := contentLeft+float64(index)*(width+columnGap), toneColors[count.Tone]
		d.fillRoundedRectangle(left, top, width, height, 3.5, colors.fill)
		value := d.wrapText(strconv.Itoa(count.Value), countStyle.withColor(colors.text), width)
		label := d.wrapText(count.Label, strongRowStyle.withColor(colors.text), width)
		d.drawText(value, left+width/2, top+padding, alignCenter)
		d.drawText(label, left+width/2, top+padding+value.getHeight()-1, alignCenter)
	}
	d.cursorY = top + height
}
