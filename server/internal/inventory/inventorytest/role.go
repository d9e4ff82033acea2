package inventorytest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/account"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

// Role is a user's relation to a unit.
type Role string

// Every relation that access rules distinguish.
const (
	RoleOwner                Role = "owner"
	RoleEditor               Role = "editor"
	RoleViewer               Role = "viewer"
	RoleEditorAfterDowngrade Role = "editor after the owner left Premium"
	RoleRevoked              Role = "revoked"
	RoleInvited              Role = "invited"
	RoleNonMember            Role = "non-member"
)

// CreateDeviceWithRole returns a device whose user has role in units, which d's user owns.
func (d *Device) CreateDeviceWithRole(role Role, units ...Draft) *Device {
	d.tb.Helper()
	if role == RoleOwner {
		return d.fixture.NewDevice(d.tb, d.User)
	}
	other := d.fixture.CreateUser(d.tb, plan.Plus)
	for _, unit := range units {
		switch role {
		case RoleEditor:
			d.Share(unit, other, share.AccessEdit)
		case RoleViewer:
			d.Share(unit, other, share.AccessView)
		case RoleEditorAfterDowngrade:
			d.Share(unit, other, share.AccessEdit)
			d.SetPlan(plan.Plus)
		case RoleRevoked:
			d.Share(unit, other, share.AccessEdit)
			d.RevokeShares(unit)
		case RoleInvited:
			d.Invite(unit, other)
		case RoleOwner, RoleNonMember:
		}
	}
	return other
}

// SetPlan changes the plan of the device's user.
func (d *Device) SetPlan(userPlan plan.Plan) {
	d.tb.Helper()
	require.NoError(d.tb, d.fixture.DB.Model(&d.User).Update("plan", userPlan).Error)
}

// Share makes member's user an active member of unit.
func (d *Device) Share(unit Draft, member *Device, access share.Access) {
	d.tb.Helper()
	owner, err := account.FindUserByID(d.fixture.DB, d.User.ID)
	require.NoError(d.tb, err)
	d.insertShare(share.Share{
		UnitID: unit.ID, InviteeEmail: member.User.Email, Access: access,
		Status: share.StatusActive, MemberID: &member.User.ID, StartVersion: owner.Version,
	})
}

// Invite invites invitee's user to edit unit.
func (d *Device) Invite(unit Draft, invitee *Device) {
	d.tb.Helper()
	d.insertShare(share.Share{UnitID: unit.ID, InviteeEmail: invitee.User.Email, Access: share.AccessEdit, Status: share.StatusInvited})
}

// RevokeShares revokes every share of unit.
func (d *Device) RevokeShares(unit Draft) {
	d.tb.Helper()
	err := d.fixture.DB.Model(&share.Share{}).Where("unit_id = ?", unit.ID).Update("status", share.StatusRevoked).Error
	require.NoError(d.tb, err)
}

func (d *Device) insertShare(row share.Share) {
	d.tb.Helper()
	row.ID, row.OwnerID = uuid.New(), d.User.ID
	require.NoError(d.tb, d.fixture.DB.Create(&row).Error)
}
