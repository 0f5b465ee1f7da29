package media

import (
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"belfry/server/internal/apperror"
)

// sniffLength is the number of leading bytes from which the format is detected.
const sniffLength = 3072

// format is an accepted file format.
type format struct {
	mediaType Type
	// muxer is the ffmpeg muxer that can hold a video's streams without conversion.
	muxer string
}

var formatsByMIMEType = map[string]format{
	"image/jpeg":      {mediaType: TypeImage},
	"image/png":       {mediaType: TypeImage},
	"image/webp":      {mediaType: TypeImage},
	"application/pdf": {mediaType: TypeDocument},
	"video/mp4":       {mediaType: TypeVideo, muxer: "mp4"},
	"video/x-m4v":     {mediaType: TypeVideo, muxer: "mp4"},
	"video/3gpp":      {mediaType: TypeVideo, muxer: "mov"},
	"video/quicktime": {mediaType: TypeVideo, muxer: "mov"},
	"video/webm":      {mediaType: TypeVideo, muxer: "matroska"},
	"video/matroska":  {mediaType: TypeVideo, muxer: "matroska"},
}

var sizeLimits = map[Type]struct {
	maxBytes int
	err      error
}{
	TypeImage:    {limits.ImageBytes, ErrImageTooLarge},
	TypeVideo:    {limits.VideoBytes, ErrVideoTooLarge},
	TypeDocument: {limits.AttachmentBytes, ErrDocumentTooLarge},
}

// detectFormat identifies an upload by its first bytes, and refuses any but acceptedTypes.
func detectFormat(head []byte, acceptedTypes []Type) (format, error) {
	detected := mimetype.Detect(head)
	if known, ok := formatsByMIMEType[detected.String()]; ok && slices.Contains(acceptedTypes, known.mediaType) {
		return known, nil
	}
	name := strings.ToUpper(strings.TrimPrefix(detected.Extension(), "."))
	if name == "" {
		name = "?"
	}
	arguments := apperror.Arguments{"Format": name}
	switch {
	case slices.Contains(acceptedTypes, TypeDocument):
		return format{}, ErrUnsupportedDocument.WithArguments(arguments)
	case name == "HEIC" || name == "HEIF":
		return format{}, ErrUnsupportedHEIC
	default:
		return format{}, ErrUnsupportedMedia.WithArguments(arguments)
	}
}
