package httpapi

import (
	"bytes"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	recovermiddleware "github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/valyala/fasthttp"

	"belfry/server/internal/api"
)

const (
	// readTimeout bounds reading a request, and each read of an upload.
	readTimeout  = 30 * time.Second
	writeTimeout = 30 * time.Second
	idleTimeout  = 75 * time.Second
	// transferTimeout bounds a whole upload or media download.
	transferTimeout = time.Hour
	maxHeaderBytes  = 8 << 10
	corsMaxAge      = time.Hour
)

// NewServer returns the Fiber application with all routes.
func NewServer(handlers *Handlers) *fiber.App {
	server := fiber.New(fiber.Config{
		CaseSensitive:                true,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		EnableTrustedProxyCheck:      true,
		ErrorHandler:                 handlers.writeError,
		IdleTimeout:                  idleTimeout,
		Immutable:                    true,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		StreamRequestBody:            true,
		TrustedProxies:               handlers.Config.TrustedProxies,
		WriteTimeout:                 writeTimeout,
	})
	server.Server().HeaderReceived = extendDownloadTimeout

	server.Use(handlers.trackRequest)
	server.Use(recovermiddleware.New(recovermiddleware.Config{
		EnableStackTrace:  true,
		StackTraceHandler: handlers.logPanic,
	}))
	server.Use(newSecurityHeaders(handlers.Config.PublicURL))
	if origins := handlers.Config.CORSOrigins; len(origins) > 0 {
		server.Use(cors.New(cors.Config{
			AllowOrigins:  strings.Join(origins, ","),
			ExposeHeaders: "ETag,Retry-After,X-Request-ID",
			MaxAge:        int(corsMaxAge.Seconds()),
		}))
	}

	api.RegisterHandlers(
		newContractRouter(server, handlers),
		streamingUploads{ServerInterface: api.NewStrictHandler(handlers, nil), handlers: handlers},
	)
	handlers.registerRoutes(server)
	return server
}

func extendDownloadTimeout(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if bytes.HasPrefix(header.RequestURI(), []byte("/media/")) {
		return fasthttp.RequestConfig{WriteTimeout: transferTimeout}
	}
	return fasthttp.RequestConfig{}
}

func newSecurityHeaders(publicURL string) fiber.Handler {
	isHTTPS := strings.HasPrefix(publicURL, "https://")
	return func(c *fiber.Ctx) error {
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		if isHTTPS {
			c.Set(fiber.HeaderStrictTransportSecurity, "max-age=31536000")
		}
		return c.Next()
	}
}
