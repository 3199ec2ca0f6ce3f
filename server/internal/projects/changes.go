package projects

import (
	"strings"
	"time"
	"unicode/utf8"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/ravelry"
)

// Limits in Unicode code points. The app's src/domain/projectForm.ts counts the same way.
const (
	maxNameLength  = 100
	maxNotesLength = ravelry.MaxProjectNotesLength
)

// Changes holds new values. A nil field stays as it is, and a zero value clears the field.
type Changes struct {
	Name        *string
	Craft       *Craft
	Status      *Status
	Progress    *int
	PatternID   *int64
	StartedAt   *string
	CompletedAt *string
	Notes       *string
}

func (c Changes) applyTo(fields Fields) Fields {
	if c.Name != nil {
		fields.Name = strings.TrimSpace(*c.Name)
	}
	if c.Notes != nil {
		fields.Notes = normalizeNewlines(*c.Notes)
	}
	assignIfSet(&fields.Craft, c.Craft)
	assignIfSet(&fields.Status, c.Status)
	assignIfSet(&fields.Progress, c.Progress)
	assignIfSet(&fields.PatternID, c.PatternID)
	assignIfSet(&fields.StartedAt, c.StartedAt)
	assignIfSet(&fields.CompletedAt, c.CompletedAt)
	return fields
}

func assignIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func normalizeNewlines(text string) string {
	return strings.ReplaceAll(text, "\r\n", "\n")
}

// validate checks the rules that involve a field present in c. The website has looser rules, so
// a value written there must not block an edit of another field.
func (c Changes) validate(result Fields) error {
	_, isKnownStatus := statusIDs[result.Status]
	_, isKnownCraft := craftIDs[result.Craft]
	rules := []struct {
		field, rule string
		isViolated  bool
	}{
		{"name", "required", c.Name != nil && result.Name == ""},
		{"name", "max", c.Name != nil && utf8.RuneCountInString(result.Name) > maxNameLength},
		{"craft", "oneof", !isKnownCraft && result.Craft != CraftOther},
		{"status", "oneof", !isKnownStatus},
		{"progress", "min", result.Progress < 0},
		{"progress", "max", result.Progress > 100},
		{"patternId", "min", result.PatternID < 0},
		{"notes", "max", c.Notes != nil && utf8.RuneCountInString(result.Notes) > maxNotesLength},
		{"startedAt", "date", c.StartedAt != nil && !isDateOrEmpty(result.StartedAt)},
		{"completedAt", "date", c.CompletedAt != nil && !isDateOrEmpty(result.CompletedAt)},
		{
			"completedAt", "required",
			(c.Status != nil || c.CompletedAt != nil) && result.Status == StatusFinished && result.CompletedAt == "",
		},
		{
			"completedAt", "gtefield",
			(c.StartedAt != nil || c.CompletedAt != nil) && isDateBefore(result.CompletedAt, result.StartedAt),
		},
	}
	for _, rule := range rules {
		if rule.isViolated {
			return apperror.NewInvalidField(rule.field, rule.rule)
		}
	}
	return nil
}

func isDateOrEmpty(value string) bool {
	_, err := time.Parse(time.DateOnly, value)
	return value == "" || err == nil
}

// isDateBefore compares at the lower precision of the two dates. An empty date is never before.
func isDateBefore(first, second string) bool {
	length := min(len(first), len(second))
	return first[:length] < second[:length]
}

// diffFields returns the values that differ, as Ravelry expects them.
func diffFields(before, after Fields) ravelry.ProjectFields {
	fields := ravelry.ProjectFields{}
	addIfChanged := func(name string, isChanged bool, value any) {
		if isChanged {
			fields[name] = value
		}
	}
	addIfChanged("name", before.Name != after.Name, after.Name)
	addIfChanged("craft_id", before.Craft != after.Craft, clearIfZero(craftIDs[after.Craft]))
	addIfChanged("project_status_id", before.Status != after.Status, statusIDs[after.Status])
	addIfChanged("progress", before.Progress != after.Progress, after.Progress)
	addIfChanged("pattern_id", before.PatternID != after.PatternID, clearIfZero(after.PatternID))
	addIfChanged("started", before.StartedAt != after.StartedAt, clearIfZero(after.StartedAt))
	addIfChanged("completed", before.CompletedAt != after.CompletedAt, clearIfZero(after.CompletedAt))
	addIfChanged("notes", before.Notes != after.Notes, after.Notes)
	return fields
}

func clearIfZero[T comparable](value T) any {
	var zero T
	if value == zero {
		return ravelry.ClearedProjectValue
	}
	return value
}
