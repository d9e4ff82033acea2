package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"stowmap/server/api"
	"stowmap/server/internal/apperror"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:        http.StatusBadRequest,
	apperror.InvalidEmail:          http.StatusBadRequest,
	apperror.InvalidCode:           http.StatusBadRequest,
	apperror.InvalidIdentityToken:  http.StatusBadRequest,
	apperror.ProviderNotConfigured: http.StatusBadRequest,
	apperror.InvalidReceipt:        http.StatusBadRequest,
	apperror.InvalidCursor:         http.StatusBadRequest,
	apperror.InvalidPhoto:          http.StatusBadRequest,
	apperror.Unauthorized:          http.StatusUnauthorized,
	apperror.Forbidden:             http.StatusForbidden,
	apperror.ShareRevoked:          http.StatusForbidden,
	apperror.PlanRequired:          http.StatusForbidden,
	apperror.NotFound:              http.StatusNotFound,
	apperror.SelfInvitation:        http.StatusConflict,
	apperror.AlreadyInvited:        http.StatusConflict,
	apperror.AlreadyMember:         http.StatusConflict,
	apperror.MemberLimit:           http.StatusConflict,
	apperror.BatchSuperseded:       http.StatusGone,
	apperror.DatabaseEpochChanged:  http.StatusPreconditionFailed,
	apperror.RequestTooLarge:       http.StatusRequestEntityTooLarge,
	apperror.PhotoQuotaExceeded:    http.StatusRequestEntityTooLarge,
	apperror.RateLimited:           http.StatusTooManyRequests,
	apperror.Internal:              http.StatusInternalServerError,
	apperror.DatabaseUnavailable:   http.StatusServiceUnavailable,
	apperror.MailUnavailable:       http.StatusServiceUnavailable,
	apperror.StorageUnavailable:    http.StatusServiceUnavailable,
}

// recoverPanic has no log writer, because Gin's report quotes request headers that hold tokens.
var recoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
})

// writeError ends the request with the code and status of err, and records err for logRequest.
func writeError(c *gin.Context, err error) {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.Errorf(apperror.RequestTooLarge, "request body exceeds the limit of %d bytes", sizeErr.Limit)
	}
	appErr := apperror.From(err)
	c.Set(errorKey, appErr)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	if appErr.Code == apperror.Unauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.JSON(statusByCode[appErr.Code], api.ErrorBody{Code: api.ErrorCode(appErr.Code), Message: appErr.Message})
}

// writeRequestError reports a body or parameter that cannot be decoded. The decoder's message can
// quote the input, so it is sent to the client and not kept as a cause for the log.
func writeRequestError(c *gin.Context, err error) {
	if !errors.As(err, new(*http.MaxBytesError)) {
		err = apperror.Errorf(apperror.InvalidRequest, "malformed request: %v", err)
	}
	writeError(c, err)
}
