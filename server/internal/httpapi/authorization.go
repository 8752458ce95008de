package httpapi

import (
	"context"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/model"
	"porukam/server/internal/operator"
)

// The values of x-roles besides passenger and driver.
const (
	rolePublic   = "public"
	roleGuest    = "guest"
	roleOperator = "operator"
)

const operatorCookieName = "porukam_operator"

type (
	principalKey struct{}
	operatorKey  struct{}
)

// authorize authenticates the caller and enforces the operation's x-roles.
func (h *Handlers) authorize(c *gin.Context) {
	var err error
	switch roles := getOperation(c).roles; {
	case slices.Contains(roles, rolePublic):
	case slices.Contains(roles, roleOperator):
		err = h.authorizeOperator(c)
	default:
		err = h.authorizeUser(c, roles)
	}
	if err != nil {
		AbortWithError(c, err)
	}
}

func (h *Handlers) authorizeOperator(c *gin.Context) error {
	token, _ := c.Cookie(operatorCookieName) // A missing cookie is an empty, invalid token.
	principal, err := h.Operators.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	setContextValue(c, operatorKey{}, principal)
	return nil
}

func (h *Handlers) authorizeUser(c *gin.Context, roles []string) error {
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	principal, err := h.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		return err
	}
	if principal.User == nil && !slices.Contains(roles, roleGuest) {
		return errSignUpRequired
	}
	if principal.User != nil && !slices.Contains(roles, string(principal.User.Role)) {
		return apperror.New(api.ErrorCodeForbidden, "role %s may not call this operation", principal.User.Role)
	}
	setContextValue(c, principalKey{}, principal)
	return nil
}

var errSignUpRequired = apperror.New(api.ErrorCodeSignUpRequired, "the session has no user; sign up with POST /me")

func setContextValue(c *gin.Context, key, value any) {
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), key, value))
}

// findPrincipal returns false in public and operator operations.
func findPrincipal(ctx context.Context) (auth.Principal, bool) {
	principal, exists := ctx.Value(principalKey{}).(auth.Principal)
	return principal, exists
}

// getPrincipal is for operations that guests may call.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalKey{}).(auth.Principal)
}

// getUser is for operations that only passengers or drivers may call.
func getUser(ctx context.Context) model.User {
	return *getPrincipal(ctx).User
}

// getOperatorPrincipal is for operator operations.
func getOperatorPrincipal(ctx context.Context) operator.Principal {
	return ctx.Value(operatorKey{}).(operator.Principal)
}

// getClientIP returns the peer's address, or the address that a trusted proxy reports.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
