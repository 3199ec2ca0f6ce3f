// Package contract_test runs each test over every operation of the OpenAPI contract, so a new
// operation fails here until samples_test.go has a request for it.
package contract_test

import (
	"cmp"
	"maps"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v4"

	contract "woolwren/server/api"
)

const defaultMaxBodyBytes = 256 << 10

type schema struct {
	Ref        string `yaml:"$ref"`
	Type       string
	Enum       []string
	Items      *schema
	Properties map[string]schema
	AllOf      []schema `yaml:"allOf"`
}

type parameter struct {
	Ref      string `yaml:"$ref"`
	Name, In string
	Schema   schema
}

type operation struct {
	ID           string `yaml:"operationId"`
	Security     *[]any
	MaxBodyBytes int `yaml:"x-max-body-bytes"`
	Parameters   []parameter
	RequestBody  struct {
		Content map[string]struct{ Schema schema }
	} `yaml:"requestBody"`

	method, path string
	// bodyFields holds the fields of a JSON body by their dot-separated paths.
	bodyFields map[string]schema
}

func (o operation) isPublic() bool { return o.Security != nil && len(*o.Security) == 0 }

func (o operation) hasBody() bool { return len(o.RequestBody.Content) > 0 }

type document struct {
	Paths map[string]struct {
		Parameters                    []parameter
		Get, Post, Put, Patch, Delete *operation
	}
	Components struct {
		Schemas    map[string]schema
		Parameters map[string]parameter
	}
}

// listOperations returns the contract's operations, sorted by id and with references resolved.
func listOperations(t *testing.T) []operation {
	t.Helper()
	var parsed document
	require.NoError(t, yaml.Unmarshal(contract.OpenAPI, &parsed))
	var operations []operation
	for pathTemplate, item := range parsed.Paths {
		for method, declared := range map[string]*operation{
			http.MethodGet: item.Get, http.MethodPost: item.Post, http.MethodPut: item.Put,
			http.MethodPatch: item.Patch, http.MethodDelete: item.Delete,
		} {
			if declared == nil {
				continue
			}
			declared.method, declared.path = method, pathTemplate
			declared.MaxBodyBytes = cmp.Or(declared.MaxBodyBytes, defaultMaxBodyBytes)
			declared.Parameters = parsed.resolveParameters(slices.Concat(item.Parameters, declared.Parameters))
			declared.bodyFields = parsed.listFields("", declared.RequestBody.Content["application/json"].Schema)
			operations = append(operations, *declared)
		}
	}
	require.NotEmpty(t, operations)
	return slices.SortedFunc(slices.Values(operations), func(a, b operation) int { return cmp.Compare(a.ID, b.ID) })
}

func (d document) resolveParameters(parameters []parameter) []parameter {
	for index, declared := range parameters {
		if declared.Ref != "" {
			declared = d.Components.Parameters[path.Base(declared.Ref)]
		}
		declared.Schema = d.resolveSchema(declared.Schema)
		parameters[index] = declared
	}
	return parameters
}

// resolveSchema follows a reference and merges allOf.
func (d document) resolveSchema(source schema) schema {
	if source.Ref != "" {
		return d.resolveSchema(d.Components.Schemas[path.Base(source.Ref)])
	}
	resolved := source
	resolved.Properties = map[string]schema{}
	maps.Copy(resolved.Properties, source.Properties)
	for _, part := range source.AllOf {
		part = d.resolveSchema(part)
		resolved.Type, resolved.Enum = part.Type, part.Enum
		maps.Copy(resolved.Properties, part.Properties)
	}
	return resolved
}

func (d document) listFields(prefix string, parent schema) map[string]schema {
	fields := map[string]schema{}
	for name, property := range d.resolveSchema(parent).Properties {
		fields[prefix+name] = d.resolveSchema(property)
		maps.Copy(fields, d.listFields(prefix+name+".", property))
	}
	return fields
}

// buildURL returns the path and query of the operation for the parameter values.
func (o operation) buildURL(values parameterValues) string {
	requestPath, query := o.path, url.Values{}
	for _, declared := range o.Parameters {
		value, isSet := values[declared.Name]
		switch {
		case declared.In == "path":
			requestPath = strings.Replace(requestPath, "{"+declared.Name+"}", url.PathEscape(value), 1)
		case declared.In == "query" && isSet:
			query.Set(declared.Name, value)
		}
	}
	return requestPath + "?" + query.Encode()
}
