package fakeravelry

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"time"
)

type authorizationCode struct {
	grant         *grant
	redirectURI   string
	codeChallenge string
	expiresAt     time.Time
}

func (s *Server) registerOAuthRoutes() {
	s.handlePublic("GET /oauth2/auth", s.showConsentPage)
	s.handlePublic("POST /oauth2/auth", s.submitConsent)
	s.handlePublic("POST /oauth2/token", requireClient(s.exchangeToken))
	s.handlePublic("POST /oauth2/revoke", requireClient(s.revokeToken))
}

func respondOAuthError(status int, code string) http.Handler {
	return respondJSONStatus(status, object{"error": code})
}

// requireClient accepts client credentials only in the HTTP Basic header.
func requireClient(handler routeHandler) routeHandler {
	return func(c *call) http.Handler {
		if id, secret, _ := c.BasicAuth(); id != ClientID || secret != ClientSecret {
			return respondOAuthError(http.StatusUnauthorized, "invalid_client")
		}
		return handler(c)
	}
}

func (s *Server) exchangeToken(c *call) http.Handler {
	var redeemed *grant
	switch c.PostFormValue("grant_type") {
	case "authorization_code":
		redeemed = s.redeemCode(c)
	case "refresh_token":
		redeemed = s.oauth.refreshTokens[c.PostFormValue("refresh_token")]
		delete(s.oauth.refreshTokens, c.PostFormValue("refresh_token"))
	default:
		return respondOAuthError(http.StatusBadRequest, "unsupported_grant_type")
	}
	if redeemed == nil || redeemed.isRevoked {
		return respondOAuthError(http.StatusBadRequest, "invalid_grant")
	}
	return respondJSON(s.issueToken(redeemed))
}

// redeemCode consumes the code, and returns nil if it is not valid for this request.
func (s *Server) redeemCode(c *call) *grant {
	code, exists := s.oauth.codes[c.PostFormValue("code")]
	delete(s.oauth.codes, c.PostFormValue("code"))
	if !exists || s.now().After(code.expiresAt) || code.redirectURI != c.PostFormValue("redirect_uri") {
		return nil
	}
	digest := sha256.Sum256([]byte(c.PostFormValue("code_verifier")))
	if code.codeChallenge != "" && code.codeChallenge != base64.RawURLEncoding.EncodeToString(digest[:]) {
		return nil
	}
	return code.grant
}

// revokeToken ends only the token that it is given: Ravelry does not document that revoking a
// refresh token ends the access token. An unknown token gives 200 (RFC 7009).
func (s *Server) revokeToken(c *call) http.Handler {
	value := c.PostFormValue("token")
	delete(s.oauth.refreshTokens, value)
	if token := s.oauth.accessTokens[value]; token != nil {
		token.expiresAt = time.Time{}
	}
	return respondJSON(object{})
}
