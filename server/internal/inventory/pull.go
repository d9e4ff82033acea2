package inventory

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
	"stowmap/server/internal/plan"
)

// MaxPageEntries is the largest number of records and removals in one page.
const MaxPageEntries = 2000

// PullQuery selects a page.
type PullQuery struct {
	// Cursor is that of the previous page, or empty to read everything.
	Cursor string
	// DatabaseEpoch is the epoch in which Cursor was issued. Cursor is ignored if it has ended.
	DatabaseEpoch string
	// Limit is from 1 to MaxPageEntries.
	Limit int
}

// Page is the response to a pull.
type Page struct {
	DatabaseEpoch          string    `json:"databaseEpoch"`
	DatabaseEpochStartedAt time.Time `json:"databaseEpochStartedAt"`
	// Plan is the caller's own.
	Plan     plan.Plan `json:"plan"`
	Records  []*Record `json:"records"`
	Removals []Removal `json:"removals"`
	// UnitVersions lists every unit that the caller may see, on every page.
	UnitVersions []UnitVersion `json:"unitVersions"`
	// PurgedUnitIDs lists all of the caller's own purged units, on every page.
	PurgedUnitIDs []uuid.UUID `json:"purgedUnitIds"`
	Cursor        string      `json:"cursor"`
	HasMore       bool        `json:"hasMore"`
}

// Removal names a record that no longer exists, or that the caller may not see.
type Removal struct {
	RecordID uuid.UUID `json:"recordId"`
}

// UnitVersion describes a unit that the caller may see.
type UnitVersion struct {
	UnitID uuid.UUID `json:"unitId"`
	// Version is the owner's version counter.
	Version         int64     `json:"version"`
	Access          Access    `json:"access"`
	OwnerID         uuid.UUID `json:"ownerId"`
	OwnerEmail      string    `json:"ownerEmail"`
	OwnerPlan       plan.Plan `json:"ownerPlan"`
	OwnerPhotoCount int       `json:"ownerPhotoCount"`
	OwnerPhotoBytes int64     `json:"ownerPhotoBytes"`
	MemberCount     int       `json:"memberCount"`
}

// Pull returns the next page of changes that the user may see, read in one snapshot.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, query PullQuery) (Page, error) {
	if query.Limit < 1 || query.Limit > MaxPageEntries {
		return Page{}, apperror.Errorf(apperror.InvalidRequest, "limit %d must be from 1 to %d", query.Limit, MaxPageEntries)
	}
	var page Page
	err := s.runReadTransaction(ctx, func(tx *gorm.DB) (err error) {
		page, err = readPage(tx, userID, query)
		return err
	})
	if err != nil {
		return Page{}, fmt.Errorf("pull for user %s: %w", userID, err)
	}
	return page, nil
}

func readPage(tx *gorm.DB, userID uuid.UUID, query PullQuery) (Page, error) {
	page, err := readPageHeader(tx, userID)
	if err != nil {
		return Page{}, err
	}
	var permissions permissions
	if page.UnitVersions, permissions, err = listVisibleUnits(tx, userID); err != nil {
		return Page{}, err
	}

	var since cursor
	if query.DatabaseEpoch == "" || query.DatabaseEpoch == page.DatabaseEpoch {
		if since, err = decodeCursor(query.Cursor); err != nil {
			return Page{}, err
		}
	}
	reader := changeReader{tx: tx, permissions: permissions, limit: query.Limit}
	next := make(cursor, len(page.UnitVersions))
	for index, unit := range page.UnitVersions {
		next[index] = since.findPosition(unit, permissions.membershipsByUnit[unit.UnitID].startVersion)
		if err := reader.readUnit(&next[index], unit.Version); err != nil {
			return Page{}, err
		}
	}

	if page.Records, page.Removals, err = reader.resolveEntries(); err != nil {
		return Page{}, err
	}
	page.HasMore = reader.hasMore
	page.Cursor, err = next.encode()
	return page, err
}

// readPageHeader reads the part of a page that describes the database and the account.
func readPageHeader(tx *gorm.DB, userID uuid.UUID) (Page, error) {
	epoch, err := database.ReadEpoch(tx)
	if err != nil {
		return Page{}, err
	}
	var user struct {
		Plan          plan.Plan
		PurgedUnitIDs []uuid.UUID `gorm:"serializer:json"`
	}
	// A device can create a purged unit again after a database restore.
	result := tx.Raw(`
		SELECT plan, to_json(ARRAY(
			SELECT unit_id FROM purged_units WHERE owner_id = users.id
			EXCEPT SELECT id FROM records WHERE owner_id = users.id AND type = 'unit'
		)) AS purged_unit_ids
		FROM users WHERE id = ?`, userID).Find(&user)
	if result.Error != nil {
		return Page{}, fmt.Errorf("read plan and purged units: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Page{}, errUserDeleted
	}
	return Page{
		DatabaseEpoch:          epoch.ID,
		DatabaseEpochStartedAt: epoch.StartedAt,
		Plan:                   user.Plan,
		PurgedUnitIDs:          user.PurgedUnitIDs,
	}, nil
}

func listVisibleUnits(tx *gorm.DB, userID uuid.UUID) ([]UnitVersion, permissions, error) {
	var units []UnitVersion
	err := tx.Raw(`
		SELECT units.id AS unit_id, users.version, units.owner_id, users.email AS owner_email, users.plan AS owner_plan,
			(inventory_usage -> 'photoCount')::bigint AS owner_photo_count,
			(inventory_usage -> 'photoBytes')::bigint AS owner_photo_bytes,
			(SELECT count(*) FROM shares WHERE shares.unit_id = units.id AND status = 'active') AS member_count
		FROM (
			SELECT id, owner_id FROM records WHERE owner_id = @user AND type = 'unit'
			UNION ALL
			SELECT unit_id, owner_id FROM shares WHERE member_id = @user AND status = 'active'
		) AS units
		JOIN users ON users.id = units.owner_id
		ORDER BY units.id`, sql.Named("user", userID)).Find(&units).Error
	if err != nil {
		return nil, permissions{}, fmt.Errorf("list visible units: %w", err)
	}

	ownerIDs := make([]uuid.UUID, len(units))
	for index, unit := range units {
		ownerIDs[index] = unit.OwnerID
	}
	userPermissions, err := loadPermissions(tx, userID, ownerIDs)
	if err != nil {
		return nil, permissions{}, err
	}
	for index, unit := range units {
		units[index].Access = userPermissions.resolveUnitAccess(unit.OwnerID, unit.UnitID)
	}
	return units, userPermissions, nil
}
