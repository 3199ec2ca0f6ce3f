package: api
output: internal/httpapi/api/api.gen.go
generate:
  chi-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation references the WebSocket message schemas.
  skip-prune: true
