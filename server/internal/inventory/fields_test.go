package inventory

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFieldRules(t *testing.T) {
	t.Parallel()
	repeatText := func(text string, count int) string { return `"` + strings.Repeat(text, count) + `"` }
	repeatTag := func(count int) string { return "[" + strings.Repeat(`"a",`, count-1) + `"a"]` }
	tests := []struct {
		recordType     RecordType
		field          string
		valid, invalid []string
	}{
		{TypeUnit, "name", []string{`" a "`, repeatText("📦", 200)}, []string{`""`, `" \n"`, repeatText("a", 201), `null`, `1`}},
		{TypeUnit, "widthFt", []string{`1`, `7.5`, `200`}, []string{`0.99`, `200.01`, `"10"`}},
		{TypeUnit, "gridFt", []string{`0.5`, `10`}, []string{`0.49`, `11`}},
		{TypeUnit, "doorSide", []string{`"left"`}, []string{`"Left"`, `null`}},
		{TypeUnit, "createdAt", []string{`"2026-03-01T09:30:00.000Z"`}, []string{`"2026-03-01T09:30:00Z"`, `"2026-02-30T09:30:00.000Z"`}},
		{TypeUnit, "deleted", []string{`true`, `false`}, []string{`0`, `null`, ``}},
		{TypeArea, "color", []string{`"#5B8DEF"`}, []string{`"red"`, `"#5B8DEF\n"`}},
		{
			TypeArea, "bounds",
			[]string{`{"x":0,"y":0,"w":0.5,"h":2}`, `{"x":199,"y":0,"w":1.0000001,"h":0.9999999}`},
			[]string{
				`{"x":-1,"y":0,"w":2,"h":2}`, `{"x":0,"y":0,"w":0.5,"h":1}`, `{"x":5,"y":5,"w":-2,"h":-2}`,
				`{"x":199,"y":0,"w":2,"h":2}`, `{"x":0,"w":2,"h":2}`, `{"x":0,"y":0,"w":2,"h":2,"z":0}`,
			},
		},
		{TypeContainer, "labelId", []string{repeatText("é", 100)}, []string{`""`, repeatText("a", 101)}},
		{TypeContainer, "stackPosition", []string{`"middle"`, `null`}, []string{`""`}},
		{TypeContainer, "qrToken", []string{repeatText("0f", 16)}, []string{repeatText("0F", 16), repeatText("0", 31)}},
		{TypeItem, "name", []string{`""`}, []string{`"a\u0000"`}},
		{TypeItem, "notes", []string{repeatText("한", 10_000)}, []string{repeatText("a", 10_001)}},
		{TypeItem, "quantity", []string{`0`, `2.0`, `1000000`}, []string{`-1`, `1.5`, `1000001`, `null`}},
		{TypeItem, "valueCents", []string{`null`, `1000000000`}, []string{`-1`, `1000000001`}},
		{TypeItem, "tags", []string{`[]`, repeatTag(50)}, []string{repeatTag(51), `[""]`, `[1]`, `null`, "[" + repeatText("a", 101) + "]"}},
		{
			TypeItem, "parentId",
			[]string{`"0b0e7c0e-5f0b-4c55-9d0a-3a1f6f6c2a11"`},
			[]string{`"0B0E7C0E-5F0B-4C55-9D0A-3A1F6F6C2A11"`, `"00000000-0000-0000-0000-000000000000"`, `null`},
		},
		{TypePhoto, "bytes", []string{`1`, `10000000`}, []string{`0`, `10000001`}},
	}

	for _, test := range tests {
		t.Run(string(test.recordType)+" "+test.field, func(t *testing.T) {
			t.Parallel()
			for _, value := range slices.Concat(test.valid, test.invalid) {
				_, err := decodeValue(fieldRules[test.recordType], test.field, json.RawMessage(value))

				assert.Equal(t, slices.Contains(test.valid, value), err == nil, "value %.60s", value)
			}
		})
	}
}
