package pdf

// Lengths are in millimetres on an A4 page, and font sizes in points.
const (
	pageWidth     = 210.0
	contentLeft   = 18.0
	contentRight  = pageWidth - contentLeft
	contentWidth  = contentRight - contentLeft
	contentTop    = 24.0
	contentBottom = 275.0
	headerTop     = 12.0
	footerTop     = 281.0

	millimetresPerPoint = 25.4 / 72
)

type color struct{ red, green, blue int }

// The colours are those of the app's light theme.
var (
	textColor          = color{0x14, 0x20, 0x2E}
	secondaryTextColor = color{0x4B, 0x58, 0x68}
	dividerColor       = color{0xDD, 0xE3, 0xEA}
	heroStartColor     = color{0x0C, 0x70, 0xC4}
	heroEndColor       = color{0x07, 0x45, 0x7D}
	onHeroColor        = color{0xFF, 0xFF, 0xFF}
)

// Tone selects the colours of a badge or a count.
type Tone int

// The tones of the app's badges.
const (
	ToneNeutral Tone = iota
	TonePrimary
	ToneSuccess
	ToneDanger
)

var toneColors = map[Tone]struct{ text, fill color }{
	ToneNeutral: {color{0x44, 0x50, 0x5F}, color{0xE9, 0xED, 0xF2}},
	TonePrimary: {color{0x0A, 0x5F, 0xA8}, color{0xE1, 0xEF, 0xFC}},
	ToneSuccess: {color{0x0F, 0x6B, 0x3A}, color{0xDC, 0xF5, 0xE5}},
	ToneDanger:  {color{0xB3, 0x20, 0x1A}, color{0xFD, 0xE7, 0xE4}},
}

type textStyle struct {
	fontName string
	fontSize float64
	color    color
}

var (
	titleStyle      = textStyle{blackFont, 26, textColor}
	countStyle      = textStyle{blackFont, 18, textColor}
	headingStyle    = textStyle{blackFont, 13, textColor}
	subheadingStyle = textStyle{blackFont, 10.5, textColor}
	bodyStyle       = textStyle{regularFont, 10.5, textColor}
	strongStyle     = textStyle{boldFont, 10.5, textColor}
	rowStyle        = textStyle{regularFont, 9.5, textColor}
	strongRowStyle  = textStyle{boldFont, 9.5, textColor}
	labelStyle      = textStyle{boldFont, 8, secondaryTextColor}
	captionStyle    = textStyle{regularFont, 8, secondaryTextColor}
)

func (s textStyle) withColor(textColor color) textStyle {
	s.color = textColor
	return s
}

func (s textStyle) getLineHeight() float64 {
	return 1.4 * s.fontSize * millimetresPerPoint
}

// getBaselineOffset centres Lato's capitals in the line.
func (s textStyle) getBaselineOffset() float64 {
	return 1.06 * s.fontSize * millimetresPerPoint
}
