package seed

import (
	"context"
	"errors"

	"porukam/server/api"
	"porukam/server/internal/app"
	"porukam/server/internal/operator"
)

var operatorLogin = Login{Role: string(api.ActorOperator), Name: "Марина Орлова", Login: "operator", Password: "operator-dev"}

func createOperator(ctx context.Context, server *app.App, login Login) error {
	err := server.Operators.CreateOperator(ctx, login.Login, login.Name, login.Password)
	if errors.Is(err, operator.ErrLoginTaken) {
		return nil
	}
	return err
}
