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

// GetSpec returns the parsed OpenAPI file. Callers must not modify it.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromData(specFile)
	if err != nil {
		panic("the embedded openapi.yaml is invalid: " + err.Error())
	}
	return spec
})

// GetSchema returns the schema with the given name under components.
func GetSchema(name string) *openapi3.Schema {
	return GetSpec().Components.Schemas[name].Value
}
