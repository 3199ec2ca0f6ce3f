package auth

import (
	"encoding/base64"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/keyring"
)

var issuedAt = time.Date(2027, time.January, 1, 12, 0, 0, 0, time.UTC)

var sampleCredentials = credentials{
	SessionID:    "session",
	UserID:       7,
	Username:     "wren",
	AccessToken:  "ravelry-access-token",
	RefreshToken: "ravelry-refresh-token",
	ExpiresAt:    issuedAt.Add(time.Hour),
}

// issueSampleSession uses a key that repeats keyCharacter.
func issueSampleSession(t testing.TB, keyCharacter string) (tokenCodec, Session) {
	t.Helper()
	keys, err := keyring.New([]string{base64.StdEncoding.EncodeToString([]byte(strings.Repeat(keyCharacter, 32)))})
	require.NoError(t, err)
	codec := tokenCodec{keyring: keys, now: func() time.Time { return issuedAt }}
	session, err := codec.issueSession(sampleCredentials)
	require.NoError(t, err)
	return codec, session
}

func parseClaims(t *testing.T, token string) claims {
	t.Helper()
	var parsed claims
	_, _, err := jwt.NewParser().ParseUnverified(token, &parsed)
	require.NoError(t, err)
	return parsed
}

func TestTheRavelryTokenIsEncryptedInsideTheJWT(t *testing.T) {
	_, session := issueSampleSession(t, "a")

	actual := parseClaims(t, session.AccessToken)

	assert.Equal(t, "7", actual.Subject)
	assert.NotContains(t, string(actual.Sealed), sampleCredentials.AccessToken)
}

func TestTheAccessTokenDoesNotCarryTheRefreshToken(t *testing.T) {
	codec, session := issueSampleSession(t, "a")

	actual, err := codec.decodeToken(session.AccessToken, accessAudience)

	require.NoError(t, err)
	assert.Empty(t, actual.RefreshToken)
}

func TestDecodeTokenRefusesAForgedAccessToken(t *testing.T) {
	codec, session := issueSampleSession(t, "a")
	_, foreignSession := issueSampleSession(t, "b")
	altered := parseClaims(t, session.AccessToken)
	altered.ExpiresAt = jwt.NewNumericDate(issuedAt.Add(1000 * time.Hour))
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, altered).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	parts := strings.Split(session.AccessToken, ".")

	for name, token := range map[string]string{
		"empty":           "",
		"another key":     foreignSession.AccessToken,
		"algorithm none":  unsigned,
		"altered claims":  parts[0] + "." + strings.Split(unsigned, ".")[1] + "." + parts[2],
		"a refresh token": session.RefreshToken,
	} {
		_, err := codec.decodeToken(token, accessAudience)
		assert.Error(t, err, name)
	}
}

func FuzzDecodeTokenAcceptsOnlyIssuedCredentials(f *testing.F) {
	codec, session := issueSampleSession(f, "a")
	expected, err := codec.decodeToken(session.AccessToken, accessAudience)
	require.NoError(f, err)
	for _, seed := range []string{session.AccessToken, session.RefreshToken, "", "..", "e30.e30.", "bnVsbA.bnVsbA.AA", "\x00.\xff.="} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, token string) {
		if actual, err := codec.decodeToken(token, accessAudience); err == nil {
			assert.Equal(t, expected, actual)
		}
	})
}
