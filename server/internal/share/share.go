// Package share manages invitations to units and the memberships that result from them.
package share

import (
	"time"

	"github.com/google/uuid"
)

// MaxPerUnit is the most invited and active shares that one unit may have.
const MaxPerUnit = 5

// Access is what a member may do in a shared unit.
type Access string

// The access levels. AccessEdit acts as AccessView while the owner's plan does not allow sharing.
const (
	AccessView Access = "view"
	AccessEdit Access = "edit"
)

// Status is the state of a share.
type Status string

// A share moves from invited to active, and from either to revoked. Revoked rows are kept so that
// a former member is told share_revoked; inviting that person again creates a new row.
const (
	StatusInvited Status = "invited"
	StatusActive  Status = "active"
	StatusRevoked Status = "revoked"
)

// Share is a row of the shares table. Access and Status change only under the owner's row lock.
type Share struct {
	ID           uuid.UUID
	UnitID       uuid.UUID
	OwnerID      uuid.UUID
	InviteeEmail string
	// MemberID is nil until the invitation is accepted.
	MemberID *uuid.UUID
	Access   Access
	Status   Status
	// StartVersion is the owner's version counter at the time of acceptance.
	StartVersion int64
	// MailPending is true until the job that sends the invitation mail is enqueued.
	MailPending bool
	CreatedAt   time.Time
}
