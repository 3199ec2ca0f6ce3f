package fakeravelry

import (
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"time"
)

// Values of pattern.PDF.
const (
	pdfFree     = "free"
	pdfPaid     = "paid"
	pdfExternal = "external"
	pdfNone     = "none"
)

// sizeRange has one yardage per size, or one yardage and no sizes.
type sizeRange struct {
	Sizes    []string
	Fits     []string
	Yardages []int
}

// pattern is generated at random; an entry of patterns.json then overrides any exported field.
type pattern struct {
	sizeRange
	ID, CraftID              int
	Name, Permalink          string
	Image, Designer, Weight  string
	PDF, Currency            string
	Price                    float64
	Files, Languages, Yarns  []string
	Rating, Difficulty       float64
	ProjectCount, PhotoCount int
	// YardageFormat is the template of the per-size yardage in the notes, or "" for none.
	YardageFormat string
	Photos        []photo

	kind          *patternKind
	author        *designer
	category      *category
	needles       []needleSize
	attributes    []string
	notes         string
	favoriteCount int
	createdAt     time.Time
	index         searchIndex
}

type designer struct {
	id, patternCount int
	name, biography  string
	user             *user
}

type patternKind struct {
	ImagePrefix, Category, Construction string
	Count, CraftID                      int
	Nouns, Weights                      []string
	// SizeRanges give yardages for DK yarn.
	SizeRanges []sizeRange
}

// patternSeed is the content of patterns.json.
type patternSeed struct {
	Designers, Introductions, Tips, Biographies, Attributes, YardageFormats []string
	Motifs                                                                  map[string][]string
	Kinds                                                                   []*patternKind
	Featured, Untidy                                                        []json.RawMessage
}

type patternGenerator struct {
	patternSeed
	catalog    *catalog
	random     *rand.Rand
	designers  map[string]*designer
	permalinks map[string]int
}

const firstGeneratedPatternID = 10001

func (c *catalog) loadPatterns(directory string) error {
	g := &patternGenerator{catalog: c, random: newRandom(1), designers: map[string]*designer{}, permalinks: map[string]int{}}
	if err := readSeedFile(directory, "patterns.json", &g.patternSeed); err != nil {
		return err
	}
	featured, err := g.generateNamedPatterns(g.Featured)
	if err != nil {
		return err
	}
	untidy, err := g.generateNamedPatterns(g.Untidy)
	if err != nil {
		return err
	}
	// The untidy records start on the third page, so the first screens look like the typical case.
	c.patterns = slices.Insert(slices.Concat(featured, g.generateBulkPatterns()), 45, untidy...)
	c.patternsByID = map[int]*pattern{}
	for rank, p := range c.patterns {
		g.completePattern(p, rank)
		c.patternsByID[p.ID] = p
	}
	return nil
}

func (g *patternGenerator) generateNamedPatterns(overrides []json.RawMessage) ([]*pattern, error) {
	var patterns []*pattern
	for _, override := range overrides {
		var base struct{ Image, Weight string }
		if err := json.Unmarshal(override, &base); err != nil {
			return nil, fmt.Errorf("decode seed pattern: %w", err)
		}
		kind := findItem(g.Kinds, func(kind *patternKind) bool { return strings.HasPrefix(base.Image, kind.ImagePrefix) })
		if kind == nil {
			return nil, fmt.Errorf("seed pattern image %q matches no kind", base.Image)
		}
		p := g.generatePattern(kind, base.Image, base.Weight)
		p.PhotoCount = 5
		if err := json.Unmarshal(override, p); err != nil {
			return nil, fmt.Errorf("decode seed pattern: %w", err)
		}
		patterns = append(patterns, p)
	}
	return patterns, nil
}

func (g *patternGenerator) generateBulkPatterns() []*pattern {
	var patterns []*pattern
	for _, kind := range g.Kinds {
		images := g.catalog.listImages(kind.ImagePrefix)
		for index := range kind.Count {
			p := g.generatePattern(kind, images[index%len(images)], pickItem(g.random, kind.Weights))
			if kind.CraftID == craftKnitting && index%12 == 11 {
				p.CraftID = pickItem(g.random, slices.Sorted(maps.Keys(patternCraftNames)))
			}
			if g.random.IntN(3) == 0 {
				p.Languages = append(p.Languages, pickItems(g.random, []string{"de", "fr", "es", "da", "no", "sv", "fi", "nl", "it", "ja", "ru", "kr", "pl", "pt", "zh"}, 3)...)
			}
			patterns = append(patterns, p)
		}
	}
	patterns = pickItems(g.random, patterns, len(patterns))
	for index, p := range patterns {
		p.ID = firstGeneratedPatternID + index
	}
	return patterns
}

// parseImageName returns the color and the motif of a name such as "hat-teal-dot".
func parseImageName(kind *patternKind, image string) (color, motif string) {
	color, motif, hasMotif := strings.Cut(strings.TrimPrefix(image, kind.ImagePrefix+"-"), "-")
	if !hasMotif {
		motif = "square"
	}
	return color, motif
}

