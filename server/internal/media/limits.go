package media

const (
	megabyte  = 1 << 20
	megapixel = 1_000_000

	maxImageBytes    = 10 * megabyte
	maxDocumentBytes = 20 * megabyte
	maxVideoBytes    = 100 * megabyte
	maxPixelCount    = 60 * megapixel
	maxVideoSeconds  = 60
)

// MaxUploadBytes is the size of the largest upload of any type.
const MaxUploadBytes = maxVideoBytes
