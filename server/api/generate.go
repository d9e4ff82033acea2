// Package api holds the types and Gin bindings generated from openapi.yaml.
package api

import _ "embed"

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