func (g *patternGenerator) generatePattern(kind *patternKind, image, weightName string) *pattern {
	color, motif := parseImageName(kind, image)
	sizes := pickItem(g.random, kind.SizeRanges)
	scale := 0.9 + g.random.Float64()/5
	if weight := g.catalog.findWeight(weightName); weight != nil {
		scale *= float64(weight.Gauge) / float64(g.catalog.findWeight("DK").Gauge)
	}
	p := &pattern{
		sizeRange: sizeRange{
			Sizes: slices.Clone(sizes.Sizes), Fits: slices.Clone(sizes.Fits),
			Yardages: mapSlice(sizes.Yardages, func(yards int) int { return int(float64(yards)*scale/5) * 5 }),
		},
		Name:    pickItem(g.random, g.catalog.Colorways[color]) + " " + pickItem(g.random, g.Motifs[motif]) + " " + pickItem(g.random, kind.Nouns),
		CraftID: kind.CraftID, Image: image, Weight: weightName, Designer: pickItem(g.random, g.Designers),
		PDF:   pickItem(g.random, []string{pdfFree, pdfFree, pdfFree, pdfFree, pdfPaid, pdfPaid, pdfPaid, pdfPaid, pdfExternal, pdfNone}),
		Price: float64(8+g.random.IntN(12)) / 2, Currency: "USD", Files: []string{"English"}, Languages: []string{"en"},
		Rating: 4.1 + g.random.Float64()*0.85, Difficulty: 1.5 + g.random.Float64()*4.5, PhotoCount: 8 + g.random.IntN(17),
		kind: kind,
	}
	if len(sizes.Sizes) > 0 && g.random.IntN(100) < 54 {
		p.YardageFormat = pickItem(g.random, g.YardageFormats)
	}
	return p
}

// completePattern derives the fields that depend on overridable ones.
func (g *patternGenerator) completePattern(p *pattern, rank int) {
	if p.Permalink == "" {
		p.Permalink = buildPermalink(p.Name)
	}
	g.permalinks[p.Permalink]++
	if count := g.permalinks[p.Permalink]; count > 1 {
		p.Permalink = fmt.Sprintf("%s-%d", p.Permalink, count)
	}
	if p.ProjectCount == 0 {
		p.ProjectCount = (9000 + g.random.IntN(4000)) / (rank + 11)
	}
	if p.Yarns == nil {
		sameWeight := filterSlice(g.catalog.yarns, func(y *yarn) bool { return y.Weight == p.Weight })
		p.Yarns = mapSlice(pickItems(g.random, sameWeight, 1+g.random.IntN(2)), func(y *yarn) string { return y.Name })
	}
	if weight := g.catalog.findWeight(p.Weight); weight != nil {
		index := g.catalog.findNeedleIndex(weight.Needle)
		if p.ID >= firstGeneratedPatternID {
			index = min(index+g.random.IntN(3), len(g.catalog.Needles)-1)
		}
		p.needles = g.catalog.Needles[index : index+1]
	}
	p.author = g.registerDesigner(p.Designer)
	p.category = g.catalog.categoriesByPermalink[p.kind.Category]
	p.attributes = pickItems(g.random, g.Attributes, 8)
	p.favoriteCount = p.ProjectCount * (3 + g.random.IntN(5))
	p.createdAt = seedTime.Add(-time.Duration(g.random.Int64N(int64(8 * 365 * 24 * time.Hour))))
	p.Photos = g.generatePhotos(p)
	p.notes = g.generateNotes(p)
	p.index = buildPatternIndex(p)
}

// registerDesigner counts one more pattern for the designer, whom it creates at the first use.
func (g *patternGenerator) registerDesigner(name string) *designer {
	if g.designers[name] == nil {
		index := len(g.designers)
		g.designers[name] = &designer{
			id: 40001 + index, name: name, biography: strings.Join(pickItems(g.random, g.Biographies, 2), " "),
			user: g.catalog.members[index%len(g.catalog.members)],
		}
	}
	g.designers[name].patternCount++
	return g.designers[name]
}

// generatePhotos returns the sample, its close-up and its yarn, then versions in other colors.
func (g *patternGenerator) generatePhotos(p *pattern) []photo {
	color, motif := parseImageName(p.kind, p.Image)
	images := []string{p.Image, p.Image + "-detail", "yarn-" + color}
	others := filterSlice(g.catalog.listImages(p.kind.ImagePrefix), func(image string) bool { return image != p.Image })
	sameMotif := filterSlice(others, func(image string) bool { return strings.HasSuffix(image, motif) })
	otherMotifs := filterSlice(others, func(image string) bool { return !strings.HasSuffix(image, motif) })
	for _, image := range slices.Concat(sameMotif, pickItems(g.random, otherMotifs, len(otherMotifs))) {
		images = append(images, image, image+"-detail")
	}
	var photos []photo
	for index, image := range images[:min(p.PhotoCount, len(images))] {
		// The id is unique, and has random digits so that payloads compress like real ones.
		id := 20_000_000 + p.ID*7000 + index*250 + g.random.IntN(250)
		photos = append(photos, photo{ID: id, Image: image, Owner: p.author.user, SortOrder: index + 1})
	}
	return photos
}
