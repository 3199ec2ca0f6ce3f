package catalog

import (
	"cmp"
	"fmt"
	"net/url"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

func toYarnSummary(yarn ravelry.Yarn) api.YarnSummary {
	summary := api.YarnSummary{
		ID:             int64(yarn.ID),
		Name:           string(yarn.Name),
		CompanyName:    nullable.String(yarn.GetCompanyName()),
		Weight:         ToWeight(yarn.Weight.Name),
		YardsPerSkein:  nullable.Rounded(yarn.Yardage),
		GramsPerSkein:  nullable.Rounded(yarn.Grams),
		Rating:         toAverage(yarn.RatingAverage),
		IsDiscontinued: yarn.Discontinued,
	}
	if yarn.FirstPhoto != nil {
		summary.ThumbURL = getRowPhotoURL(*yarn.FirstPhoto)
	} else if len(yarn.Photos) > 0 {
		summary.ThumbURL = getRowPhotoURL(yarn.Photos[0])
	}
	return summary
}

func toYarnDetail(yarn ravelry.Yarn, webURL string) api.YarnDetail {
	detail := api.YarnDetail{
		Summary:           toYarnSummary(yarn),
		RavelryURL:        webURL + "/yarns/library/" + url.PathEscape(string(yarn.Permalink)),
		Photos:            ToPhotos(yarn.Photos),
		Fibers:            ToFibers(yarn.Fibers),
		RatingCount:       int(yarn.RatingCount),
		Texture:           nullable.String(yarn.Texture),
		IsMachineWashable: yarn.MachineWashable,
		Needles:           formatRange(yarn.MinNeedleSize.Metric, yarn.MaxNeedleSize.Metric, "mm"),
		Hooks:             formatRange(yarn.MinHookSize.Metric, yarn.MaxHookSize.Metric, "mm"),
		Attributes:        listNames(yarn.Attributes),
	}
	if yarn.GaugeDivisor > 0 {
		detail.Gauge = formatRange(yarn.MinGauge, yarn.MaxGauge, fmt.Sprintf("sts = %d in", yarn.GaugeDivisor))
	}
	return detail
}

// formatRange returns text such as "3.5–4 mm" or "4 mm", or nil if both bounds are unknown.
func formatRange(minimum, maximum ravelry.Float, unit string) *string {
	minimum, maximum = cmp.Or(minimum, maximum), cmp.Or(maximum, minimum)
	if minimum == 0 {
		return nil
	}
	text := formatNumber(float64(minimum))
	if maximum != minimum {
		text += "–" + formatNumber(float64(maximum))
	}
	return new(text + " " + unit)
}
