package httpapi_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
)

const unknownID = "0190e0a0-0000-7000-8000-000000000000"

// specOperation is an operation of the OpenAPI file.
type specOperation struct {
	*openapi3.Operation
	method, pathPattern string
}

func listOperations() []specOperation {
	var operations []specOperation
	paths := api.GetSpec().Paths.Map()
	for _, path := range slices.Sorted(maps.Keys(paths)) {
		definitions := paths[path].Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			operations = append(operations, specOperation{definitions[method], method, path})
		}
	}
	return operations
}

func (o specOperation) listRoles() []string {
	var roles []string
	for _, role := range o.Extensions["x-roles"].([]any) {
		roles = append(roles, role.(string))
	}
	return roles
}

// newRequest returns a request with well-formed path parameters and nothing else.
func (o specOperation) newRequest() apiclient.Request {
	path := strings.NewReplacer("{id}", unknownID, "{kind}", "home", "{cityId}", testserver.CityID).Replace(o.pathPattern)
	return apiclient.Request{Method: o.method, Path: path}
}
