package inventory

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMergeFields(t *testing.T) {
	t.Parallel()
	newBounds := func(x, w float64) map[string]any { return map[string]any{"x": x, "y": 0.0, "w": w, "h": 2.0} }
	tests := []struct {
		name                              string
		baseValue, newValue, currentValue any
		isAccepted, isConflict            bool
	}{
		{name: "changed on the device", baseValue: "a", newValue: "b", currentValue: "a", isAccepted: true},
		{name: "changed to the same value on both sides", baseValue: "a", newValue: "b", currentValue: "b"},
		{name: "changed differently on both sides", baseValue: "a", newValue: "b", currentValue: "c", isConflict: true},
		{name: "cleared on the device", baseValue: 5.0, newValue: nil, currentValue: 5.0, isAccepted: true},
		{name: "null differs from zero", baseValue: nil, newValue: 5.0, currentValue: 0.0, isConflict: true},
		{name: "lists compare by value", baseValue: []any{"a"}, newValue: []any{}, currentValue: []any{"a"}, isAccepted: true},
		{name: "bounds are one field", baseValue: newBounds(0, 2), newValue: newBounds(1, 2), currentValue: newBounds(0, 3), isConflict: true},
	}

	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			change := edit{baseValues: fieldValues{"field": test.baseValue}, newValues: fieldValues{"field": test.newValue}}

			acceptedValues, conflicts := change.mergeFields(fieldValues{"field": test.currentValue})

			assert.Equal(t, test.isAccepted, len(acceptedValues) == 1)
			assert.Equal(t, test.isConflict, len(conflicts) == 1)
		})
	}
}
