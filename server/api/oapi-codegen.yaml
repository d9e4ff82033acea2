package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  # A WebSocket upgrade and Gin's multipart handling need the request, which strict handlers lack.
  exclude-operation-ids: [subscribeToUpdates, uploadPhoto]
