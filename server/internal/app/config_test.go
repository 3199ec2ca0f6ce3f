package app_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/app"
)

// readDocumentedVariables returns each variable's row in the tables of docs/deployment.md.
func readDocumentedVariables(t *testing.T) map[string]string {
	t.Helper()
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	_, section, _ := strings.Cut(string(page), "\n## Configuration\n")
	section, _, _ = strings.Cut(section, "\n## ")
	rows := map[string]string{}
	for _, row := range regexp.MustCompile(`(?m)^\|([^|]+)\|.*$`).FindAllStringSubmatch(section, -1) {
		for _, name := range regexp.MustCompile(`[A-Z][A-Z0-9_]{3,}`).FindAllString(row[1], -1) {
			rows[name] = row[0]
		}
	}
	return rows
}

func TestTheDocsListExactlyTheVariablesWithTheirDefaults(t *testing.T) {
	t.Parallel()
	variables, err := env.GetFieldParams(&app.Config{})
	require.NoError(t, err)

	rows := readDocumentedVariables(t)

	assert.Len(t, rows, len(variables))
	for _, variable := range variables {
		assert.Contains(t, rows, variable.Key)
		if variable.HasDefaultValue {
			assert.Contains(t, rows[variable.Key], "`"+variable.DefaultValue+"`", variable.Key)
		}
	}
}
