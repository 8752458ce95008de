package httpapi

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path"

	"github.com/gin-gonic/gin"
)

const (
	consoleBasePath     = "/console"
	consoleNotFoundFile = "404.html"
	// Next.js inlines its bootstrap scripts, and the charts use inline styles.
	consoleContentSecurityPolicy = "default-src 'self'; script-src 'self' 'unsafe-inline'; " +
		"style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; frame-ancestors 'none'"
)

// serveConsole does not use Gin's StaticFS, which passes a missing file to the API's NoRoute handler.
func serveConsole(router *gin.Engine, directory string) {
	if directory == "" {
		return
	}
	files := os.DirFS(directory)
	fileServer := http.StripPrefix(consoleBasePath, http.FileServerFS(files))
	router.Match([]string{http.MethodGet, http.MethodHead}, consoleBasePath+"/*filepath", func(c *gin.Context) {
		c.Header("Content-Security-Policy", consoleContentSecurityPolicy)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-cache")
		if !hasConsoleFile(files, c.Param("filepath")) {
			serveConsoleNotFound(c, files)
			return
		}
		fileServer.ServeHTTP(c.Writer, c.Request)
	})
}

// hasConsoleFile reports whether urlPath names a file, or a directory with an index.html.
func hasConsoleFile(files fs.FS, urlPath string) bool {
	name := path.Join(".", urlPath)
	info, err := fs.Stat(files, name)
	if err == nil && info.IsDir() {
		_, err = fs.Stat(files, path.Join(name, "index.html"))
	}
	return err == nil
}

func serveConsoleNotFound(c *gin.Context, files fs.FS) {
	page, err := fs.ReadFile(files, consoleNotFoundFile)
	if err != nil {
		AbortWithError(c, fmt.Errorf("CONSOLE_DIR is not a complete export of the console: %w", err))
		return
	}
	c.Data(http.StatusNotFound, "text/html; charset=utf-8", page)
}
