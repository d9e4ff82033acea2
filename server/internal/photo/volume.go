package photo

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// Size selects one of a photo's two files. Its value is the suffix of the file name.
type Size string

// The stored sizes.
const (
	SizeOriginal  Size = "original.jpg"
	SizeThumbnail Size = "thumbnail.jpg"
)

// allSizes ends with the original, so that a published original implies a published thumbnail.
var allSizes = []Size{SizeThumbnail, SizeOriginal}

const (
	stagingDirectoryName = "staging"
	directoryMode        = 0o700
	fileMode             = 0o600
)

// fileKey is a row of the photo_files table.
type fileKey struct {
	OwnerID uuid.UUID
	PhotoID uuid.UUID
}

func (fileKey) TableName() string { return "photo_files" }

// volume stores files as <root>/<owner ID>/<photo ID>.<size>. Its errors name the failed path.
type volume struct {
	root string
}

// stagedFiles is a directory of complete files that no reader can see yet.
type stagedFiles struct {
	directory string
}

func (v volume) ownerDirectory(ownerID uuid.UUID) string {
	return filepath.Join(v.root, ownerID.String())
}

func (v volume) stagingDirectory() string {
	return filepath.Join(v.root, stagingDirectoryName)
}

func (v volume) filePath(key fileKey, size Size) string {
	return filepath.Join(v.ownerDirectory(key.OwnerID), key.PhotoID.String()+"."+string(size))
}

func (s stagedFiles) filePath(size Size) string {
	return filepath.Join(s.directory, string(size))
}

func (v volume) hasOriginal(key fileKey) bool {
	_, err := os.Stat(v.filePath(key, SizeOriginal))
	return err == nil
}

// stageFiles writes both sizes to disk. The caller discards the result, published or not.
func (v volume) stageFiles(original, thumbnail io.Reader) (stagedFiles, error) {
	if err := os.MkdirAll(v.stagingDirectory(), directoryMode); err != nil {
		return stagedFiles{}, err
	}
	directory, err := os.MkdirTemp(v.stagingDirectory(), "")
	if err != nil {
		return stagedFiles{}, err
	}

	staged := stagedFiles{directory: directory}
	err = errors.Join(writeFile(staged.filePath(SizeOriginal), original), writeFile(staged.filePath(SizeThumbnail), thumbnail))
	if err != nil {
		staged.discard()
		return stagedFiles{}, err
	}
	return staged, nil
}

// discard ignores a failure, because removeStagedBefore removes what is left.
func (s stagedFiles) discard() {
	_ = os.RemoveAll(s.directory)
}

// publishFiles renames the staged files, which is atomic, and makes the new names durable.
func (v volume) publishFiles(staged stagedFiles, key fileKey) error {
	directory := v.ownerDirectory(key.OwnerID)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	for _, size := range allSizes {
		if err := os.Rename(staged.filePath(size), v.filePath(key, size)); err != nil {
			return err
		}
	}
	return errors.Join(syncDirectory(directory), syncDirectory(v.root))
}

func (v volume) removeFiles(key fileKey) error {
	for _, size := range allSizes {
		if err := os.RemoveAll(v.filePath(key, size)); err != nil {
			return err
		}
	}
	return nil
}

func (v volume) removeOwnerDirectory(ownerID uuid.UUID) error {
	return os.RemoveAll(v.ownerDirectory(ownerID))
}

// removeStagedBefore removes what uploads that began before cutoff left behind in a crash.
func (v volume) removeStagedBefore(cutoff time.Time) error {
	entries, err := os.ReadDir(v.stagingDirectory())
	if err != nil {
		return ignoreNotExist(err)
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.RemoveAll(filepath.Join(v.stagingDirectory(), entry.Name()))
		}
		if err := ignoreNotExist(err); err != nil {
			return err
		}
	}
	return nil
}

func writeFile(path string, content io.Reader) error {
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
