package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"stowmap/server/internal/apperror"
)

// Subprotocol is the WebSocket subprotocol that the server selects.
const Subprotocol = "stowmap"

const (
	socketBufferBytes = 512
	writeTimeout      = 10 * time.Second
	pingInterval      = 30 * time.Second
	pongTimeout       = 2*pingInterval + writeTimeout
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   socketBufferBytes,
	WriteBufferSize:  socketBufferBytes,
	Subprotocols:     []string{Subprotocol},
	// The credential is a token, which a browser never attaches on behalf of another site.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of ServeSocket writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Subscriber is the signed-in device at the other end of a WebSocket.
type Subscriber struct {
	UserID uuid.UUID
	// CheckSession returns an error unless the device is still signed in.
	CheckSession func(ctx context.Context) error
}

// authorizeMessage allows a message without a unit even after the session has ended. It reveals
// nothing, and makes the device of a deleted account sync and learn that it is signed out.
func (s Subscriber) authorizeMessage(ctx context.Context, message Message) error {
	if message.UnitID == uuid.Nil {
		return nil
	}
	return s.CheckSession(ctx)
}

// ServeSocket upgrades the request and sends it the user's messages until the device disconnects
// or signs out, ctx is done or the Hub stops. It returns an error only if the upgrade was refused.
func (h *Hub) ServeSocket(ctx context.Context, w http.ResponseWriter, r *http.Request, subscriber Subscriber) error {
	// The queue exists before the handshake completes, so a device that pulls on connect misses nothing.
	queue, err := h.addQueue(subscriber.UserID)
	if err != nil {
		return err
	}
	defer h.removeQueue(subscriber.UserID, queue)

	conn, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return apperror.Wrap(err, apperror.InvalidRequest, "request is not a WebSocket handshake")
	}
	defer conn.Close()

	readResult := make(chan error, 1)
	go func() { readResult <- discardMessages(conn) }()
	err = h.writeMessages(ctx, conn, subscriber, queue, readResult)
	h.logger.DebugContext(ctx, "WebSocket closed", "user_id", subscriber.UserID, "error", err)
	return nil
}

// writeMessages is the connection's only writer of data frames, as gorilla/websocket requires.
func (h *Hub) writeMessages(
	ctx context.Context, conn *websocket.Conn, subscriber Subscriber, queue <-chan Message, readResult <-chan error,
) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case message := <-queue:
			if err := subscriber.authorizeMessage(ctx, message); err != nil {
				return errors.Join(err, writeCloseFrame(conn, websocket.CloseNormalClosure))
			}
			if err := writeMessage(conn, message); err != nil {
				return err
			}
		case <-pingTicker.C:
			if err := conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return err
			}
		case err := <-readResult:
			return err
		case <-ctx.Done():
			return writeCloseFrame(conn, websocket.CloseNormalClosure)
		case <-h.stopped:
			return writeCloseFrame(conn, websocket.CloseGoingAway)
		}
	}
}

func writeMessage(conn *websocket.Conn, message Message) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(message)
}

func writeCloseFrame(conn *websocket.Conn, code int) error {
	return conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}

// discardMessages reads until the connection fails. Pong and close frames are processed only
// while a read is in progress.
func discardMessages(conn *websocket.Conn) error {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetReadLimit(socketBufferBytes)
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
	return err
}
