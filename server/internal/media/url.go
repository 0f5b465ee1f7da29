package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"
)

// signatureInterval makes a signed URL valid for one to two intervals. Within an interval the URL
// does not change, so the app's image cache keeps working.
const signatureInterval = 15 * time.Minute

// URLs are the absolute addresses of a file. A document has no thumbnails.
type URLs struct {
	// Full of a video answers 404 unless the video is ready.
	Full string
	// Thumb keeps the aspect ratio and fills the width of a phone.
	Thumb string
	// SquareThumb is a small centre crop for list rows.
	SquareThumb string
}

// Signature is the query of a signed URL. Expires is in Unix seconds.
type Signature struct {
	Expires int64
	Value   string
}

// BuildURLs signs the addresses unless the file is public. Call it only for a reader who may see
// the file.
func (s *Service) BuildURLs(file File) URLs {
	urls := URLs{Full: s.buildURL(file, fullVariants[file.Type])}
	if file.Type != TypeDocument {
		urls.Thumb = s.buildURL(file, variantThumb)
		urls.SquareThumb = s.buildURL(file, variantSquareThumb)
	}
	return urls
}

func (s *Service) buildURL(file File, name variant) string {
	fileName := file.ID.String() + "-" + string(name)
	url := s.settings.PublicURL + "/media/" + fileName
	if file.Access == AccessPublic {
		return url
	}
	expires := s.now().Truncate(signatureInterval).Add(2 * signatureInterval).Unix()
	return fmt.Sprintf("%s?expires=%d&signature=%s", url, expires, s.sign(fileName, expires))
}

func (s *Service) sign(fileName string, expires int64) string {
	mac := hmac.New(sha256.New, []byte(s.settings.Secret))
	mac.Write(fmt.Appendf(nil, "media-url\n%s\n%d", fileName, expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func (s *Service) isSignatureValid(fileName string, signature Signature) bool {
	return s.now().Unix() < signature.Expires &&
		hmac.Equal([]byte(signature.Value), []byte(s.sign(fileName, signature.Expires)))
}
