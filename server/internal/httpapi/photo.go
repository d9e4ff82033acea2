package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"stowmap/server/api"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/photo"
)

// uploadPhoto handles PUT /photos/:id.
func (s *server) uploadPhoto(c *gin.Context) (err error) {
	photoID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.Wrap(err, apperror.InvalidRequest, "path parameter id must be a UUID")
	}
	form, err := c.MultipartForm()
	if errors.As(err, new(*fs.PathError)) {
		return apperror.Wrap(err, apperror.StorageUnavailable, "temporary storage is unavailable")
	}
	if err != nil {
		return apperror.Wrap(err, apperror.InvalidRequest, "body must be a multipart form")
	}
	// net/http removes the form's temporary files only if middleware did not replace the request.
	defer func() { err = errors.Join(err, form.RemoveAll()) }()

	header, err := c.FormFile("file")
	if err != nil {
		return apperror.Wrap(err, apperror.InvalidRequest, "form field file is required")
	}
	file, err := header.Open()
	if err != nil {
		return fmt.Errorf("open upload of photo %s: %w", photoID, err)
	}
	defer file.Close()

	if err := s.Photos.Upload(c.Request.Context(), callerID(c), photoID, file, header.Size); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}

func (s *server) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	size := photo.SizeOriginal
	if request.Params.Size != nil {
		if *request.Params.Size != api.PhotoSizeThumbnail {
			return nil, apperror.Errorf(apperror.InvalidRequest, "size must be absent or %s", api.PhotoSizeThumbnail)
		}
		size = photo.SizeThumbnail
	}

	file, err := s.Photos.Open(ctx, callerID(ctx), request.ID, size)
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The response closes the file.
	return api.DownloadPhoto200ImageJpegResponse{Body: file, ContentLength: info.Size()}, nil
}
