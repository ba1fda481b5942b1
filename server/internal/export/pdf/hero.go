package pdf

import "codeberg.org/go-pdf/fpdf"

// Hero is the blue card that opens a document.
type Hero struct {
	Overline string
	Title    string
	Subtitle string
}

// WriteHero writes the card, which grows with its text.
func (d *Document) WriteHero(hero Hero) {
	const padding, illustrationWidth, radius = 8.0, 48.0, 5.0
	const textWidth = contentWidth - padding - illustrationWidth
	blocks := []textBlock{
		d.wrapText(hero.Overline, strongStyle.withColor(onHeroColor), textWidth),
		d.wrapText(hero.Title, titleStyle.withColor(onHeroColor), textWidth),
		d.wrapText(hero.Subtitle, headingStyle.withColor(onHeroColor), textWidth),
	}
	top, height := d.cursorY, 2*padding
	for _, block := range blocks {
		height += block.getHeight()
	}

	d.canvas.ClipRoundedRect(contentLeft, top, contentWidth, height, radius, false)
	d.canvas.LinearGradient(contentLeft, top, contentWidth, height,
		heroStartColor.red, heroStartColor.green, heroStartColor.blue,
		heroEndColor.red, heroEndColor.green, heroEndColor.blue, 0, 1, 1, 0)
	d.drawTurbine(turbineShape{hubX: contentRight - 10, groundY: top + height, scale: 0.08, rotorAngle: 50, opacity: 0.4})
	d.drawTurbine(turbineShape{hubX: contentRight - 27, groundY: top + height, scale: 0.14, rotorAngle: 12, opacity: 1})
	d.canvas.ClipEnd()

	d.cursorY += padding
	for _, block := range blocks {
		d.writeText(block, contentLeft+padding)
	}
	d.cursorY = top + height + 3
}

// turbineShape places the drawing of the app's TurbineShape component.
type turbineShape struct {
	hubX, groundY float64
	// At scale 1, a blade is 100 mm long and the tower 165 mm high.
	scale      float64
	rotorAngle float64
	opacity    float64
}

func (d *Document) drawTurbine(shape turbineShape) {
	const towerHeight = 165
	hubY := shape.groundY - towerHeight*shape.scale
	fillPolygon := func(offsets [][2]float64) {
		points := make([]fpdf.PointType, len(offsets))
		for index, offset := range offsets {
			points[index] = fpdf.PointType{X: shape.hubX + offset[0]*shape.scale, Y: hubY + offset[1]*shape.scale}
		}
		d.canvas.Polygon(points, "F")
	}

	d.canvas.SetFillColor(onHeroColor.red, onHeroColor.green, onHeroColor.blue)
	d.canvas.SetAlpha(shape.opacity, "Normal")
	fillPolygon([][2]float64{{-2, 0}, {2, 0}, {5.5, towerHeight}, {-5.5, towerHeight}})
	for _, bladeAngle := range []float64{0, 120, 240} {
		d.canvas.TransformBegin()
		d.canvas.TransformRotate(-bladeAngle-shape.rotorAngle, shape.hubX, hubY)
		fillPolygon([][2]float64{{-1.6, -3}, {-2.4, -22}, {-0.6, -100}, {0.6, -100}, {6.4, -32}, {5.9, -20}, {1.8, -8}, {1.6, -3}})
		d.canvas.TransformEnd()
	}
	d.canvas.Circle(shape.hubX, hubY, 6.5*shape.scale, "F")
	d.canvas.SetAlpha(1, "Normal")
}
