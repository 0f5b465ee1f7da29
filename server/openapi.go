// Package server embeds the HTTP contract, which go:embed cannot reach from a subdirectory.
package server

import _ "embed"

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
