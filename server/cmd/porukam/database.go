package main

import (
	"context"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"porukam/server/internal/database"
	"porukam/server/migrations"
)

type databaseConfig struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

func newMigrateCommand() *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "apply the pending database migrations and exit",
		Action: func(ctx context.Context, _ *cli.Command) error {
			db, err := openDatabase(ctx)
			if err != nil {
				return err
			}
			return db.Close()
		},
	}
}

// openDatabase connects to DATABASE_URL and applies the pending migrations.
func openDatabase(ctx context.Context) (*database.DB, error) {
	config, err := env.ParseAs[databaseConfig]()
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, config.URL, config.PoolSize)
	if err != nil {
		return nil, err
	}
	return db, migrations.Apply(ctx, db.Pool)
}
