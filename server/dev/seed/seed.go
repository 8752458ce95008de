// Package seed creates the test logins of the dev entry.
package seed

import (
	"context"

	"porukam/server/internal/app"
)

// Login is a test account. An operator has Login and Password; the others have Phone.
type Login struct {
	Role     string `json:"role"`
	Name     string `json:"name"`
	Phone    string `json:"phone,omitempty"`
	Login    string `json:"login,omitempty"`
	Password string `json:"password,omitempty"`
}

// Logins lists the accounts that CreateLogins creates.
var Logins = []Login{}

// CreateLogins creates the accounts that do not exist yet.
func CreateLogins(ctx context.Context, server *app.App) error {
	return nil
}
