// Package api holds the HTTP and socket contract: the OpenAPI file and the types generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config types.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specFile []byte

// LoadSpec parses the OpenAPI file on the first call. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specFile)
})
