package fakeravelry

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"time"
)

const (
	largeProjectCount = 500
	// popularGalleryCount patterns have several pages of projects.
	popularGalleryCount = 12
	popularProjectCount = 75
	maxGalleryPatterns  = 400

	firstLargeProjectID   = 10_000
	firstGalleryProjectID = 100_000
	projectPhotoIDFactor  = 100
)

var (
	projectNameFormats = []string{"%s", "%s", "My %s", "%s for Mum", "Second %s", "Scrappy %s", "Birthday %s", "Holiday %s"}
	projectNotes       = []string{
		"", "Went down one needle size to get gauge.", "A quick and relaxing make. **I will make another.**",
		"Changes:\r\n\r\n- One extra repeat\r\n- A stretchier bind-off", "Used every last yard. Blocking made all the difference.",
	}
)

// projectSeed is a record of projects.json, which holds the typical login's projects, newest first.
type projectSeed struct {
	ID, StatusID, CraftID, Progress          int
	Name, Pattern, Started, Completed, Notes string
	NotesRepeatCount                         int
	Images                                   []string
}

func (s *Server) seedProjects() *projectState {
	random := newRandom(4)
	projects := s.readTypicalProjects()
	for index := range largeProjectCount {
		source := s.catalog.patterns[index%len(s.catalog.patterns)]
		generated := generateProject(random, firstLargeProjectID+index, s.catalog.findUser(largeUsername), source, getCoverPhotos(source))
		if index%4 == 0 {
			generated.StatusID, generated.Progress, generated.Completed = pickItem(random, []int{1, 1, 3, 4}), 5*random.IntN(20), ""
		}
		projects = append(projects, generated)
	}

	galleryPatterns := s.catalog.patterns[:min(maxGalleryPatterns, len(s.catalog.patterns))]
	photosByItem := map[string][]photo{}
	for _, source := range galleryPatterns {
		photosByItem[getPicturedItem(source)] = append(photosByItem[getPicturedItem(source)], getCoverPhotos(source)...)
	}
	for rank, source := range galleryPatterns {
		count := random.IntN(9)
		if rank < popularGalleryCount {
			count = popularProjectCount
		}
		for range count {
			owner := pickItem(random, s.catalog.members)
			projects = append(projects, generateProject(random, firstGalleryProjectID+len(projects), owner, source, photosByItem[getPicturedItem(source)]))
		}
	}
	return &projectState{projects: projects, uploadState: newUploadState()}
}

func (s *Server) readTypicalProjects() []*project {
	var seeds []projectSeed
	if err := readSeedFile(s.config.SeedDirectory, "projects.json", &seeds); err != nil {
		panic(err)
	}
	projects := make([]*project, len(seeds))
	for index, seed := range seeds {
		timestamp := seedTime.AddDate(0, 0, -7*index)
		created := &project{
			ID: seed.ID, Owner: s.catalog.findUser(typicalUsername), Name: seed.Name, Permalink: buildPermalink(seed.Name),
			StatusID: seed.StatusID, CraftID: seed.CraftID, Progress: seed.Progress, Started: seed.Started, Completed: seed.Completed,
			Notes: strings.Repeat(seed.Notes, max(seed.NotesRepeatCount, 1)), CreatedAt: timestamp, UpdatedAt: timestamp,
		}
		if patternIndex := slices.IndexFunc(s.catalog.patterns, func(p *pattern) bool { return p.Name == seed.Pattern }); patternIndex >= 0 {
			created.PatternID = s.catalog.patterns[patternIndex].ID
		}
		for _, image := range seed.Images {
			created.addSeedPhoto(image)
		}
		projects[index] = created
	}
	return projects
}

// generateProject returns a finished project with one or two of candidatePhotos.
func generateProject(random *rand.Rand, id int, owner *user, source *pattern, candidatePhotos []photo) *project {
	startedAt := seedTime.AddDate(0, 0, -60-random.IntN(2000))
	completedAt := startedAt.AddDate(0, 0, 5+random.IntN(50))
	name := fmt.Sprintf(pickItem(random, projectNameFormats), source.Name)
	generated := &project{
		ID: id, Owner: owner, Name: name, Permalink: fmt.Sprintf("%s-%d", buildPermalink(name), id),
		StatusID: 2, CraftID: min(source.CraftID, 2), Progress: 100, PatternID: source.ID,
		Started: startedAt.Format(time.DateOnly), Completed: completedAt.Format(time.DateOnly),
		Notes: pickItem(random, projectNotes), CreatedAt: startedAt, UpdatedAt: completedAt,
	}
	for range min(len(candidatePhotos), 1+random.IntN(2)) {
		generated.addSeedPhoto(pickItem(random, candidatePhotos).Image)
	}
	return generated
}

func (p *project) addSeedPhoto(image string) {
	sortOrder := len(p.Photos) + 1
	p.Photos = append(p.Photos, photo{ID: p.ID*projectPhotoIDFactor + sortOrder, Image: image, Owner: p.Owner, SortOrder: sortOrder})
}

// getCoverPhotos omits a pattern's close-ups and yarn photos.
func getCoverPhotos(source *pattern) []photo {
	return source.Photos[:min(1, len(source.Photos))]
}

// getPicturedItem returns the first word of the pattern's image name, such as "hat".
func getPicturedItem(source *pattern) string {
	if len(source.Photos) == 0 {
		return ""
	}
	item, _, _ := strings.Cut(source.Photos[0].Image, "-")
	return item
}
