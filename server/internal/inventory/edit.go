package inventory

import (
	"cmp"
	"encoding/json"
	"reflect"
	"slices"

	"github.com/google/uuid"
)

// edit is a Change whose values are decoded and valid for its record type.
type edit struct {
	rawRecordID     string
	recordID        uuid.UUID
	recordType      RecordType
	isCreate        bool
	baseVersion     int64
	baseValues      fieldValues
	newValues       fieldValues
	discardedValues fieldValues
	// err is the rejection of an invalid change. Only the record IDs are set beside it.
	err error
}

func parseChanges(changes []Change) []*edit {
	edits := make([]*edit, len(changes))
	for index, change := range changes {
		edits[index] = parseChange(change)
	}
	return edits
}

func parseChange(change Change) *edit {
	recordID, ok := parseID(change.RecordID)
	if !ok {
		return &edit{rawRecordID: change.RecordID, err: rejectf(ReasonInvalid, "recordId must be %s", idRule.requirement)}
	}
	parsed := &edit{
		rawRecordID: change.RecordID,
		recordID:    recordID,
		recordType:  change.RecordType,
		isCreate:    change.BaseUpdatedAt == nil,
		baseVersion: change.BaseVersion,
	}
	if err := parsed.decodeFields(change); err != nil {
		return &edit{rawRecordID: change.RecordID, recordID: recordID, err: err}
	}
	return parsed
}

func (e *edit) decodeFields(change Change) (err error) {
	rules, ok := fieldRules[e.recordType]
	if !ok {
		return rejectf(ReasonInvalid, "recordType %.40q is unknown", e.recordType)
	}

	e.baseValues, e.newValues, e.discardedValues = fieldValues{}, fieldValues{}, fieldValues{}
	for name, field := range change.Fields {
		if e.newValues[name], err = decodeValue(rules, name, field.NewValue); err != nil {
			return err
		}
		if field.BaseValue == nil {
			continue
		}
		var baseValue any
		if err := json.Unmarshal(field.BaseValue, &baseValue); err != nil {
			return rejectf(ReasonInvalid, "baseValue of field %s is out of range", name)
		}
		e.baseValues[name] = baseValue
	}
	for name, encoded := range change.DiscardedValues {
		if e.discardedValues[name], err = decodeValue(rules, name, encoded); err != nil {
			return err
		}
	}
	return nil
}

func decodeValue(rules map[string]fieldRule, name string, encoded json.RawMessage) (any, error) {
	rule, ok := rules[name]
	if !ok {
		return nil, rejectf(ReasonInvalid, "field %.40q is unknown", name)
	}
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil || !rule.accepts(value) {
		return nil, rejectf(ReasonInvalid, "field %s must be %s", name, rule.requirement)
	}
	return value, nil
}

// isDelete reports whether the edit does nothing but delete its record.
func (e *edit) isDelete() bool {
	return len(e.newValues) == 1 && e.newValues.isDeleted()
}

func (e *edit) hasField(name string) bool {
	_, ok := e.newValues[name]
	return ok
}

func (e *edit) checkAllFieldsPresent() error {
	for name := range fieldRules[e.recordType] {
		if !e.hasField(name) {
			return rejectf(ReasonInvalid, "field %s is missing from a create", name)
		}
	}
	return nil
}

func (e *edit) checkImmutableFields(currentValues fieldValues) error {
	for name, newValue := range e.newValues {
		if fieldRules[e.recordType][name].isImmutable && !reflect.DeepEqual(newValue, currentValues[name]) {
			return rejectf(ReasonInvalid, "field %s is immutable", name)
		}
	}
	return nil
}

// mergeFields is the three-way merge. It returns the new values to store and the fields that
// both sides changed. A field that already holds its new value is in neither.
func (e *edit) mergeFields(currentValues fieldValues) (fieldValues, []Conflict) {
	acceptedValues := fieldValues{}
	var conflicts []Conflict
	for name, newValue := range e.newValues {
		switch currentValue := currentValues[name]; {
		case reflect.DeepEqual(currentValue, newValue):
		case reflect.DeepEqual(currentValue, e.baseValues[name]):
			acceptedValues[name] = newValue
		default:
			conflicts = append(conflicts, Conflict{
				RecordID: e.recordID, Field: name, LocalValue: newValue, RemoteValue: currentValue,
			})
		}
	}
	slices.SortFunc(conflicts, func(a, b Conflict) int { return cmp.Compare(a.Field, b.Field) })
	return acceptedValues, conflicts
}
