// Package apperror defines the errors that API clients can act on.
package apperror

import (
	"errors"
	"fmt"
)

// Code is the stable identifier of a kind of failure.
type Code string

// The codes of the ErrorCode schema in api/openapi.yaml.
const (
	InvalidRequest        Code = "invalid_request"
	InvalidEmail          Code = "invalid_email"
	InvalidCode           Code = "invalid_code"
	InvalidIdentityToken  Code = "invalid_identity_token"
	ProviderNotConfigured Code = "provider_not_configured"
	InvalidReceipt        Code = "invalid_receipt"
	InvalidCursor         Code = "invalid_cursor"
	InvalidPhoto          Code = "invalid_photo"
	Unauthorized          Code = "unauthorized"
	Forbidden             Code = "forbidden"
	ShareRevoked          Code = "share_revoked"
	PlanRequired          Code = "plan_required"
	NotFound              Code = "not_found"
	SelfInvitation        Code = "self_invitation"
	AlreadyInvited        Code = "already_invited"
	AlreadyMember         Code = "already_member"
	MemberLimit           Code = "member_limit"
	BatchSuperseded       Code = "batch_superseded"
	DatabaseEpochChanged  Code = "database_epoch_changed"
	RequestTooLarge       Code = "request_too_large"
	PhotoQuotaExceeded    Code = "photo_quota_exceeded"
	RateLimited           Code = "rate_limited"
	Internal              Code = "internal"
	DatabaseUnavailable   Code = "database_unavailable"
	MailUnavailable       Code = "mail_unavailable"
	StorageUnavailable    Code = "storage_unavailable"
)

// Error is a failure whose Code and Message are sent to the client. Cause is only logged.
type Error struct {
	Code    Code
	Message string
	Cause   error
}

// Errorf returns an Error with a formatted message.
func Errorf(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap returns an Error that keeps cause for the log.
func Wrap(cause error, code Code, message string) error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// CodeOf returns the code in err's chain, Internal if there is none, and "" if err is nil.
func CodeOf(err error) Code {
	if err == nil {
		return ""
	}
	return From(err).Code
}

// From returns the Error in err's chain, or an Internal error caused by err.
func From(err error) *Error {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr
	}
	return &Error{Code: Internal, Message: "internal server error", Cause: err}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error { return e.Cause }
