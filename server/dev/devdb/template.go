package devdb

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"

	"github.com/jackc/pgx/v5"

	"porukam/server/internal/database"
	"porukam/server/migrations"
)

// GetSiblingURL returns GetURL with another database name.
func GetSiblingURL(name string) (*url.URL, error) {
	sibling, err := url.Parse(GetURL())
	if err != nil {
		return nil, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	sibling.Path = "/" + name
	return sibling, nil
}

// EnsureTemplate returns the name of a database that has the current migrations, creating it on first use.
func EnsureTemplate(ctx context.Context) (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("porukam_template_%x", hash[:8])
	return name, connectToServer(ctx, GetURL(), func(connection *pgx.Conn, _ string) error {
		// Test packages run as separate processes. The lock ends with the connection.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		if exists, err := checkExists(ctx, connection, name); err != nil || exists {
			return err
		}
		// The final name appears only once the migrations have succeeded.
		draftName := name + "_draft"
		if err := createMigrated(ctx, draftName); err != nil {
			return err
		}
		_, err := connection.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+name)
		return err
	})
}

// CopyTemplate creates the database that url names as a copy of template.
func CopyTemplate(ctx context.Context, url, template string) error {
	return connectToServer(ctx, url, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE "+template)
		return err
	})
}

func createMigrated(ctx context.Context, name string) error {
	url, err := GetSiblingURL(name)
	if err != nil {
		return err
	}
	if err := Create(ctx, url.String()); err != nil {
		return err
	}
	db, err := database.Open(ctx, url.String(), 2)
	if err != nil {
		return err
	}
	defer db.Close()
	return migrations.Apply(ctx, db.Pool)
}

func hashMigrations() ([]byte, error) {
	hash := sha256.New()
	err := fs.WalkDir(migrations.Files, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := migrations.Files.ReadFile(path)
		hash.Write(content)
		return err
	})
	return hash.Sum(nil), err
}
