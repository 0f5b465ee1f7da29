package httpapi

import (
	"regexp"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"

	"belfry/server/internal/api"
)

var routeParameterPattern = regexp.MustCompile(`:(\w+)`)

// contractRouter puts the contract's checks in front of each generated route. The operation is
// looked up once, at registration, so a request is matched only by Fiber's router.
type contractRouter struct {
	fiber.Router
	handlers *Handlers
	// compress skips a response whose handler has set Content-Encoding itself.
	compress fiber.Handler
}

func newContractRouter(router fiber.Router, handlers *Handlers) contractRouter {
	return contractRouter{Router: router, handlers: handlers, compress: compress.New()}
}

func (r contractRouter) Get(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodGet, path, append([]fiber.Handler{setCacheHeaders, setETag}, handlers...))
}

func (r contractRouter) Head(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodHead, path, handlers)
}

func (r contractRouter) Post(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodPost, path, handlers)
}

func (r contractRouter) Put(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodPut, path, handlers)
}

func (r contractRouter) Patch(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodPatch, path, handlers)
}

func (r contractRouter) Delete(path string, handlers ...fiber.Handler) fiber.Router {
	return r.addOperation(fiber.MethodDelete, path, handlers)
}

func (r contractRouter) addOperation(method, path string, handlers []fiber.Handler) fiber.Router {
	contractPath := routeParameterPattern.ReplaceAllString(path, "{$1}")
	operation := api.GetContract().Paths.Value(contractPath).GetOperation(method)

	var chain []fiber.Handler
	if isUpload(operation) {
		chain = append(chain, r.handlers.drainRefusedUpload)
	}
	chain = append(chain, r.handlers.newAccessCheck(operation), newContentCheck(operation), r.compress)
	return r.Add(method, path, append(chain, handlers...)...)
}

// setCacheHeaders makes HTTP caches revalidate a public read, and keeps a personal one off disk.
func setCacheHeaders(c *fiber.Ctx) error {
	if findUser(c.UserContext()) == nil && c.Get("Device-Secret") == "" {
		c.Set(fiber.HeaderCacheControl, "no-cache")
	} else {
		c.Set(fiber.HeaderCacheControl, "no-store")
	}
	c.Append(fiber.HeaderVary, "Accept-Language, Authorization")
	return c.Next()
}
