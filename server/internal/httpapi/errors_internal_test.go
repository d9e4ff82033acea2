package httpapi

import (
	"maps"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"stowmap/server/internal/apperror"
)

func TestEveryErrorCodeOfContractHasStatus(t *testing.T) {
	document, err := os.ReadFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var contract struct {
		Components struct {
			Schemas map[string]struct{ Enum []apperror.Code }
		}
	}
	require.NoError(t, yaml.Unmarshal(document, &contract))

	assert.ElementsMatch(t, contract.Components.Schemas["ErrorCode"].Enum, slices.Collect(maps.Keys(statusByCode)))
}
