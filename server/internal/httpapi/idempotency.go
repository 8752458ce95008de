package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/idempotency"
)

const idempotencyKeyHeader = "Idempotency-Key"

var idempotencyKeyPattern = regexp.MustCompile(`^[[:print:]]{1,100}$`)

// executeOnce runs a mutating request that has an Idempotency-Key in one transaction with its stored response.
func (h *Handlers) executeOnce(c *gin.Context) {
	key := c.GetHeader(idempotencyKeyHeader)
	principal, isSignedIn := findPrincipal(c.Request.Context())
	if key == "" || !isSignedIn || c.Request.Method == http.MethodGet || getOperation(c).ignoresIdempotencyKey {
		return
	}
	if !idempotencyKeyPattern.MatchString(key) {
		message := idempotencyKeyHeader + " must be at most 100 printable ASCII characters"
		AbortWithError(c, apperror.NewInvalidField(idempotencyKeyHeader, api.FieldErrorCodeInvalid, message, nil))
		return
	}

	request := idempotency.Request{AuthID: principal.AuthID, Key: key, Hash: hashRequest(c.Request)}
	response, err := h.Idempotency.Execute(c.Request.Context(), request, func(ctx context.Context) idempotency.Response {
		return recordResponse(ctx, c)
	})
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.Data(response.Status, gin.MIMEJSON, []byte(response.Body))
}

// hashRequest covers the method, the path and the JSON body. An upload's bytes differ between attempts.
func hashRequest(request *http.Request) []byte {
	hash := sha256.New()
	fmt.Fprintln(hash, request.Method, request.URL.Path)
	if body, hasJSON := request.Body.(validatedBody); hasJSON {
		_ = json.NewEncoder(hash).Encode(body.ValidatedValue()) // The value was decoded from JSON.
	}
	return hash.Sum(nil)
}

// recordResponse runs the handler with ctx and returns its response instead of sending it.
func recordResponse(ctx context.Context, c *gin.Context) idempotency.Response {
	writer, request := c.Writer, c.Request
	defer func() { c.Writer, c.Request = writer, request }()

	recorder := &bodyRecorder{ResponseWriter: writer}
	c.Writer, c.Request = recorder, request.WithContext(ctx)
	c.Next()
	return idempotency.Response{Status: writer.Status(), Body: recorder.body.String()}
}

// bodyRecorder holds the body back. Gin's writer sends the status only with the first byte of the body.
type bodyRecorder struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (r *bodyRecorder) Write(data []byte) (int, error) {
	return r.body.Write(data)
}

func (r *bodyRecorder) WriteHeaderNow() {}
