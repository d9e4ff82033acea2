package history

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"stowmap/server/internal/apperror"
)

const cursorSeparator = "_"

// cursor is the sort key of the last entry of a page.
type cursor struct {
	changedAt time.Time
	entryID   uuid.UUID
}

func (c cursor) encode() string {
	return c.changedAt.Format(time.RFC3339Nano) + cursorSeparator + c.entryID.String()
}

func decodeCursor(text string) (cursor, error) {
	timeText, idText, _ := strings.Cut(text, cursorSeparator)
	changedAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	entryID, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return cursor{}, apperror.Errorf(apperror.InvalidCursor, "cursor must come from an earlier page")
	}
	return cursor{changedAt: changedAt, entryID: entryID}, nil
}
