package catalog

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

const otherCategoryName = "Other"

var featuredCategories = []api.FilterOption{
	{Value: "hat", Label: pluralCategoryLabels["hat"]},
	{Value: "sweater", Label: pluralCategoryLabels["sweater"]},
	{Value: "socks", Label: "Socks"},
	{Value: "shawl-wrap", Label: pluralCategoryLabels["shawl-wrap"]},
	{Value: "mittens", Label: "Mittens"},
}

// pluralCategoryLabels are the filter labels of the common categories. The others keep their name.
var pluralCategoryLabels = map[string]string{
	"babyblanket": "Baby blankets", "bag": "Bags", "balaclava": "Balaclavas", "beanie-toque": "Beanies",
	"belt": "Belts", "beret-tam": "Berets", "blanket": "Blankets", "bonnet": "Bonnets",
	"bookmark": "Bookmarks", "cape": "Capes", "cardigan": "Cardigans", "coaster": "Coasters",
	"coat": "Coats and jackets", "cowl": "Cowls", "cozy": "Cozies", "doll": "Dolls", "dress": "Dresses",
	"animal": "Animals", "feet-legs": "Feet and legs", "fingerless": "Fingerless gloves", "hat": "Hats",
	"headband": "Headbands", "neck-torso": "Neck and torso", "pet": "Pets", "pillow": "Pillows",
	"poncho": "Ponchos", "potholder": "Potholders", "pullover": "Pullovers", "rug": "Rugs",
	"scarf": "Scarves", "shawl-wrap": "Shawls", "shrug": "Shrugs", "skirt": "Skirts",
	"sweater": "Sweaters", "tee": "Tees", "throw": "Throws", "tote": "Totes", "vest": "Vests",
	"washcloth": "Washcloths",
}

// collapsedCategories name their subcategories in a row, because a name such as "Mid-calf" or
// "Earflap" only qualifies its parent.
var collapsedCategories = []ravelry.Text{"hat", "socks", "bag", "cozy", "softies", "dollclothes", "pet"}

// patternCategory is one of a pattern's categories.
type patternCategory struct {
	Label string
	// Values holds the filter value of the category and of each ancestor.
	Values []string
}

func toPatternCategory(leaf ravelry.PatternCategory) patternCategory {
	var values []string
	displayed := &leaf
	if leaf.Name == otherCategoryName && leaf.Parent != nil {
		displayed = leaf.Parent
	}
	for node := &leaf; node != nil; node = node.Parent {
		values = append(values, string(node.Permalink))
		if slices.Contains(collapsedCategories, node.Permalink) {
			displayed = node
		}
	}
	// "Shawl / Wrap" reads as "Shawl".
	label, _, _ := strings.Cut(string(displayed.Name), "/")
	return patternCategory{Label: strings.TrimSpace(label), Values: values}
}

// selectCategoryLabel returns the label of the first category within filterValues, else of the
// first category, else nil.
func selectCategoryLabel(categories []patternCategory, filterValues []string) *string {
	if len(categories) == 0 {
		return nil
	}
	index := slices.IndexFunc(categories, func(category patternCategory) bool {
		return slices.ContainsFunc(category.Values, func(value string) bool { return slices.Contains(filterValues, value) })
	})
	return &categories[max(index, 0)].Label
}

func (s *Service) getCategoryGroup(ctx context.Context, token string) (api.FilterGroup, error) {
	options, err := s.categoryOptions.Get(ctx, token, struct{}{})
	return api.FilterGroup{Key: "category", Label: "Category", Featured: featuredCategories, Options: options}, err
}

// checkCategories reads the tree only for a value that is not featured, which saves the common
// search a query, and a cold one an upstream call.
func (s *Service) checkCategories(ctx context.Context, token string, values []string) error {
	if !slices.ContainsFunc(values, func(value string) bool { return !containsOption(featuredCategories, value) }) {
		return nil
	}
	group, err := s.getCategoryGroup(ctx, token)
	if err != nil {
		return err
	}
	return checkValues(group, values)
}

func (s *Service) loadCategoryOptions(ctx context.Context, token string, _ struct{}) ([]api.FilterOption, error) {
	categories, err := s.ravelry.ListPatternCategories(ctx, token)
	return toCategoryOptions(categories, ""), err
}

// toCategoryOptions sorts each level by name, with "Other" last.
func toCategoryOptions(categories []ravelry.PatternCategory, parentLabel string) []api.FilterOption {
	options, otherOptions := []api.FilterOption{}, []api.FilterOption{}
	for _, category := range categories {
		value := string(category.Permalink)
		option := api.FilterOption{Value: value, Label: cmp.Or(pluralCategoryLabels[value], string(category.Name))}
		if len(category.Children) > 0 {
			option.Children = new(toCategoryOptions(category.Children, option.Label))
		}
		if category.Name == otherCategoryName {
			// A chip shows the label without its parent.
			option.Label = "Other " + strings.TrimPrefix(strings.ToLower(parentLabel), "other ")
			otherOptions = append(otherOptions, option)
		} else {
			options = append(options, option)
		}
	}
	slices.SortFunc(options, func(a, b api.FilterOption) int { return strings.Compare(a.Label, b.Label) })
	return append(options, otherOptions...)
}
