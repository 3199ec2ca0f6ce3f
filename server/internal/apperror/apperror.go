// Package apperror defines the failures that the API reports to the app.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is a value of the contract's ErrorCode enum.
type Code string

// The error codes. Package httpapi maps each to an HTTP status.
const (
	InvalidRequest         Code = "invalid_request"
	SignInFailed           Code = "sign_in_failed"
	AccountMismatch        Code = "account_mismatch"
	Unauthorized           Code = "unauthorized"
	RefreshRefused         Code = "refresh_refused"
	Forbidden              Code = "forbidden"
	ScopeMissing           Code = "scope_missing"
	PurchaseRequired       Code = "purchase_required"
	LibraryConsentRequired Code = "library_consent_required"
	NotFound               Code = "not_found"
	Conflict               Code = "conflict"
	OutcomeUnknown         Code = "outcome_unknown"
	RequestInProgress      Code = "request_in_progress"
	TopicLocked            Code = "topic_locked"
	PayloadTooLarge        Code = "payload_too_large"
	InvalidImage           Code = "invalid_image"
	InvalidPDF             Code = "invalid_pdf"
	UpstreamRejected       Code = "upstream_rejected"
	RateLimited            Code = "rate_limited"
	DownloadLimitReached   Code = "download_limit_reached"
	Internal               Code = "internal"
	UpstreamUnavailable    Code = "upstream_unavailable"
	Unavailable            Code = "unavailable"
)

// Error is a failure with a stable code. The client receives everything but Cause, which is logged.
type Error struct {
	Code       Code
	Message    string
	Fields     map[string]string
	RetryAfter time.Duration
	Cause      error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an error without an internal cause.
func New(code Code, message string) error {
	return &Error{Code: code, Message: message}
}

// Wrap returns an error whose cause appears only in the log.
func Wrap(code Code, message string, cause error) error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// NewInvalidField returns an InvalidRequest error for one field that violates rule.
func NewInvalidField(field, rule string) error {
	return &Error{
		Code:    InvalidRequest,
		Message: fmt.Sprintf("%s is invalid: %s", field, rule),
		Fields:  map[string]string{field: rule},
	}
}

// GetCode returns the code of the outermost Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr.Code
	}
	return ""
}
