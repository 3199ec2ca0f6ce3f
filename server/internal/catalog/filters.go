package catalog

import (
	"context"
	"slices"
	"strconv"
	"strings"

	"woolwren/server/internal/httpapi/api"
)

const (
	craftCrochet = "crochet"
	priceFree    = "free"
	pricePaid    = "paid"
)

// Ravelry answers 500 to an unknown filter value, so each group is also its parameter's allowlist.
var (
	weightGroup = newFilterGroup("weight", "Yarn weight", newOptions(
		"Thread", "Cobweb", "Lace", "Light Fingering", "Fingering", "Sport", "DK", "Worsted", "Aran",
		"Bulky", "Super Bulky", "Jumbo",
	), "lace", "fingering", "sport", "dk", "worsted", "aran")

	craftGroup = newFilterGroup("craft", "Craft", newOptions(
		"Knitting", "Crochet", "Machine knitting", "Loom knitting",
	), "knitting", craftCrochet)

	sizeGroup = newFilterGroup("size", "Size", newOptions(
		"Preemie", "Baby", "Toddler", "Child", "Teen", "Adult", "Petite", "Plus", "Tall", "Maternity",
		"Fitted", "Oversized", "Doll size", "Miniature",
	), "baby", "child", "teen", "adult")

	priceGroup = newFilterGroup("price", "Free or paid", newOptions("Free", "Paid"), priceFree, pricePaid)

	pdfGroup = newFilterGroup("pdf", "Has PDF", []api.FilterOption{{Value: "yes", Label: "PDF on Ravelry"}}, "yes")

	languageGroup = newFilterGroup("language", "Language", languageOptions, "en", "de", "fr", "es", "da")

	needleGroup = newFilterGroup("needle", "Needle or hook size", newNeedleOptions(
		0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5, 2.75, 3, 3.25, 3.5, 3.75, 4, 4.5, 5, 5.5, 6, 6.5,
		7, 7.5, 8, 9, 10, 12.75, 15, 19, 25,
	), "2.5mm", "3.5mm", "4.0mm", "4.5mm", "5.0mm", "6.0mm")

	fiberGroup = newFilterGroup("fiber", "Fiber", newOptions(
		"Acrylic", "Alpaca", "Angora", "Bamboo", "Bison", "Camel", "Cashmere", "Cotton", "Hemp", "Linen",
		"Llama", "Merino", "Metallic", "Microfiber", "Mohair", "Nylon", "Plant fiber", "Polyester",
		"Qiviut", "Rayon", "Silk", "Soy", "Tencel", "Wool", "Yak", "Other",
	), "wool", "merino", "alpaca", "cotton", "silk", "acrylic")
)

// The values are Ravelry's language codes, which differ from ISO 639 in "kr", "pr" and "u".
var languageOptions = []api.FilterOption{
	{Value: "af", Label: "Afrikaans"}, {Value: "ar", Label: "Arabic"}, {Value: "ca", Label: "Catalan"},
	{Value: "zh", Label: "Chinese"}, {Value: "hr", Label: "Croatian"}, {Value: "cs", Label: "Czech"},
	{Value: "da", Label: "Danish"}, {Value: "nl", Label: "Dutch"}, {Value: "en", Label: "English"},
	{Value: "et", Label: "Estonian"}, {Value: "fo", Label: "Faroese"}, {Value: "fi", Label: "Finnish"},
	{Value: "fr", Label: "French"}, {Value: "gl", Label: "Galician"}, {Value: "de", Label: "German"},
	{Value: "el", Label: "Greek"}, {Value: "he", Label: "Hebrew"}, {Value: "hi", Label: "Hindi"},
	{Value: "hu", Label: "Hungarian"}, {Value: "is", Label: "Icelandic"}, {Value: "id", Label: "Indonesian"},
	{Value: "ga", Label: "Irish"}, {Value: "it", Label: "Italian"}, {Value: "ja", Label: "Japanese"},
	{Value: "kr", Label: "Korean"}, {Value: "lv", Label: "Latvian"}, {Value: "lt", Label: "Lithuanian"},
	{Value: "ms", Label: "Malay"}, {Value: "no", Label: "Norwegian"}, {Value: "pr", Label: "Persian"},
	{Value: "pl", Label: "Polish"}, {Value: "pt", Label: "Portuguese"}, {Value: "ro", Label: "Romanian"},
	{Value: "ru", Label: "Russian"}, {Value: "sr", Label: "Serbian"}, {Value: "sk", Label: "Slovak"},
	{Value: "es", Label: "Spanish"}, {Value: "sv", Label: "Swedish"}, {Value: "tr", Label: "Turkish"},
	{Value: "uk", Label: "Ukrainian"}, {Value: "ur", Label: "Urdu"}, {Value: "cy", Label: "Welsh"},
	{Value: "u", Label: "No written language"},
}

// GetPatternFilters returns the pattern filter groups in their default order.
func (s *Service) GetPatternFilters(ctx context.Context, token string) ([]api.FilterGroup, error) {
	categoryGroup, err := s.getCategoryGroup(ctx, token)
	if err != nil {
		return nil, err
	}
	return []api.FilterGroup{
		categoryGroup, weightGroup, craftGroup, sizeGroup, priceGroup, pdfGroup, languageGroup, needleGroup,
	}, nil
}

// GetYarnFilters returns the yarn filter groups that have a fixed set of values.
func GetYarnFilters() []api.FilterGroup {
	return []api.FilterGroup{weightGroup, fiberGroup}
}

func newFilterGroup(key, label string, options []api.FilterOption, featuredValues ...string) api.FilterGroup {
	group := api.FilterGroup{Key: key, Label: label, Options: options}
	for _, value := range featuredValues {
		index := slices.IndexFunc(options, func(option api.FilterOption) bool { return option.Value == value })
		group.Featured = append(group.Featured, options[index])
	}
	return group
}

func newOptions(labels ...string) []api.FilterOption {
	options := make([]api.FilterOption, len(labels))
	for index, label := range labels {
		options[index] = api.FilterOption{Value: toFilterValue(label), Label: label}
	}
	return options
}

// newNeedleOptions formats each value with at least one decimal: Ravelry answers 500 to "4mm".
func newNeedleOptions(millimeters ...float64) []api.FilterOption {
	options := make([]api.FilterOption, len(millimeters))
	for index, size := range millimeters {
		value := formatNumber(size)
		if !strings.Contains(value, ".") {
			value += ".0"
		}
		options[index] = api.FilterOption{Value: value + "mm", Label: formatNumber(size) + " mm"}
	}
	return options
}

// toFilterValue converts a name such as "Light Fingering" to its filter value "light-fingering".
func toFilterValue(name string) string {
	return strings.Join(strings.Fields(strings.ToLower(name)), "-")
}

func formatNumber(number float64) string {
	return strconv.FormatFloat(number, 'f', -1, 64)
}

func containsOption(options []api.FilterOption, value string) bool {
	return slices.ContainsFunc(options, func(option api.FilterOption) bool {
		return option.Value == value || (option.Children != nil && containsOption(*option.Children, value))
	})
}
