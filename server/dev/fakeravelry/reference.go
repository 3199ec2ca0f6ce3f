package fakeravelry

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

const (
	craftCrochet  = 1
	craftKnitting = 2
	metersPerYard = 0.9144
)

var patternCraftNames = map[int]string{craftCrochet: "Crochet", craftKnitting: "Knitting", 6: "Machine Knitting", 7: "Loom Knitting"}

// reference is the content of reference.json.
type reference struct {
	Categories *category
	Weights    []*yarnWeight
	Needles    []needleSize
	// Languages maps Ravelry's language code to its name.
	Languages map[string]string
	// Colorways maps the color in an image name to words that describe it.
	Colorways map[string][]string

	categoriesByPermalink map[string]*category
}

type category struct {
	Name, Permalink string
	Children        []*category
	id              int
	parent          *category
}

type yarnWeight struct {
	ID               int
	Name, Ply, WPI   string
	Gauge            int
	Needle           float64
	YardsPer100Grams int
}

type needleSize struct {
	Metric   float64
	US, Hook string
}

func (r *reference) loadReference(directory string) error {
	if err := readSeedFile(directory, "reference.json", r); err != nil {
		return err
	}
	r.categoriesByPermalink = map[string]*category{}
	r.indexCategory(r.Categories, nil)
	return nil
}

func (r *reference) indexCategory(node, parent *category) {
	node.id, node.parent = 301+len(r.categoriesByPermalink), parent
	r.categoriesByPermalink[node.Permalink] = node
	for _, child := range node.Children {
		r.indexCategory(child, node)
	}
}

// findWeight returns nil if name is "".
func (r *reference) findWeight(name string) *yarnWeight {
	return findItem(r.Weights, func(weight *yarnWeight) bool { return weight.Name == name })
}

func (r *reference) findNeedleIndex(metric float64) int {
	return slices.IndexFunc(r.Needles, func(needle needleSize) bool { return needle.Metric == metric })
}

func (s *Server) registerReferenceRoutes() {
	s.handleAPI("GET /pattern_categories/list.json", func(*call) http.Handler {
		return respondJSON(object{"pattern_categories": renderCategoryTree(s.catalog.Categories)})
	})
}

func renderCategoryTree(node *category) object {
	return object{"id": node.id, "name": node.Name, "long_name": node.Name, "permalink": node.Permalink, "children": mapSlice(node.Children, renderCategoryTree)}
}

func renderCategoryChain(node *category) object {
	rendered := object{"id": node.id, "name": node.Name, "permalink": node.Permalink}
	if node.parent != nil {
		rendered["parent"] = renderCategoryChain(node.parent)
	}
	return rendered
}

func renderWeight(weight *yarnWeight) object {
	return object{
		"id": weight.ID, "name": weight.Name, "ply": nullIfZero(weight.Ply), "wpi": nullIfZero(weight.WPI),
		"knit_gauge": strconv.Itoa(weight.Gauge), "crochet_gauge": nil, "min_gauge": nil, "max_gauge": nil,
	}
}

// setWeight omits the key for a record without a weight, as Ravelry does.
func (s *Server) setWeight(rendered object, key, weightName string) {
	if weight := s.catalog.findWeight(weightName); weight != nil {
		rendered[key] = renderWeight(weight)
	}
}

// formatMillimeters returns at least one decimal: "4.0", "3.75".
func formatMillimeters(metric float64) string {
	return strings.TrimSuffix(fmt.Sprintf("%.2f", metric), "0")
}

func renderNeedle(needle needleSize, isHook bool) object {
	name := formatMillimeters(needle.Metric) + " mm"
	if isHook && needle.Hook != "" {
		name += " (" + needle.Hook + ")"
	} else if !isHook && needle.US != "" {
		name = "US " + needle.US + "  - " + name
	}
	return object{
		"id": int(needle.Metric * 4), "metric": needle.Metric, "hook": nullIfZero(needle.Hook),
		"us": nullIfZero(needle.US + " "), "us_steel": nil, "crochet": isHook, "knitting": !isHook, "name": name, "pretty_metric": fmt.Sprint(needle.Metric),
	}
}

func (s *Server) renderLanguage(code string) object {
	name := s.catalog.Languages[code]
	return object{"id": slices.Index(patternFilterValues["language"], code) + 1, "code": code, "name": name, "short_name": name, "permalink": buildPermalink(name), "universal": false}
}

// mergeObjects adds the keys of extra to base and returns base.
func mergeObjects(base, extra object) object {
	maps.Copy(base, extra)
	return base
}
