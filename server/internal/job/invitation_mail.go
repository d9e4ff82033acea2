package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	invitationMailTaskType = "invitation_mail"
	invitationMailTimeout  = time.Minute
	// invitationMailRetryCount covers an SMTP outage of about 18 hours.
	invitationMailRetryCount = 16

	outboxPollInterval = time.Second
)

func (r *Runner) relayInvitationMail(ctx context.Context) error {
	return r.Outbox.RelayPendingMail(ctx, func(ctx context.Context, shareID uuid.UUID) error {
		task := asynq.NewTask(invitationMailTaskType, []byte(shareID.String()),
			asynq.Timeout(invitationMailTimeout), asynq.MaxRetry(invitationMailRetryCount))
		return r.enqueueOnce(ctx, task, shareID.String())
	})
}

func (r *Runner) handleInvitationMail(ctx context.Context, task *asynq.Task) error {
	shareID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse share id: %w: %w", err, asynq.SkipRetry)
	}
	return r.Outbox.SendInvitationMail(ctx, shareID)
}
