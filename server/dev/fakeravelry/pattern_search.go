package fakeravelry

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

var (
	weightValues = strings.Fields("thread cobweb lace light-fingering fingering sport dk worsted aran bulky super-bulky jumbo")
	needleValues = strings.Fields(`0.5mm 0.75mm 1.0mm 1.25mm 1.5mm 1.75mm 2.0mm 2.25mm 2.5mm 2.75mm 3.0mm 3.25mm 3.5mm 3.75mm 4.0mm
		4.5mm 5.0mm 5.5mm 6.0mm 6.5mm 7.0mm 7.5mm 8.0mm 9.0mm 10.0mm 12.75mm 15.0mm 19.0mm 25.0mm`)

	patternFilterValues = map[string][]string{
		"craft":  {"knitting", "crochet", "machine-knitting", "loom-knitting"},
		"weight": weightValues,
		"fit": strings.Fields(`preemie baby toddler child teen adult doll-size petite plus tall maternity fitted oversized miniature
			negative-ease no-ease positive-ease female male unisex`),
		"availability": {"free", "ravelry", "online", "inprint", "library", "discontinued"},
		"language":     strings.Fields("af ar ca cs cy da de el en es et fi fo fr ga gl he hi hr hu id is it ja kr lt lv ms nl no pl pr pt ro ru sk sr sv tr u uk ur zh"),
		"needles":      needleValues,
		"hooks":        needleValues,
		"photo":        {"yes", "no"},
	}

	availabilityByPDF = map[string][]string{pdfFree: {"free", "ravelry"}, pdfPaid: {"ravelry"}, pdfExternal: {"free", "online"}, pdfNone: {"inprint"}}

	patternSortOrders = sortOrders[*pattern]{
		"best": nil, "recently-popular": nil, "popularity": nil,
		"projects":   func(a, b *pattern) int { return b.ProjectCount - a.ProjectCount },
		"favorites":  compareFavoriteCounts,
		"queues":     compareFavoriteCounts,
		"date":       func(a, b *pattern) int { return b.createdAt.Compare(a.createdAt) },
		"created":    func(a, b *pattern) int { return b.createdAt.Compare(a.createdAt) },
		"rating":     func(a, b *pattern) int { return cmp.Compare(b.Rating, a.Rating) },
		"difficulty": func(a, b *pattern) int { return cmp.Compare(a.Difficulty, b.Difficulty) },
		"name":       func(a, b *pattern) int { return cmp.Compare(a.Name, b.Name) },
		"yarn":       func(a, b *pattern) int { return slices.Compare(a.Yarns, b.Yarns) },
		"randomize":  func(a, b *pattern) int { return a.ID*7919%1009 - b.ID*7919%1009 },
	}
)

func compareFavoriteCounts(a, b *pattern) int {
	return b.favoriteCount - a.favoriteCount
}

func formatYesNo(value bool) string {
	if value {
		return "yes"
	}
	return "no"
}

func buildPatternIndex(p *pattern) searchIndex {
	words := []string{p.Name, p.Designer, p.Weight}
	facets := map[string][]string{
		"craft": {buildPermalink(patternCraftNames[p.CraftID])}, "weight": {buildPermalink(p.Weight)}, "fit": p.Fits,
		"language": p.Languages, "photo": {formatYesNo(len(p.Photos) > 0)}, "pa": p.attributes, "needles": nil, "hooks": nil,
		"pattern_id": {strconv.Itoa(p.ID)}, "designer-link": {buildPermalink(p.Designer)},
		"colors": {"2"}, "ratings": {strconv.Itoa(int(p.Rating + 0.5))},
	}
	toolParameter := "needles"
	if p.CraftID == craftCrochet {
		toolParameter = "hooks"
	}
	facets[toolParameter] = mapSlice(p.needles, func(needle needleSize) string { return formatMillimeters(needle.Metric) + "mm" })
	for node := p.category; node.parent != nil; node = node.parent {
		facets["pc"] = append(facets["pc"], node.Permalink)
		words = append(words, node.Name, node.Name+"s")
	}
	return searchIndex{text: strings.ToLower(strings.Join(words, " ")), facets: facets}
}

func (s *Server) searchPatterns(c *call) http.Handler {
	categoryValues := map[string][]string{"pc": slices.Collect(maps.Keys(s.catalog.categoriesByPermalink))}
	yardage, isYardageValid := parseRange(c.FormValue("yardage"))
	difficulty, isDifficultyValid := parseRange(c.FormValue("diff"))
	if hasUnknownValue(c, patternFilterValues) || hasUnknownValue(c, categoryValues) || !isYardageValid || !isDifficultyValid {
		return respondStatus(http.StatusInternalServerError)
	}
	results := filterSlice(s.catalog.patterns, func(p *pattern) bool {
		return p.index.matches(c) && s.matchesAvailability(c, p) && matchesQuery(p.Designer, c.FormValue("designer")) &&
			difficulty.overlaps(p.Difficulty, p.Difficulty) && (c.FormValue("yardage") == "" || matchesYardage(p, yardage))
	})
	if !sortItems(results, c.FormValue("sort"), patternSortOrders) {
		return respondStatus(http.StatusInternalServerError)
	}
	return respondList(c, "patterns", results, 100, func(p *pattern) object {
		row := s.renderPatternRow(p)
		if c.FormValue("personal_attributes") == "1" {
			row["personal_attributes"] = s.renderPersonalAttributes(c.user, p)
		}
		return row
	})
}

// matchesYardage tests for overlap, the most permissive reading of Ravelry's undocumented rule, so
// a client must filter the results again.
func matchesYardage(p *pattern, yardage numberRange) bool {
	return len(p.Yardages) > 0 && yardage.overlaps(float64(slices.Min(p.Yardages)), float64(slices.Max(p.Yardages)))
}

func (s *Server) matchesAvailability(c *call, p *pattern) bool {
	values := availabilityByPDF[p.PDF]
	if s.getAccount(c.user).findVolume(p) != nil {
		values = slices.Concat(values, []string{"library"})
	}
	return matchesExpression(c.FormValue("availability"), values)
}
