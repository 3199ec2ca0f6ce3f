package fakeravelry

import (
	"crypto/rand"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
)

const (
	minStateLength = 9
	codeLifetime   = 10 * time.Minute
)

// Values of Consent.Outcome.
const (
	OutcomeAccessDenied = "access_denied"
	OutcomeInvalidScope = "invalid_scope"
	// OutcomeEmpty redirects with neither code nor error.
	OutcomeEmpty = "empty"
)

// Consent overrides the result of every authorization until it is set to the zero value.
type Consent struct {
	// Outcome replaces the result of the consent page.
	Outcome string `json:"outcome"`
	// WithheldScopes are left out of the grant although the client requested them.
	WithheldScopes []string `json:"withheldScopes"`
}

var scopeDescriptions = map[string]string{
	scopeForumWrite: "Post replies in the forums",
	scopeLibraryPDF: "Download PDFs from your library",
	"message-write": "Send messages",
	"profile-write": "Edit your profile",
}

//go:embed pages
var pageFiles embed.FS

var pages = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

// SetConsent sets the override for authorizations.
func (s *Server) SetConsent(consent Consent) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.oauth.consent = consent
}

// ApproveConsent acts as username on the consent page at authorizationURL. It returns the URL to
// which the browser would be redirected. An empty username denies consent.
func (s *Server) ApproveConsent(authorizationURL, username string) (string, error) {
	parsed, err := url.Parse(authorizationURL)
	if err != nil {
		return "", fmt.Errorf("parse authorizationURL: %w", err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.decideConsent(parsed.Query(), username)
}

// validateClient returns the errors that OAuth forbids reporting through a redirect.
func (s *Server) validateClient(query url.Values) error {
	if query.Get("client_id") != ClientID {
		return errors.New("invalid_client")
	}
	redirectURI := query.Get("redirect_uri")
	if redirectURI == "" || (len(s.config.RedirectURIs) > 0 && !slices.Contains(s.config.RedirectURIs, redirectURI)) {
		return fmt.Errorf("redirect_uri %q is not registered", redirectURI)
	}
	return nil
}

// findAuthorizationError returns the OAuth error code for an invalid request, else "".
func (s *Server) findAuthorizationError(query url.Values) string {
	scopes := strings.Fields(query.Get("scope"))
	version := s.getOAuthVersion(scopes)
	hasChallenge := query.Get("code_challenge") != ""
	switch {
	case query.Get("response_type") != "code":
		return "unsupported_response_type"
	case len(query.Get("state")) < minStateLength:
		return "invalid_state"
	case version.requiresPKCE && !hasChallenge, hasChallenge && query.Get("code_challenge_method") != "S256":
		return "invalid_request"
	case slices.ContainsFunc(scopes, func(scope string) bool { return scope != version.offlineScope && scopeDescriptions[scope] == "" }):
		return OutcomeInvalidScope
	}
	return ""
}

func (s *Server) showConsentPage(c *call) http.Handler {
	query := c.URL.Query()
	if s.validateClient(query) != nil || s.findAuthorizationError(query) != "" {
		return s.submitConsent(c)
	}
	permissions := []string{"See your stash, library and boards", "Create and edit your projects and queue"}
	for scope := range strings.FieldsSeq(query.Get("scope")) {
		if description := scopeDescriptions[scope]; description != "" {
			permissions = append(permissions, description)
		}
	}
	return respondPage(pages.Lookup("consent.html"), object{"Permissions": permissions, "Logins": s.catalog.logins})
}

func (s *Server) submitConsent(c *call) http.Handler {
	location, err := s.decideConsent(c.URL.Query(), c.PostFormValue("username"))
	if err != nil {
		return respondOAuthError(http.StatusBadRequest, err.Error())
	}
	return respondRedirect(location)
}

func (s *Server) decideConsent(query url.Values, username string) (string, error) {
	if err := s.validateClient(query); err != nil {
		return "", err
	}
	callback, err := url.Parse(query.Get("redirect_uri"))
	if err != nil {
		return "", fmt.Errorf("parse redirect_uri: %w", err)
	}
	result := callback.Query()
	result.Set("state", query.Get("state"))
	member := s.catalog.findUser(username)
	switch errorCode := s.findAuthorizationError(query); {
	case errorCode != "":
		result.Set("error", errorCode)
	case s.oauth.consent.Outcome == OutcomeEmpty:
	case s.oauth.consent.Outcome != "":
		result.Set("error", s.oauth.consent.Outcome)
	case member == nil:
		result.Set("error", OutcomeAccessDenied)
		result.Set("error_description", "The resource owner denied the request")
	default:
		result.Set("code", s.issueCode(query, member))
	}
	callback.RawQuery = result.Encode()
	return callback.String(), nil
}

func (s *Server) issueCode(query url.Values, member *user) string {
	scopes := slices.DeleteFunc(strings.Fields(query.Get("scope")), func(scope string) bool {
		return slices.Contains(s.oauth.consent.WithheldScopes, scope)
	})
	code := rand.Text()
	s.oauth.codes[code] = authorizationCode{
		grant:         &grant{user: member, scopes: scopes},
		redirectURI:   query.Get("redirect_uri"),
		codeChallenge: query.Get("code_challenge"),
		expiresAt:     s.now().Add(codeLifetime),
	}
	return code
}
