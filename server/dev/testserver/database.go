package testserver

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"io/fs"
	"strconv"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the driver that pgtestdb opens.
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"porukam/server/dev/devdb"
	"porukam/server/internal/database"
	"porukam/server/migrations"
)

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := database.ParseURL(devdb.GetURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: server.Host, Port: strconv.Itoa(int(server.Port)),
		User: server.User, Password: server.Password, Database: "postgres",
		TestRole: &pgtestdb.Role{Username: server.User, Password: server.Password},
		// A test never needs its commits to survive a crash of PostgreSQL.
		Options:                   "synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator implements pgtestdb.Migrator, which builds one template database per hash.
type migrator struct{}

func (migrator) Hash() (string, error) {
	hash := sha256.New()
	err := fs.WalkDir(migrations.Files, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := migrations.Files.ReadFile(path)
		hash.Write(content)
		return err
	})
	return hex.EncodeToString(hash.Sum(nil)), err
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
