package inventory

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

// MaxPhotoBytes is the largest size of a photo file.
const MaxPhotoBytes = 10_000_000

// These limits equal the app's, in src/core/limits.ts. Text lengths count Unicode code points.
const (
	maxNameLength      = 200
	maxLabelIDLength   = 100
	maxNotesLength     = 10_000
	maxTagCount        = 50
	maxTagLength       = 100
	maxQuantity        = 1_000_000
	maxValueCents      = 1_000_000_000
	minUnitSideFt      = 1
	maxUnitSideFt      = 200
	minGridFt          = 0.5
	maxGridFt          = 10
	minAreaSquareFt    = 1
	maxAreasPerUnit    = 500
	maxItemsPerAccount = 100_000
	geometryTolerance  = 1e-6
)

// Fields that the sync rules treat specially.
const (
	fieldParentID = "parentId"
	fieldDeleted  = "deleted"
	fieldQRToken  = "qrToken"
	fieldBytes    = "bytes"
)

// timestampLayout is the form of JavaScript's Date.prototype.toISOString.
const timestampLayout = "2006-01-02T15:04:05.000Z"

// fieldValues maps field names to values as encoding/json decodes them.
type fieldValues map[string]any

func (v fieldValues) isDeleted() bool {
	isDeleted, _ := v[fieldDeleted].(bool)
	return isDeleted
}

func (v fieldValues) parentID() *uuid.UUID {
	if id, ok := parseID(v[fieldParentID]); ok {
		return &id
	}
	return nil
}

type fieldRule struct {
	// requirement completes the sentence "The field must be ...".
	requirement string
	accepts     func(value any) bool
	isImmutable bool
}

var (
	idRule = fieldRule{requirement: "a lowercase UUID", accepts: func(value any) bool {
		_, ok := parseID(value)
		return ok
	}}
	booleanRule   = newRule("a boolean", func(bool) bool { return true })
	createdAtRule = newRule("a timestamp of the form "+timestampLayout, isTimestamp).immutable()
	boundsRule    = newRule(
		fmt.Sprintf("a rectangle of at least %d sq ft within %d ft", minAreaSquareFt, maxUnitSideFt),
		areValidBounds,
	)
)

var fieldRules = map[RecordType]map[string]fieldRule{
	TypeUnit: {
		"createdAt":  createdAtRule,
		fieldDeleted: booleanRule,
		"name":       newRequiredTextRule(maxNameLength),
		"widthFt":    newNumberRule(minUnitSideFt, maxUnitSideFt),
		"lengthFt":   newNumberRule(minUnitSideFt, maxUnitSideFt),
		"gridFt":     newNumberRule(minGridFt, maxGridFt),
		"doorSide":   newEnumRule("top", "right", "bottom", "left"),
	},
	TypeArea: {
		"createdAt":   createdAtRule,
		fieldDeleted:  booleanRule,
		fieldParentID: idRule.immutable(),
		"name":        newRequiredTextRule(maxNameLength),
		"bounds":      boundsRule,
		"color":       newPatternRule(`^#[0-9A-Fa-f]{6}$`),
	},
	TypeContainer: {
		"createdAt":     createdAtRule,
		fieldDeleted:    booleanRule,
		fieldParentID:   idRule,
		fieldQRToken:    newPatternRule(`^[0-9a-f]{32}$`).immutable(),
		"labelId":       newRequiredTextRule(maxLabelIDLength),
		"name":          newTextRule(maxNameLength),
		"notes":         newTextRule(maxNotesLength),
		"stackPosition": newEnumRule("top", "middle", "bottom").nullable(),
		"qrEnabled":     booleanRule,
	},
	TypeItem: {
		"createdAt":   createdAtRule,
		fieldDeleted:  booleanRule,
		fieldParentID: idRule,
		"name":        newTextRule(maxNameLength),
		"quantity":    newIntegerRule(0, maxQuantity),
		"notes":       newTextRule(maxNotesLength),
		"tags":        newListRule(maxTagCount, newRequiredTextRule(maxTagLength)),
		"valueCents":  newIntegerRule(0, maxValueCents).nullable(),
	},
	TypePhoto: {
		"createdAt":   createdAtRule,
		fieldDeleted:  booleanRule,
		fieldParentID: idRule.immutable(),
		fieldBytes:    newIntegerRule(1, MaxPhotoBytes).immutable(),
	},
}

