package database

import (
	"context"

	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	tx          *gorm.DB
	afterCommit []func(context.Context)
}

// WithContext starts a statement in the transaction that ctx carries, or else on the pool.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		return current.tx.WithContext(ctx)
	}
	return db.gorm.WithContext(ctx)
}

// Transact runs body in a transaction. When ctx already carries one, as it does in a request with an
// Idempotency-Key, body joins it, and the outermost call commits or rolls back.
func (db *DB) Transact(ctx context.Context, body func(tx *gorm.DB) error) error {
	if ctx.Value(transactionKey{}) != nil {
		return body(db.WithContext(ctx))
	}

	current := &transaction{}
	err := db.gorm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current.tx = tx
		return body(tx.WithContext(context.WithValue(ctx, transactionKey{}, current)))
	})
	if err != nil {
		return err
	}
	for _, callback := range current.afterCommit {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}

// AfterCommit runs callback once tx, which must come from Transact, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	current := tx.Statement.Context.Value(transactionKey{}).(*transaction)
	current.afterCommit = append(current.afterCommit, callback)
}
