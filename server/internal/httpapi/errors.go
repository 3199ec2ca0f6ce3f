package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"net"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:         http.StatusBadRequest,
	apperror.SignInFailed:           http.StatusBadRequest,
	apperror.Unauthorized:           http.StatusUnauthorized,
	apperror.RefreshRefused:         http.StatusUnauthorized,
	apperror.AccountMismatch:        http.StatusForbidden,
	apperror.Forbidden:              http.StatusForbidden,
	apperror.ScopeMissing:           http.StatusForbidden,
	apperror.PurchaseRequired:       http.StatusForbidden,
	apperror.LibraryConsentRequired: http.StatusForbidden,
	apperror.NotFound:               http.StatusNotFound,
	apperror.Conflict:               http.StatusConflict,
	apperror.OutcomeUnknown:         http.StatusConflict,
	apperror.RequestInProgress:      http.StatusConflict,
	apperror.TopicLocked:            http.StatusConflict,
	apperror.PayloadTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.InvalidImage:           http.StatusUnprocessableEntity,
	apperror.UpstreamRejected:       http.StatusUnprocessableEntity,
	apperror.RateLimited:            http.StatusTooManyRequests,
	apperror.DownloadLimitReached:   http.StatusTooManyRequests,
	apperror.Internal:               http.StatusInternalServerError,
	apperror.InvalidPDF:             http.StatusBadGateway,
	apperror.UpstreamUnavailable:    http.StatusBadGateway,
	apperror.Unavailable:            http.StatusServiceUnavailable,
}

var codeByRavelryKind = map[error]apperror.Code{
	ravelry.ErrUnauthorized: apperror.Unauthorized,
	ravelry.ErrForbidden:    apperror.Forbidden,
	ravelry.ErrNotFound:     apperror.NotFound,
	ravelry.ErrRejected:     apperror.UpstreamRejected,
	ravelry.ErrRateLimited:  apperror.RateLimited,
	ravelry.ErrUnavailable:  apperror.UpstreamUnavailable,
}

// classifyError decides what the client learns about err.
func classifyError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	for kind, code := range codeByRavelryKind {
		if errors.Is(err, kind) {
			classified := &apperror.Error{Code: code, Message: "Ravelry: " + kind.Error()}
			if ravelryErr, ok := errors.AsType[*ravelry.Error](err); ok {
				classified.RetryAfter = ravelryErr.RetryAfter
			}
			return classified
		}
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newPayloadTooLargeError(sizeErr.Limit)
	}
	if isStorageOutage(err) {
		return &apperror.Error{Code: apperror.Unavailable, Message: "a data store is unreachable or the request timed out"}
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == pgerrcode.CharacterNotInRepertoire {
		return &apperror.Error{Code: apperror.InvalidRequest, Message: "text must be UTF-8 without NUL characters"}
	}
	return &apperror.Error{Code: apperror.Internal, Message: "internal error"}
}

func isStorageOutage(err error) bool {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgErr.Code) ||
			pgerrcode.IsOperatorIntervention(pgErr.Code) ||
			pgerrcode.IsInsufficientResources(pgErr.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, context.Canceled)
}

// writeRequestError reports a parameter or body that cannot be decoded.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge {
		err = apperror.New(apperror.InvalidRequest, err.Error())
	}
	writeError(w, r, err)
}

func writeError(w http.ResponseWriter, r *http.Request, err error) {
	getRequestRecord(r.Context()).err = err
	if writer, ok := w.(*etagWriter); ok && writer.status != 0 {
		// Aborting the connection is the only way to mark a streamed body as incomplete.
		panic(http.ErrAbortHandler)
	}
	classified := classifyError(err)
	body := api.ErrorBody{Code: api.ErrorCode(classified.Code), Message: classified.Message}
	if len(classified.Fields) > 0 {
		body.Fields = &classified.Fields
	}
	if classified.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(classified.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(cmp.Or(statusByCode[classified.Code], http.StatusInternalServerError))
	// A write fails only if the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}

// recoverPanic turns a handler's panic into the contract's error body.
func recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			recovered := recover()
			if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(recovered)
			}
			if recovered != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
