// Package httpapi serves the operations of the OpenAPI file on Gin.
package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/driver"
	"porukam/server/internal/earnings"
	"porukam/server/internal/idempotency"
	"porukam/server/internal/operator"
	"porukam/server/internal/order"
	"porukam/server/internal/payment"
	"porukam/server/internal/rating"
	"porukam/server/internal/referral"
	"porukam/server/internal/user"
)

// Services are the domain packages behind the handlers.
type Services struct {
	Auth        *auth.Service
	Cities      *city.Service
	Drivers     *driver.Service
	Earnings    *earnings.Service
	Idempotency *idempotency.Service
	Operators   *operator.Service
	Orders      *order.Service
	Payments    *payment.Service
	Ratings     *rating.Service
	Referrals   *referral.Service
	Users       *user.Service
}

// Config holds the settings of the HTTP layer.
type Config struct {
	SupportEmail string
	// DownloadURL is the page from which the app is installed.
	DownloadURL string
	// TrustedProxies lists the addresses or networks whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// ConsoleDirectory holds the console's static export, served under /console/.
	ConsoleDirectory string
	// IsCookieInsecure lets the operator cookie travel over plain HTTP, for the dev entry.
	IsCookieInsecure bool
}

// Handlers implements StrictServerInterface.
type Handlers struct {
	Services
	Config         Config
	Clock          clockwork.Clock
	CheckReadiness func(ctx context.Context) error
}

// NewRouter returns the router of the API, the socket endpoint and the console.
func NewRouter(handlers *Handlers, sockets http.Handler, metrics prometheus.Registerer) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	router.NoRoute(func(c *gin.Context) { AbortWithError(c, apperror.NewNotFound("route")) })
	router.GET("/socket.io/*any", gin.WrapH(sockets))
	serveConsole(router, handlers.Config.ConsoleDirectory)

	operations := router.Group("",
		newOperationResolver(),
		newRequestObserver(metrics),
		handlers.prepareRequest,
		recoverFromPanic,
		handlers.authorize,
		newRateLimiter(handlers.Clock),
		bufferUpload,
		validateRequest,
		handlers.executeOnce,
	)
	strictHandlers := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{detachContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithBindingError,
		HandlerErrorFunc:         AbortWithError,
		ResponseErrorHandlerFunc: AbortWithError,
	})
	RegisterHandlersWithOptions(operations, strictHandlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithBindingError(c, err) },
	})
	return router, nil
}

// detachContext gives handlers a copy of the context. Gin reuses the original for the next request
// while goroutines of database/sql may still be reading it.
func detachContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}
