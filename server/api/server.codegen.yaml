package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  gin-server: true
additional-imports:
  - { package: uptower/api, alias: . }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
