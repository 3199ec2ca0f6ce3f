// Package account deletes the data that the server stores about a member.
package account

import (
	"context"
	"errors"
)

// EraseFunc deletes one area's data about a member. It must be idempotent.
type EraseFunc func(ctx context.Context, userID int64) error

// Eraser runs the EraseFunc of every area.
type Eraser struct {
	eraseFuncs []EraseFunc
}

// Register adds an area. It must be called before the server starts.
func (e *Eraser) Register(erase EraseFunc) {
	e.eraseFuncs = append(e.eraseFuncs, erase)
}

// Erase runs every EraseFunc, also after one fails, and returns their joined errors.
func (e *Eraser) Erase(ctx context.Context, userID int64) error {
	var errs []error
	for _, erase := range e.eraseFuncs {
		errs = append(errs, erase(ctx, userID))
	}
	return errors.Join(errs...)
}
