package ravelry

import (
	"bytes"
	"encoding/json"
	"math"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"
)

// Ravelry sends numbers as strings and strings as numbers, and marks an absent value with null or
// "". The types in this file decode anything unusable as their zero value, so that one odd field
// does not fail a whole response.

// Text is a string without surrounding whitespace or NUL characters.
type Text string

// UnmarshalJSON accepts a string or a number.
func (t *Text) UnmarshalJSON(data []byte) error {
	*t = Text(decodeScalar(data))
	return nil
}

// Float is a finite number.
type Float float64

// UnmarshalJSON accepts a number or a numeric string.
func (f *Float) UnmarshalJSON(data []byte) error {
	*f = Float(decodeNumber(data))
	return nil
}

// Int is a number rounded to the nearest integer.
type Int int64

// UnmarshalJSON accepts a number or a numeric string.
func (i *Int) UnmarshalJSON(data []byte) error {
	*i = Int(math.Round(decodeNumber(data)))
	return nil
}

// Timestamp is an instant, in UTC.
type Timestamp struct{ time.Time }

const timestampLayout = "2006/01/02 15:04:05 -0700"

// UnmarshalJSON accepts Ravelry's timestamp format and RFC 3339.
func (t *Timestamp) UnmarshalJSON(data []byte) error {
	t.Time = decodeTime(data, timestampLayout, time.RFC3339).UTC()
	return nil
}

// Date is a calendar date, held as midnight UTC.
type Date struct{ time.Time }

// UnmarshalJSON accepts a date, or a timestamp whose date is taken in its own offset.
func (d *Date) UnmarshalJSON(data []byte) error {
	year, month, day := decodeTime(data, "2006/01/02", time.DateOnly, timestampLayout, time.RFC3339).Date()
	d.Time = time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return nil
}

func decodeScalar(data []byte) string {
	// Most values are strings without an escape. A nested Unmarshal costs several times as much.
	if bytes.HasPrefix(data, []byte(`"`)) && !bytes.ContainsRune(data, '\\') && utf8.Valid(data) {
		return string(bytes.TrimSpace(bytes.Trim(data, `"`)))
	}
	var text string
	if json.Unmarshal(data, &text) == nil {
		return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
	}
	var number json.Number
	if json.Unmarshal(data, &number) == nil {
		return number.String()
	}
	return ""
}

func decodeNumber(data []byte) float64 {
	number, err := strconv.ParseFloat(decodeScalar(data), 64)
	if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
		return 0
	}
	return number
}

func decodeTime(data []byte, layouts ...string) time.Time {
	text := decodeScalar(data)
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed
		}
	}
	return time.Time{}
}
