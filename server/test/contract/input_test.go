package contract_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

var (
	// unusualTexts have the right type for a string, so an operation may accept them.
	unusualTexts = []string{
		"", " ", "unknown", "..", "a/b?c#d", "%", "a|b+-c", "a\x00b", "\xff\xfe", "a\r\nb", "🧶", "'; --", "9223372036854775807",
		strings.Repeat("é", 3000),
	}
	unusualIntegers = []string{"0", "-1", "2147483648", "9223372036854775807", "-9223372036854775808"}

	// invalidTextsByType holds parameter values that do not have the type.
	invalidTextsByType = map[string][]string{"integer": {"abc", "1.5", "9223372036854775808"}, "boolean": {"maybe"}}
	// invalidJSONByType holds body values that do not have the type.
	invalidJSONByType = map[string][]string{
		"integer": {`"1"`, "1.5", "9223372036854775808", "{}"}, "boolean": {`"yes"`, "1"}, "string": {"1", "[]"}, "object": {`"a"`, "[]"},
	}
)

func hasParameters(o operation) bool { return len(o.Parameters) > 0 }

// sendVariant repeats a request that hit a rate limit, which would hide the operation's answer.
func (c testCase) sendVariant(variant request) testserver.Response {
	c.t.Helper()
	response := c.send(c.owner, variant)
	if response.Status == http.StatusTooManyRequests {
		c.FlushRedis(c.t)
		return c.send(c.owner, variant)
	}
	return response
}

func (c testCase) sendWithParameter(name, value string) testserver.Response {
	c.t.Helper()
	return c.sendVariant(c.request.withNewIdempotencyKey().withValue(name, value))
}

func (c testCase) sendWithBody(body any) testserver.Response {
	c.t.Helper()
	variant := c.request.withNewIdempotencyKey()
	variant.body = body
	return c.sendVariant(variant)
}

// replaceField returns a copy of body in which the field at the dot-separated fieldPath has value.
func replaceField(body any, fieldPath string, value any) object {
	replaced := maps.Clone(body.(object))
	name, nestedPath, isNested := strings.Cut(fieldPath, ".")
	if isNested {
		value = replaceField(replaced[name], nestedPath, value)
	}
	replaced[name] = value
	return replaced
}

func listInvalidTexts(declared parameter) []string {
	switch {
	case declared.In == "header", len(declared.Schema.Enum) > 0:
		return []string{"unknown"}
	case declared.Schema.Items != nil:
		return invalidTextsByType[declared.Schema.Items.Type]
	default:
		return invalidTextsByType[declared.Schema.Type]
	}
}

func TestAParameterOfTheWrongTypeIsInvalid(t *testing.T) {
	runForEachOperation(t, startServer(t), hasParameters, func(c testCase) {
		for _, declared := range c.operation.Parameters {
			for _, value := range listInvalidTexts(declared) {
				actual := c.sendWithParameter(declared.Name, value)

				assert.Equal(c.t, http.StatusBadRequest, actual.Status, "%s=%q: %s", declared.Name, value, actual.Body)
			}
		}
	})
}

func TestAnUnusualParameterGivesNoServerError(t *testing.T) {
	runForEachOperation(t, startServer(t), hasParameters, func(c testCase) {
		for _, declared := range c.operation.Parameters {
			if declared.In == "header" {
				continue
			}
			values := unusualTexts
			if declared.Schema.Type == "integer" {
				values = unusualIntegers
			}
			for _, value := range values {
				actual := c.sendWithParameter(declared.Name, value)

				assert.Less(c.t, actual.Status, http.StatusInternalServerError, "%s=%.30q: %s", declared.Name, value, actual.Body)
			}
		}
	})
}

func TestAnUnknownRecordIsNotFound(t *testing.T) {
	// Removing an absent queue entry succeeds, so that the app can repeat it.
	isLookup := func(o operation) bool { return strings.Contains(o.path, "{") && o.ID != "removeQueueEntry" }

	runForEachOperation(t, startServer(t), isLookup, func(c testCase) {
		for _, declared := range c.operation.Parameters {
			if declared.In != "path" {
				continue
			}
			unknownID := map[string]string{"integer": "888888888", "string": "unknown"}[declared.Schema.Type]

			assert.Equal(c.t, api.ErrorCodeNotFound, c.sendWithParameter(declared.Name, unknownID).GetErrorCode(c.t))
		}
	})
}

func TestAMalformedBodyIsAClientError(t *testing.T) {
	runForEachOperation(t, startServer(t), operation.hasBody, func(c testCase) {
		bodies := []string{"", "{", "null", "[]", "{}", "\xff\x00", strings.Repeat("[", 100_000)}
		if form, isMultipart := c.request.body.([]byte); isMultipart {
			bodies = append(bodies, string(form[:len(form)/2]), string(form[:len(form)-10]))
		}
		for _, body := range bodies {
			actual := c.sendWithBody([]byte(body))

			assert.Equal(c.t, 4, actual.Status/100, "body %.30q gives %d: %s", body, actual.Status, actual.Body)
		}
	})
}

func TestAFieldOfTheWrongTypeIsInvalid(t *testing.T) {
	runForEachOperation(t, startServer(t), operation.hasBody, func(c testCase) {
		for fieldPath, field := range c.operation.bodyFields {
			values := invalidJSONByType[field.Type]
			if len(field.Enum) > 0 {
				values = []string{`"unknown"`}
			}
			for _, value := range values {
				actual := c.sendWithBody(replaceField(c.request.body, fieldPath, json.RawMessage(value)))

				assert.Equal(c.t, http.StatusBadRequest, actual.Status, "%s=%s: %s", fieldPath, value, actual.Body)
			}
		}
	})
}

func TestAnUnusualFieldGivesNoServerError(t *testing.T) {
	runForEachOperation(t, startServer(t), operation.hasBody, func(c testCase) {
		for fieldPath, field := range c.operation.bodyFields {
			values := []any{nil}
			switch field.Type {
			case "string":
				for _, text := range unusualTexts {
					values = append(values, text)
				}
			case "integer":
				for _, digits := range unusualIntegers {
					values = append(values, json.Number(digits))
				}
			}
			for _, value := range values {
				actual := c.sendWithBody(replaceField(c.request.body, fieldPath, value))

				assert.Less(c.t, actual.Status, http.StatusInternalServerError, "%s=%.30q: %s", fieldPath, value, actual.Body)
			}
		}
	})
}

func TestAnOversizedBodyIsRefused(t *testing.T) {
	runForEachOperation(t, startServer(t), operation.hasBody, func(c testCase) {
		// The client then sends the body only if the server asks for it.
		c.request.header = http.Header{"Expect": {"100-continue"}}

		actual := c.sendWithBody(make([]byte, c.operation.MaxBodyBytes+1))

		assert.Equal(c.t, api.ErrorCodePayloadTooLarge, actual.GetErrorCode(c.t))
	})
}
