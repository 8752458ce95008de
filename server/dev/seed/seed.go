// Package seed creates the test logins of the dev entry.
package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/app"
)

const cityID = "ryazan"

// Login is a test account. An operator has Login and Password; the others have Phone.
type Login struct {
	Role     string `json:"role"`
	Name     string `json:"name"`
	Phone    string `json:"phone,omitempty"`
	Login    string `json:"login,omitempty"`
	Password string `json:"password,omitempty"`

	application *api.DriverProfileRequest
	isApproved  bool
}

// Logins lists the accounts that CreateLogins creates.
var Logins = []Login{
	{Role: string(api.RolePassenger), Name: "Анна", Phone: "+79000000001"},
	{
		Role: string(api.RoleDriver), Name: "Сергей", Phone: "+79000000002", isApproved: true,
		application: &api.DriverProfileRequest{CarMake: "Kia", CarModel: "Rio", CarColor: "white", Plate: "А123ВС62", LicenceNo: "6200000002"},
	},
	{
		Role: string(api.RoleDriver), Name: "Дмитрий", Phone: "+79000000003",
		application: &api.DriverProfileRequest{CarMake: "Lada", CarModel: "Vesta", CarColor: "grey", Plate: "К456МН62", LicenceNo: "6200000003"},
	},
	operatorLogin,
}

// CreateLogins creates the accounts that do not exist yet.
func CreateLogins(ctx context.Context, server *app.App) error {
	for _, login := range Logins {
		if err := createLogin(ctx, server, login); err != nil {
			return fmt.Errorf("create test login %s: %w", login.Name, err)
		}
	}
	return nil
}

func createLogin(ctx context.Context, server *app.App, login Login) error {
	if login.Role == operatorLogin.Role {
		return createOperator(ctx, server, login)
	}
	return server.Users.DB.Transact(ctx, func(tx *gorm.DB) error { return createUser(tx, server, login) })
}

func createUser(tx *gorm.DB, server *app.App, login Login) error {
	ctx := tx.Statement.Context
	token, err := server.Auth.CreateSession(ctx, login.Phone)
	if err != nil {
		return err
	}
	principal, err := server.Auth.Authenticate(ctx, token)
	if err != nil || principal.User != nil {
		return err
	}
	user, err := server.Users.SignUp(ctx, principal, api.SignUpRequest{Name: login.Name, Role: api.Role(login.Role), CityID: cityID})
	if err != nil || login.application == nil {
		return err
	}
	return createDriverProfile(tx, server, user.ID, login)
}

func createDriverProfile(tx *gorm.DB, server *app.App, driverID uuid.UUID, login Login) error {
	ctx := tx.Statement.Context
	if _, err := server.Drivers.SaveProfile(ctx, driverID, *login.application); err != nil {
		return err
	}
	_, err := server.Drivers.SaveLicencePhoto(ctx, driverID, DrawLicence(login.application.LicenceNo))
	if err != nil || !login.isApproved {
		return err
	}
	return server.Drivers.Approve(tx, driverID)
}
