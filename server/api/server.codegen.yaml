package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: porukam/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
