package stash

import (
	"cmp"
	"net/url"
	"slices"

	"woolwren/server/internal/catalog"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

const unnamedYarnName = "Unnamed yarn"

// isOnHand is also true for an entry without a status.
func isOnHand(entry ravelry.StashEntry) bool {
	return slices.Contains([]ravelry.Int{0, ravelry.StashStatusInStash, ravelry.StashStatusForTrade}, entry.Status.ID)
}

func toEntry(entry ravelry.StashEntry) api.StashEntry {
	totalPack := getTotalPack(entry)
	converted := api.StashEntry{
		ID:          int64(entry.ID),
		YarnID:      nullable.Positive(int64(entry.Yarn.ID)),
		Name:        string(cmp.Or(entry.Yarn.Name, entry.Name, unnamedYarnName)),
		CompanyName: nullable.String(entry.Yarn.GetCompanyName()),
		Colorway:    nullable.String(cmp.Or(entry.Colorway, totalPack.Colorway)),
		Weight: cmp.Or(
			catalog.ToWeight(entry.Yarn.Weight.Name), catalog.ToWeight(entry.PersonalWeight.Name), catalog.ToWeight(entry.WeightName),
		),
		Skeins:     nullable.Positive(float64(totalPack.Skeins)),
		TotalYards: nullable.Rounded(getYards(entry, totalPack)),
	}
	// The yarn's own photo is not a fallback, because it usually shows another colorway.
	if entry.FirstPhoto != nil {
		converted.ThumbURL = nullable.String(entry.FirstPhoto.GetThumbURL())
	} else if len(entry.Photos) > 0 {
		converted.ThumbURL = nullable.String(entry.Photos[0].GetThumbURL())
	}
	if !entry.CreatedAt.IsZero() {
		converted.AddedAt = new(entry.CreatedAt.UTC())
	}
	return converted
}

func toDetail(entry ravelry.StashEntry, webURL, username string) api.StashDetail {
	tags := make([]string, len(entry.Tags))
	for index, tag := range entry.Tags {
		tags[index] = string(tag)
	}
	return api.StashDetail{
		Entry:          toEntry(entry),
		AvailableYards: getAvailableYards(entry),
		IsAllocated:    slices.ContainsFunc(entry.Packs, isAllocation),
		YardsPerSkein:  nullable.Rounded(getYardsPerSkein(entry)),
		Photos:         catalog.ToPhotos(entry.Photos),
		Fibers:         catalog.ToFibers(entry.Yarn.Fibers),
		DyeLot:         nullable.String(entry.DyeLot),
		Location:       nullable.String(entry.Location),
		Tags:           tags,
		Notes:          catalog.ToMarkdown(entry.Notes),
		RavelryURL:     webURL + "/people/" + url.PathEscape(username) + "/stash/" + url.PathEscape(string(entry.Permalink)),
	}
}
