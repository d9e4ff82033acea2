// Package mailtest runs an SMTP server on loopback that keeps what it receives.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/config"
	"stowmap/server/internal/waittest"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received mail with its body decoded.
type Message struct {
	Header netmail.Header
	Body   string
}

// Server is an SMTP server without TLS or authentication.
type Server struct {
	listener                *interruptibleListener
	disconnectsAfterMessage atomic.Bool

	mu                  sync.Mutex
	messagesByRecipient map[string][]Message
}

// StartServer returns a listening Server that is closed when the test ends.
func StartServer(tb testing.TB) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	server := &Server{listener: &interruptibleListener{Listener: listener}, messagesByRecipient: map[string][]Message{}}

	backend := smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) { return &session{server: server, conn: conn.Conn()}, nil })
	serveResult := make(chan error, 1)
	go func() { serveResult <- smtp.NewServer(backend).Serve(server.listener) }()
	tb.Cleanup(func() {
		require.NoError(tb, listener.Close())
		require.ErrorIs(tb, <-serveResult, net.ErrClosed)
	})
	return server
}

// Stop makes the server drop every new connection. It keeps the port, which another process could
// otherwise take before Resume.
func (s *Server) Stop() { s.listener.isStopped.Store(true) }

// Resume undoes Stop.
func (s *Server) Resume() { s.listener.isStopped.Store(false) }

// DisconnectAfterMessage makes the server close a connection as soon as it has accepted a message.
func (s *Server) DisconnectAfterMessage() { s.disconnectsAfterMessage.Store(true) }

// CountDroppedConnections returns the number of connections that arrived while it was stopped.
func (s *Server) CountDroppedConnections() int64 { return s.listener.droppedCount.Load() }

// Config returns the settings that deliver mail to the server.
func (s *Server) Config() config.SMTP {
	address := s.listener.Addr().(*net.TCPAddr)
	return config.SMTP{Host: address.IP.String(), Port: address.Port, Security: "none", From: "Stowmap <no-reply@stowmap.test>"}
}

// WaitForMessage returns the first message delivered to recipient.
func (s *Server) WaitForMessage(tb testing.TB, recipient string) Message {
	tb.Helper()
	waittest.Until(tb, "mail to "+recipient+" arrives", func() bool { return len(s.ListMessages(recipient)) > 0 })
	return s.ListMessages(recipient)[0]
}

// ListMessages returns the messages delivered to recipient, oldest first.
func (s *Server) ListMessages(recipient string) []Message {
	s.mu.Lock()
	defer s.mu.Unlock()
	return slices.Clone(s.messagesByRecipient[recipient])
}

// ReadLatestCode returns the six-digit code in the latest message to recipient.
func (s *Server) ReadLatestCode(tb testing.TB, recipient string) string {
	tb.Helper()
	messages := s.ListMessages(recipient)
	require.NotEmpty(tb, messages, "messages to %s", recipient)
	code := codePattern.FindString(messages[len(messages)-1].Body)
	require.NotEmpty(tb, code, "code in the latest message to %s", recipient)
	return code
}

type interruptibleListener struct {
	net.Listener

	isStopped    atomic.Bool
	droppedCount atomic.Int64
}

func (l *interruptibleListener) Accept() (net.Conn, error) {
	for {
		conn, err := l.Listener.Accept()
		if err != nil || !l.isStopped.Load() {
			return conn, err
		}
		l.droppedCount.Add(1)
		if err := conn.Close(); err != nil {
			return nil, err
		}
	}
}

type session struct {
	server     *Server
	conn       net.Conn
	recipients []string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Logout() error                        { return nil }

// Reset is called after the reply to each message.
func (s *session) Reset() {
	if len(s.recipients) > 0 && s.server.disconnectsAfterMessage.Load() {
		_ = s.conn.Close()
	}
	s.recipients = nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	message := Message{Header: parsed.Header, Body: string(body)}

	s.server.mu.Lock()
	defer s.server.mu.Unlock()
	for _, recipient := range s.recipients {
		s.server.messagesByRecipient[recipient] = append(s.server.messagesByRecipient[recipient], message)
	}
	return nil
}
