package httpapi

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	requestIDHeader  = "X-Request-Id"
	serverTimeHeader = "X-Server-Time"
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

	requestTimeout = 30 * time.Second
	uploadTimeout  = 2 * time.Minute
	maxJSONSize    = 16 << 10
	// Above the photo limit of 5 MB, so that a slightly larger photo gets its field error.
	maxUploadSize = 6 << 20
)

// prepareRequest sets the headers of every response and bounds the request's size and duration.
func (h *Handlers) prepareRequest(c *gin.Context) {
	c.Header(serverTimeHeader, h.Clock.Now().UTC().Format(serverTimeLayout))
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")

	maxBodySize, timeout := int64(maxJSONSize), requestTimeout
	if isUpload(c) {
		maxBodySize, timeout = maxUploadSize, uploadTimeout
	}
	if c.Request.ContentLength > maxBodySize {
		AbortWithError(c, newBodyTooLargeError(maxBodySize))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodySize)

	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// bufferUpload reads an upload before a transaction begins, so that a slow phone holds no database connection.
func bufferUpload(c *gin.Context) {
	if !isUpload(c) {
		return
	}
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		AbortWithError(c, describeValidationError(err, ""))
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

func isUpload(c *gin.Context) bool {
	body := getOperation(c).route.Operation.RequestBody
	return body != nil && body.Value.Content[gin.MIMEMultipartPOSTForm] != nil
}

// newRequestObserver logs and measures requests. It records the route's pattern and never the URL,
// whose query may hold a phone number or an address.
func newRequestObserver(metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "porukam_http_request_duration_seconds",
		Help:    "Time to answer an API request.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"operation", "status"})

	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), rand.Text()
		c.Header(requestIDHeader, requestID)
		c.Next()

		duration := time.Since(startedAt)
		operationID := getOperation(c).route.Operation.OperationID
		durations.WithLabelValues(operationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
		attributes := []any{"requestId", requestID, "operation", operationID, "status", c.Writer.Status(), "durationMs", duration.Milliseconds()}
		if principal, isSignedIn := findPrincipal(c.Request.Context()); isSignedIn && principal.User != nil {
			attributes = append(attributes, "userId", principal.User.ID)
		}
		slog.Info("request", attributes...)
	}
}
