package photo

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"io"

	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"

	"stowmap/server/internal/apperror"
)

const (
	maxLongEdgePx       = 2048
	thumbnailLongEdgePx = 320
	thumbnailQuality    = 75
	// maxConcurrentDecodes bounds memory: decoding and scaling one photo takes about 30 MB.
	maxConcurrentDecodes = 2
)

type thumbnailer struct {
	decodeSlots *semaphore.Weighted
}

func newThumbnailer() *thumbnailer {
	return &thumbnailer{decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// createThumbnail returns a small JPEG of file, which must be a complete JPEG within maxLongEdgePx.
func (t *thumbnailer) createThumbnail(ctx context.Context, file io.ReadSeeker) (io.Reader, error) {
	if err := t.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a decode slot: %w", err)
	}
	defer t.decodeSlots.Release(1)

	original, err := decodeJPEG(file)
	if err != nil {
		return nil, err
	}
	thumbnail := image.NewRGBA(image.Rectangle{Max: computeThumbnailSize(original.Bounds().Size())})
	draw.BiLinear.Scale(thumbnail, thumbnail.Bounds(), original, original.Bounds(), draw.Src, nil)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return &encoded, nil
}

// decodeJPEG reads the dimensions first, because a small file can declare a huge image.
func decodeJPEG(file io.ReadSeeker) (image.Image, error) {
	config, err := jpeg.DecodeConfig(file)
	if err != nil {
		return nil, apperror.Wrap(err, apperror.InvalidPhoto, "file is not a JPEG image")
	}
	if min(config.Width, config.Height) < 1 || max(config.Width, config.Height) > maxLongEdgePx {
		return nil, apperror.Errorf(apperror.InvalidPhoto,
			"image is %d×%d px, and each edge must be from 1 to %d px", config.Width, config.Height, maxLongEdgePx)
	}

	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, fmt.Errorf("rewind file: %w", err)
	}
	decoded, err := jpeg.Decode(file)
	if err != nil {
		return nil, apperror.Wrap(err, apperror.InvalidPhoto, "JPEG data is truncated or corrupt")
	}
	return decoded, nil
}

func computeThumbnailSize(size image.Point) image.Point {
	longEdge := max(size.X, size.Y)
	scaled := size.Mul(min(longEdge, thumbnailLongEdgePx)).Div(longEdge)
	return image.Pt(max(scaled.X, 1), max(scaled.Y, 1))
}
