package pdf

import (
	"bytes"

	"codeberg.org/go-pdf/fpdf"
)

const photoGap = 2.5

var jpegOptions = fpdf.ImageOptions{ImageType: "jpg"}

// Photo is an upright JPEG image.
type Photo struct {
	// ID is unique among the document's images.
	ID      string
	Content []byte
	Caption string
}

// WritePhotos writes photos uncropped, three landscape photos to a line.
func (d *Document) WritePhotos(photos []Photo) {
	d.writePhotoLines(photos, contentLeft, 42)
}

func calculatePhotoLineHeight(photoHeight float64) float64 {
	return photoGap + photoHeight + 0.5 + captionStyle.getLineHeight()
}

// writePhotoLines scales each photo to maxHeight, and starts a line when the next does not fit.
func (d *Document) writePhotoLines(photos []Photo, lineLeft, maxHeight float64) {
	const minimumCaptionWidth, radius = 22.0, 2.0
	left, top := contentRight, 0.0
	for _, photo := range photos {
		image := d.canvas.RegisterImageOptionsReader(photo.ID, jpegOptions, bytes.NewReader(photo.Content))
		// The canvas keeps its error, and Encode returns it.
		if d.canvas.Err() {
			return
		}
		scale := min(maxHeight/image.Height(), (contentRight-lineLeft)/image.Width())
		width, height := image.Width()*scale, image.Height()*scale
		cellWidth := max(width, minimumCaptionWidth)
		if left+cellWidth > contentRight {
			d.reserveHeight(calculatePhotoLineHeight(maxHeight))
			left, top = lineLeft, d.cursorY+photoGap
			d.cursorY += calculatePhotoLineHeight(maxHeight)
		}
		d.canvas.ClipRoundedRect(left, top, width, height, min(radius, width/2, height/2), false)
		d.canvas.ImageOptions(photo.ID, left, top, width, height, false, jpegOptions, 0, "")
		d.canvas.ClipEnd()
		d.drawText(d.truncateText(photo.Caption, captionStyle, cellWidth), left, top+height+0.5, alignLeft)
		left += cellWidth + photoGap
	}
}
