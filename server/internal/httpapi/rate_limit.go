package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"porukam/server/internal/apperror"
)

const maxLimiterCount = 50_000

type limiterKey struct {
	operation *operation
	authID    string
}

// newRateLimiter enforces x-requests-per-minute with a token bucket per account and operation.
func newRateLimiter(clock clockwork.Clock) gin.HandlerFunc {
	limiters, _ := lru.New[limiterKey, *rate.Limiter](maxLimiterCount) // Fails only for a size below 1.
	return func(c *gin.Context) {
		operation := getOperation(c)
		if operation.requestsPerMinute == 0 {
			return
		}
		refillInterval := time.Minute / time.Duration(operation.requestsPerMinute)
		key := limiterKey{operation, getPrincipal(c.Request.Context()).AuthID}
		limiters.ContainsOrAdd(key, rate.NewLimiter(rate.Every(refillInterval), operation.requestsPerMinute))
		if limiter, exists := limiters.Get(key); exists && !limiter.AllowN(clock.Now(), 1) {
			AbortWithError(c, apperror.NewRateLimited(refillInterval))
		}
	}
}
