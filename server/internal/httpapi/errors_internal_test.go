package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
)

func TestEveryErrorCodeOfContractHasStatus(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	require.NoError(t, err)
	var mappedCodes []string
	for code := range statusByCode {
		mappedCodes = append(mappedCodes, string(code))
	}

	assert.ElementsMatch(t, contract.Components.Schemas["ErrorCode"].Value.Enum, mappedCodes)
}
