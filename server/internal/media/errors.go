package media

import "belfry/server/internal/apperror"

// The reasons for which an upload or its use is refused.
var (
	ErrUnsupportedMedia    = apperror.New(apperror.Invalid, "unsupported_media")
	ErrUnsupportedDocument = apperror.New(apperror.Invalid, "unsupported_document")
	ErrUnsupportedHEIC     = apperror.New(apperror.Invalid, "unsupported_heic")
	ErrImageTooLarge       = newLimitError(apperror.TooLarge, "image_too_large", limits.ImageBytes/megabyte)
	ErrVideoTooLarge       = newLimitError(apperror.TooLarge, "video_too_large", limits.VideoBytes/megabyte)
	ErrDocumentTooLarge    = newLimitError(apperror.TooLarge, "document_too_large", limits.AttachmentBytes/megabyte)
	ErrTooManyPixels       = newLimitError(apperror.Invalid, "too_many_pixels", maxPixelCount/megapixel)
	ErrVideoTooLong        = newLimitError(apperror.Invalid, "video_too_long", limits.VideoSeconds)
	ErrImageUnreadable     = apperror.New(apperror.Invalid, "image_unreadable")
	ErrVideoUnreadable     = apperror.New(apperror.Invalid, "video_unreadable")
	ErrUploadIncomplete    = apperror.New(apperror.Invalid, "upload_incomplete")
	ErrNotAttachable       = apperror.New(apperror.Invalid, "media_not_attachable")
	ErrStorageFull         = apperror.New(apperror.Unavailable, "storage_full")
	ErrConversionQueueFull = apperror.New(apperror.Unavailable, "conversion_queue_full")
)

func newLimitError(kind apperror.Kind, code apperror.Code, limit int) *apperror.Error {
	return apperror.New(kind, code).WithArguments(apperror.Arguments{"Limit": limit})
}
