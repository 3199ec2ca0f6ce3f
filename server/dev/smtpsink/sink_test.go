package smtpsink_test

import (
	"net/smtp"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/smtpsink"
)

const messageData = "Subject: Hello\r\n\r\nBody\r\n"

func startStoppedSink(t *testing.T) *smtpsink.Sink {
	sink, err := smtpsink.Start("127.0.0.1:0", nil)
	require.NoError(t, err)
	t.Cleanup(sink.Stop)
	sink.Stop()
	return sink
}

func sendMail(sink *smtpsink.Sink) error {
	return smtp.SendMail(sink.Address(), nil, "from@example.com", []string{"to@example.com"}, []byte(messageData))
}

func TestStoppedSinkRefusesMail(t *testing.T) {
	require.Error(t, sendMail(startStoppedSink(t)))
}

func TestRestartedSinkRecordsMail(t *testing.T) {
	sink := startStoppedSink(t)
	require.NoError(t, sink.Restart())

	require.NoError(t, sendMail(sink))

	expected := []smtpsink.Message{{From: "from@example.com", Recipients: []string{"to@example.com"}, Data: []byte(messageData)}}
	require.Equal(t, expected, sink.ListMessages())
}