func (r fieldRule) immutable() fieldRule {
	r.isImmutable = true
	return r
}

func (r fieldRule) nullable() fieldRule {
	acceptsNonNull := r.accepts
	r.requirement += ", or null"
	r.accepts = func(value any) bool { return value == nil || acceptsNonNull(value) }
	return r
}

// newRule returns a rule that accepts the values of type T that satisfy isValid.
func newRule[T any](requirement string, isValid func(T) bool) fieldRule {
	return fieldRule{requirement: requirement, accepts: func(value any) bool {
		typedValue, ok := value.(T)
		return ok && isValid(typedValue)
	}}
}

func newTextRule(maxLength int) fieldRule {
	requirement := fmt.Sprintf("text of at most %d characters without NUL", maxLength)
	return newRule(requirement, func(text string) bool {
		return utf8.RuneCountInString(text) <= maxLength && !strings.ContainsRune(text, 0)
	})
}

func newRequiredTextRule(maxLength int) fieldRule {
	textRule := newTextRule(maxLength)
	return newRule("non-blank "+textRule.requirement, func(text string) bool {
		return strings.TrimSpace(text) != "" && textRule.accepts(text)
	})
}

func newPatternRule(pattern string) fieldRule {
	return newRule("text that matches "+pattern, regexp.MustCompile(pattern).MatchString)
}

func newEnumRule(options ...string) fieldRule {
	return newRule("one of "+strings.Join(options, ", "), func(text string) bool {
		return slices.Contains(options, text)
	})
}

func newNumberRule(minimum, maximum float64) fieldRule {
	return newRule(fmt.Sprintf("a number from %g to %g", minimum, maximum), func(number float64) bool {
		return number >= minimum && number <= maximum
	})
}

func newIntegerRule(minimum, maximum int) fieldRule {
	return newRule(fmt.Sprintf("an integer from %d to %d", minimum, maximum), func(number float64) bool {
		return number >= float64(minimum) && number <= float64(maximum) && number == math.Trunc(number)
	})
}

func newListRule(maxCount int, elementRule fieldRule) fieldRule {
	requirement := fmt.Sprintf("a list of at most %d elements, each %s", maxCount, elementRule.requirement)
	isInvalid := func(element any) bool { return !elementRule.accepts(element) }
	return newRule(requirement, func(elements []any) bool {
		return len(elements) <= maxCount && !slices.ContainsFunc(elements, isInvalid)
	})
}

// parseID accepts only the canonical form, so that an ID is returned exactly as it was sent.
func parseID(value any) (uuid.UUID, bool) {
	text, _ := value.(string)
	id, err := uuid.Parse(text)
	return id, err == nil && id != uuid.Nil && id.String() == text
}

func isTimestamp(text string) bool {
	timestamp, err := time.Parse(timestampLayout, text)
	return err == nil && timestamp.Format(timestampLayout) == text
}

// areValidBounds checks an area alone. It may overlap another area or lie outside its unit,
// because two valid layouts can merge into such a one and both must be kept.
func areValidBounds(bounds map[string]any) bool {
	x, hasX := bounds["x"].(float64)
	y, hasY := bounds["y"].(float64)
	w, hasW := bounds["w"].(float64)
	h, hasH := bounds["h"].(float64)
	if !hasX || !hasY || !hasW || !hasH || len(bounds) != 4 {
		return false
	}
	return min(x, y) >= -geometryTolerance &&
		min(w, h) > 0 &&
		w*h >= minAreaSquareFt-geometryTolerance &&
		max(x+w, y+h) <= maxUnitSideFt+geometryTolerance
}
