package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func isProtected(o operation) bool { return !o.isPublic() }

func hasAccess(expected access) func(operation) bool {
	return func(o operation) bool { return samples[o.ID].access == expected }
}

func TestEveryOperationHasASampleThatDeclaresItsAccess(t *testing.T) {
	t.Parallel()
	operations := listOperations(t)

	for _, current := range operations {
		assert.NotZero(t, samples[current.ID].access, current.ID)
	}
	assert.Len(t, samples, len(operations))
}

func TestOnlyProbesSignInMediaAndTheSocketArePublic(t *testing.T) {
	t.Parallel()
	expected := []string{
		"completeSignIn", "getHealth", "getMedia", "getReadiness", "openEventSocket", "redirectToApp", "refreshSession", "signOut", "startSignIn",
	}

	var actual []string
	for _, current := range listOperations(t) {
		if current.isPublic() {
			actual = append(actual, current.ID)
		}
	}

	assert.Equal(t, expected, actual)
}

func TestARequestWithoutAnAccessTokenIsRefused(t *testing.T) {
	runForEachOperation(t, startServer(t), isProtected, func(c testCase) {
		for name, token := range map[string]string{"none": "", "malformed": "a.b.c", "refresh token": c.owner.Session.RefreshToken} {
			actual := c.send(c.NewClient(api.Session{AccessToken: token}), c.request)

			assert.Equal(c.t, api.ErrorCodeUnauthorized, actual.GetErrorCode(c.t), name)
		}
	})
}

func TestAnotherMemberIsRefusedTheOwnersRecords(t *testing.T) {
	server := startServer(t)
	other := server.SignIn(t, otherMember)
	other.GrantLibraryConsent(t)
	refusalStatuses := []int{http.StatusForbidden, http.StatusNotFound}

	runForEachOperation(t, server, hasAccess(accessRefused), func(c testCase) {
		assert.Contains(c.t, refusalStatuses, c.send(other, c.request).Status, "before the owner's request")
		// The owner's request fills every cache and stores the idempotency key.
		c.sendAsOwner()
		assert.Contains(c.t, refusalStatuses, c.send(other, c.request).Status, "after the owner's request")
	})
}

func TestAnotherMemberGetsNoneOfTheOwnersData(t *testing.T) {
	server := startServer(t)
	other := server.SignIn(t, otherMember)

	runForEachOperation(t, server, hasAccess(accessSeparate), func(c testCase) {
		ownerBody := string(c.sendAsOwner().Body)

		actual := c.send(other, c.request)

		require.Less(c.t, actual.Status, http.StatusBadRequest, "body: %s", actual.Body)
		if ownerBody != "" {
			require.Contains(c.t, ownerBody, c.sample.privateText)
			assert.NotContains(c.t, string(actual.Body), c.sample.privateText)
		}
	})
}

func TestAResponseWithMemberDataForbidsCaching(t *testing.T) {
	runForEachOperation(t, startServer(t), func(o operation) bool { return samples[o.ID].access != accessShared }, func(c testCase) {
		assert.Equal(c.t, "no-store", c.sendAsOwner().Header.Get("Cache-Control"))
	})
}

func TestAnotherMembersWritesChangeNoneOfTheOwnersData(t *testing.T) {
	server := startServer(t)
	other := server.SignIn(t, otherMember)
	isWrite := func(o operation) bool { return isProtected(o) && o.method != http.MethodGet }
	owner := fixture{Server: server, t: t, owner: server.SignIn(t, defaultOwner)}
	owner.uploadPhoto()
	readOwnerData := func() []string {
		var bodies []string
		for _, path := range []string{"/projects", "/projects/5001", "/queue"} {
			bodies = append(bodies, string(owner.owner.Get(t, path).Body))
		}
		return bodies
	}

	runForEachOperation(t, server, isWrite, func(c testCase) {
		expected := readOwnerData()

		c.send(other, c.request)

		assert.Equal(c.t, expected, readOwnerData())
	})
}

func TestAnotherMemberReceivesNoEventOfAnyOperation(t *testing.T) {
	server := startServer(t)
	other := server.SignIn(t, otherMember)
	socket := other.OpenSocket(t)

	runForEachOperation(t, server, isAnyOperation, func(c testCase) { c.sendAsOwner() })

	// Events arrive in order, so any leaked one precedes this.
	server.App.Events().PublishToMember(t.Context(), other.Session.UserID, events.Resource{Kind: "marker", ID: 1})
	assert.Equal(t, testserver.Message{Type: "changed", Resource: "marker", ID: 1}, socket.Receive(t))
}
