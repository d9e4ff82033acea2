package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"stowmap/server/internal/apperror"
)

const (
	// MaxSocketsPerUser bounds the memory that one account can occupy on an instance.
	MaxSocketsPerUser = 50

	socketQueueSize = 16
)

// Hub delivers the events of all instances to the WebSockets of this instance.
type Hub struct {
	client  *redis.Client
	channel string
	logger  *slog.Logger
	stopped chan struct{}

	mu           sync.Mutex
	queuesByUser map[uuid.UUID][]chan Message
}

// NewHub returns a Hub that delivers events during Run.
func NewHub(client *redis.Client, channel string, logger *slog.Logger) *Hub {
	return &Hub{
		client:       client,
		channel:      channel,
		logger:       logger,
		stopped:      make(chan struct{}),
		queuesByUser: map[uuid.UUID][]chan Message{},
	}
}

// Run delivers events until ctx is canceled, and then closes every WebSocket. go-redis subscribes
// again after a Redis outage.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	subscription := h.client.Subscribe(ctx, h.channel)
	publications := subscription.Channel()
	for {
		select {
		case publication := <-publications:
			var received event
			if err := json.Unmarshal([]byte(publication.Payload), &received); err != nil {
				h.logger.WarnContext(ctx, "malformed live update ignored", "error", err)
				continue
			}
			h.deliverEvent(received)
		case <-ctx.Done():
			return subscription.Close()
		}
	}
}

func (h *Hub) deliverEvent(received event) {
	h.mu.Lock()
	defer h.mu.Unlock()
	for _, userID := range received.UserIDs {
		for _, queue := range h.queuesByUser[userID] {
			select {
			case queue <- received.Message:
			default: // The messages that fill the queue already make the device sync.
			}
		}
	}
}

func (h *Hub) addQueue(userID uuid.UUID) (chan Message, error) {
	h.mu.Lock()
	defer h.mu.Unlock()
	if len(h.queuesByUser[userID]) >= MaxSocketsPerUser {
		return nil, apperror.Errorf(apperror.RateLimited, "the account has reached the limit of %d WebSockets", MaxSocketsPerUser)
	}
	queue := make(chan Message, socketQueueSize)
	h.queuesByUser[userID] = append(h.queuesByUser[userID], queue)
	return queue, nil
}

func (h *Hub) removeQueue(userID uuid.UUID, queue chan Message) {
	h.mu.Lock()
	defer h.mu.Unlock()
	h.queuesByUser[userID] = slices.DeleteFunc(h.queuesByUser[userID], func(other chan Message) bool { return other == queue })
	if len(h.queuesByUser[userID]) == 0 {
		delete(h.queuesByUser, userID)
	}
}
