package pdf

import (
	"embed"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/unicode/runenames"
)

const (
	regularFont = "Lato-Regular"
	boldFont    = "Lato-Bold"
	blackFont   = "Lato-Black"
)

// These are copies of the app's fonts, because go:embed cannot leave the module.
//
//go:embed fonts/*.ttf
var fontFiles embed.FS

func (d *Document) loadFonts() error {
	for _, fontName := range []string{regularFont, boldFont, blackFont} {
		// Each document needs its own copy: fpdf writes to the slice while it subsets the font.
		content, err := fontFiles.ReadFile("fonts/" + fontName + ".ttf")
		if err == nil {
			d.fonts[fontName], err = sfnt.Parse(content)
		}
		if err != nil {
			return fmt.Errorf("load font %s: %w", fontName, err)
		}
		d.canvas.AddUTF8FontFromBytes(fontName, "", content)
	}
	return d.canvas.Error()
}

// replaceMissingGlyphs spells out each character that the font cannot draw: a symbol as
// "[warning sign]", and any other as "[U+98A8]".
func (d *Document) replaceMissingGlyphs(text, fontName string) string {
	var printable strings.Builder
	for _, character := range norm.NFC.String(text) {
		switch {
		case character == '\n':
			printable.WriteRune(character)
		case unicode.IsSpace(character):
			printable.WriteByte(' ')
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			// These are invisible in any font.
		case d.hasGlyph(fontName, character):
			printable.WriteRune(character)
		default:
			d.hasMissingGlyphs = true
			printable.WriteString("[" + describeCharacter(character) + "]")
		}
	}
	return printable.String()
}

func (d *Document) hasGlyph(fontName string, character rune) bool {
	// fpdf encodes only the Basic Multilingual Plane.
	if character > 0xFFFF {
		return false
	}
	glyphIndex, err := d.fonts[fontName].GlyphIndex(&d.fontBuffer, character)
	return err == nil && glyphIndex != 0
}

func describeCharacter(character rune) string {
	if name := runenames.Name(character); name != "" && unicode.IsSymbol(character) {
		return strings.ToLower(name)
	}
	return fmt.Sprintf("%U", character)
}
