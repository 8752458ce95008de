package httpapi

import "github.com/gin-gonic/gin"

// Next.js inlines its bootstrap scripts, and the charts use inline styles.
const consoleContentSecurityPolicy = "default-src 'self'; script-src 'self' 'unsafe-inline'; " +
	"style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; frame-ancestors 'none'"

func serveConsole(router *gin.Engine, directory string) {
	if directory == "" {
		return
	}
	console := router.Group("/console", func(c *gin.Context) {
		c.Header("Content-Security-Policy", consoleContentSecurityPolicy)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-cache")
	})
	// gin.Dir(directory, false) would hide each index.html together with the directory listings.
	console.StaticFS("/", gin.Dir(directory, true))
}
