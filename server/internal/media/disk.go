package media

import (
	"errors"
	"io"
	"os"
	"syscall"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// writeFile streams content to path and returns the number of bytes written.
func writeFile(path string, content io.Reader) (int64, error) {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return 0, err
	}
	byteCount, err := io.Copy(file, content)
	return byteCount, errors.Join(err, file.Close())
}

// syncDirectory flushes an upload's files to disk, so that a power failure after the response
// loses none of them.
func syncDirectory(dir directory) error {
	entries, err := os.ReadDir(string(dir))
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if err := syncPath(dir.getPath(variant(entry.Name()))); err != nil {
			return err
		}
	}
	return syncPath(string(dir))
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

func isDiskFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}
