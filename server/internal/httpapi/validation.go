package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
)

var requestValidator = newRequestValidator()

func newRequestValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := instance.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
	return instance
}

// validateRequest checks the `validate` tags that the contract puts on bodies and parameters.
func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := requestValidator.Struct(request); err != nil {
			return nil, convertValidationError(err)
		}
		return next(ctx, w, r, request)
	}
}

func convertValidationError(err error) error {
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return fmt.Errorf("validate the request: %w", err)
	}
	fields := map[string]string{}
	descriptions := make([]string, 0, len(violations))
	for _, violation := range violations {
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		fields[violation.Field()] = rule
		descriptions = append(descriptions, violation.Field()+" is invalid: "+rule)
	}
	return &apperror.Error{Code: apperror.InvalidRequest, Message: strings.Join(descriptions, "; "), Fields: fields}
}
