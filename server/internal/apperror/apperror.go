// Package apperror defines the errors that clients may see. Any other error is reported as internal.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"time"

	"porukam/server/api"
)

// Params holds the values that a client needs to word an error, such as a limit.
type Params = map[string]any

// Error is a refusal with a code that clients localize.
type Error struct {
	Code    api.ErrorCode
	Message string
	Params  Params
	Fields  map[string]api.FieldError
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an error with a message in technical English.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithParams returns a copy of the error that carries params.
func (e *Error) WithParams(params Params) *Error {
	withParams := *e
	withParams.Params = params
	return &withParams
}

// NewNotFound reports a resource that does not exist or belongs to another user.
func NewNotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resource)
}

// NewRateLimited reports a request that may be repeated after retryAfter.
func NewRateLimited(retryAfter time.Duration) *Error {
	retryAfterS := int(math.Ceil(retryAfter.Seconds()))
	return New(api.ErrorCodeRateLimited, "too many requests; retry after %d s", retryAfterS).
		WithParams(Params{"retryAfterS": retryAfterS})
}

// NewInvalidField reports one invalid request field. params may be nil.
func NewInvalidField(field string, code api.FieldErrorCode, message string, params Params) *Error {
	fieldError := api.FieldError{Code: code, Message: message}
	if params != nil {
		fieldError.Params = &params
	}
	return &Error{
		Code:    api.ErrorCodeValidationFailed,
		Message: message,
		Fields:  map[string]api.FieldError{field: fieldError},
	}
}

// CheckRange returns a field error unless minimum <= value <= maximum.
func CheckRange(field string, value, minimum, maximum int) error {
	if value < minimum {
		message := fmt.Sprintf("%s must be at least %d", field, minimum)
		return NewInvalidField(field, api.FieldErrorCodeTooLow, message, Params{"min": minimum})
	}
	if value > maximum {
		message := fmt.Sprintf("%s must be at most %d", field, maximum)
		return NewInvalidField(field, api.FieldErrorCodeTooHigh, message, Params{"max": maximum})
	}
	return nil
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
