// Package realtime tells connected devices to sync, across instances, through Redis pub/sub.
// Delivery is best effort: devices also sync on a timer.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishQueueSize = 1024
	publishTimeout   = 2 * time.Second
)

// Message is sent to a device. Without a UnitID, the account, its plan or its invitations changed.
type Message struct {
	UnitID uuid.UUID `json:"unitId,omitzero"`
}

// event is a Message with its recipients. They are resolved when the change commits, so a revoked
// member receives no later message.
type event struct {
	Message Message     `json:"message"`
	UserIDs []uuid.UUID `json:"userIds"`
}

// Publisher sends events to the Hub of every instance. Notifying only queues the event, so a slow
// or unreachable Redis never delays a request.
type Publisher struct {
	client  *redis.Client
	channel string
	logger  *slog.Logger
	queue   chan event
}

// NewPublisher returns a Publisher that publishes during Run or Flush.
func NewPublisher(client *redis.Client, channel string, logger *slog.Logger) *Publisher {
	return &Publisher{client: client, channel: channel, logger: logger, queue: make(chan event, publishQueueSize)}
}

// NotifyUnitChanged tells the devices of userIDs that a unit changed.
func (p *Publisher) NotifyUnitChanged(ctx context.Context, unitID uuid.UUID, userIDs []uuid.UUID) {
	p.enqueueEvent(ctx, event{Message: Message{UnitID: unitID}, UserIDs: userIDs})
}

// NotifyAccountChanged tells the devices of userIDs that their account or invitations changed.
func (p *Publisher) NotifyAccountChanged(ctx context.Context, userIDs []uuid.UUID) {
	p.enqueueEvent(ctx, event{UserIDs: userIDs})
}

// Run publishes queued events until ctx is canceled, and then flushes the queue.
func (p *Publisher) Run(ctx context.Context) {
	publishContext := context.WithoutCancel(ctx)
	for {
		select {
		case first := <-p.queue:
			p.publishEvents(publishContext, p.drainQueue([]event{first}))
		case <-ctx.Done():
			p.Flush(publishContext)
			return
		}
	}
}

// Flush publishes the queued events. It must not be called during Run.
func (p *Publisher) Flush(ctx context.Context) {
	p.publishEvents(ctx, p.drainQueue(nil))
}

func (p *Publisher) enqueueEvent(ctx context.Context, newEvent event) {
	select {
	case p.queue <- newEvent:
	default:
		p.logger.WarnContext(ctx, "live update dropped: the publish queue is full")
	}
}

func (p *Publisher) drainQueue(events []event) []event {
	for range len(p.queue) {
		events = append(events, <-p.queue)
	}
	return events
}

func (p *Publisher) publishEvents(ctx context.Context, events []event) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	_, err := p.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, event := range events {
			payload, err := json.Marshal(event)
			if err != nil {
				return fmt.Errorf("encode event: %w", err)
			}
			pipeline.Publish(ctx, p.channel, payload)
		}
		return nil
	})
	if err != nil {
		p.logger.WarnContext(ctx, "live updates dropped", "event_count", len(events), "error", err)
	}
}
