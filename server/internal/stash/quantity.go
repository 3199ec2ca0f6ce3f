package stash

import (
	"cmp"
	"slices"

	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

const yardsPerMeter = 1.0936

func isAllocation(pack ravelry.StashPack) bool {
	return pack.ProjectID != 0
}

func isRemainder(pack ravelry.StashPack) bool {
	return pack.ProjectID == 0 && pack.PrimaryPackID != 0
}

func isTotal(pack ravelry.StashPack) bool {
	return pack.ProjectID == 0 && pack.PrimaryPackID == 0
}

// findPack returns an empty pack if none matches.
func findPack(packs []ravelry.StashPack, matches func(ravelry.StashPack) bool) ravelry.StashPack {
	if index := slices.IndexFunc(packs, matches); index >= 0 {
		return packs[index]
	}
	return ravelry.StashPack{}
}

// getTotalPack returns the one pack that holds the total. The others are parts of it, so a sum of
// the packs would count the yarn twice.
func getTotalPack(entry ravelry.StashEntry) ravelry.StashPack {
	if entry.PrimaryPack != nil {
		return *entry.PrimaryPack
	}
	return findPack(entry.Packs, isTotal)
}

func getYardsPerSkein(entry ravelry.StashEntry) ravelry.Float {
	return cmp.Or(getTotalPack(entry).YardsPerSkein, entry.Yarn.Yardage)
}

// getYards returns 0 if the yardage of pack is unknown.
func getYards(entry ravelry.StashEntry, pack ravelry.StashPack) ravelry.Float {
	return cmp.Or(
		pack.TotalYards, pack.TotalMeters*yardsPerMeter, pack.Skeins*cmp.Or(pack.YardsPerSkein, getYardsPerSkein(entry)),
	)
}

// getAvailableYards returns the yardage of the remainder pack. An empty remainder can mean either
// none or unknown, so the allocations are then subtracted from the total. It returns nil if the
// total or one allocation is unknown.
func getAvailableYards(entry ravelry.StashEntry) *int {
	if remainder := nullable.Rounded(getYards(entry, findPack(entry.Packs, isRemainder))); remainder != nil {
		return remainder
	}
	availableYards := getYards(entry, getTotalPack(entry))
	if availableYards <= 0 {
		return nil
	}
	for _, pack := range entry.Packs {
		if !isAllocation(pack) {
			continue
		}
		allocatedYards := getYards(entry, pack)
		if allocatedYards <= 0 {
			return nil
		}
		availableYards -= allocatedYards
	}
	return cmp.Or(nullable.Rounded(availableYards), new(0))
}
