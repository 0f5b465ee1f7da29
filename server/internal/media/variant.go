package media

import (
	"path/filepath"

	"github.com/google/uuid"
)

// variant is the name of one file in an upload's directory. Its URL ends in "ID-VARIANT".
type variant string

const (
	variantImage       variant = "image.jpg"
	variantVideo       variant = "video.mp4"
	variantDocument    variant = "document.pdf"
	variantThumb       variant = "thumb.jpg"
	variantSquareThumb variant = "square.jpg"

	// variantUpload holds the received bytes until they are converted. It is never served.
	variantUpload variant = "upload"
	// variantSource holds a video without its metadata until it is transcoded. It is never served.
	variantSource variant = "source"
)

var fullVariants = map[Type]variant{
	TypeImage:    variantImage,
	TypeVideo:    variantVideo,
	TypeDocument: variantDocument,
}

// hasVariant reports whether name is one of the file's downloads and is completely written.
func (f File) hasVariant(name variant) bool {
	if name == variantThumb || name == variantSquareThumb {
		return f.Type != TypeDocument && f.Status != statusUploading
	}
	return name == fullVariants[f.Type] && f.Status == StatusReady
}

// directory holds the files of one upload.
type directory string

func (s *Service) getDirectory(id uuid.UUID) directory {
	return directory(filepath.Join(s.settings.Directory, id.String()))
}

func (d directory) getPath(name variant) string {
	return filepath.Join(string(d), string(name))
}
