// Package mailtest runs an SMTP server on loopback that keeps what it receives.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/netip"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/config"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received mail with its body decoded.
type Message struct {
	Header netmail.Header
	Body   string
}

// Server is an SMTP server without TLS or authentication.
type Server struct {
	address  netip.AddrPort
	listener net.Listener

	mu                  sync.Mutex
	messagesByRecipient map[string][]Message
}

// StartServer returns a listening Server that stops when the test ends.
func StartServer(tb testing.TB) *Server {
	tb.Helper()
	server := &Server{address: netip.MustParseAddrPort("127.0.0.1:0"), messagesByRecipient: map[string][]Message{}}
	server.Start(tb)
	tb.Cleanup(func() { server.Stop(tb) })
	return server
}

// Start listens again on the same port after Stop.
func (s *Server) Start(tb testing.TB) {
	tb.Helper()
	listener, err := net.ListenTCP("tcp", net.TCPAddrFromAddrPort(s.address))
	require.NoError(tb, err)
	s.listener = listener
	s.address = netip.MustParseAddrPort(listener.Addr().String())
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil })
	go smtp.NewServer(backend).Serve(listener) //nolint:errcheck // Serve returns an error when Stop closes the listener.
}

// Stop makes the server refuse connections.
func (s *Server) Stop(tb testing.TB) {
	tb.Helper()
	if s.listener != nil {
		require.NoError(tb, s.listener.Close())
		s.listener = nil
	}
}

// Config returns the settings that deliver mail to the server.
func (s *Server) Config() config.SMTP {
	return config.SMTP{
		Host:     s.address.Addr().String(),
		Port:     int(s.address.Port()),
		Security: "none",
		From:     "Stowmap <no-reply@stowmap.test>",
	}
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

type session struct {
	server     *Server
	recipients []string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Logout() error                        { return nil }
func (s *session) Reset()                             { s.recipients = nil }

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
