package contract_test

import (
	"net/http"
	"path"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

// access is what another member gets by repeating the owner's request.
type access int

const (
	// accessShared returns nothing that is private to the owner.
	accessShared access = iota + 1
	// accessSeparate acts on the caller's own data.
	accessSeparate
	// accessRefused answers 4xx.
	accessRefused
)

// sample is a request that succeeds for its owner, with ids from dev/seed.
type sample struct {
	access access
	// privateText occurs in the owner's response. It is required for a response of accessSeparate.
	privateText string
	// owner is a username. The default is defaultOwner.
	owner  string
	values parameterValues
	body   object
	// prepare creates the data that the request needs, and replaces values and body.
	prepare func(f fixture) request
}

func (s sample) buildRequest(f fixture) request {
	built := request{values: s.values}
	if s.body != nil {
		built.body = s.body
	}
	if s.prepare != nil {
		built = s.prepare(f)
	}
	return built.withNewIdempotencyKey()
}

var (
	consentBody   = object{"returnUri": testserver.ReturnURI, "codeChallenge": strings.Repeat("A", 43)}
	firstPage     = parameterValues{"page": "1"}
	publicPattern = parameterValues{"patternId": "101"}
	ownedVolume   = parameterValues{"volumeId": "1001001"}
	// Only hoarder may read the board 307 and its topic 4901.
	privateBoard = parameterValues{"boardId": "307", "page": "1"}
	privateTopic = parameterValues{"topicId": "4901", "page": "1"}
)

// samples holds one sample per operation id.
var samples = map[string]sample{
	"getHealth":       {access: accessShared},
	"getReadiness":    {access: accessShared},
	"openEventSocket": {access: accessShared, prepare: prepareSocketHandshake},

	"startSignIn":            {access: accessShared, body: consentBody},
	"redirectToApp":          {access: accessShared, prepare: prepareRedirect},
	"completeSignIn":         {access: accessShared, prepare: prepareSignIn},
	"refreshSession":         {access: accessShared, prepare: prepareRefreshToken},
	"signOut":                {access: accessShared, prepare: prepareRefreshToken},
	"startLibraryConsent":    {access: accessShared, body: consentBody},
	"completeLibraryConsent": {access: accessRefused, prepare: prepareLibraryConsent},
	"deleteAccountData":      {access: accessSeparate},

	"searchPatterns":      {access: accessSeparate, values: parameterValues{"inLibrary": "true"}, privateText: "Night Ferry"},
	"getPatternFilters":   {access: accessShared},
	"getPattern":          {access: accessShared, values: publicPattern},
	"listSuggestedYarns":  {access: accessShared, values: publicPattern},
	"getLargePhoto":       {access: accessShared, values: parameterValues{"photoId": "50101"}},
	"searchYarns":         {access: accessShared},
	"getYarnFilters":      {access: accessShared},
	"searchYarnCompanies": {access: accessShared},
	"getYarn":             {access: accessShared, values: parameterValues{"yarnId": "501"}},
	"listStash":           {access: accessSeparate, privateText: "Mystery cone"},
	"listStashDetails":    {access: accessSeparate, values: parameterValues{"id": "7006"}, privateText: "Mystery cone"},
	"getStashEntry":       {access: accessRefused, values: parameterValues{"stashEntryId": "7006"}},

	"listProjects":        {access: accessSeparate, privateText: "Winter socks"},
	"listPatternProjects": {access: accessShared, values: publicPattern},
	"getProject":          {access: accessSeparate, prepare: prepareProjectWithPhoto, privateText: "/media/"},
	"createProject": {
		access: accessSeparate, privateText: `"ownerUsername":"wren"`,
		body: object{"name": "Gift hat", "craft": "knitting", "status": "in_progress"},
	},
	"updateProject": {
		access: accessRefused, values: parameterValues{"projectId": "5003"},
		body: object{"baseRevision": "any", "overwrite": true, "changes": object{"progress": 55}},
	},
	"uploadPhoto":      {access: accessRefused, prepare: preparePhotoForm},
	"getPhotoUpload":   {access: accessRefused, prepare: preparePhoto},
	"retryPhotoUpload": {access: accessRefused, prepare: preparePhoto},
	"deletePhoto":      {access: accessRefused, prepare: preparePhoto},
	// The unguessable key is the authorization, and only the owner's responses hold it.
	"getMedia": {access: accessShared, prepare: preparePhoto},

	"listBoards":        {access: accessSeparate, owner: "hoarder", privateText: "Secret Stash Society"},
	"getBoardActivity":  {access: accessRefused, owner: "hoarder", values: privateBoard},
	"listTopics":        {access: accessRefused, owner: "hoarder", values: privateBoard},
	"listLastPosters":   {access: accessSeparate, owner: "hoarder", values: parameterValues{"topic": "4901:4"}, privateText: "4901:4"},
	"getTopic":          {access: accessRefused, owner: "hoarder", values: privateTopic},
	"listPosts":         {access: accessRefused, owner: "hoarder", values: privateTopic},
	"createPost":        {access: accessRefused, owner: "hoarder", values: privateTopic, body: object{"body": "In the attic."}},
	"advanceReadMarker": {access: accessRefused, owner: "hoarder", values: privateTopic, body: object{"postNumber": 2}},
	"createReport":      {access: accessRefused, owner: "hoarder", body: object{"topicId": 4901, "postNumber": 1, "reason": "spam"}},

	"createSupportRequest": {access: accessSeparate, body: object{"message": "Hello", "appVersion": "1.0.0"}},

	"listPatternFiles":   {access: accessSeparate, values: parameterValues{"patternId": "102"}, privateText: "library-1020"},
	"downloadPatternPdf": {access: accessRefused, prepare: prepareDownload},
	"listVolumes":        {access: accessSeparate, privateText: "Night Ferry"},
	"listVolumeFiles":    {access: accessRefused, values: ownedVolume},
	"downloadVolumePdf":  {access: accessRefused, prepare: prepareDownload},
	"listQueue":          {access: accessSeparate, privateText: "Damson Yoke"},
	"addQueueEntry":      {access: accessSeparate, body: object{"patternId": 110}, privateText: "1001501"},
	"moveQueueEntry":     {access: accessRefused, values: parameterValues{"entryId": "1001502"}, body: object{"position": 1}},
	"removeQueueEntry":   {access: accessSeparate, values: parameterValues{"entryId": "1001505"}},

	"listRemoteFavorites":   {access: accessSeparate, values: firstPage, privateText: "Hedgerow Cap"},
	"listRemoteBundles":     {access: accessSeparate, values: firstPage, privateText: "Xmas"},
	"listRemoteBundleItems": {access: accessRefused, values: parameterValues{"bundleId": "10011"}},

	"resolvePermalink": {access: accessRefused, values: parameterValues{"kind": "stash", "permalink": "brook-merino", "username": "wren"}},
	"expandShortLink":  {access: accessShared, values: parameterValues{"code": "ember-star-beanie"}},
}

func prepareSocketHandshake(fixture) request {
	return request{header: http.Header{
		"Connection": {"Upgrade"}, "Upgrade": {"websocket"},
		"Sec-Websocket-Version": {"13"}, "Sec-Websocket-Key": {"dGhlIHNhbXBsZSBub25jZQ=="},
	}}
}

func prepareRedirect(f fixture) request {
	consent, _ := f.owner.StartConsent(f.t, "/auth/start")
	return request{values: parameterValues{"state": consent.State, "code": "code"}}
}

func prepareSignIn(f fixture) request {
	return request{body: f.convertToObject(f.owner.ApproveConsent(f.t, "/auth/start", defaultOwner))}
}

func prepareRefreshToken(f fixture) request {
	return request{body: f.convertToObject(api.RefreshTokenBody{RefreshToken: f.owner.Session.RefreshToken})}
}

func prepareLibraryConsent(f fixture) request {
	body := f.convertToObject(f.owner.ApproveConsent(f.t, "/auth/library/start", defaultOwner))
	body["refreshToken"] = f.owner.Session.RefreshToken
	return request{body: body}
}

func prepareProjectWithPhoto(f fixture) request {
	f.uploadPhoto()
	return request{values: parameterValues{"projectId": "5001", "owner": defaultOwner}}
}

func preparePhotoForm(f fixture) request {
	body, header := testserver.EncodePhotoForm(f.t, "", mediatest.EncodeJPEG(f.t, 8, 8))
	return request{values: parameterValues{"projectId": "5001"}, body: body, header: header}
}

func preparePhoto(f fixture) request {
	upload := f.uploadPhoto()
	return request{values: parameterValues{"photoId": upload.ID, "key": path.Base(upload.URL)}}
}

func prepareDownload(f fixture) request {
	f.owner.GrantLibraryConsent(f.t)
	return request{values: parameterValues{"patternId": "102", "volumeId": ownedVolume["volumeId"]}}
}
