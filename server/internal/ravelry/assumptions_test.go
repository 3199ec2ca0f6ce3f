package ravelry

import (
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	unverifiedDeclarationPattern = regexp.MustCompile(`(?m)^\s*// Unverified:.*\n(?:\s*//.*\n)*\s*(?:const |var )?(\w+)`)
	documentedConstantPattern    = regexp.MustCompile("(?m)^\\| `(\\w*[a-z][A-Z]\\w*)` ")
)

// findNames returns the first group of each match of pattern in the files that glob selects.
func findNames(t *testing.T, glob string, pattern *regexp.Regexp) []string {
	t.Helper()
	paths, err := filepath.Glob(glob)
	require.NoError(t, err)
	var names []string
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		for _, match := range pattern.FindAllStringSubmatch(string(content), -1) {
			names = append(names, match[1])
		}
	}
	require.NotEmpty(t, names)
	return names
}

func TestTheCheckReportsEveryUnverifiedConstant(t *testing.T) {
	var actual []string
	for _, assumption := range checkedAssumptions {
		actual = append(actual, assumption.constant)
	}
	for _, assumption := range uncheckedAssumptions {
		actual = append(actual, assumption.constant)
	}

	assert.ElementsMatch(t, findNames(t, "*.go", unverifiedDeclarationPattern), actual)
}

func TestTheDocsListEveryUnverifiedConstant(t *testing.T) {
	actual := findNames(t, "../../../docs/ravelry.md", documentedConstantPattern)

	assert.ElementsMatch(t, findNames(t, "*.go", unverifiedDeclarationPattern), actual)
}
