package fakeravelry

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
)

var fiberValues = strings.Fields(`wool merino alpaca llama camel yak bison qiviut cashmere mohair angora silk cotton linen hemp bamboo soy
	plant-fiber acrylic nylon polyester microfiber rayon tencel metallic other`)

var yarnSortOrders = sortOrders[*yarn]{
	"best":     nil,
	"rating":   func(a, b *yarn) int { return cmp.Compare(b.rating, a.rating) },
	"projects": func(a, b *yarn) int { return b.ratingCount - a.ratingCount },
}

type yarnFiber struct {
	Name       string
	Percentage int
}

type yarnCompany struct {
	Name, Line, Texture string
	Fibers              []yarnFiber
	// Weights lists one yarn of the line per weight.
	Weights []string
	id      int
}

// yarn is generated from its company; an override in yarns.json can replace any exported field.
type yarn struct {
	ID, Yardage, Grams             int
	Name, Permalink, Weight, Color string
	IsDiscontinued                 bool

	company     *yarnCompany
	photos      []photo
	rating      float64
	ratingCount int
	index       searchIndex
}

func (y *yarn) getFullName() string {
	return y.company.Name + " " + y.Name
}

func (c *catalog) loadYarns(directory string) error {
	var seed struct {
		Companies []*yarnCompany
		Overrides map[string]json.RawMessage
	}
	if err := readSeedFile(directory, "yarns.json", &seed); err != nil {
		return err
	}
	c.companies = seed.Companies
	random, colors := newRandom(2), slices.Sorted(maps.Keys(c.Colorways))
	for companyIndex, company := range c.companies {
		company.id = 71 + companyIndex
		for weightIndex, weight := range company.Weights {
			y := &yarn{
				ID: 501 + weightIndex*len(c.companies) + companyIndex, Name: company.Line + " " + weight, Weight: weight,
				Yardage: c.findWeight(weight).YardsPer100Grams, Grams: 100,
				Color:   colors[(companyIndex*5+weightIndex)%len(colors)] + pickItem(random, []string{"", "-variegated"}),
				company: company, rating: float64(410+random.IntN(85)) / 100, ratingCount: 20 + random.IntN(3000),
			}
			if override, exists := seed.Overrides[y.Name]; exists {
				if err := json.Unmarshal(override, y); err != nil {
					return fmt.Errorf("decode override of yarn %q: %w", y.Name, err)
				}
			}
			c.yarns = append(c.yarns, c.completeYarn(y))
		}
	}
	slices.SortFunc(c.yarns, func(a, b *yarn) int { return a.ID - b.ID })
	return nil
}

func (c *catalog) completeYarn(y *yarn) *yarn {
	y.Permalink = buildPermalink(y.getFullName())
	y.photos = buildYarnPhotos(y.ID, y.Color, c.members[y.ID%len(c.members)])
	fibers := mapSlice(y.company.Fibers, func(fiber yarnFiber) string { return buildPermalink(fiber.Name) })
	y.index = searchIndex{
		text: strings.Join(append([]string{y.getFullName(), y.Weight}, fibers...), " "),
		facets: map[string][]string{
			"weight": {buildPermalink(y.Weight)}, "fiber": fibers, "yarn-company-link": {buildPermalink(y.company.Name)},
			"discontinued": {formatYesNo(y.IsDiscontinued)}, "photo": {formatYesNo(y.Color != "")}, "ya": {buildPermalink(y.company.Texture)},
		},
	}
	return y
}

// buildYarnPhotos returns no photos if color is "".
func buildYarnPhotos(recordID int, color string, owner *user) []photo {
	if color == "" {
		return nil
	}
	return []photo{
		{ID: recordID*100 + 1, Image: "yarn-" + color, Owner: owner, SortOrder: 1},
		{ID: recordID*100 + 2, Image: "yarn-" + strings.TrimSuffix(color, "-variegated") + "-detail", Owner: owner, SortOrder: 2},
	}
}

func (s *Server) registerYarnRoutes() {
	s.handleAPI("GET /yarns/search.json", s.searchYarns)
	s.handleAPI("GET /yarns/{id}.json", func(c *call) http.Handler {
		return respondRecord("yarn", s.catalog.findYarn(c.getPathValue("id")), s.renderYarn)
	})
	s.handleAPI("GET /yarns.json", func(c *call) http.Handler {
		return respondBatch(c, "yarns", s.catalog.findYarn, s.renderYarn)
	})
	s.handleAPI("GET /yarn_companies/search.json", func(c *call) http.Handler {
		companies := filterSlice(s.catalog.companies, func(company *yarnCompany) bool { return matchesQuery(company.Name, c.FormValue("query")) })
		return respondList(c, "yarn_companies", companies, 48, renderCompany)
	})
}

