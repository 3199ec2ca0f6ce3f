package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

// newCategory returns the first name as a leaf, with the others as its ancestors.
func newCategory(names ...string) ravelry.PatternCategory {
	category := ravelry.PatternCategory{Name: ravelry.Text(names[0]), Permalink: ravelry.Text(toFilterValue(names[0]))}
	if len(names) > 1 {
		category.Parent = new(newCategory(names[1:]...))
	}
	return category
}

func TestWeightNameMapsToTheValuesThatItMatches(t *testing.T) {
	for name, expected := range map[ravelry.Text][]string{
		"Light Fingering": {"light-fingering"},
		"DK / Sport":      {"dk", "sport"},
		"Any gauge": {
			"thread", "cobweb", "lace", "light-fingering", "fingering", "sport", "dk", "worsted", "aran",
			"bulky", "super-bulky", "jumbo",
		},
	} {
		assert.Equal(t, &api.YarnWeight{Label: string(name), Values: expected}, ToWeight(name))
	}
}

func TestUnknownWeightNameMapsToNil(t *testing.T) {
	assert.Nil(t, ToWeight(""))
	assert.Nil(t, ToWeight("No weight specified"))
}

func TestCategoryLabelReadsOnItsOwn(t *testing.T) {
	for expected, category := range map[string]ravelry.PatternCategory{
		"Hat":      newCategory("Beanie, Toque", "Hat", "Accessories"),
		"Cardigan": newCategory("Cardigan", "Sweater", "Clothing"),
		"Sweater":  newCategory("Other", "Sweater", "Clothing"),
		"Shawl":    newCategory("Shawl / Wrap", "Accessories"),
	} {
		assert.Equal(t, expected, toPatternCategory(category).Label)
	}
}

func TestPatternWithSeveralCategoriesShowsTheOneInTheFilter(t *testing.T) {
	categories := []patternCategory{toPatternCategory(newCategory("Cowl")), toPatternCategory(newCategory("Beret", "Hat"))}

	assert.Equal(t, new("Hat"), selectCategoryLabel(categories, []string{"hat"}))
	assert.Equal(t, new("Cowl"), selectCategoryLabel(categories, nil))
}

func TestCategoryTreeHasPluralLabelsAndOtherLast(t *testing.T) {
	hat := newCategory("Hat")
	hat.Children = []ravelry.PatternCategory{newCategory("Other"), newCategory("Pixie"), newCategory("Bonnet")}
	expected := []api.FilterOption{{Value: "hat", Label: "Hats", Children: &[]api.FilterOption{
		{Value: "bonnet", Label: "Bonnets"}, {Value: "pixie", Label: "Pixie"}, {Value: "other", Label: "Other hats"},
	}}}

	actual := toCategoryOptions([]ravelry.PatternCategory{hat}, "")

	assert.Equal(t, expected, actual)
}

func TestPatternHasMultipleYarnsIfItsPacksOrNotesListSeveral(t *testing.T) {
	for _, testCase := range []struct {
		pattern  ravelry.Pattern
		expected bool
	}{
		{ravelry.Pattern{Packs: make([]ravelry.SuggestedPack, 2)}, true},
		{ravelry.Pattern{Notes: "MC: 300 yd, CC1: 80 yd"}, true},
		{ravelry.Pattern{Notes: "A scrap of a Contrasting color"}, true},
		{ravelry.Pattern{Packs: make([]ravelry.SuggestedPack, 1), Notes: "An ACCESSORY in a color block"}, false},
	} {
		actual := toPatternRecord(testCase.pattern, "").Detail.HasMultipleYarns

		assert.Equal(t, testCase.expected, actual, testCase.pattern.Notes)
	}
}

func TestPriceNeedsAThreeLetterCurrencyCode(t *testing.T) {
	for currency, expected := range map[ravelry.Text]*api.Price{"usd": {Amount: 6, Currency: "USD"}, "$": nil, "EURO": nil, "": nil} {
		actual := toPatternRecord(ravelry.Pattern{Price: 6, Currency: currency}, "").Detail.Summary.Price

		assert.Equal(t, expected, actual, currency)
	}
}
