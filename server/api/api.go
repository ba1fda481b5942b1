// Package api holds the HTTP contract and the Go types generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config types.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
