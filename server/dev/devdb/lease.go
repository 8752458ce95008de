package devdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
)

// Lease is the exclusive use of a reusable copy of a template. Emptying a copy takes milliseconds,
// whereas DROP DATABASE waits for a checkpoint. The holder may change rows, but not the schema.
type Lease struct {
	URL *url.URL
	// lockConnection holds an advisory lock, so the lease also ends when its process is killed.
	lockConnection *pgx.Conn
}

// AcquireLease returns the first copy of template that no process is using, with the template's content.
// It adds a copy when all are in use.
func AcquireLease(ctx context.Context, template string) (*Lease, error) {
	connection, _, err := openMaintenanceConnection(ctx, GetURL())
	if err != nil {
		return nil, err
	}
	lease := &Lease{lockConnection: connection}
	if err := lease.prepareCopy(ctx, template); err != nil {
		return nil, errors.Join(err, lease.Release())
	}
	return lease, nil
}

// Release ends the lease. The holder has closed its connections.
func (l *Lease) Release() error {
	return l.lockConnection.Close(context.Background())
}

func (l *Lease) prepareCopy(ctx context.Context, template string) error {
	name, err := l.lockFreeName(ctx, template)
	if err != nil {
		return err
	}
	if l.URL, err = GetSiblingURL(name); err != nil {
		return err
	}
	exists, err := checkExists(ctx, l.lockConnection, name)
	if err != nil {
		return err
	}
	if exists {
		return resetDatabase(ctx, l.URL.String())
	}
	return CopyTemplate(ctx, l.URL.String(), template)
}

func (l *Lease) lockFreeName(ctx context.Context, template string) (string, error) {
	for index := 0; ; index++ {
		name := fmt.Sprintf("%s_copy_%d", template, index)
		var isLocked bool
		err := l.lockConnection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isLocked)
		if err != nil || isLocked {
			return name, err
		}
	}
}

// resetDatabase restores what the migrations leave: the cities, and no other row.
func resetDatabase(ctx context.Context, url string) error {
	connection, err := pgx.Connect(ctx, url)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	// One statement deletes from all tables, so their foreign keys impose no order. TRUNCATE would rewrite every file.
	rows, _ := connection.Query(ctx, `
		SELECT format('deleted_%1$s AS (DELETE FROM %1$s)', tablename) FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('cities', 'goose_db_version')`)
	deletions, err := pgx.CollectRows(rows, pgx.RowTo[string]) // It also returns the error of Query.
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, `
		SET synchronous_commit = off;
		WITH `+strings.Join(deletions, ", ")+` UPDATE cities SET min_fare = DEFAULT;
		SELECT setval(sequencename::text, start_value, false) FROM pg_sequences WHERE sequencename NOT LIKE 'goose%'`)
	return err
}
