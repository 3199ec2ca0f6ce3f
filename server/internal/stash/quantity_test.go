package stash

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/ravelry"
)

func TestAvailableYards(t *testing.T) {
	total := ravelry.StashPack{TotalYards: 600}
	emptyRemainder := ravelry.StashPack{PrimaryPackID: 1}
	newAllocation := func(yards ravelry.Float) ravelry.StashPack {
		return ravelry.StashPack{PrimaryPackID: 1, ProjectID: 2, TotalYards: yards}
	}
	for title, testCase := range map[string]struct {
		packs    []ravelry.StashPack
		expected *int
	}{
		"converts meters":                         {[]ravelry.StashPack{{TotalMeters: 400}}, new(437)},
		"multiplies skeins by the pack's yardage": {[]ravelry.StashPack{{Skeins: 1.5, YardsPerSkein: 200}}, new(300)},
		"multiplies skeins by the yarn's yardage": {[]ravelry.StashPack{{Skeins: 2}}, new(200)},
		"is unknown without a pack":               {nil, nil},
		"is unknown without a skein count":        {[]ravelry.StashPack{{YardsPerSkein: 200}}, nil},
		"does not add the remainder":              {[]ravelry.StashPack{total, {PrimaryPackID: 1, TotalYards: 600}}, new(600)},
		"subtracts allocations":                   {[]ravelry.StashPack{total, newAllocation(100), newAllocation(150)}, new(350)},
		"is 0 if all is allocated":                {[]ravelry.StashPack{total, emptyRemainder, newAllocation(600)}, new(0)},
		"is 0 if too much is allocated":           {[]ravelry.StashPack{total, newAllocation(700)}, new(0)},
		"is unknown if an allocation is":          {[]ravelry.StashPack{total, emptyRemainder, newAllocation(0)}, nil},
	} {
		t.Run(title, func(t *testing.T) {
			actual := getAvailableYards(ravelry.StashEntry{Yarn: ravelry.Yarn{Yardage: 100}, Packs: testCase.packs})

			assert.Equal(t, testCase.expected, actual)
		})
	}
}
