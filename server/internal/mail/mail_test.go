package mail_test

import (
	"context"
	"fmt"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/config"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/mail/mailtest"
)

const recipient = "ada@example.test"

func newSender(t *testing.T, cfg config.SMTP) *mail.Sender {
	t.Helper()
	sender, err := mail.NewSender(cfg)
	require.NoError(t, err)
	return sender
}

func TestNormalizeAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	address, err := mail.NormalizeAddress("  Ada+Boxes@Example.TEST\n")

	require.NoError(t, err)
	assert.Equal(t, "ada+boxes@example.test", address)
}

func TestNormalizeAddressRefusesAnythingButOneAddress(t *testing.T) {
	for name, input := range map[string]string{
		"empty":               "",
		"no domain":           "ada",
		"no top-level domain": "ada@example",
		"display name":        "Ada <ada@example.test>",
		"list":                "ada@example.test, bob@example.test",
		"line break":          "ada@example.test\r\nBcc: bob@example.test",
		"NUL":                 "a\x00da@example.test",
		"too long":            strings.Repeat("a", 250) + "@example.test",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := mail.NormalizeAddress(input)

			assert.Equal(t, apperror.InvalidEmail, apperror.CodeOf(err))
		})
	}
}

func TestUnitNameStaysTextInInvitation(t *testing.T) {
	server := mailtest.StartServer(t)
	invitation := mail.ComposeInvitation(recipient, "owner@example.test", "<b>Étagère</b>\r\nBcc: bob@example.test")

	require.NoError(t, newSender(t, server.Config()).Send(t.Context(), invitation))

	message := server.WaitForMessage(t, recipient)
	assert.Contains(t, message.Body, "<b>Étagère</b> Bcc: bob@example.test")
	assert.Contains(t, message.Header.Get("Content-Type"), "text/plain")
	assert.NotContains(t, fmt.Sprint(message.Header), "bob@example.test")
}

func TestSenderNeverFallsBackToPlainText(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			server := mailtest.StartServer(t)
			cfg := server.Config()
			cfg.Security = security

			err := newSender(t, cfg).Send(t.Context(), mail.Message{To: recipient, Subject: "Code", Body: "123456"})

			assert.Error(t, err)
			assert.Empty(t, server.ListMessages(recipient))
		})
	}
}

func TestSenderDeliversParallelMessages(t *testing.T) {
	server := mailtest.StartServer(t)
	sender := newSender(t, server.Config())

	var deliveries errgroup.Group
	for range 10 {
		deliveries.Go(func() error { return sender.Send(t.Context(), mail.Message{To: recipient, Subject: "Hi", Body: "Hi"}) })
	}

	require.NoError(t, deliveries.Wait())
	assert.Len(t, server.ListMessages(recipient), 10)
}

func TestDisconnectAfterDeliveryIsNotAnError(t *testing.T) {
	server := mailtest.StartServer(t)
	server.DisconnectAfterMessage()

	err := newSender(t, server.Config()).Send(t.Context(), mail.Message{To: recipient, Subject: "Hi", Body: "Hi"})

	require.NoError(t, err)
	assert.Len(t, server.ListMessages(recipient), 1)
}

func TestCancellationEndsWaitForUnresponsiveServer(t *testing.T) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	sender := newSender(t, config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: recipient})
	ctx, cancel := context.WithCancel(t.Context())
	var delivery errgroup.Group
	delivery.Go(func() error { return sender.Send(ctx, mail.Message{To: recipient, Subject: "Hi", Body: "Hi"}) })
	conn, err := listener.Accept()
	require.NoError(t, err)
	defer conn.Close()

	cancel()

	assert.ErrorIs(t, delivery.Wait(), context.Canceled)
}

func TestNewSenderNamesInvalidSetting(t *testing.T) {
	for variable, cfg := range map[string]config.SMTP{
		"SMTP_FROM":     {Host: "localhost", Port: 587, Security: "starttls", From: "Stowmap"},
		"SMTP_SECURITY": {Host: "localhost", Port: 587, Security: "optional", From: recipient},
	} {
		_, err := mail.NewSender(cfg)

		assert.ErrorContains(t, err, variable)
	}
}
