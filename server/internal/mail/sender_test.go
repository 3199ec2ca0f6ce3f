package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/smtpsink"
	"woolwren/server/internal/mail"
)

func TestInvalidURLIsRefusedWithoutQuotingThePassword(t *testing.T) {
	for _, smtpURL := range []string{"http://user:secret@127.0.0.1:25", "smtp://user:secret@127.0.0.1", "smtp://user:secret@[:25"} {
		_, err := mail.NewSender(mail.Config{SMTPURL: smtpURL})

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestCredentialsAreNeverSentWithoutTLS(t *testing.T) {
	sink, err := smtpsink.Start("127.0.0.1:0", nil)
	require.NoError(t, err)
	t.Cleanup(sink.Stop)
	sender, err := mail.NewSender(mail.Config{
		SMTPURL: strings.Replace(sink.URL(), "://", "://user:secret@", 1), From: "server@woolwren.test", OperatorEmail: "operator@woolwren.test",
	})
	require.NoError(t, err)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{Subject: "Hi", Body: "Hi"}), "STARTTLS")
}
