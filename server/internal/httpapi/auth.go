package httpapi

import (
	"context"

	"woolwren/server/internal/account"
	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
)

const unknownStateText = "This sign-in link has expired. Close this page and try again in Woolwren."

// AuthHandler serves sign-in and the account.
type AuthHandler struct {
	Auth   *auth.Service
	Eraser *account.Eraser
}

// StartSignIn implements POST /auth/start.
func (h *AuthHandler) StartSignIn(ctx context.Context, request api.StartSignInRequestObject) (api.StartSignInResponseObject, error) {
	consent, err := h.Auth.StartSignIn(ctx, toConsentRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return api.StartSignIn200JSONResponse(consent), nil
}

// RedirectToApp implements GET /auth/redirect.
func (h *AuthHandler) RedirectToApp(ctx context.Context, request api.RedirectToAppRequestObject) (api.RedirectToAppResponseObject, error) {
	params := request.Params
	location, err := h.Auth.BuildReturnURL(ctx, nullable.GetValue(params.State), nullable.GetValue(params.Code), nullable.GetValue(params.Error))
	if apperror.GetCode(err) == apperror.SignInFailed {
		return api.RedirectToApp400TextResponse(unknownStateText), nil
	}
	if err != nil {
		return nil, err
	}
	return api.RedirectToApp302Response{Headers: api.RedirectToApp302ResponseHeaders{Location: location}}, nil
}

// CompleteSignIn implements POST /auth/callback.
func (h *AuthHandler) CompleteSignIn(ctx context.Context, request api.CompleteSignInRequestObject) (api.CompleteSignInResponseObject, error) {
	body := request.Body
	session, err := h.Auth.CompleteSignIn(ctx, auth.ConsentResult{Code: body.Code, State: body.State, CodeVerifier: body.CodeVerifier})
	if err != nil {
		return nil, err
	}
	return api.CompleteSignIn200JSONResponse(toAPISession(session)), nil
}

// RefreshSession implements POST /auth/refresh.
func (h *AuthHandler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(toAPISession(session)), nil
}

// SignOut implements POST /auth/logout.
func (h *AuthHandler) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Auth.SignOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// StartLibraryConsent implements POST /auth/library/start.
func (h *AuthHandler) StartLibraryConsent(
	ctx context.Context, request api.StartLibraryConsentRequestObject,
) (api.StartLibraryConsentResponseObject, error) {
	consent, err := h.Auth.StartLibraryConsent(ctx, auth.GetMember(ctx).UserID, toConsentRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return api.StartLibraryConsent200JSONResponse(consent), nil
}

// CompleteLibraryConsent implements POST /auth/library/callback.
func (h *AuthHandler) CompleteLibraryConsent(
	ctx context.Context, request api.CompleteLibraryConsentRequestObject,
) (api.CompleteLibraryConsentResponseObject, error) {
	body := request.Body
	result := auth.ConsentResult{Code: body.Code, State: body.State, CodeVerifier: body.CodeVerifier}
	session, err := h.Auth.CompleteLibraryConsent(ctx, auth.GetMember(ctx).UserID, body.RefreshToken, result)
	if err != nil {
		return nil, err
	}
	return api.CompleteLibraryConsent200JSONResponse(toAPISession(session)), nil
}

// DeleteAccountData implements DELETE /account/data.
func (h *AuthHandler) DeleteAccountData(ctx context.Context, _ api.DeleteAccountDataRequestObject) (api.DeleteAccountDataResponseObject, error) {
	if err := h.Eraser.Erase(ctx, auth.GetMember(ctx).UserID); err != nil {
		return nil, err
	}
	return api.DeleteAccountData204Response{}, nil
}

func toConsentRequest(body *api.ConsentRequest) auth.ConsentRequest {
	return auth.ConsentRequest{ReturnURI: body.ReturnURI, CodeChallenge: body.CodeChallenge}
}

func toAPISession(session auth.Session) api.Session {
	return api.Session{
		AccessToken:  session.AccessToken,
		RefreshToken: session.RefreshToken,
		ExpiresAt:    session.ExpiresAt,
		UserID:       session.UserID,
		Username:     session.Username,
		AvatarURL:    nullable.String(session.AvatarURL),
	}
}
