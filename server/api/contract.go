// Package contract embeds the OpenAPI document, which declares each operation's access and limits.
package contract

import _ "embed"

// OpenAPI is the joined contract, as YAML.
//
//go:embed openapi.yaml
var OpenAPI []byte
