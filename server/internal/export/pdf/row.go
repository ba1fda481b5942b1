package pdf

const (
	badgeHeight = 5.2

	rowInset       = 3.0
	rowPadding     = 1.6
	rowTextLeft    = contentLeft + 15
	rowValueWidth  = 36.0
	rowValueRight  = contentRight - 28
	rowTextWidth   = rowValueRight - rowTextLeft
	rowPhotoHeight = 38.0
)

// Badge is a short label in a tinted capsule.
type Badge struct {
	Label string
	Tone  Tone
}

// Row is one line of a results table, with optional details below it.
type Row struct {
	Number       string
	Text         string
	Value        string
	ValueCaption string
	Badge        Badge
	// IsEmphasized sets Text in bold.
	IsEmphasized bool
	// IsValueAlert sets Value and ValueCaption in red.
	IsValueAlert bool

	Note     string
	Captions []string
	Photos   []Photo
}

// WriteRow writes a row and a divider. Its details continue on further pages if they are long.
func (d *Document) WriteRow(row Row) {
	style, valueStyle, valueCaptionStyle := rowStyle, strongRowStyle, captionStyle
	if row.IsEmphasized {
		style = strongRowStyle
	}
	if row.IsValueAlert {
		alertColor := toneColors[ToneDanger].text
		valueStyle, valueCaptionStyle = valueStyle.withColor(alertColor), valueCaptionStyle.withColor(alertColor)
	}
	textWidth := rowTextWidth
	if row.Value != "" || row.ValueCaption != "" {
		textWidth -= rowValueWidth + columnGap
	}
	text := d.wrapText(row.Text, style, textWidth)
	value := d.wrapText(row.Value, valueStyle, rowValueWidth)
	valueCaption := d.wrapText(row.ValueCaption, valueCaptionStyle, rowValueWidth)
	note := d.wrapParagraphs(row.Note, rowStyle.withColor(secondaryTextColor), rowTextWidth)
	height := max(text.getHeight(), value.getHeight()+valueCaption.getHeight())

	d.reserveHeight(2*rowPadding + height + calculateAttachedHeight(row, note))
	d.cursorY += rowPadding
	top := d.cursorY
	numberTop := top + style.getBaselineOffset() - labelStyle.getBaselineOffset()
	d.drawText(d.wrapText(row.Number, labelStyle, contentWidth), contentLeft+rowInset, numberTop, alignLeft)
	d.drawText(text, rowTextLeft, top, alignLeft)
	d.drawText(value, rowValueRight, top, alignRight)
	d.drawText(valueCaption, rowValueRight, top+value.getHeight(), alignRight)
	d.drawBadge(row.Badge, contentRight, top+(style.getLineHeight()-badgeHeight)/2, alignRight)
	d.cursorY += height

	d.writeText(note, rowTextLeft)
	for _, caption := range row.Captions {
		d.cursorY += 0.5
		d.writeText(d.wrapText(caption, labelStyle, rowTextWidth), rowTextLeft)
	}
	d.writePhotoLines(row.Photos, rowTextLeft, rowPhotoHeight)
	d.cursorY += rowPadding
	d.drawDivider(d.cursorY)
}

// calculateAttachedHeight returns how much of a row's details must share a page with the row.
func calculateAttachedHeight(row Row, note textBlock) float64 {
	const maxAttachedHeight = 60
	height := note.getHeight() + float64(len(row.Captions))*rowStyle.getLineHeight()
	if len(row.Photos) > 0 {
		height += calculatePhotoLineHeight(rowPhotoHeight)
	}
	return min(height, maxAttachedHeight)
}

// drawBadge returns the badge's width.
func (d *Document) drawBadge(badge Badge, anchorX, top float64, align alignment) float64 {
	const minimumWidth, padding = 13.0, 2.5
	colors := toneColors[badge.Tone]
	label := d.wrapText(badge.Label, labelStyle.withColor(colors.text), contentWidth)
	width := max(minimumWidth, d.measureWidth(label)+2*padding)
	left := anchorX - float64(align)*width
	d.fillRoundedRectangle(left, top, width, badgeHeight, badgeHeight/2, colors.fill)
	d.drawText(label, left+width/2, top+(badgeHeight-label.getHeight())/2, alignCenter)
	return width
}
