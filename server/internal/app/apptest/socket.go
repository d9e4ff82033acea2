package apptest

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/realtime"
	"stowmap/server/internal/waittest"
)

// Socket is a device's connection to GET /sync/updates.
type Socket struct {
	*websocket.Conn
}

// OpenSocket returns a Socket that is closed when the test ends.
func (c *Client) OpenSocket(tb testing.TB) Socket {
	tb.Helper()
	socket, response := c.DialSocket(tb)
	response.RequireStatus(tb, http.StatusSwitchingProtocols)
	return socket
}

// DialSocket is OpenSocket for a handshake that the server may refuse.
func (c *Client) DialSocket(tb testing.TB) (Socket, Response) {
	tb.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, c.AccessToken}}
	conn, response, err := dialer.DialContext(tb.Context(), "ws"+strings.TrimPrefix(c.BaseURL, "http")+"/sync/updates", nil)
	require.NotNil(tb, response, "dial error: %v", err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(tb, err)
	if conn != nil {
		tb.Cleanup(func() { _ = conn.Close() })
		require.NoError(tb, conn.SetReadDeadline(time.Now().Add(waittest.Timeout)))
	}
	return Socket{conn}, Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

// ReadUpdate returns the next message.
func (s Socket) ReadUpdate(tb testing.TB) Object {
	tb.Helper()
	var message Object
	require.NoError(tb, s.ReadJSON(&message))
	return message
}

// ReadUnitID returns the unit of the next message that names one.
func (s Socket) ReadUnitID(tb testing.TB) string {
	tb.Helper()
	for {
		if unitID, ok := s.ReadUpdate(tb)["unitId"].(string); ok {
			return unitID
		}
	}
}
