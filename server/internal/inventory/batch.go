package inventory

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// MaxBatchChanges is the largest number of changes in one push.
const MaxBatchChanges = 500

// Batch is the body of a push. A device resends it unchanged until it is answered.
type Batch struct {
	BatchID  uuid.UUID `json:"batchId"`
	DeviceID uuid.UUID `json:"deviceId"`
	// DatabaseEpoch is nil until the device has received its first response.
	DatabaseEpoch *string  `json:"databaseEpoch"`
	Changes       []Change `json:"changes"`
}

// Change creates, edits, moves, deletes or undeletes one record. Its content is loosely typed,
// because an invalid value must reject this change alone, and not the batch.
type Change struct {
	RecordType RecordType `json:"recordType"`
	RecordID   string     `json:"recordId"`
	// BaseUpdatedAt is nil for a create. Its value orders nothing.
	BaseUpdatedAt *string `json:"baseUpdatedAt"`
	// BaseVersion is the unit version that the device had pulled when the user deleted the record.
	BaseVersion int64                  `json:"baseVersion,omitempty"`
	Fields      map[string]FieldChange `json:"fields"`
	// DiscardedValues are the values that lost when the user resolved a conflict.
	DiscardedValues map[string]json.RawMessage `json:"discardedValues,omitempty"`
}

// FieldChange holds the value that the user saw and the value that the user saved.
type FieldChange struct {
	BaseValue json.RawMessage `json:"baseValue,omitempty"`
	NewValue  json.RawMessage `json:"newValue"`
}

// Status is the outcome of one change.
type Status string

// The outcomes of a change.
const (
	StatusApplied  Status = "applied"
	StatusConflict Status = "conflict"
	StatusRejected Status = "rejected"
)

// Reason says why a change was rejected.
type Reason string

// The reasons for a rejection.
const (
	ReasonPlanLimit Reason = "plan_limit"
	ReasonForbidden Reason = "forbidden"
	ReasonNotFound  Reason = "not_found"
	ReasonInvalid   Reason = "invalid"
)

// Conflict is a field that both sides changed. The stored value is RemoteValue.
type Conflict struct {
	RecordID    uuid.UUID `json:"recordId"`
	Field       string    `json:"field"`
	LocalValue  any       `json:"localValue"`
	RemoteValue any       `json:"remoteValue"`
}

// Result answers one change.
type Result struct {
	RecordID  string     `json:"recordId"`
	Status    Status     `json:"status"`
	Reason    Reason     `json:"reason,omitempty"`
	Message   string     `json:"message,omitempty"`
	Conflicts []Conflict `json:"conflicts,omitempty"`
	// DeletedRecordIDs, outermost first, must be undeleted before the change can be stored.
	DeletedRecordIDs []uuid.UUID `json:"deletedRecordIds,omitempty"`
	// Record is the state after the whole batch, if the caller may see it.
	Record *Record `json:"record,omitempty"`
}

// rejectionError refuses one change and lets the rest of the batch proceed.
type rejectionError struct {
	reason  Reason
	message string
}

func (e *rejectionError) Error() string {
	return e.message
}

func rejectf(reason Reason, format string, arguments ...any) error {
	return &rejectionError{reason: reason, message: fmt.Sprintf(format, arguments...)}
}
