// Package pdf lays out A4 documents in the app's look. It knows nothing about records: a caller
// writes blocks from top to bottom, and the package wraps text and breaks pages.
package pdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"
)

const missingGlyphNote = "Characters that this document’s font lacks are shown in square brackets, by name or Unicode number."

// Metadata is what a document repeats on its pages and reports to a viewer.
type Metadata struct {
	// Title also heads every page after the first.
	Title     string
	Footer    string
	CreatedAt time.Time
}

// Document is a PDF under construction. It is not safe for concurrent use.
type Document struct {
	canvas   *fpdf.Fpdf
	metadata Metadata
	// cursorY is the top of the next block.
	cursorY float64
	// pendingHeadings wait for the next block, so that a heading never ends a page.
	pendingHeadings []heading

	fonts            map[string]*sfnt.Font
	fontBuffer       sfnt.Buffer
	hasMissingGlyphs bool
}

// NewDocument returns a document with one empty page.
func NewDocument(metadata Metadata) (*Document, error) {
	canvas := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	canvas.SetTitle(metadata.Title, true)
	canvas.SetCreator("Uptower", false)
	canvas.SetLang("en-GB")
	canvas.SetCreationDate(metadata.CreatedAt)
	canvas.SetModificationDate(metadata.CreatedAt)
	canvas.SetAutoPageBreak(false, 0)
	canvas.SetCellMargin(0)
	canvas.AddPage()

	document := &Document{canvas: canvas, metadata: metadata, cursorY: contentLeft, fonts: map[string]*sfnt.Font{}}
	return document, document.loadFonts()
}

// Encode adds the headers, footers and page numbers, and returns the file.
func (d *Document) Encode() ([]byte, error) {
	pageCount := d.canvas.PageCount()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.canvas.SetPage(pageNumber)
		d.drawMargins(pageNumber, pageCount)
	}
	var content bytes.Buffer
	if err := d.canvas.Output(&content); err != nil {
		return nil, fmt.Errorf("encode PDF %q: %w", d.metadata.Title, err)
	}
	return content.Bytes(), nil
}

func (d *Document) drawMargins(pageNumber, pageCount int) {
	const pageLabelWidth = 30
	if pageNumber > 1 {
		d.drawText(d.truncateText(d.metadata.Title, labelStyle, contentWidth), contentLeft, headerTop, alignLeft)
	}
	d.drawDivider(footerTop - 2)
	d.drawText(d.truncateText(d.metadata.Footer, captionStyle, contentWidth-pageLabelWidth), contentLeft, footerTop, alignLeft)
	pageLabel := d.wrapText(fmt.Sprintf("Page %d of %d", pageNumber, pageCount), labelStyle, pageLabelWidth)
	d.drawText(pageLabel, contentRight, footerTop, alignRight)
	if d.hasMissingGlyphs {
		d.drawText(d.wrapText(missingGlyphNote, captionStyle, contentWidth), contentLeft, footerTop+pageLabel.getHeight(), alignLeft)
	}
}

// reserveHeight starts a page unless the pending headings and height fit, then draws the headings.
func (d *Document) reserveHeight(height float64) {
	for _, heading := range d.pendingHeadings {
		height += heading.spaceAbove + heading.height
	}
	if d.cursorY+height > contentBottom {
		d.canvas.AddPage()
		d.cursorY = contentTop
	}
	for _, heading := range d.pendingHeadings {
		if d.cursorY > contentTop {
			d.cursorY += heading.spaceAbove
		}
		heading.draw(d.cursorY)
		d.cursorY += heading.height
	}
	d.pendingHeadings = nil
}

func (d *Document) drawDivider(y float64) {
	d.canvas.SetDrawColor(dividerColor.red, dividerColor.green, dividerColor.blue)
	d.canvas.Line(contentLeft, y, contentRight, y)
}

func (d *Document) fillRoundedRectangle(left, top, width, height, radius float64, fill color) {
	d.canvas.SetFillColor(fill.red, fill.green, fill.blue)
	d.canvas.RoundedRect(left, top, width, height, radius, "1234", "F")
}
