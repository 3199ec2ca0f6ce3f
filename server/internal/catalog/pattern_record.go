package catalog

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/yardage"
)

// secondColorPattern matches the usual names of a second color in a designer's notes.
var secondColorPattern = regexp.MustCompile(`\b(CC\d?|C2)\b|(?i:\bcontrast(ing)? colou?r|\bcolou?r (B|2)\b)`)

// currencyCodePattern is the form of ISO 4217, without which the app cannot format a price.
var currencyCodePattern = regexp.MustCompile(`^[A-Z]{3}$`)

// patternRecord is the cached form of a pattern.
type patternRecord struct {
	Detail     api.PatternDetail
	Categories []patternCategory
}

func toPatternRecord(pattern ravelry.Pattern, webURL string) patternRecord {
	categories := make([]patternCategory, len(pattern.Categories))
	for index, category := range pattern.Categories {
		categories[index] = toPatternCategory(category)
	}
	summary := ToPatternSummary(pattern)
	summary.Category = selectCategoryLabel(categories, nil)
	suggestedYarns := toSuggestedYarns(pattern.Packs)
	return patternRecord{Categories: categories, Detail: api.PatternDetail{
		Summary:          summary,
		RavelryURL:       webURL + "/patterns/library/" + url.PathEscape(string(pattern.Permalink)),
		Photos:           ToPhotos(pattern.Photos),
		Notes:            ToMarkdown(pattern.Notes),
		RatingCount:      int(pattern.RatingCount),
		Difficulty:       toAverage(pattern.DifficultyAverage),
		FavoriteCount:    int(pattern.FavoritesCount),
		Gauge:            toGauge(pattern),
		Needles:          toNeedleSizes(pattern.NeedleSizes),
		SizesText:        nullable.String(pattern.SizesAvailable),
		Languages:        listNames(pattern.Languages),
		SuggestedYarns:   suggestedYarns,
		HasMultipleYarns: len(pattern.Packs) > 1 || secondColorPattern.MatchString(string(pattern.Notes)),
		HasDownload:      pattern.DownloadLocation != nil || pattern.RavelryDownload,
	}}
}

// ToPatternSummary leaves Category nil, because it depends on the search filter.
func ToPatternSummary(pattern ravelry.Pattern) api.PatternSummary {
	summary := api.PatternSummary{
		ID:           int64(pattern.ID),
		Name:         string(pattern.Name),
		DesignerName: nullable.String(pattern.Author.Name),
		Craft:        string(cmp.Or(pattern.Craft.Name, "Other")),
		Weight:       ToWeight(pattern.Weight.Name),
		IsFree:       pattern.Free,
		MinYards:     nullable.Rounded(pattern.Yardage),
		MaxYards:     nullable.Rounded(pattern.YardageMax),
		Sizes:        []api.PatternSize{},
		Rating:       toAverage(pattern.RatingAverage),
		ProjectCount: int(pattern.ProjectsCount),
	}
	if currency := strings.ToUpper(string(pattern.Currency)); !pattern.Free && pattern.Price > 0 && currencyCodePattern.MatchString(currency) {
		summary.Price = &api.Price{Amount: float64(pattern.Price), Currency: currency}
	}
	if len(pattern.Photos) > 0 {
		summary.ThumbURL = getRowPhotoURL(pattern.Photos[0])
		summary.PhotoURL = nullable.String(pattern.Photos[0].GetURL())
	}
	for _, size := range yardage.ParseSizes(yardage.Input{
		SizesAvailable: string(pattern.SizesAvailable),
		Notes:          string(pattern.Notes),
		MinYards:       nullable.GetValue(summary.MinYards),
		MaxYards:       nullable.GetValue(summary.MaxYards),
	}) {
		summary.Sizes = append(summary.Sizes, api.PatternSize{Label: size.Label, Yards: size.Yards})
	}
	return summary
}

func toGauge(pattern ravelry.Pattern) *api.Gauge {
	if pattern.Gauge <= 0 || pattern.GaugeDivisor <= 0 {
		return nil
	}
	return &api.Gauge{
		Stitches:      float64(pattern.Gauge),
		Rows:          nullable.Positive(float64(pattern.RowGauge)),
		Inches:        int(pattern.GaugeDivisor),
		StitchPattern: nullable.String(pattern.GaugePattern),
	}
}

func toNeedleSizes(sizes []ravelry.NeedleSize) []api.NeedleSize {
	needles := []api.NeedleSize{}
	for _, size := range sizes {
		if size.Metric <= 0 {
			continue
		}
		label := formatNumber(float64(size.Metric)) + " mm"
		if size.Crochet && size.Hook != "" {
			label += " (" + string(size.Hook) + ")"
		} else if !size.Crochet && size.US != "" {
			label = "US " + string(size.US) + " · " + label
		}
		needles = append(needles, api.NeedleSize{Label: label, IsHook: size.Crochet})
	}
	return needles
}

// toSuggestedYarns lists a yarn once, although Ravelry has one pack for each of its colors.
func toSuggestedYarns(packs []ravelry.SuggestedPack) []api.SuggestedYarn {
	yarns := []api.SuggestedYarn{}
	for _, pack := range packs {
		yarn := api.SuggestedYarn{
			YarnID:      nullable.Positive(int64(pack.YarnID)),
			Name:        string(cmp.Or(pack.Yarn.Name, pack.YarnName, pack.PersonalName)),
			CompanyName: nullable.String(pack.Yarn.GetCompanyName()),
			Weight:      ToWeight(pack.Weight.Name),
		}
		isListed := slices.ContainsFunc(yarns, func(listed api.SuggestedYarn) bool {
			return nullable.GetValue(listed.YarnID) == int64(pack.YarnID) && strings.EqualFold(listed.Name, yarn.Name)
		})
		if yarn.Name != "" && !isListed {
			yarns = append(yarns, yarn)
		}
	}
	return yarns
}
