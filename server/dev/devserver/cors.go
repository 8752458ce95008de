package devserver

import (
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowLocalOrigins lets the preview, which Metro serves on another port, call the API.
func allowLocalOrigins(next http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc:  localOriginPattern.MatchString,
		AllowMethods:     []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:     []string{"Authorization", "Content-Type", "Idempotency-Key"},
		ExposeHeaders:    []string{"X-Server-Time", "Retry-After"},
		AllowCredentials: true,
		MaxAge:           time.Hour,
	}))
	router.Any("/*path", gin.WrapH(next))
	return router
}
