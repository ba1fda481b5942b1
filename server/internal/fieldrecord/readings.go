package fieldrecord

import (
	"strconv"
	"strings"

	"uptower/api"
)

// FormatReading returns "2.4 bar", as the app shows it. The unit can be empty.
func FormatReading(value float64, unit string) string {
	return strings.TrimSpace(strconv.FormatFloat(value, 'f', -1, 64) + " " + unit)
}

// FormatLimits returns "1.8 to 3.5 bar", "min 1.8 bar" or "max 3.5 bar", or nothing without limits.
func FormatLimits(limits api.ReadingLimits) string {
	switch {
	case limits.Minimum != nil && limits.Maximum != nil:
		return FormatReading(*limits.Minimum, "") + " to " + FormatReading(*limits.Maximum, limits.Unit)
	case limits.Minimum != nil:
		return "min " + FormatReading(*limits.Minimum, limits.Unit)
	case limits.Maximum != nil:
		return "max " + FormatReading(*limits.Maximum, limits.Unit)
	default:
		return ""
	}
}
