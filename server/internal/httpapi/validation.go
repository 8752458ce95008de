package httpapi

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

// validatedBody is the request body after validateRequest has decoded it.
type validatedBody interface {
	ValidatedValue() any
}

// validateRequest checks the parameters and the JSON body against the OpenAPI file.
func validateRequest(c *gin.Context) {
	pathParams := map[string]string{}
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      getOperation(c).route,
		Options: &openapi3filter.Options{
			MultiError:         true,
			KeepValidatedValue: true,
			// The handler checks an upload.
			ExcludeRequestBody: isUpload(c),
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err != nil {
		AbortWithError(c, describeValidationError(err, ""))
		return
	}
	if err := checkRequestText(c, pathParams); err != nil {
		AbortWithError(c, err)
	}
}

// describeValidationError converts the validator's error tree. parameter names the enclosing parameter, if any.
func describeValidationError(err error, parameter string) *apperror.Error {
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is handled on its own.
	case openapi3.MultiError:
		merged := describeValidationError(cause[0], parameter)
		for _, sibling := range cause[1:] {
			if merged.Fields != nil {
				maps.Copy(merged.Fields, describeValidationError(sibling, parameter).Fields)
			}
		}
		return merged
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			parameter = cause.Parameter.Name
		}
		if cause.Err != nil {
			return describeValidationError(cause.Err, parameter)
		}
	case *openapi3.SchemaError:
		if field := parameter + strings.Join(cause.JSONPointer(), "."); field != "" {
			return describeSchemaError(cause, field)
		}
	case *http.MaxBytesError:
		return newBodyTooLargeError(cause.Limit)
	}

	switch {
	case parameter == "":
		return apperror.New(api.ErrorCodeMalformedRequest, "the body must be a JSON object with Content-Type application/json")
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return apperror.NewInvalidField(parameter, api.FieldErrorCodeRequired, parameter+" is required", nil)
	default:
		return apperror.NewInvalidField(parameter, api.FieldErrorCodeInvalid, parameter+" has an invalid value", nil)
	}
}

func describeSchemaError(cause *openapi3.SchemaError, field string) *apperror.Error {
	code, params := api.FieldErrorCodeInvalid, apperror.Params(nil)
	switch schema := cause.Schema; cause.SchemaField {
	case "required":
		code = api.FieldErrorCodeRequired
	case "minLength":
		code, params = api.FieldErrorCodeTooShort, apperror.Params{"min": schema.MinLength}
		if cause.Value == "" {
			code, params = api.FieldErrorCodeRequired, nil
		}
	case "maxLength":
		code, params = api.FieldErrorCodeTooLong, apperror.Params{"max": *schema.MaxLength}
	case "minimum":
		code, params = api.FieldErrorCodeTooLow, apperror.Params{"min": *schema.Min}
	case "maximum":
		code, params = api.FieldErrorCodeTooHigh, apperror.Params{"max": *schema.Max}
	}
	return apperror.NewInvalidField(field, code, fmt.Sprintf("%s: %s", field, cause.Reason), params)
}

func newBodyTooLargeError(maxSize int64) *apperror.Error {
	return apperror.New(api.ErrorCodeBodyTooLarge, "the body must be at most %d bytes", maxSize).WithParams(apperror.Params{"max": maxSize})
}

// checkRequestText refuses text that PostgreSQL cannot store.
func checkRequestText(c *gin.Context, pathParams map[string]string) error {
	if body, hasBody := c.Request.Body.(validatedBody); hasBody {
		if err := checkText(nil, body.ValidatedValue()); err != nil {
			return err
		}
	}
	values := map[string]any{}
	for name, value := range pathParams {
		values[name] = value
	}
	for name, queryValues := range c.Request.URL.Query() {
		values[name] = strings.Join(queryValues, " ")
	}
	return checkText(nil, values)
}

// checkText walks a decoded JSON value. No request schema has an array.
func checkText(path []string, value any) error {
	switch typed := value.(type) {
	case string:
		if !utf8.ValidString(typed) || strings.ContainsRune(typed, 0) {
			field := strings.Join(path, ".")
			return apperror.NewInvalidField(field, api.FieldErrorCodeInvalid, field+" must be UTF-8 without U+0000", nil)
		}
	case map[string]any:
		for name, member := range typed {
			if err := checkText(append(slices.Clip(path), name), member); err != nil {
				return err
			}
		}
	}
	return nil
}
