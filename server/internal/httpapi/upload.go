package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
)

// multipartOverheadBytes allows for the boundaries, the part headers and an import's options.
const multipartOverheadBytes = 2 << 20

var (
	errUploadTooLarge = apperror.New(apperror.TooLarge, "upload_too_large")
	// errUploadInterrupted is Unavailable, so that the app retries.
	errUploadInterrupted = apperror.New(apperror.Unavailable, "upload_interrupted")
)

// streamingUploads replaces the generated adapters of the upload operations, which read the whole
// body into memory. The strict handlers receive a multipart.Reader over the connection instead.
type streamingUploads struct {
	api.ServerInterface
	handlers *Handlers
}

func (s streamingUploads) UploadMedia(c *fiber.Ctx, params api.UploadMediaParams) error {
	return serveUpload(c, api.GetMediaLimits().VideoBytes, api.UploadMediaResponseObject.VisitUploadMediaResponse,
		func(ctx context.Context, body *multipart.Reader) (api.UploadMediaResponseObject, error) {
			return s.handlers.UploadMedia(ctx, api.UploadMediaRequestObject{Params: params, Body: body})
		})
}

func (s streamingUploads) UploadAttachment(c *fiber.Ctx, params api.UploadAttachmentParams) error {
	return serveUpload(c, api.GetMediaLimits().AttachmentBytes, api.UploadAttachmentResponseObject.VisitUploadAttachmentResponse,
		func(ctx context.Context, body *multipart.Reader) (api.UploadAttachmentResponseObject, error) {
			return s.handlers.UploadAttachment(ctx, api.UploadAttachmentRequestObject{Params: params, Body: body})
		})
}

func (s streamingUploads) PreviewDirectoryImport(c *fiber.Ctx, params api.PreviewDirectoryImportParams) error {
	return serveUpload(c, api.GetMediaLimits().ImportBytes, api.PreviewDirectoryImportResponseObject.VisitPreviewDirectoryImportResponse,
		func(ctx context.Context, body *multipart.Reader) (api.PreviewDirectoryImportResponseObject, error) {
			return s.handlers.PreviewDirectoryImport(ctx, api.PreviewDirectoryImportRequestObject{Params: params, Body: body})
		})
}

func (s streamingUploads) ApplyDirectoryImport(c *fiber.Ctx, params api.ApplyDirectoryImportParams) error {
	return serveUpload(c, api.GetMediaLimits().ImportBytes, api.ApplyDirectoryImportResponseObject.VisitApplyDirectoryImportResponse,
		func(ctx context.Context, body *multipart.Reader) (api.ApplyDirectoryImportResponseObject, error) {
			return s.handlers.ApplyDirectoryImport(ctx, api.ApplyDirectoryImportRequestObject{Params: params, Body: body})
		})
}

func (s streamingUploads) PreviewWasteImport(c *fiber.Ctx, params api.PreviewWasteImportParams) error {
	return serveUpload(c, api.GetMediaLimits().ImportBytes, api.PreviewWasteImportResponseObject.VisitPreviewWasteImportResponse,
		func(ctx context.Context, body *multipart.Reader) (api.PreviewWasteImportResponseObject, error) {
			return s.handlers.PreviewWasteImport(ctx, api.PreviewWasteImportRequestObject{Params: params, Body: body})
		})
}

func (s streamingUploads) ApplyWasteImport(c *fiber.Ctx, params api.ApplyWasteImportParams) error {
	return serveUpload(c, api.GetMediaLimits().ImportBytes, api.ApplyWasteImportResponseObject.VisitApplyWasteImportResponse,
		func(ctx context.Context, body *multipart.Reader) (api.ApplyWasteImportResponseObject, error) {
			return s.handlers.ApplyWasteImport(ctx, api.ApplyWasteImportRequestObject{Params: params, Body: body})
		})
}

func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[fiber.MIMEMultipartForm] != nil
}

// serveUpload calls handle with the streamed body and writes its response. The limit on the whole
// body only bounds the transfer; handle enforces the exact limit of each part.
func serveUpload[Response any](
	c *fiber.Ctx,
	maxFileBytes int,
	write func(Response, *fiber.Ctx) error,
	handle func(context.Context, *multipart.Reader) (Response, error),
) error {
	boundary := string(c.Request().Header.MultipartFormBoundary())
	if boundary == "" {
		return apperror.InvalidField("file", "required", nil)
	}
	body, err := openUpload(c, maxFileBytes)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.UserContext()), transferTimeout)
	defer cancel()
	response, err := handle(ctx, multipart.NewReader(body, boundary))
	if err != nil {
		return err
	}
	return write(response, c)
}

// drainRefusedUpload reads the rest of a refused upload. A client that is still sending would
// otherwise see a connection reset instead of the error, and never refresh an expired token.
// A request without a token of this server, or beyond every size limit, is not worth the traffic.
func (h *Handlers) drainRefusedUpload(c *fiber.Ctx) error {
	failure := c.Next()
	if failure == nil || errors.Is(failure, errUploadInterrupted) || !h.Sessions.HasValidSignature(getBearerToken(c)) {
		return failure
	}
	if body, err := openUpload(c, api.GetMediaLimits().VideoBytes); err == nil {
		_, _ = io.Copy(io.Discard, body)
	}
	return failure
}

func openUpload(c *fiber.Ctx, maxFileBytes int) (io.Reader, error) {
	sizeError := errUploadTooLarge.WithArguments(apperror.Arguments{"Megabytes": maxFileBytes >> 20})
	body, fits := openBody(c, maxFileBytes+multipartOverheadBytes)
	if !fits {
		return nil, sizeError
	}
	return progressReader{body: body, connection: c.Context().Conn(), sizeError: sizeError}, nil
}

// progressReader applies the read timeout to each read, so that a slow upload succeeds as long as
// it makes progress. Its errors other than io.EOF are client errors.
type progressReader struct {
	body       io.Reader
	connection net.Conn
	sizeError  *apperror.Error
}

func (r progressReader) Read(buffer []byte) (int, error) {
	if err := r.connection.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return 0, errUploadInterrupted.WithCause(err)
	}
	count, err := r.body.Read(buffer)
	if err == nil || errors.Is(err, io.EOF) {
		return count, err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return count, r.sizeError.WithCause(err)
	}
	return count, errUploadInterrupted.WithCause(err)
}
