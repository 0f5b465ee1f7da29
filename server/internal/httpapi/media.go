package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/url"
	"strings"
	"time"
	"unicode"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
	"belfry/server/internal/media"
	"belfry/server/internal/ratelimit"
)

// The limits are per user. An editor uploads up to twenty files for one news item.
var (
	residentUploadLimit = ratelimit.Limit{Name: "resident_upload", Count: 60, Period: time.Hour}
	editorUploadLimit   = ratelimit.Limit{Name: "editor_upload", Count: 300, Period: time.Hour}
)

func (h *Handlers) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	file, err := h.storeUpload(ctx, part, request.Params.IdempotencyKey, media.TypeImage, media.TypeVideo)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse(h.toMedia(file)), nil
}

func (h *Handlers) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	file, err := h.storeUpload(ctx, part, request.Params.IdempotencyKey, media.TypeDocument)
	if err != nil {
		return nil, err
	}
	return api.UploadAttachment201JSONResponse(h.toAttachment(file, suggestAttachmentName(part.FileName()))), nil
}

func (h *Handlers) storeUpload(ctx context.Context, content io.Reader, key *string, acceptedTypes ...media.Type) (media.File, error) {
	user := getUser(ctx)
	limit := residentUploadLimit
	if user.Role.Includes(account.RoleEditor) {
		limit = editorUploadLimit
	}
	if err := h.Limiter.Check(ctx, limit, user.ID.String()); err != nil {
		return media.File{}, err
	}
	return h.Media.Upload(ctx, media.UploadRequest{
		UploaderID:     user.ID,
		IdempotencyKey: key,
		AcceptedTypes:  acceptedTypes,
		Content:        content,
	})
}

// findFilePart skips the parts before the one named "file".
func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if _, isClientError := errors.AsType[*apperror.Error](err); isClientError {
			return nil, err
		}
		if err != nil {
			return nil, apperror.InvalidField("file", "required", nil).WithCause(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// suggestAttachmentName turns the client's file name into a name that AttachmentInput accepts.
func suggestAttachmentName(fileName string) string {
	// React Native percent-encodes the file name of a form part.
	if decoded, err := url.PathUnescape(fileName); err == nil {
		fileName = decoded
	}
	words := strings.FieldsFunc(fileName, func(character rune) bool { return character == ' ' || unicode.IsControl(character) })
	characters := []rune(cmp.Or(strings.Join(words, " "), "PDF"))
	maxLength := *api.GetSchema("AttachmentInput").Properties["name"].Value.MaxLength
	return string(characters[:min(uint64(len(characters)), maxLength)])
}

func (h *Handlers) toMedia(file media.File) api.Media {
	urls := h.Media.BuildURLs(file)
	result := api.Media{
		ID:             file.ID,
		Type:           api.MediaType(file.Type),
		URL:            urls.Full,
		ThumbURL:       urls.Thumb,
		SquareThumbURL: urls.SquareThumb,
		Width:          file.Width,
		Height:         file.Height,
	}
	if file.Type == media.TypeVideo {
		result.DurationSec = &file.DurationSec
		result.Processing = new(file.Status == media.StatusProcessing)
		result.Unplayable = nilIfZero(file.Status == media.StatusFailed)
	}
	return result
}

func (h *Handlers) toAttachment(file media.File, name string) api.Attachment {
	return api.Attachment{ID: file.ID, Name: name, URL: h.Media.BuildURLs(file).Full, Size: int(file.SizeBytes)}
}
