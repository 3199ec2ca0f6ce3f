// Package projects reads, creates and edits members' projects on Ravelry.
package projects

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"woolwren/server/internal/ravelry"
)

// Status is a project's status.
type Status string

// The statuses, with the API's values.
const (
	StatusInProgress  Status = "in_progress"
	StatusFinished    Status = "finished"
	StatusHibernating Status = "hibernating"
	StatusFrogged     Status = "frogged"
)

// Craft is a project's craft. CraftOther stands for weaving, machine knitting and the like.
type Craft string

// The crafts, with the API's values.
const (
	CraftKnitting Craft = "knitting"
	CraftCrochet  Craft = "crochet"
	CraftOther    Craft = "other"
)

const monthLayout = "2006-01"

var (
	statusIDs = map[Status]ravelry.Int{
		StatusInProgress:  ravelry.ProjectStatusInProgress,
		StatusFinished:    ravelry.ProjectStatusFinished,
		StatusHibernating: ravelry.ProjectStatusHibernating,
		StatusFrogged:     ravelry.ProjectStatusFrogged,
	}
	craftIDs = map[Craft]ravelry.Int{
		CraftKnitting: ravelry.ProjectCraftKnitting,
		CraftCrochet:  ravelry.ProjectCraftCrochet,
	}
)

// Fields are the values that the owner can edit.
type Fields struct {
	Name      string
	Craft     Craft
	Status    Status
	Progress  int
	PatternID int64
	// StartedAt and CompletedAt are "YYYY-MM-DD", "YYYY-MM" or empty.
	StartedAt   string
	CompletedAt string
	Notes       string
}

// GetRevision returns a value that changes when any field does. It detects conflicts in place of
// updated_at, which has one-second resolution and can change with a photo upload.
func (f Fields) GetRevision() string {
	hash := sha256.Sum256(fmt.Appendf(nil, "%#v", f))
	return hex.EncodeToString(hash[:12])
}

// Project is a normalized project. A list row has no notes, and only its cover in Photos.
type Project struct {
	Fields
	ID             int64
	Permalink      string
	OwnerID        int64
	OwnerUsername  string
	OwnerAvatarURL string
	CraftName      string
	PatternName    string
	Photos         []ravelry.Photo
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// GetCover returns the first photo, or nil.
func (p Project) GetCover() *ravelry.Photo {
	if len(p.Photos) == 0 {
		return nil
	}
	return &p.Photos[0]
}

func normalizeProject(source ravelry.Project) Project {
	photos := source.Photos
	if source.FirstPhoto != nil && len(photos) == 0 {
		photos = []ravelry.Photo{*source.FirstPhoto}
	}
	return Project{
		Fields: Fields{
			Name:        string(source.Name),
			Craft:       findKey(craftIDs, source.CraftID, CraftOther),
			Status:      findKey(statusIDs, source.StatusID, StatusInProgress),
			Progress:    int(min(max(source.Progress, 0), 100)),
			PatternID:   int64(source.PatternID),
			StartedAt:   formatDate(source.Started, source.StartedDaySet),
			CompletedAt: formatDate(source.Completed, source.CompletedDaySet),
			Notes:       normalizeNewlines(source.Notes),
		},
		ID:             int64(source.ID),
		Permalink:      string(source.Permalink),
		OwnerID:        int64(cmp.Or(source.User.ID, source.UserID)),
		OwnerUsername:  string(source.User.Username),
		OwnerAvatarURL: source.User.GetAvatarURL(),
		CraftName:      string(source.CraftName),
		PatternName:    string(source.PatternName),
		Photos:         photos,
		CreatedAt:      source.CreatedAt.Time,
		UpdatedAt:      source.UpdatedAt.Time,
	}
}

func normalizeProjects(sources []ravelry.Project) []Project {
	normalized := make([]Project, len(sources))
	for index, source := range sources {
		normalized[index] = normalizeProject(source)
	}
	return normalized
}

func findKey[Key comparable](ids map[Key]ravelry.Int, id ravelry.Int, fallback Key) Key {
	for key, candidateID := range ids {
		if candidateID == id {
			return key
		}
	}
	return fallback
}

func formatDate(date ravelry.Date, isDaySet *bool) string {
	switch {
	case date.IsZero():
		return ""
	case isDaySet != nil && !*isDaySet:
		return date.Format(monthLayout)
	default:
		return date.Format(time.DateOnly)
	}
}
