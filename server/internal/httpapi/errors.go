package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. Only logs and metrics see it.
const statusClientClosedRequest = 499

// getStatus maps an error code to HTTP. A code that is not listed is a conflict with the current state.
func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeMalformedRequest:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized, api.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden, api.ErrorCodeSignUpRequired:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeBodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeValidationFailed, api.ErrorCodeIdempotencyKeyReused:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case api.ErrorCodeServiceUnavailable, api.ErrorCodeSmsUnavailable, api.ErrorCodeProviderUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusConflict
	}
}

// AbortWithError sends err to the client. The text of an unexpected error goes only to the log.
func AbortWithError(c *gin.Context, err error) {
	appError, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		if errors.Is(c.Request.Context().Err(), context.Canceled) {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		slog.Error("request failed", "requestId", c.Writer.Header().Get(requestIDHeader), "error", err)
		appError = apperror.New(api.ErrorCodeInternalError, "internal error")
		if database.IsUnavailable(err) {
			appError = apperror.New(api.ErrorCodeServiceUnavailable, "the database is unavailable")
		}
	}

	body := api.ErrorBody{Code: appError.Code, Message: appError.Message}
	if appError.Params != nil {
		body.Params = &appError.Params
	}
	if appError.Fields != nil {
		body.Fields = &appError.Fields
	}
	if retryAfterS, hasDelay := appError.Params["retryAfterS"]; hasDelay {
		c.Header("Retry-After", fmt.Sprint(retryAfterS))
	}
	c.AbortWithStatusJSON(getStatus(appError.Code), body)
}

// abortWithBindingError reports a value that passed validation but does not fit its Go type.
func abortWithBindingError(c *gin.Context, err error) {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		message := fmt.Sprintf("%s is not a valid %s", typeError.Field, typeError.Type)
		AbortWithError(c, apperror.NewInvalidField(typeError.Field, api.FieldErrorCodeInvalid, message, nil))
		return
	}
	AbortWithError(c, apperror.New(api.ErrorCodeMalformedRequest, "%v", err))
}

func recoverFromPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