func (s *Server) searchYarns(c *call) http.Handler {
	ideasFor := s.catalog.findPattern(c.FormValue("yarn-ideas-for"))
	results := filterSlice(s.catalog.yarns, func(y *yarn) bool { return y.index.matches(c) && (ideasFor == nil || ideasFor.Weight == y.Weight) })
	if hasUnknownValue(c, map[string][]string{"weight": weightValues, "fiber": fiberValues}) || !sortItems(results, c.FormValue("sort"), yarnSortOrders) {
		return respondStatus(http.StatusInternalServerError)
	}
	return respondList(c, "yarns", results, 50, s.renderYarnRow)
}

func renderCompany(company *yarnCompany) object {
	permalink := buildPermalink(company.Name)
	return object{"id": company.id, "name": company.Name, "permalink": permalink, "url": "https://" + permalink + ".example", "yarns_count": len(company.Weights)}
}

func (s *Server) renderYarnBase(y *yarn) object {
	rendered := object{
		"id": y.ID, "name": y.Name, "permalink": y.Permalink, "discontinued": y.IsDiscontinued, "texture": y.company.Texture,
		"yardage": nullIfZero(y.Yardage), "grams": nullIfZero(y.Grams), "machine_washable": nullIfZero(y.company.id%2 == 0), "gauge_divisor": 4,
		"rating_average": y.rating, "rating_count": y.ratingCount, "rating_total": int(y.rating * float64(y.ratingCount)),
	}
	setNullFields(rendered, "min_gauge max_gauge thread_size wpi personal_attributes")
	if weight := s.catalog.findWeight(y.Weight); weight != nil {
		rendered["yarn_weight"], rendered["min_gauge"] = renderWeight(weight), weight.Gauge
	}
	return rendered
}

func (s *Server) renderYarnRow(y *yarn) object {
	return mergeObjects(s.renderYarnBase(y), object{"yarn_company_name": y.company.Name, "first_photo": s.renderFirstPhoto(y.photos)})
}

func (s *Server) renderYarn(y *yarn) object {
	notes := fmt.Sprintf("%s is spun in small batches by %s. It softens with every wash and shows stitches clearly.\n\n**Care:** wash cool and dry flat.", y.Name, y.company.Name)
	rendered := mergeObjects(s.renderYarnBase(y), object{
		"yarn_company": renderCompany(y.company), "photos": mapSlice(y.photos, s.renderPhoto), "notes_html": renderMarkdown(notes),
		"yarn_fibers": mapSlice(y.company.Fibers, renderFiber), "yarn_provenance": []object{},
		"yarn_attributes": []object{{
			"id": y.company.id, "name": y.company.Texture, "permalink": buildPermalink(y.company.Texture), "description": "",
			"yarn_attribute_group": object{"id": 2, "name": "Construction", "permalink": "construction"},
		}},
	})
	setNullFields(rendered, "min_needle_size max_needle_size min_hook_size max_hook_size")
	if weight := s.catalog.findWeight(y.Weight); weight != nil {
		index := s.catalog.findNeedleIndex(weight.Needle)
		rendered["min_needle_size"] = renderNeedle(s.catalog.Needles[index], false)
		rendered["max_needle_size"] = renderNeedle(s.catalog.Needles[min(index+1, len(s.catalog.Needles)-1)], false)
	}
	return rendered
}

func renderFiber(fiber yarnFiber) object {
	permalink := buildPermalink(fiber.Name)
	id := slices.Index(fiberValues, permalink) + 1
	isAnimal, isSynthetic := id <= slices.Index(fiberValues, "cotton"), id > slices.Index(fiberValues, "acrylic")
	return object{
		"id": id, "percentage": fiber.Percentage,
		"fiber_type":     object{"id": id, "name": fiber.Name, "animal_fiber": isAnimal, "synthetic": isSynthetic, "vegetable_fiber": !isAnimal && !isSynthetic},
		"fiber_category": object{"id": id, "name": fiber.Name, "permalink": permalink},
	}
}
