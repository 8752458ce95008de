// Package model declares the database rows that several domain packages read.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered id, so ordering by id is ordering by creation.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
