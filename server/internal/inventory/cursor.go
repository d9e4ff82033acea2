package inventory

import (
	"encoding/base64"
	"encoding/binary"
	"fmt"

	"github.com/google/uuid"

	"stowmap/server/internal/apperror"
)

// unitPosition is how far a device has read one unit.
type unitPosition struct {
	UnitID  uuid.UUID
	Version int64
	// ShareStartVersion identifies the share under which a member read the unit.
	ShareStartVersion int64
}

// cursor grants nothing: a position is used only for a unit that the caller may see anyway.
type cursor []unitPosition

var errInvalidCursor = apperror.Errorf(apperror.InvalidCursor, "since must be the cursor of an earlier pull")

func decodeCursor(text string) (cursor, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return nil, errInvalidCursor
	}
	positions := make(cursor, len(encoded)/binary.Size(unitPosition{}))
	if byteCount, err := binary.Decode(encoded, binary.BigEndian, positions); err != nil || byteCount != len(encoded) {
		return nil, errInvalidCursor
	}
	return positions, nil
}

func (c cursor) encode() (string, error) {
	encoded, err := binary.Append(nil, binary.BigEndian, c)
	if err != nil {
		return "", fmt.Errorf("encode cursor of %d units: %w", len(c), err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// findPosition returns where reading unit resumes. It restarts from 0 under a new share, so that
// the member receives removals for all that was deleted in between, and after a version that the
// database has not reached.
func (c cursor) findPosition(unit UnitVersion, shareStartVersion int64) unitPosition {
	for _, position := range c {
		if position.UnitID == unit.UnitID && position.ShareStartVersion == shareStartVersion && position.Version <= unit.Version {
			return position
		}
	}
	return unitPosition{UnitID: unit.UnitID, ShareStartVersion: shareStartVersion}
}
