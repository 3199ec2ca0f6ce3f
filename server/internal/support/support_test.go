package support_test

import (
	"bytes"
	"fmt"
	"io"
	"mime/quotedprintable"
	"net/http"
	"net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/support"
	"woolwren/server/internal/testserver"
)

const table = "operator_messages"

var spamReport = api.NewReport{TopicID: 4001, PostNumber: 43, Reason: api.ReportReasonSpam, Details: new("Off topic")}

type receivedMail struct {
	recipients []string
	header     mail.Header
	body       string
}

func submitWithKey(t *testing.T, client *testserver.Client, path string, keyNumber int, body any) testserver.Response {
	t.Helper()
	key := fmt.Sprintf("00000000-0000-4000-8000-%012d", keyNumber)
	return client.Do(t, http.MethodPost, path, body, http.Header{"Idempotency-Key": {key}})
}

func submitReport(t *testing.T, client *testserver.Client, keyNumber int) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, submitWithKey(t, client, "/reports", keyNumber, spamReport).Status)
}

func waitForMail(t *testing.T, server *testserver.Server) receivedMail {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return len(server.Mail.ListMessages()) > 0 })
	received := server.Mail.ListMessages()[0]
	message, err := mail.ReadMessage(bytes.NewReader(received.Data))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	return receivedMail{recipients: received.Recipients, header: message.Header, body: string(body)}
}

func waitForFailedAttempt(t *testing.T, server *testserver.Server) {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return strings.Contains(server.GetLogs(), "job failed") })
}

func TestReportIsMailedToTheOperatorWithThePost(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	submitReport(t, client, 1)

	actual := waitForMail(t, server)
	assert.Equal(t, []string{"operator@woolwren.test"}, actual.recipients)
	for _, expected := range []string{
		"Reported by: wren", "Reason: spam", "Author: heelturner", "> Off topic", "> Yes, in the *second* size.",
		server.Ravelry.URL() + "/discuss/sock-knitters-circle/4001/26-50#43",
	} {
		assert.Contains(t, actual.body, expected)
	}
}

func TestRepeatedKeyStoresOneReport(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	for range 12 {
		submitReport(t, client, 1)
	}

	assert.Equal(t, 1, server.CountRows(t, table))
}

func TestMailIsRetriedWhileSMTPIsDown(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Mail.Stop()
	submitReport(t, client, 1)
	waitForFailedAttempt(t, server)

	require.NoError(t, server.Mail.Restart())

	assert.Contains(t, waitForMail(t, server).header.Get("Subject"), "topic 4001, post 43")
}

func TestUnsentMailSurvivesTheLossOfRedis(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", testserver.WithEnv("JOB_RETRY_DELAY", "10m"))
	server.Mail.Stop()
	submitReport(t, client, 1)
	waitForFailedAttempt(t, server)
	server.Stop()
	server.FlushRedis(t)
	require.NoError(t, server.Mail.Restart())

	server.StartInstance(t).RunScheduledJob(t, "mail:recover")

	assert.Contains(t, waitForMail(t, server).body, "Reason: spam")
}

func TestReportsAreRateLimitedPerMember(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	for keyNumber := range 10 {
		submitReport(t, client, keyNumber)
	}

	assert.Equal(t, api.ErrorCodeRateLimited, submitWithKey(t, client, "/reports", 10, spamReport).GetErrorCode(t))
	submitReport(t, server.SignIn(t, "hoarder"), 10)
}

func TestInvalidReportsAreRefused(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	for expected, report := range map[api.ErrorCode]api.NewReport{
		api.ErrorCodeInvalidRequest: {TopicID: 4001, PostNumber: 1, Reason: "spam\r\nBcc: other@woolwren.test"},
		api.ErrorCodeNotFound:       {TopicID: 4001, PostNumber: 44, Reason: api.ReportReasonSpam},
		api.ErrorCodeForbidden:      {TopicID: 4901, PostNumber: 1, Reason: api.ReportReasonSpam},
	} {
		assert.Equal(t, expected, submitWithKey(t, client, "/reports", 1, report).GetErrorCode(t))
	}
	assert.Zero(t, server.CountRows(t, table))
}

func TestSupportRequestUsesTheMembersAddressAsReplyTo(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	submitWithKey(t, client, "/support-requests", 1, api.NewSupportRequest{Message: "靴下 🧦", Email: new("wren@woolwren.test")})

	actual := waitForMail(t, server)
	assert.Equal(t, "<wren@woolwren.test>", actual.header.Get("Reply-To"))
	assert.Contains(t, actual.body, "> 靴下 🧦")
}

func TestMembersTextCannotAlterAHeaderOrTheRecipient(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	text := "Hi\x00\r\nBcc: other@woolwren.test\r\n.\r\nRCPT TO:<other@woolwren.test>\r\n"

	submitWithKey(t, client, "/support-requests", 1, api.NewSupportRequest{Message: text, AppVersion: text})

	actual := waitForMail(t, server)
	assert.Equal(t, []string{"operator@woolwren.test"}, actual.recipients)
	assert.NotContains(t, fmt.Sprint(actual.header), "other@")
	assert.Contains(t, actual.body, "> RCPT TO:<other@woolwren.test>")
}

func TestReplyToMustBeOnePlainAddress(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	for _, email := range []string{
		"wren", "a@woolwren.test, b@woolwren.test", "a@woolwren.test\r\nBcc: b@woolwren.test", "\"a\r\n b\"@woolwren.test",
	} {
		actual := submitWithKey(t, client, "/support-requests", 1, api.NewSupportRequest{Message: "Hi", Email: &email})
		assert.Contains(t, actual.GetError(t).Message, "email is invalid", email)
	}
}

func TestSupportRequestsAreRateLimited(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	for keyNumber := range 6 {
		submitWithKey(t, client, "/support-requests", keyNumber, api.NewSupportRequest{Message: "Hi"})
	}

	assert.Equal(t, 5, server.CountRows(t, table))
}

func TestErasureDeletesOnlyThatMembersMessages(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	submitReport(t, client, 1)
	submitReport(t, server.SignIn(t, "hoarder"), 1)

	client.Delete(t, "/account/data")

	assert.Equal(t, 1, server.CountRows(t, table))
}

func TestMessagesExpireAfterTheRetention(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	submitReport(t, client, 1)
	server.Clock.Advance(support.Retention + time.Minute)

	server.RunScheduledJob(t, "expire:"+table)

	assert.Zero(t, server.CountRows(t, table))
}
