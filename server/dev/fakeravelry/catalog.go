package fakeravelry

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"sync"
)

// catalog is the immutable seed data that all servers of a process share.
type catalog struct {
	reference
	logins []*user
	// members are the users that the consent page does not offer.
	members     []*user
	usersByName map[string]*user
	// images holds the names of the seed images, without their extension.
	images []string
	// patterns and yarns are ordered by popularity.
	patterns     []*pattern
	patternsByID map[int]*pattern
	yarns        []*yarn
	companies    []*yarnCompany
	stashes      map[string][]*stashEntry
}

// catalogLoaders holds one memoized loader per seed directory.
var catalogLoaders sync.Map

func loadCatalog(directory string) (*catalog, error) {
	loader, _ := catalogLoaders.LoadOrStore(directory, sync.OnceValues(func() (*catalog, error) { return generateCatalog(directory) }))
	return loader.(func() (*catalog, error))()
}

func generateCatalog(directory string) (*catalog, error) {
	c := &catalog{}
	for _, load := range []func(string) error{c.loadReference, c.loadImageNames, c.loadUsers, c.loadYarns, c.loadPatterns, c.loadStashes} {
		if err := load(directory); err != nil {
			return nil, err
		}
	}
	return c, nil
}

func (c *catalog) loadImageNames(directory string) error {
	entries, err := os.ReadDir(filepath.Join(directory, "images"))
	if err != nil {
		return fmt.Errorf("list seed images: %w", err)
	}
	c.images = mapSlice(entries, func(entry os.DirEntry) string { return strings.TrimSuffix(entry.Name(), ".jpg") })
	return nil
}

// listImages returns the images whose name starts with prefix, without their close-ups.
func (c *catalog) listImages(prefix string) []string {
	return filterSlice(c.images, func(name string) bool {
		return strings.HasPrefix(name, prefix) && !strings.HasSuffix(name, "-detail")
	})
}

func (c *catalog) loadUsers(directory string) error {
	var usernames []string
	if err := errors.Join(readSeedFile(directory, "logins.json", &c.logins), readSeedFile(directory, "members.json", &usernames)); err != nil {
		return err
	}
	avatars := c.listImages("yarn-")
	for index, username := range usernames {
		member := &user{ID: 2001 + index, Username: username}
		if index%5 != 4 {
			member.Avatar = avatars[index*7%len(avatars)]
		}
		c.members = append(c.members, member)
	}
	c.usersByName = map[string]*user{}
	for _, member := range slices.Concat(c.members, c.logins) {
		c.usersByName[strings.ToLower(member.Username)] = member
	}
	return nil
}

// findItem returns the first item for which isMatch is true, else nil.
func findItem[T any](items []*T, isMatch func(*T) bool) *T {
	if index := slices.IndexFunc(items, isMatch); index >= 0 {
		return items[index]
	}
	return nil
}

// matchesKey reports whether key, a path parameter, is a record's id or permalink.
func matchesKey(key string, id int, permalink string) bool {
	return key == permalink || key == strconv.Itoa(id)
}

func (c *catalog) findPattern(key string) *pattern {
	return findItem(c.patterns, func(p *pattern) bool { return matchesKey(key, p.ID, p.Permalink) })
}

func (c *catalog) findYarn(key string) *yarn {
	return findItem(c.yarns, func(y *yarn) bool { return matchesKey(key, y.ID, y.Permalink) })
}

func (c *catalog) findYarnByName(name string) *yarn {
	return findItem(c.yarns, func(y *yarn) bool { return y.Name == name })
}
