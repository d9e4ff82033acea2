// Package account manages users, their plans and their settings.
package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
)

var errUserNotFound = apperror.Errorf(apperror.NotFound, "user does not exist")

// User is a row of the users table.
type User struct {
	ID             uuid.UUID
	Email          string
	Plan           plan.Plan
	HistoryEnabled bool
	// Version is the last version assigned to a record in the user's units.
	Version   int64
	CreatedAt time.Time
}

// WithRowLock makes a query of the users table lock its rows until the transaction ends. The lock
// excludes other writers and lets foreign key checks proceed. Locking in id order prevents deadlocks.
func WithRowLock(query *gorm.DB) *gorm.DB {
	return query.Table("users").Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Order("id")
}

// LockUser locks the user's row until tx ends. It returns an apperror.NotFound error if the user
// does not exist.
func LockUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	return FindUserByID(WithRowLock(tx), id)
}

// LockUsers locks the rows of the given users until tx ends.
func LockUsers(tx *gorm.DB, ids ...uuid.UUID) error {
	if err := WithRowLock(tx).Find(&[]User{}, "id IN ?", ids).Error; err != nil {
		return fmt.Errorf("lock users %v: %w", ids, err)
	}
	return nil
}

// FindUserByID returns an apperror.NotFound error if the user does not exist.
func FindUserByID(db *gorm.DB, id uuid.UUID) (User, error) {
	return takeUser(db.Where("id = ?", id))
}

// FindUserByEmail returns an apperror.NotFound error if no user has the normalized address.
func FindUserByEmail(db *gorm.DB, email string) (User, error) {
	return takeUser(db.Where("email = ?", email))
}

// FindOrCreateUser returns the user with the normalized address, creating a Free one if needed.
func FindOrCreateUser(db *gorm.DB, email string, now time.Time) (User, error) {
	user := User{ID: uuid.New(), Email: email, Plan: plan.Free, CreatedAt: now}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&user).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	return FindUserByEmail(db, email)
}

func takeUser(query *gorm.DB) (User, error) {
	var user User
	err := query.Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, errUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("find user: %w", err)
	}
	return user, nil
}
