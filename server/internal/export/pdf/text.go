package pdf

import (
	"cmp"
	"strings"
)

// textBlock is text that is wrapped and ready to draw.
type textBlock struct {
	lines []string
	style textStyle
}

func (b textBlock) getHeight() float64 {
	return float64(len(b.lines)) * b.style.getLineHeight()
}

// wrapText ignores line breaks, so that a name or title can never be taller than a page.
func (d *Document) wrapText(text string, style textStyle, width float64) textBlock {
	return d.wrapParagraphs(strings.Join(strings.Fields(text), " "), style, width)
}

// wrapParagraphs breaks text at line breaks, at spaces, and inside a word longer than width.
func (d *Document) wrapParagraphs(text string, style textStyle, width float64) textBlock {
	d.selectFont(style)
	block := textBlock{style: style}
	for paragraph := range strings.Lines(strings.TrimSpace(d.replaceMissingGlyphs(text, style.fontName))) {
		line, remainder := d.cutLine(strings.TrimRight(paragraph, " \n"), width)
		block.lines = append(block.lines, line)
		for remainder != "" {
			line, remainder = d.cutLine(strings.TrimLeft(remainder, " "), width)
			block.lines = append(block.lines, line)
		}
	}
	return block
}

// cutLine replaces fpdf's SplitText, which breaks the line at every combining accent.
func (d *Document) cutLine(text string, maxWidth float64) (line, remainder string) {
	width, lastSpaceIndex := 0.0, 0
	for index, character := range text {
		if character == ' ' {
			lastSpaceIndex = index
		}
		width += d.canvas.GetStringWidth(string(character))
		if width > maxWidth && index > 0 {
			breakIndex := cmp.Or(lastSpaceIndex, index)
			return text[:breakIndex], text[breakIndex:]
		}
	}
	return text, ""
}

// truncateText returns one line, which ends with an ellipsis if text is longer than width.
func (d *Document) truncateText(text string, style textStyle, width float64) textBlock {
	block := d.wrapText(text, style, width)
	if len(block.lines) > 1 {
		block.lines = []string{block.lines[0] + "…"}
	}
	return block
}

func (d *Document) selectFont(style textStyle) {
	d.canvas.SetFont(style.fontName, "", style.fontSize)
}

// alignment is the fraction of a line's width that lies to the left of its anchor.
type alignment float64

const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

func (d *Document) drawText(block textBlock, anchorX, top float64, align alignment) {
	d.selectFont(block.style)
	// When both colours are equal, fpdf relies on the fill colour, which the end of a clip resets.
	color := block.style.color
	d.canvas.SetFillColor(color.red, color.green, color.blue)
	d.canvas.SetTextColor(color.red, color.green, color.blue)
	for index, line := range block.lines {
		left := anchorX - float64(align)*d.canvas.GetStringWidth(line)
		d.canvas.Text(left, top+float64(index)*block.style.getLineHeight()+block.style.getBaselineOffset(), line)
	}
}

// writeText draws block at the cursor, and continues on further pages if it is long.
func (d *Document) writeText(block textBlock, left float64) {
	for _, line := range block.lines {
		d.reserveHeight(block.style.getLineHeight())
		d.drawText(textBlock{lines: []string{line}, style: block.style}, left, d.cursorY, alignLeft)
		d.cursorY += block.style.getLineHeight()
	}
}

func (d *Document) measureWidth(block textBlock) float64 {
	d.selectFont(block.style)
	width := 0.0
	for _, line := range block.lines {
		width = max(width, d.canvas.GetStringWidth(line))
	}
	return width
}
