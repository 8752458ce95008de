package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"porukam/server/api"
)

// operation is an OpenAPI operation with its extensions parsed.
type operation struct {
	route *routers.Route
	roles []string
	// requestsPerMinute is 0 when the operation has no limit of its own.
	requestsPerMinute int
	// ignoresIdempotencyKey marks an operation that is harmless to repeat and must not run in a transaction.
	ignoresIdempotencyKey bool
}

type operationKey struct{}

// newOperationResolver returns the middleware that makes getOperation work.
func newOperationResolver() gin.HandlerFunc {
	spec := api.GetSpec()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			parsed := &operation{route: &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}}
			for _, role := range definition.Extensions["x-roles"].([]any) {
				parsed.roles = append(parsed.roles, role.(string))
			}
			if limit, hasLimit := definition.Extensions["x-requests-per-minute"].(float64); hasLimit {
				parsed.requestsPerMinute = int(limit)
			}
			parsed.ignoresIdempotencyKey = definition.Extensions["x-ignores-idempotency-key"] == true
			operations[method+toGinPath.Replace(path)] = parsed
		}
	}
	return func(c *gin.Context) {
		c.Set(operationKey{}, operations[c.Request.Method+c.FullPath()])
	}
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey{}).(*operation)
}
