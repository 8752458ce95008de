// Package devdb creates and drops the databases of dev runs, tests and benchmarks. It needs only CREATEDB.
package devdb

import (
	"cmp"
	"context"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"

	"porukam/server/internal/database"
)

const defaultURL = "postgres://localhost/porukam_dev"

// GetURL returns DATABASE_URL, or the dev database on the local server.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Create creates the database that url names, unless it exists.
func Create(ctx context.Context, url string) error {
	return connectToServer(ctx, url, func(connection *pgx.Conn, name string) error {
		if exists, err := checkExists(ctx, connection, name); err != nil || exists {
			return err
		}
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return fmt.Errorf("create database %s; the role in DATABASE_URL needs CREATEDB: %w", name, err)
		}
		return nil
	})
}

// Drop drops the database that url names, if it exists.
func Drop(ctx context.Context, url string) error {
	return connectToServer(ctx, url, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize())
		return err
	})
}

func checkExists(ctx context.Context, connection *pgx.Conn, name string) (exists bool, err error) {
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// connectToServer calls run with a connection to the maintenance database and the name of url's database.
func connectToServer(ctx context.Context, url string, run func(connection *pgx.Conn, name string) error) error {
	connection, name, err := openMaintenanceConnection(ctx, url)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return run(connection, name)
}

func openMaintenanceConnection(ctx context.Context, url string) (connection *pgx.Conn, name string, err error) {
	config, err := database.ParseURL(url)
	if err != nil {
		return nil, "", err
	}
	name, config.Database = config.Database, "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return nil, "", database.DescribeConnectError(config, err)
	}
	return connection, name, nil
}
