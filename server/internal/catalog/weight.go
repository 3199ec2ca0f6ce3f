package catalog

import (
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

const anyGaugeValue = "any-gauge"

// ToWeight maps a Ravelry weight name to the filter values that it matches: both parts of a
// retired double name such as "DK / Sport", and every value for "Any gauge". It returns nil for an
// empty or unknown name.
func ToWeight(name ravelry.Text) *api.YarnWeight {
	var values []string
	for part := range strings.SplitSeq(string(name), "/") {
		partValue := toFilterValue(part)
		for _, option := range weightGroup.Options {
			if partValue == option.Value || partValue == anyGaugeValue {
				values = append(values, option.Value)
			}
		}
	}
	if len(values) == 0 {
		return nil
	}
	return &api.YarnWeight{Label: string(name), Values: values}
}
