package fakeravelry

import (
	"errors"
	"strings"
	"sync"
)

// catalog is the immutable seed data that all servers of a process share.
type catalog struct {
	logins []*user
	// members are the users who cannot sign in through the consent page.
	members     []*user
	usersByName map[string]*user
	// patterns is ordered by popularity.
	patterns     []*pattern
	patternsByID map[int]*pattern
}

type pattern struct {
	ID        int
	Name      string
	Permalink string
	CraftID   int
	Photos    []photo
}

// catalogLoaders holds one memoized loader per seed directory.
var catalogLoaders sync.Map

func loadCatalog(directory string) (*catalog, error) {
	loader, _ := catalogLoaders.LoadOrStore(directory, sync.OnceValues(func() (*catalog, error) { return generateCatalog(directory) }))
	return loader.(func() (*catalog, error))()
}

func generateCatalog(directory string) (*catalog, error) {
	c := &catalog{usersByName: map[string]*user{}}
	var usernames []string
	if err := errors.Join(readSeedFile(directory, "logins.json", &c.logins), readSeedFile(directory, "members.json", &usernames)); err != nil {
		return nil, err
	}
	for index, username := range usernames {
		c.members = append(c.members, &user{ID: 2001 + index, Username: username})
	}
	for _, member := range append(c.members, c.logins...) {
		c.usersByName[strings.ToLower(member.Username)] = member
	}
	return c, nil
}
